import type { GroupChangePreview } from "@boat-rental/api";

type Effect = GroupChangePreview["shares"][number];

export interface NamedAmount {
    name: string;
    cents: number;
}

/** A preview's shares, sorted into what the organiser and the chat need to hear. */
export interface ChangeSummary {
    left: string[];
    joined: string[];
    refunds: NamedAmount[];
    /** Those who had paid, and now owe more. */
    differences: NamedAmount[];
}

export function summarise({ shares }: GroupChangePreview, nameOf: (effect: Effect) => string): ChangeSummary {
    const namesOf = (change: Effect["change"]): string[] => shares.filter((one) => one.change === change).map(nameOf);
    const amountsOf = (centsOf: (effect: Effect) => number): NamedAmount[] =>
        shares.map((one) => ({ name: nameOf(one), cents: centsOf(one) })).filter(({ cents }) => cents > 0);
    return {
        left: namesOf("removed"),
        joined: namesOf("added"),
        refunds: amountsOf(({ refundCents }) => refundCents),
        differences: amountsOf(({ paidCents, owedCents }) => (paidCents > 0 ? owedCents : 0)),
    };
}

/** People with the same amount share a line. */
export function byAmount(people: NamedAmount[]): { names: string[]; cents: number }[] {
    return [...new Set(people.map(({ cents }) => cents))].map((cents) => ({
        cents,
        names: people.filter((person) => person.cents === cents).map(({ name }) => name),
    }));
}
