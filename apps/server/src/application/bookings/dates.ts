import { hasLapsed, MAX_NOTICE_MONTHS, MIN_NOTICE_HOURS, startRefusal } from "@boat-rental/core";
import { conflict, invalid } from "../../domain/errors";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { settleLapsedHolds } from "./expiry";

class LapsedHoldInTheWay extends Error {
    constructor(readonly bookingId: string) {
        super("A lapsed hold has to be settled first");
    }
}

export interface DateHolder {
    /** Null for an owner's block. */
    bookingId: string | null;
    holdUntil: Date | null;
}

/**
 * A transaction that may take a date. Settling a lapsed hold calls the gateway, which no transaction may do, so
 * meeting one rolls back, settles it and runs again.
 */
export async function inDateTransaction<Result>(
    context: Context,
    run: (work: Work) => Promise<Result>
): Promise<Result> {
    for (;;) {
        try {
            return await inTransaction(context, run);
        } catch (error) {
            if (!(error instanceof LapsedHoldInTheWay)) throw error;
            await settleLapsedHolds(context, [error.bookingId], "wait");
        }
    }
}

export function findDateHolder(work: Work, vesselId: string, date: string): Promise<DateHolder | undefined> {
    return work.db
        .selectFrom("takenDates")
        .select(["bookingId", "holdUntil"])
        .where("vesselId", "=", vesselId)
        .where("date", "=", date)
        .executeTakeFirst();
}

/** Call it in a date transaction, on a holder that was read under the vessel's lock. */
export function requireNoHolder(work: Work, holder: DateHolder | undefined): void {
    if (!holder) return;
    if (holder.bookingId && holder.holdUntil && hasLapsed(holder.holdUntil.getTime(), work.now())) {
        throw new LapsedHoldInTheWay(holder.bookingId);
    }
    throw conflict("date_taken", "This boat is not free on that date.", { fields: { date: "date_taken" } });
}

export function requireBookableStart(startsAt: number, now: number): void {
    const refusal = startRefusal(startsAt, now);
    if (refusal) {
        throw invalid(
            "date",
            refusal,
            `A trip starts between ${MIN_NOTICE_HOURS} hours and ${MAX_NOTICE_MONTHS} months from now.`
        );
    }
}
