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

const millis = (column: string): string => `floor(extract(epoch from ${column}) * 1000)`;

const children = (table: string, columns: string, order: string): string =>
    `(select coalesce(json_agg(child), '[]') from
        (select ${columns} from ${table} where booking_id = b.id order by ${order}) child)`;

const SELECT_RECORDS = sql.raw(`
    select b.*, v.owner_id, u.name as renter_name, v.name as vessel_name, v.type as vessel_type,
        v.photo_ids[1] as cover_photo_id, v.skipper_name,
        case when i.active and v.status in ('approved', 'pending_review') then i.price_cents end as current_price_cents,
        json_build_object('id', m.id, 'name', m.name, 'address', m.address, 'city', m.city, 'state', m.state,
            'lat', m.lat, 'lng', m.lng) as marina,
        ${children("shares", "id, position, label, amount_cents, token", "position")} as shares,
        ${children(
            "payments",
            `id, share_id, gateway, provider_ref, pix_code, hosted_url, method, installments, payer_name, amount_cents,
            counted_cents, status, processing, ${millis("created_at")} as created_at, ${millis("paid_at")} as paid_at`,
            "serial"
        )} as payments,
        ${children("refunds", "id, payment_id, amount_cents, cause, status", "serial")} as refunds,
        ${children("booking_activity", `kind, ${millis("at")} as at, share_id, amount_cents, date`, "id")} as history
    from bookings b
    join vessels v on v.id = b.vessel_id
    join itineraries i on i.id = b.itinerary_id
    join marinas m on m.id = b.marina_id
    join users u on u.id = b.renter_id`);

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
    return (await sql<BookingRecord>`${SELECT_RECORDS} where ${filter}`.execute(db)).rows;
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
