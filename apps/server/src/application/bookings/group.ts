import { decideGroupChange, decideSplit, revisionOf, shareEffects, type GroupChange } from "@boat-rental/core/ledger";
import type { GroupChangeRequest } from "../../domain/booking-requests";
import type { Booking, GroupChangePreview } from "../../domain/bookings";
import type { Context } from "../context";
import { inTransaction } from "../transaction";
import { lockVesselAndBooking } from "./dates";
import { changeBooking, decideOn, momentAt, type Decide } from "./decisions";
import { presentBooking } from "./present";
import { ofRenter } from "./filters";
import { loadBooking } from "./record";
import { accepted } from "./refusals";

export function splitInto(labels: string[]): Decide {
    return (booking, moment) =>
        decideSplit(booking, { actor: { role: "renter", userId: booking.renterId }, labels }, moment);
}

export async function splitBooking(
    context: Context,
    renterId: string,
    bookingId: string,
    labels: string[]
): Promise<Booking> {
    return presentBooking(context, await changeBooking(context, ofRenter(renterId, bookingId), splitInto(labels)));
}

function askedBy(renterId: string, request: GroupChangeRequest): GroupChange {
    return { ...request, actor: { role: "renter", userId: renterId } };
}

/** The same decision as the change itself, not written. */
export async function previewGroupChange(
    { db, clock }: Context,
    renterId: string,
    bookingId: string,
    request: GroupChangeRequest
): Promise<GroupChangePreview> {
    const booking = await loadBooking(db, ofRenter(renterId, bookingId));
    const { after } = accepted(decideGroupChange(booking, askedBy(renterId, request), momentAt(clock.now())));
    return { revision: revisionOf(booking), partySize: after.partySize, shares: shareEffects(booking, after) };
}

export async function changeGroup(
    context: Context,
    renterId: string,
    bookingId: string,
    request: GroupChangeRequest
): Promise<Booking> {
    const changed = await inTransaction(context, async (work) =>
        decideOn(work, await lockVesselAndBooking(work, ofRenter(renterId, bookingId)), (booking, moment) =>
            decideGroupChange(booking, askedBy(renterId, request), moment)
        )
    );
    return presentBooking(context, changed);
}
