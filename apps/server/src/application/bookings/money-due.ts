import { decideStatementChecked, type Actor } from "@boat-rental/core/ledger";
import { sql } from "kysely";
import { forbidden } from "../../domain/errors";
import type { Caller } from "../caller";
import type { Context } from "../context";
import type { Work } from "../transaction";
import { changeBooking } from "./decisions";
import { withId } from "./filters";
import type { BookingRecord } from "./record";

export function concernsCaller({ renterId, ownerId }: BookingRecord, { userId }: Caller): boolean {
    return userId === renterId || userId === ownerId;
}

/** Staff never act as staff on their own booking, vessel or payout. */
export function staffActor(staff: Caller, booking: BookingRecord): Actor<"staff"> {
    if (concernsCaller(booking, staff))
        throw forbidden("own_booking", "Another member of staff has to do this, since it concerns you.");
    return { role: "staff", userId: staff.userId };
}

/**
 * A restore may have lost the record of a transfer that staff made. Whatever these bookings owe by hand, now or later,
 * cannot be marked paid until `confirmStatement`.
 */
export async function holdForStatement(work: Work, bookingIds: readonly string[]): Promise<void> {
    await work.db
        .updateTable("bookings as b")
        .set({ heldAt: new Date(work.now()) })
        .where("b.id", "=", sql<string>`any(${bookingIds})`)
        .execute();
}

export async function confirmStatement(context: Context, staff: Caller, bookingId: string): Promise<void> {
    await changeBooking(context, withId(bookingId), (booking, moment) =>
        decideStatementChecked(booking, staffActor(staff, booking), moment)
    );
}
