import { MAX_LABEL_LENGTH, MAX_SHARES, MIN_SHARES, tellApart, tidyText } from "@boat-rental/core";

/** Who goes and who pays, as the organiser is typing it. The first label is their own. */
export interface Roster {
    partySize: number;
    labels: string[];
}

/** The code of why the server would refuse it. */
export function rosterProblem({ partySize, labels }: Roster, capacity: number): string | undefined {
    if (partySize > capacity) return "over_capacity";
    if (labels.length < MIN_SHARES) return "too_few_shares";
    if (labels.length > MAX_SHARES) return "too_many_shares";
    if (labels.length > partySize) return "more_shares_than_people";
    return labels.some(isTooLong) ? "label_too_long" : undefined;
}

export function isTooLong(label: string): boolean {
    return tidyText(label).length > MAX_LABEL_LENGTH;
}

/** What each repeated name will be shown as. */
export function numberedNames(labels: string[]): string[] {
    return tellApart(labels).filter((label, index) => label !== tidyText(labels[index] ?? ""));
}
