import type { Occasion, PhotoShape } from "@boat-rental/core";
import type { ComponentType } from "react";
import { AnyOccasionLead } from "./leads/AnyOccasionLead";
import { CelebrationLead } from "./leads/CelebrationLead";
import { LeisureLead } from "./leads/LeisureLead";
import { LuxuryLead } from "./leads/LuxuryLead";
import { FamilyTile } from "./tiles/FamilyTile";
import { PosterTile } from "./tiles/PosterTile";
import type { TileProps } from "./tiles/TileFrame";
import type { SearchControl } from "./useFilters";

/** How Explore asks and answers for one occasion. */
interface Experience {
    Lead: ComponentType<SearchControl>;
    Tile: ComponentType<TileProps>;
    /** The size of picture that its tiles fetch. */
    shape: PhotoShape;
    /** Lays the results on the dark ground, whatever the device's theme. */
    atNight?: boolean;
}

const EXPERIENCES: Record<Occasion | "any", Experience> = {
    any: { Lead: AnyOccasionLead, Tile: PosterTile, shape: "card" },
    celebration: { Lead: CelebrationLead, Tile: PosterTile, shape: "card" },
    leisure: { Lead: LeisureLead, Tile: FamilyTile, shape: "thumb" },
    luxury: { Lead: LuxuryLead, Tile: PosterTile, shape: "large", atNight: true },
};

export const experienceOf = (occasion: Occasion | undefined): Experience => EXPERIENCES[occasion ?? "any"];
