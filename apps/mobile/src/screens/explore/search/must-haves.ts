import { AMENITIES, FAMILY_AMENITIES, type Amenity, type Inclusions } from "@boat-rental/core";
import type { SearchFilters } from "@boat-rental/redux";
import type { TFunction } from "i18next";
import { AMENITY_ICONS } from "../../../components/amenity-icons";
import type { IconName } from "../../../components/Icon";

/** What a search can require of a boat: an amenity, or fuel in the price. */
export type MustHave = Amenity | "fuel";

export const MUST_HAVES: readonly MustHave[] = ["fuel", ...AMENITIES];
export const FAMILY_MUST_HAVES: readonly MustHave[] = [...FAMILY_AMENITIES, "fuel"];
export const MUST_HAVE_ICONS: Record<MustHave, IconName> = { ...AMENITY_ICONS, fuel: "gas-station-outline" };

export function nameOfMustHave(mustHave: MustHave, t: TFunction): string {
    return mustHave === "fuel" ? t("explore.filters.fuelIncluded") : t(`amenity.${mustHave}`);
}

export function requiredBy({ amenities = "", fuelIncluded }: SearchFilters): MustHave[] {
    return MUST_HAVES.filter((one) => (one === "fuel" ? fuelIncluded : amenities.split(",").includes(one)));
}

/** Amenities keep one order, so that the same choice is the same search. */
export function toggling(mustHave: MustHave, filters: SearchFilters): SearchFilters {
    const before = requiredBy(filters);
    const after = MUST_HAVES.filter((one) => before.includes(one) !== (one === mustHave));
    return {
        amenities: after.filter((one) => one !== "fuel").join() || undefined,
        fuelIncluded: after.includes("fuel") || undefined,
    };
}

export function meets(mustHave: MustHave, amenities: readonly Amenity[], inclusions: Inclusions): boolean {
    return mustHave === "fuel" ? inclusions.fuel === "included" : amenities.includes(mustHave);
}
