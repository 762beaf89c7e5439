import { DAY_MS, instantOf } from "../calendar";
import { startRefusal } from "../deadlines";
import { quote } from "../pricing";
import {
    acceptsDatePrice,
    dateChangeRefusal,
    POSTPONE_DAYS,
    postponeRefusal,
    type DateChangeRefusal,
    type PostponeRefusal,
} from "../trip-changes";
import type { PostponeReason } from "../vocabulary";
import { Draft, type Moment, type Verdict } from "./draft";
import type { Actor, HistoryEntry, Ledger } from "./record";

export function whyNotMovable(ledger: Ledger, now: number): DateChangeRefusal | null {
    const { status, startsAt, postponedUntil, vesselWithdrawn, itineraryIsActive, history } = ledger;
    const wasMoved = history.some((entry) => entry.kind === "date_changed");
    return dateChangeRefusal({ status, startsAt, postponedUntil, vesselWithdrawn, itineraryIsActive, wasMoved }, now);
}

/** The changes of date: the free one, and those that followed a postponement. */
export function movesOf(ledger: Ledger): HistoryEntry[] {
    return ledger.history.filter(({ kind }) => kind === "date_changed" || kind === "rescheduled");
}

export function lastMove(ledger: Ledger): HistoryEntry | undefined {
    return movesOf(ledger).pop();
}

export interface Move {
    actor: Actor;
    date: string;
    /** The itinerary's price on that date, or null when it does not run then. */
    priceCents: number | null;
}

export type MoveRefusal = DateChangeRefusal | "same_date" | "too_soon" | "too_far_ahead" | "not_on_that_date";

export function decideMove(ledger: Ledger, { actor, date, priceCents }: Move, moment: Moment): Verdict<MoveRefusal> {
    const isPostponed = ledger.postponedUntil !== null;
    const staysPut = !isPostponed && ledger.date === date;
    // The retry of a change that went through.
    if (staysPut && ledger.status === "confirmed" && lastMove(ledger)) return { after: ledger };

    const startsAt = instantOf(date, ledger.startTime);
    const refusal = whyNotMovable(ledger, moment.now) ?? (staysPut ? "same_date" : startRefusal(startsAt, moment.now));
    if (refusal) return { refusal };
    if (priceCents === null) return { refusal: "not_on_that_date" };
    if (!acceptsDatePrice({ priceCents: ledger.priceCents, isPostponed }, priceCents))
        return { refusal: "date_change_price_differs", figures: { amountCents: quote(priceCents).totalCents } };

    const draft = new Draft(ledger, moment);
    draft.take("move");
    draft.set({ date, startsAt, endsAt: startsAt + ledger.endsAt - ledger.startsAt });
    draft.note(isPostponed ? "rescheduled" : "date_changed", actor, { date, previousDate: ledger.date });
    return draft.decision();
}

export function decidePostponement(
    ledger: Ledger,
    { actor, reason }: { actor: Actor<"owner" | "staff">; reason: PostponeReason },
    moment: Moment
): Verdict<PostponeRefusal> {
    const refusal = postponeRefusal(ledger, actor.role, moment.now);
    if (refusal) return { refusal };
    const draft = new Draft(ledger, moment);
    draft.take("postpone");
    draft.set({ postponedUntil: moment.now + POSTPONE_DAYS * DAY_MS, postponeReason: reason });
    draft.note("postponed", actor, { previousDate: ledger.date });
    return draft.decision();
}
