export const INCLUSION_ITEMS = ["fuel", "ice", "charcoal", "drinks", "food", "cleaning"] as const;
export type InclusionItem = (typeof INCLUSION_ITEMS)[number];

/** In the price, brought by the party, or paid aboard. */
export const INCLUSION_TERMS = ["included", "bring", "aboard"] as const;
export type InclusionTerm = (typeof INCLUSION_TERMS)[number];

/** What the owner has not answered has no key. */
export type Inclusions = Partial<Record<InclusionItem, InclusionTerm>>;

export interface InclusionGroup {
    term: InclusionTerm;
    items: InclusionItem[];
}

/** As every screen and page lists them. Empty groups are left out. */
export function groupInclusions(inclusions: Inclusions): InclusionGroup[] {
    return INCLUSION_TERMS.map((term) => ({
        term,
        items: INCLUSION_ITEMS.filter((item) => inclusions[item] === term),
    })).filter(({ items }) => items.length > 0);
}
