import { isWithdrawn, type Inclusions, type VesselType } from "@boat-rental/core";
import type { Ledger } from "@boat-rental/core/ledger";
import { sql, type CompiledQuery, type Expression, type Insertable, type SqlBool } from "kysely";
import type { Database } from "../../database/connection";
import { around } from "../../database/prepared";
import type { BookingsTable } from "../../database/tables/bookings";
import { compileWrite, inserting } from "../../database/writes";
import { notFound } from "../../domain/errors";
import type { Marina } from "../../domain/marinas";
import { sendWithNext, type Work } from "../transaction";
import { matching, withIds, type BookingFilter } from "./filters";
import { readStoredRecords, selectInserted, selectRecords, where, type StoredRecord } from "./record-query";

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

function recordOf(stored: StoredRecord): BookingRecord {
    return Object.assign(stored, { vesselWithdrawn: isWithdrawn(stored.vesselReview) });
}

function theOne([booking]: BookingRecord[]): BookingRecord {
    if (!booking) throw notFound("booking");
    return booking;
}

export async function loadBookings(db: Database, filter: BookingFilter): Promise<BookingRecord[]> {
    return (await readStoredRecords(db, selectRecords(filter))).map(recordOf);
}

export async function loadBooking(db: Database, filter: BookingFilter): Promise<BookingRecord> {
    return theOne(await loadBookings(db, filter));
}

export async function insertBooking({ db }: Work, row: Insertable<BookingsTable>): Promise<BookingRecord> {
    const insert = compileWrite(inserting("bookings", [row]));
    return theOne((await readStoredRecords(db, selectInserted(insert))).map(recordOf));
}

// Every change to a booking or its children starts with its lock. Reading is a statement of its own, because one that
// waited for the lock would still see the children as they were before the wait.

const lockRows = around<{ id: string }>(
    (filter) => `select b.id from bookings b where ${filter} order by b.id for update`
);

/** The filter must name one booking for good, by its id or a token, since the lock and the read each apply it. */
export async function lockBooking(work: Work, filter: BookingFilter): Promise<BookingRecord> {
    await sendWithNext(work, lockRows(filter));
    return loadBooking(work.db, filter);
}

async function loadOnceLocked({ db }: Work, lock: CompiledQuery<{ id: string }>): Promise<BookingRecord[]> {
    const { rows } = await db.executeQuery(lock);
    return rows.length === 0 ? [] : loadBookings(db, withIds(rows.map((row) => row.id)));
}

export function lockBookings(work: Work, condition: Expression<SqlBool>): Promise<BookingRecord[]> {
    return loadOnceLocked(work, lockRows(matching(condition)));
}

const SWEEP_SIZE = 100;

/** A batch of the bookings whose `deadline` has passed, longest due first. It never waits for a locked one. */
export function lockDueBookings(
    work: Work,
    deadline: "b.holdUntil" | "b.endsAt" | "b.postponedUntil",
    ...conditions: Expression<SqlBool>[]
): Promise<BookingRecord[]> {
    const isDue = where.and([where(deadline, "<=", new Date(work.now())), ...conditions]);
    return loadOnceLocked(
        work,
        sql<{ id: string }>`select b.id from bookings b where ${isDue}
            order by ${where.ref(deadline)} limit ${sql.lit(SWEEP_SIZE)} for update skip locked`.compile(work.db)
    );
}
