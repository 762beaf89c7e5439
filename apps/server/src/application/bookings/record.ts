import type { ActivityKind, VesselType } from "@boat-rental/core";
import { sql, type RawBuilder, type Selectable } from "kysely";
import type { Database } from "../../database/connection";
import type { BookingsTable, PaymentsTable, RefundsTable, SharesTable } from "../../database/tables/bookings";
import { notFound } from "../../domain/errors";
import type { Marina } from "../../domain/marinas";
import type { Work } from "../transaction";

// Children arrive as JSON, so their instants are milliseconds since 1970.
export type ShareRecord = Omit<Selectable<SharesTable>, "bookingId">;
export type RefundRecord = Pick<Selectable<RefundsTable>, "id" | "paymentId" | "amountCents" | "cause" | "status">;

export interface PaymentRecord extends Omit<Selectable<PaymentsTable>, "bookingId" | `${string}At`> {
    createdAt: number;
    paidAt: number | null;
}

export interface ActivityRecord {
    kind: ActivityKind;
    at: number;
    shareId: string | null;
    amountCents: number | null;
    date: string | null;
}

/** A booking with all that belongs to it, as one statement saw it. */
export interface BookingRecord extends Selectable<BookingsTable> {
    ownerId: string;
    renterName: string;
    vesselName: string;
    vesselType: VesselType;
    coverPhotoId: string | null;
    skipperName: string;
    currentPriceCents: number | null;
    marina: Marina;
    shares: ShareRecord[];
    payments: PaymentRecord[];
    refunds: RefundRecord[];
    history: ActivityRecord[];
}

/** A condition on `bookings b`. */
export type BookingFilter = RawBuilder<unknown>;

const INSTANT = /^(at|holdUntil|\w+At)$/;

/** A select list from a table's camelCase fields. Instants become milliseconds since 1970. */
function columns(table: string, fields: string): string {
    const selected = fields.split(/\s+/).map((field) => {
        const column = `${table}.${field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`)}`;
        return `${INSTANT.test(field) ? `floor(extract(epoch from ${column}) * 1000)` : column} as "${field}"`;
    });
    return selected.join(", ");
}

function children(table: string, order: string, fields: string): string {
    return `(select coalesce(json_agg(child), '[]') from
        (select ${columns("c", fields)} from ${table} c where booking_id = b.id order by c.${order}) child)`;
}

const BOOKING_FIELDS = `id renterId vesselId itineraryId marinaId itineraryTitle date startTime startsAt endsAt partySize
    priceCents feeCents totalCents paymentMode installments status holdUntil payToken groupToken idempotencyKey
    createdAt cancelledAt cancelledBy cancelReason refundCents`;
const PAYMENT_FIELDS = `id shareId gateway providerRef pixCode hostedUrl method installments payerName amountCents
    countedCents status processing createdAt paidAt`;

const SELECT_RECORDS = sql.raw(`
    select ${columns("b", BOOKING_FIELDS)}, ${columns("v", "ownerId skipperName")}, u.name as "renterName",
        v.name as "vesselName", v.type as "vesselType", v.photo_ids[1] as "coverPhotoId",
        case when i.active and v.status in ('approved', 'pending_review') then i.price_cents end as "currentPriceCents",
        (select marina from (select ${columns("m", "id name address city state lat lng")}) marina) as marina,
        ${children("shares", "position", "id position label amountCents token")} as shares,
        ${children("payments", "serial", PAYMENT_FIELDS)} as payments,
        ${children("refunds", "serial", "id paymentId amountCents cause status")} as refunds,
        ${children("booking_activity", "id", "kind at shareId amountCents date")} as history
    from bookings b
    join vessels v on v.id = b.vessel_id
    join itineraries i on i.id = b.itinerary_id
    join marinas m on m.id = b.marina_id
    join users u on u.id = b.renter_id`);

function parseRecord(json: string): BookingRecord {
    const booking: BookingRecord = JSON.parse(json);
    for (const field of ["startsAt", "endsAt", "holdUntil", "createdAt"] as const)
        booking[field] = new Date(booking[field]);
    booking.cancelledAt &&= new Date(booking.cancelledAt);
    return booking;
}

/**
 * For a query that has a narrower key. The subquery hides the value from the planner: statistics taken at a quiet
 * hour make the index of all unpaid bookings look empty, and it would then read that whole index at every call.
 */
export const IS_UNPAID: BookingFilter = sql`b.status = (select 'pending_payment')`;

export function withId(bookingId: string): BookingFilter {
    return sql`b.id = ${bookingId}`;
}

/** Someone else's booking is as good as missing. */
export function ofRenter(renterId: string, bookingId: string): BookingFilter {
    return sql`b.id = ${bookingId} and b.renter_id = ${renterId}`;
}

export async function loadBookings(db: Database, filter: BookingFilter): Promise<BookingRecord[]> {
    // One JSON text is much cheaper to receive than forty columns whose keys need renaming.
    const { rows } = await sql<{ json: string }>`
        select to_json(record)::text as json from (${SELECT_RECORDS} where ${filter}) record`.execute(db);
    return rows.map((row) => parseRecord(row.json));
}

function theOne([booking]: BookingRecord[]): BookingRecord {
    if (!booking) throw notFound("booking");
    return booking;
}

export async function loadBooking(db: Database, filter: BookingFilter): Promise<BookingRecord> {
    return theOne(await loadBookings(db, filter));
}

/**
 * Every change to a booking or its children starts here. Reading is a statement of its own, because one that waited
 * for the lock would still see the children as they were before the wait.
 */
export async function lockBookings(
    work: Work,
    filter: BookingFilter,
    busy: "wait" | "skip" = "wait"
): Promise<BookingRecord[]> {
    const { rows } = await sql<{ id: string }>`
        select b.id from bookings b where ${filter} order by b.id
        for update ${sql.raw(busy === "skip" ? "skip locked" : "")}`.execute(work.db);
    const [first] = rows;
    if (!first) return [];
    // PostgreSQL keeps one plan for the single id, but plans a list afresh each time.
    return loadBookings(work.db, rows.length === 1 ? withId(first.id) : sql`b.id = any(${rows.map((row) => row.id)})`);
}

export async function lockBooking(work: Work, filter: BookingFilter): Promise<BookingRecord> {
    return theOne(await lockBookings(work, filter));
}
