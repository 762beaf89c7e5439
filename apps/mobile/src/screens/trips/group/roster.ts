import { MAX_LABEL_LENGTH, MAX_SHARES, MIN_SHARES, tellApart, tidyText } from "@boat-rental/core";

/** Who goes and who pays, as the organiser is typing it. The first label is their own. */
export interface Roster {
    partySize: number;
    labels: string[];
}

export function partyProblem(partySize: number, capacity: number): string | undefined {
    if (partySize < 1) return "party_required";
    return partySize > capacity ? "over_capacity" : undefined;
}

/** The code of why the server would refuse it. */
export function rosterProblem({ partySize, labels }: Roster, capacity: number): string | undefined {
    if (labels.length < MIN_SHARES) return "too_few_shares";
    if (labels.length > MAX_SHARES) return "too_many_shares";
    if (labels.some(isTooLong)) return "label_too_long";
    return partyProblem(partySize, capacity) ?? (labels.length > partySize ? "more_shares_than_people" : undefined);
}

export function isTooLong(label: string): boolean {
    return tidyText(label).length > MAX_LABEL_LENGTH;
}

/** What each repeated name will be shown as. */
export function numberedNames(labels: string[]): string[] {
    return tellApart(labels).filter((label, index) => label !== tidyText(labels[index] ?? ""));
}
