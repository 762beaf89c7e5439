import { splitEvenly } from "../money";
import { MAX_GROUP_CHANGES, maxShares } from "../pricing";
import { cancelRefusal, seatsOf, type CancelRefusal } from "../trip-changes";
import { currentShares, isCollecting, lackingOnShare, paidOnShare, totalOf } from "./balances";
import { Draft, type Moment, type Verdict } from "./draft";
import type { Actor, Ledger, ShareRecord } from "./record";

/** With an id it is a share that stays, and keeps its label unless given another. */
export interface WantedShare {
    id?: string | null;
    label?: string | null;
}

export interface GroupChange {
    actor: Actor;
    /** The whole new list. Left out, the shares stay as they are. */
    shares?: readonly WantedShare[] | null;
    partySize?: number | null;
    expectedRevision?: number | null;
}

export type GroupChangeRefusal =
    | CancelRefusal
    | "group_changed"
    | "not_a_group"
    | "unknown_share"
    | "duplicate_share"
    | "organiser_share_stays"
    | "group_locked"
    | "too_many_group_changes"
    | "more_shares_than_people"
    | "over_capacity";

/** Grows whenever the shares or their money change, so it tells whether a preview still holds. */
export function revisionOf(ledger: Ledger): number {
    return ledger.history.length;
}

export function groupChangesLeft(ledger: Ledger): number {
    return MAX_GROUP_CHANGES - ledger.history.filter((entry) => entry.kind === "group_changed").length;
}

/** Why no share can be added or removed now. */
export function resplitRefusal(ledger: Ledger, now: number): GroupChangeRefusal | null {
    if (ledger.paymentMode !== "group") return "not_a_group";
    if (!isCollecting(ledger, now)) return "group_locked";
    return groupChangesLeft(ledger) > 0 ? null : "too_many_group_changes";
}

function listRefusal(current: ShareRecord[], wanted: readonly WantedShare[]): GroupChangeRefusal | null {
    const ids = wanted.flatMap((share) => share.id ?? []);
    if (ids.some((id) => !current.some((share) => share.id === id))) return "unknown_share";
    if (new Set(ids).size < ids.length) return "duplicate_share";
    return current[0] && !ids.includes(current[0].id) ? "organiser_share_stays" : null;
}

function setShare(draft: Draft, id: string, changes: Partial<ShareRecord>): void {
    draft.set({ shares: draft.ledger.shares.map((share) => (share.id === id ? { ...share, ...changes } : share)) });
}

/** Returns what a share has paid beyond `cents`, to the payments that brought it. */
function refundBeyond(draft: Draft, shareId: string, cents: number): void {
    const excess = Math.max(0, paidOnShare(draft.ledger, shareId) - cents);
    for (const part of draft.deallocate({ shareId }, excess)) {
        draft.uncount(part.paymentId, part.cents);
        draft.oweRefund(part.paymentId, part.cents, "group_change", shareId);
    }
}

function resplit(draft: Draft, actor: Actor, leaving: ShareRecord[], joining: readonly WantedShare[]): void {
    const { shares, totalCents } = draft.ledger;
    const previousCount = currentShares(draft.ledger).length;
    const added = joining.map(({ label }, index) => ({
        id: draft.moment.newId(),
        position: shares.length + index,
        label: label ?? "",
        amountCents: 0,
        token: draft.moment.newToken(),
        removedAt: null,
    }));
    draft.set({ shares: [...shares, ...added] });
    for (const { id } of leaving) {
        setShare(draft, id, { removedAt: draft.now });
        refundBeyond(draft, id, 0);
    }

    const staying = currentShares(draft.ledger);
    const amounts = splitEvenly(totalCents, staying.length);
    staying.forEach(({ id }, index) => {
        const amountCents = amounts[index] ?? 0;
        setShare(draft, id, { amountCents });
        refundBeyond(draft, id, amountCents);
    });

    if (previousCount === 0) {
        for (const payment of draft.ledger.payments) draft.allocate(payment.id, payment.countedCents);
        return draft.note("links_created", actor, { count: staying.length });
    }
    for (const { id } of leaving) draft.note("share_removed", actor, { shareId: id });
    for (const { id } of added) draft.note("share_added", actor, { shareId: id });
    draft.note("group_changed", actor, { count: staying.length, previousCount });
    draft.closeNeedlessAttempts();
}

