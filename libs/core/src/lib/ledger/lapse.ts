import { checkingDeadline, hasLapsed } from "../deadlines";
import { countedCents, wouldComplete } from "./balances";
import { Draft, SYSTEM, type Decision, type Moment } from "./draft";
import { takeReading, type Reading } from "./readings";
import type { Ledger } from "./record";
import { tripStage } from "./standing";

const ASK_AGAIN_MS = 15_000;

function isLapsedHold(ledger: Ledger, now: number): boolean {
    return tripStage(ledger, now) === "checking";
}

function expire(draft: Draft): void {
    const refundCents = countedCents(draft.ledger);
    draft.take("lapse");
    draft.set({ refundCents });
    for (const payment of draft.ledger.payments) draft.oweRefund(payment.id, payment.countedCents, "expiry");
    draft.closeNeedlessAttempts();
    draft.note("expired", SYSTEM, { amountCents: refundCents });
}

/** Whether any word from the gateway could still confirm the hold. Money can land even on a failed attempt. */
export function needsAnswers(ledger: Ledger): boolean {
    return wouldComplete(
        ledger,
        ledger.payments.filter((payment) => payment.paidAt === null)
    );
}

/** A deadline has passed, and the gateway has not been asked. The hold expires now, or is put down for asking. */
export function decideLapse(ledger: Ledger, moment: Moment): Decision {
    const draft = new Draft(ledger, moment);
    if (!isLapsedHold(ledger, draft.now)) return draft.decision();
    if (needsAnswers(ledger)) draft.set({ settleAt: draft.now });
    else expire(draft);
    return draft.decision();
}

/** The gateway has been asked about a lapsed hold. What it left unanswered or under review may keep the date. */
export function decideCheckedHold(ledger: Ledger, readings: readonly Reading[], moment: Moment): Decision {
    const draft = new Draft(ledger, moment);
    for (const reading of readings) takeReading(draft, reading);
    if (!isLapsedHold(draft.ledger, draft.now)) {
        draft.set({ settleAt: null });
        return draft.decision();
    }

    const inDoubt = draft.ledger.payments.filter((payment) => payment.status === "pending");
    const checkingUntil = checkingDeadline(ledger);
    if (hasLapsed(checkingUntil, draft.now) || !wouldComplete(draft.ledger, inDoubt)) expire(draft);
    else draft.set({ checkingUntil, settleAt: Math.min(draft.now + ASK_AGAIN_MS, checkingUntil) });
    return draft.decision();
}
