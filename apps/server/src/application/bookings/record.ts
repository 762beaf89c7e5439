import { isWithdrawn, type Inclusions, type VesselType } from "@boat-rental/core";
import type { Ledger } from "@boat-rental/core/ledger";
import { sql, type Expression, type Insertable, type RawBuilder, type SqlBool } from "kysely";
import type { Database } from "../../database/connection";
import type { BookingsTable } from "../../database/tables/bookings";
import { notFound } from "../../domain/errors";
import type { Marina } from "../../domain/marinas";
import type { Work } from "../transaction";
import { readStoredRecords, where, type StoredRecord } from "./record-query";

/** A booking's ledger with the names and places around it, as one statement saw them. */
export interface BookingRecord extends Ledger {
    id: string;
    code: string;
    createdAt: number;
    feeCents: number;
    payToken: string;
    groupToken: string | null;
    rebookedAs: string | null;
    renterId: string;
    /** Null once the renter has been erased. */
    renterName: string | null;
    renterPhone: string | null;
    ownerId: string;
    vesselId: string;
    vesselName: string;
    vesselType: VesselType;
    coverPhotoId: string | null;
    skipperName: string;
    /** Shown only while `showsContact`. */
    contact: { phone: string | null; boardingNote: string | null };
    itineraryId: string;
    itineraryTitle: string;
    inclusions: Inclusions;
    marina: Marina;
}

/** A booking on either side of a decision. */
export interface Change {
    before: BookingRecord;
    after: BookingRecord;
}

/** A condition on `bookings b`. */
export type BookingFilter = Expression<SqlBool>;

/**
 * For a query that has a narrower key. The subquery hides the value from the planner: statistics taken at a quiet
 * hour make the index of all unpaid bookings look empty, and it would then read that whole index at every call.
 */
export const IS_UNPAID: BookingFilter = where("b.status", "=", sql<"pending_payment">`(select 'pending_payment')`);

export function withId(bookingId: string): BookingFilter {
    return where("b.id", "=", bookingId);
}

export function withIds(bookingIds: readonly string[]): BookingFilter {
    const [only] = bookingIds;
    // PostgreSQL keeps one plan for a single id, but plans a list afresh each time.
    return only && bookingIds.length === 1 ? withId(only) : where("b.id", "=", sql<string>`any(${bookingIds})`);
}

/** Someone else's booking is as good as missing. */
export function ofRenter(renterId: string, bookingId: string): BookingFilter {
    return where.and([withId(bookingId), where("b.renterId", "=", renterId)]);
}

function recordOf(stored: StoredRecord): BookingRecord {
    return Object.assign(stored, { vesselWithdrawn: isWithdrawn(stored.vesselReview) });
}

function theOne([booking]: BookingRecord[]): BookingRecord {
    if (!booking) throw notFound("booking");
    return booking;
}

export async function loadBookings(db: Database, filter: BookingFilter): Promise<BookingRecord[]> {
    return (await readStoredRecords(db, { filter })).map(recordOf);
}

export async function loadBooking(db: Database, filter: BookingFilter): Promise<BookingRecord> {
    return theOne(await loadBookings(db, filter));
}

export async function insertBooking({ db }: Work, row: Insertable<BookingsTable>): Promise<BookingRecord> {
    const insert = db.insertInto("bookings").values(row).returningAll();
    return theOne((await readStoredRecords(db, { insert })).map(recordOf));
}

/**
 * Every change to a booking or its children starts with its lock. Reading is a statement of its own, because one that
 * waited for the lock would still see the children as they were before the wait.
 */
async function loadOnceLocked({ db }: Work, lock: RawBuilder<{ id: string }>): Promise<BookingRecord[]> {
    const { rows } = await lock.execute(db);
    return rows.length === 0 ? [] : loadBookings(db, withIds(rows.map((row) => row.id)));
}

export function lockBookings(work: Work, filter: BookingFilter): Promise<BookingRecord[]> {
    return loadOnceLocked(work, sql`select b.id from bookings b where ${filter} order by b.id for update`);
}

export async function lockBooking(work: Work, filter: BookingFilter): Promise<BookingRecord> {
    return theOne(await lockBookings(work, filter));
}

const SWEEP_SIZE = 100;

/** A batch of the bookings whose `deadline` has passed, longest due first. It never waits for a locked one. */
export function lockDueBookings(
    work: Work,
    deadline: "b.holdUntil" | "b.endsAt" | "b.postponedUntil",
    ...conditions: BookingFilter[]
): Promise<BookingRecord[]> {
    const isDue = where.and([where(deadline, "<=", new Date(work.now())), ...conditions]);
    return loadOnceLocked(
        work,
        sql`select b.id from bookings b where ${isDue}
            order by ${where.ref(deadline)} limit ${sql.lit(SWEEP_SIZE)} for update skip locked`
    );
}
