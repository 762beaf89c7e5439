import type { Occasion } from "@boat-rental/core";
import type { IconName } from "../../components/Icon";

export const OCCASION_ICONS: Record<Occasion, IconName> = {
    celebration: "party-popper",
    leisure: "island",
    luxury: "diamond-stone",
};
