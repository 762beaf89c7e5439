import { groupInclusions, type Inclusions, type InclusionTerm } from "@boat-rental/core";
import { allOf, words } from "./html";

export interface InclusionLine {
    term: InclusionTerm;
    label: string;
    items: string;
}

export function inclusionLines(inclusions: Inclusions): InclusionLine[] {
    return groupInclusions(inclusions).map(({ term, items }) => ({
        term,
        label: words.t(`inclusion.term.${term}`),
        items: allOf(items.map((item) => words.t(`inclusion.item.${item}`).toLowerCase())),
    }));
}
