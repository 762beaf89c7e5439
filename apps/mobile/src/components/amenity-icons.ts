import type { Amenity } from "@boat-rental/core";
import type { IconName } from "./Icon";

export const AMENITY_ICONS: Record<Amenity, IconName> = {
    grill: "grill-outline",
    cooler: "snowflake",
    sound: "speaker",
    toilet: "toilet",
    shade: "umbrella-beach-outline",
    floating_mat: "waves",
    snorkel: "diving-snorkel",
    suite: "bed-outline",
    air_conditioning: "air-conditioner",
    child_life_jackets: "lifebuoy",
};
