import type { Occasion } from "@boat-rental/core";
import celebrationPoster from "../../../assets/occasion-celebration.webp";
import leisurePoster from "../../../assets/occasion-leisure.webp";
import luxuryPoster from "../../../assets/occasion-luxury.webp";
import type { IconName } from "../../components/Icon";

export type Question = "place" | "date" | "party";

interface OccasionExperience {
    poster: number;
    icon: IconName;
    /** What Explore asks, in order, until each is answered. */
    asks: readonly Question[];
}

export const EXPERIENCES: Record<Occasion, OccasionExperience> = {
    celebration: { poster: celebrationPoster, icon: "party-popper", asks: ["party", "date"] },
    leisure: { poster: leisurePoster, icon: "island", asks: ["date"] },
    luxury: { poster: luxuryPoster, icon: "diamond-stone", asks: ["date", "place"] },
};
