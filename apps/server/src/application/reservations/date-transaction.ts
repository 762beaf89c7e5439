import { LapsedHoldInTheWay } from "../bookings/dates";
import type { Context } from "../context";
import { settleHold } from "../payments/holds";
import { inTransaction, type Work } from "../transaction";

/**
 * A transaction that may take a date. Settling a lapsed hold calls the gateway, which no transaction may do, so
 * meeting one rolls back, settles it and runs again. By then it has expired, or it keeps the date.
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
            await settleHold(context, error.bookingId);
        }
    }
}
