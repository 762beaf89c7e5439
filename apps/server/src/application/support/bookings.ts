import { standingOf, type PaymentRecord } from "@boat-rental/core/ledger";
import pMap from "p-map";
import { iso } from "../../domain/fields";
import { notFound } from "../../domain/errors";
import { receiptNumber } from "../../domain/receipt-number";
import type { Party, StaffBooking } from "../../domain/staff-bookings";
import { GATEWAY_CONCURRENCY } from "../payments/methods";
import { concernsCaller, staffActor } from "../bookings/money-due";
import { historyOf } from "../bookings/present";
import { withId, withIds } from "../bookings/filters";
import { loadBooking, loadBookings, type BookingRecord } from "../bookings/record";
import type { Caller } from "../caller";
import type { Context } from "../context";
import { chargeOf, checkPayment } from "../payments/readings";

/** The gateway's, or ours for an attempt that it never acknowledged. */
export function referenceOf({ providerRef, id }: PaymentRecord): string {
    return providerRef ?? id;
}

async function loadPeople({ db }: Context, bookings: BookingRecord[]): Promise<Map<string | null, Party>> {
    const ids = bookings.flatMap(({ renterId, ownerId, history }) => [
        renterId,
        ownerId,
        ...history.flatMap(({ actorId }) => actorId ?? []),
    ]);
    const people = await db
        .selectFrom("users")
        .select(["id", "name", "email", "emailConfirmed", "phone", "cpf"])
        .where((eb) => eb("id", "=", eb.fn.any(eb.val(ids))))
        .where("anonymisedAt", "is", null)
        .$narrowType<{ email: string; phone: string; cpf: string }>()
        .execute();
    return new Map(people.map((person) => [person.id, person]));
}

async function loadNoters({ db }: Context, bookings: BookingRecord[]): Promise<Map<string, string>> {
    const ids = bookings.flatMap(({ refunds }) => refunds.map(({ id }) => id));
    const notes = await db
        .selectFrom("notedReversals")
        .innerJoin("users", "users.id", "staffId")
        .select(["refundId", "name"])
        .where((eb) => eb("refundId", "=", eb.fn.any(eb.val(ids))))
        .execute();
    return new Map(notes.map(({ refundId, name }) => [refundId, name]));
}

/** In no order. The route's schema drops the record's other fields. */
export async function readStaffBookings(context: Context, caller: Caller, ids: string[]): Promise<StaffBooking[]> {
    const bookings = await loadBookings(context.db, withIds(ids));
    const people = await loadPeople(context, bookings);
    const noters = await loadNoters(context, bookings);
    return bookings.map((booking) => ({
        ...booking,
        holdUntil: iso(booking.holdUntil),
        standing: standingOf(booking, context.clock.now()),
        isOwn: concernsCaller(booking, caller),
        renter: people.get(booking.renterId) ?? null,
        owner: people.get(booking.ownerId) ?? null,
        payments: booking.payments.map((payment) => ({
            ...payment,
            reference: referenceOf(payment),
            receiptNumber: receiptNumber(payment.id),
            createdAt: iso(payment.createdAt),
            paidAt: payment.paidAt === null ? null : iso(payment.paidAt),
        })),
        refunds: booking.refunds.map((refund) => ({
            ...refund,
            createdAt: iso(refund.createdAt),
            notedBy: noters.get(refund.id) ?? null,
        })),
        history: historyOf(booking).map((entry) => ({
            ...entry,
            at: iso(entry.at),
            by: entry.actorRole,
            actorName:
                entry.actorRole === "payer"
                    ? (booking.payments.find(({ id }) => id === entry.paymentId)?.payerName ?? null)
                    : (people.get(entry.actorId)?.name ?? null),
        })),
    }));
}

export async function readStaffBooking(context: Context, caller: Caller, id: string): Promise<StaffBooking> {
    const [booking] = await readStaffBookings(context, caller, [id]);
    if (!booking) throw notFound("booking");
    return booking;
}

/** Reads every attempt at the gateway, and tries its refunds again now. Answers whether all could be read. */
export async function askBankAgain(context: Context, staff: Caller, id: string): Promise<boolean> {
    const booking = await loadBooking(context.db, withId(id));
    staffActor(staff, booking);
    const answers = await pMap(booking.payments, (payment) => checkPayment(context, chargeOf(booking, payment)), {
        concurrency: GATEWAY_CONCURRENCY,
    });
    return answers.every(Boolean);
}
