import { OPEN_STATUSES, roleToward, stoppingBlocksDate } from "@boat-rental/core";
import {
    decideCancellation,
    decidePostponement,
    decideWithdrawal,
    type Actor,
    type Moment,
    type Verdict,
} from "@boat-rental/core/ledger";
import { sql } from "kysely";
import type { CallOffRequest, PostponeRequest } from "../../domain/booking-requests";
import { conflict, forbidden, invalid, notFound } from "../../domain/errors";
import type { Caller } from "../caller";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { lockVesselAndBooking } from "./dates";
import { decideOn } from "./decisions";
import { withId } from "./filters";
import { lockBookings, type BookingRecord } from "./record";
import { where } from "./record-query";
import type { RefusalCode } from "./refusals";

// What an owner or staff may do to someone else's trip.

type Host = Actor<"owner" | "staff">;

function hostOf(caller: Caller, booking: BookingRecord): Host {
    const role = roleToward(caller, booking);
    if (role === null) throw notFound("booking");
    if (role === "own_booking") throw forbidden("own_booking", "Staff cannot act as staff on their own booking.");
    return { role, userId: caller.userId };
}

/** Frees the trip's date or, when the boat has to stay in port, turns it into a block. */
function stopTrip(
    context: Context,
    caller: Caller,
    bookingId: string,
    { reason, expectedDate }: CallOffRequest,
    decide: (booking: BookingRecord, actor: Host, moment: Moment) => Verdict<RefusalCode>
): Promise<void> {
    return inTransaction(context, async (work) => {
        const booking = await lockVesselAndBooking(work, withId(bookingId));
        const actor = hostOf(caller, booking);
        if ((expectedDate ?? booking.date) !== booking.date)
            throw conflict("trip_moved", `This trip is now on ${booking.date}.`);
        await decideOn(work, booking, (_booking, moment) => decide(booking, actor, moment));

        const { vesselId, date, postponedUntil } = booking;
        if (stoppingBlocksDate({ date, isPostponed: postponedUntil !== null }, reason, work.now()))
            await work.db.insertInto("takenDates").values({ vesselId, date }).execute();
    });
}

/** Cancels, and refunds everything. */
export function callOff(context: Context, caller: Caller, bookingId: string, request: CallOffRequest): Promise<void> {
    const { reason } = request;
    const note = request.note || null;
    if (reason === "other" && !note) throw invalid("note", "required", "Tell the renter why.");
    return stopTrip(context, caller, bookingId, request, (booking, actor, moment) =>
        decideCancellation(booking, { actor, reason, note }, moment)
    );
}

export function postpone(context: Context, caller: Caller, bookingId: string, request: PostponeRequest): Promise<void> {
    return stopTrip(context, caller, bookingId, request, (booking, actor, moment) =>
        decidePostponement(booking, { actor, reason: request.reason }, moment)
    );
}

/** Staff have suspended or rejected a vessel, whose lock they hold. Its holds end, and its other renters are told. */
export async function withdrawBookings(work: Work, vesselId: string, staffUserId: string): Promise<void> {
    // The list is hidden from the planner, which would otherwise read the index of all unpaid bookings.
    const isOpen = sql<boolean>`${where.ref("b.status")} = any(array(select unnest(${OPEN_STATUSES}::text[])))`;
    const bookings = await lockBookings(work, where.and([where("b.vesselId", "=", vesselId), isOpen]));
    const staff = { role: "staff", userId: staffUserId } as const;
    for (const booking of bookings)
        await decideOn(work, booking, (ledger, moment) => decideWithdrawal(ledger, staff, moment));
}
