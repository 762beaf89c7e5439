import { attemptsOf, latestOf, linkStanding, type PaymentRecord } from "@boat-rental/core/ledger";
import type { PayLink } from "../../application/payments/links";
import { isOwn, type Viewer } from "./viewer";

/** The attempt to show: this one, the viewer's latest to `resume`, or none, for a payer who wants to `choose` again. */
export type Focus = PaymentRecord | "resume" | "choose";

export interface ChoiceStage {
    name: "choose";
    /** The viewer's latest attempt. */
    last: PaymentRecord | undefined;
    setback: "failed" | "outdated" | "under_review" | "taken" | null;
}

/** The page that the holder of a link sees. */
export type LinkStage =
    | ChoiceStage
    | { name: "pix" | "card" | "processing"; attempt: PaymentRecord }
    | { name: "receipt" };

/** The renter's own link has one holder, while a share's may be open on several friends' phones. */
function ownAttempts({ booking, share }: PayLink, viewer: Viewer): PaymentRecord[] {
    return attemptsOf(booking, share?.id ?? null).filter((attempt) => !share || isOwn(attempt, viewer));
}

export function linkStage(link: PayLink, focus: Focus, viewer: Viewer, now: number): LinkStage {
    const { booking, share } = link;
    const overall = linkStanding(booking, share, now);
    if (overall.owedCents === 0) return { name: "receipt" };

    const last = typeof focus === "object" ? focus : latestOf(ownAttempts(link, viewer));
    const standsAlone = last && (typeof focus === "object" || overall.stage !== "under_review");
    const { stage, attempt, isOutdated } = standsAlone ? linkStanding(booking, share, now, last) : overall;
    const choose = (setback: ChoiceStage["setback"]): ChoiceStage => ({ name: "choose", last, setback });

    if (attempt && stage === "under_review")
        return focus === "choose" ? choose(stage) : { name: "processing", attempt };
    const isOpen = stage === "pix_open" || stage === "card_open";
    if (!last) return choose(isOpen ? "taken" : null);
    if (focus === "choose") return choose(null);
    if (isOpen) return { name: last.method, attempt: last };
    return choose(stage === "declined" ? "failed" : isOutdated ? "outdated" : null);
}