export function decideGroupChange(ledger: Ledger, change: GroupChange, moment: Moment): Verdict<GroupChangeRefusal> {
    const { actor } = change;
    const current = currentShares(ledger);
    const wanted = change.shares ?? current;
    const partySize = change.partySize ?? ledger.partySize;
    const leaving = current.filter((share) => !wanted.some(({ id }) => id === share.id));
    const joining = wanted.filter(({ id }) => !id);
    const resplits = leaving.length + joining.length > 0;

    const refusal =
        cancelRefusal(ledger, "renter", moment.now) ??
        listRefusal(current, wanted) ??
        (resplits ? resplitRefusal(ledger, moment.now) : null);
    if (refusal) return { refusal };
    if ((change.expectedRevision ?? revisionOf(ledger)) !== revisionOf(ledger)) return { refusal: "group_changed" };
    if (partySize > seatsOf(ledger)) return { refusal: "over_capacity" };
    if (wanted.length > maxShares(partySize)) return { refusal: "more_shares_than_people" };

    const draft = new Draft(ledger, moment);
    if (partySize !== ledger.partySize) {
        draft.set({ partySize });
        draft.note("party_changed", actor, { count: partySize, previousCount: ledger.partySize });
    }
    for (const share of current) {
        const label = wanted.find(({ id }) => id === share.id)?.label;
        if (label === undefined || (label ?? "") === share.label) continue;
        setShare(draft, share.id, { label: label ?? "" });
        draft.note("share_renamed", actor, { shareId: share.id });
    }
    if (resplits) resplit(draft, actor, leaving, joining);
    return draft.decision();
}

/** Makes the first shares. The same labels again change nothing, so a retry gets the same links. */
export function decideSplit(
    ledger: Ledger,
    { actor, labels }: { actor: Actor; labels: readonly string[] },
    moment: Moment
): Verdict<GroupChangeRefusal | "shares_already_made"> {
    if (ledger.paymentMode !== "group") return { refusal: "not_a_group" };
    if (labels.length > maxShares(ledger.partySize)) return { refusal: "more_shares_than_people" };
    const current = currentShares(ledger);
    if (current.length > 0) {
        const isSame = current.length === labels.length && current.every(({ label }, index) => label === labels[index]);
        return isSame ? { after: ledger } : { refusal: "shares_already_made" };
    }
    if (!isCollecting(ledger, moment.now)) return { refusal: "booking_closed" };
    return decideGroupChange(ledger, { actor, shares: labels.map((label) => ({ label })) }, moment);
}

export interface ShareEffect {
    /** Null for a share that does not exist yet. */
    id: string | null;
    label: string;
    change: "kept" | "added" | "removed";
    previousCents: number;
    amountCents: number;
    /** Before the change. */
    paidCents: number;
    refundCents: number;
    owedCents: number;
}

/** Who gets money back and who owes more, between a record and a decision on it. */
export function shareEffects(before: Ledger, after: Ledger): ShareEffect[] {
    const newRefunds = after.refunds.slice(before.refunds.length);
    return after.shares.flatMap((share): ShareEffect[] => {
        const old = before.shares.find(({ id }) => id === share.id);
        if (old?.removedAt) return [];
        const isRemoved = share.removedAt !== null;
        return [
            {
                id: old?.id ?? null,
                label: share.label,
                change: isRemoved ? "removed" : old ? "kept" : "added",
                previousCents: old?.amountCents ?? 0,
                amountCents: isRemoved ? 0 : share.amountCents,
                paidCents: paidOnShare(before, share.id),
                refundCents: totalOf(newRefunds.filter((refund) => refund.shareId === share.id)),
                owedCents: isRemoved ? 0 : lackingOnShare(after, share),
            },
        ];
    });
}
