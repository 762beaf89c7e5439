import { decideCompletion, decideLapse, decidePostponementEnd } from "@boat-rental/core/ledger";
import { sql } from "kysely";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { decideOn, type Decide } from "./decisions";
import { lockDueBookings, type BookingRecord } from "./record";
import { where } from "./record-query";

// What the passing of time does to bookings. None of it waits for a gateway. Statuses are literals, so that the
// planner sees that the partial indexes apply.

function sweep(context: Context, pick: (work: Work) => Promise<BookingRecord[]>, decide: Decide): Promise<number> {
    return inTransaction(context, async (work) => {
        const due = await pick(work);
        for (const booking of due) await decideOn(work, booking, decide);
        return due.length;
    });
}

/** A lapsed hold that a word from the gateway could still confirm is left to `checkHolds`. */
export function expireHolds(context: Context): Promise<number> {
    const isNewlyLapsed = [where("b.status", "=", sql.lit("pending_payment")), where("b.settleAt", "is", null)];
    return sweep(context, (work) => lockDueBookings(work, "b.holdUntil", ...isNewlyLapsed), decideLapse);
}

export function completeTrips(context: Context): Promise<number> {
    const hasDate = [where("b.status", "=", sql.lit("confirmed")), where("b.postponedUntil", "is", null)];
    return sweep(context, (work) => lockDueBookings(work, "b.endsAt", ...hasDate), decideCompletion);
}

export function endPostponements(context: Context): Promise<number> {
    return sweep(context, (work) => lockDueBookings(work, "b.postponedUntil"), decidePostponementEnd);
}
