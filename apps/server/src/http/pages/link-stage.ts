import { linkStanding, type PaymentRecord } from "@boat-rental/core/ledger";
import type { PayLink } from "../../application/payments/links";

/** The attempt to show: this one, the latest to `resume`, or none, for a payer who wants to `choose` again. */
export type Focus = PaymentRecord | "resume" | "choose";

/** The page that the holder of a link sees. */
export type LinkStage =
    | { name: "choose"; owedCents: number; last: PaymentRecord | undefined; setback: "failed" | "outdated" | null }
    | { name: "pix" | "card" | "processing"; attempt: PaymentRecord }
    | { name: "receipt" };

export function linkStage({ booking, share }: PayLink, focus: Focus, now: number): LinkStage {
    const { stage, owedCents, attempt, isOutdated } = linkStanding(
        booking,
        share,
        now,
        typeof focus === "string" ? undefined : focus
    );
    if (owedCents === 0) return { name: "receipt" };
    const choice = { name: "choose", owedCents, last: attempt, setback: null } as const;
    if (!attempt || focus === "choose") return choice;
    if (stage === "under_review") return { name: "processing", attempt };
    if (stage === "pix_open" || stage === "card_open") return { name: attempt.method, attempt };
    return { ...choice, setback: stage === "declined" ? "failed" : isOutdated ? "outdated" : null };
}
