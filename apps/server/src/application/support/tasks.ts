import { sql } from "kysely";
import pMap from "p-map";
import type { BankDetails } from "../../domain/bank-details";
import { notFound } from "../../domain/errors";
import { pageOf, type Page, type PageKey } from "../../domain/paging";
import type { MoneyDue, StaffTask, TaskQuery } from "../../domain/staff-tasks";
import { concernsCaller, staffActor } from "../bookings/money-due";
import { withId, withIds } from "../bookings/filters";
import { loadBooking, loadBookings, type BookingRecord } from "../bookings/record";
import type { Caller } from "../caller";
import type { Context } from "../context";
import { keyOf } from "../keyset";
import { rereadBookings } from "../payments/readings";
import { referenceOf } from "./bookings";
import { findTasks, type TaskKey, type TaskKind } from "./task-keys";

const TRANSFERS: readonly TaskKind[] = ["payout", "refund"];
const TOPICS: Record<TaskQuery["topic"], readonly TaskKind[]> = {
    all: [...TRANSFERS, "stuck_refund", "reversal", "stranded_trip", "review"],
    payouts: ["payout"],
    refunds: ["refund", "stuck_refund", "reversal"],
    vessels: ["stranded_trip", "review"],
};

/** Well inside the app's own patience, so that a bank that hangs still leaves staff their list. */
const BANK_PATIENCE_MS = 6000;
const BOOKINGS_AT_ONCE = 4;

/** A page of tasks as they stand once the gateway has been read about each transfer, and the bookings that it answered for. */
async function findReadTasks(
    context: Context,
    kinds: readonly TaskKind[],
    cursor?: PageKey
): Promise<{ keys: TaskKey[]; read: Set<string> }> {
    const asked = new Set<string>();
    const read = new Set<string>();
    const patience = AbortSignal.timeout(BANK_PATIENCE_MS);
    async function reread(bookingId: string): Promise<void> {
        if ((await rereadBookings(context, [bookingId])).size === 0) read.add(bookingId);
    }

    // What is learned may void a transfer, and so bring another onto the page.
    for (;;) {
        const keys = await findTasks(context, kinds, cursor);
        const unasked = new Set(
            keys.flatMap(({ kind, bookingId }) =>
                TRANSFERS.includes(kind) && bookingId && !asked.has(bookingId) ? [bookingId] : []
            )
        );
        if (unasked.size === 0 || patience.aborted) return { keys, read: new Set(read) };
        for (const bookingId of unasked) asked.add(bookingId);
        await pMap(unasked, reread, { concurrency: BOOKINGS_AT_ONCE, signal: patience }).catch((error: unknown) => {
            if (!patience.aborted) throw error;
        });
    }
}

interface Vessel {
    id: string;
    name: string;
    ownerId: string;
    ownerName: string;
    ownerCpf: string | null;
    bankDetails: BankDetails | null;
}

async function loadVessels({ db }: Context, ids: string[]): Promise<Vessel[]> {
    const { rows } = await sql<Vessel>`
        select v.id, v.name, v.owner_id, u.name as owner_name, u.cpf as owner_cpf,
            (select to_json(b) from bank_details b where user_id = u.id) as bank_details
        from vessels v join users u on u.id = v.owner_id where v.id = any(${ids})`.execute(db);
    return rows;
}

function obstacleTo(kind: TaskKind, booking: BookingRecord, caller: Caller, wasRead: boolean): StaffTask["obstacle"] {
    if (concernsCaller(booking, caller)) return "own";
    if (!TRANSFERS.includes(kind)) return null;
    if (!wasRead) return "unread";
    return booking.heldAt === null ? null : "check_statement";
}

/** Null for a task that ended after its key was read. */
function presentTask(
    { kind, id, at }: TaskKey,
    vessel: Vessel,
    booking: BookingRecord | undefined,
    obstacle: StaffTask["obstacle"]
): StaffTask | null {
    const task = { id, since: at.toISOString(), vesselId: vessel.id, vesselName: vessel.name, obstacle };
    if (kind === "review" || !booking) return { ...task, kind: "review" };

    const trip = { ...task, bookingId: booking.id, code: booking.code, date: booking.date };
    if (kind === "stranded_trip") return { ...trip, kind, amountCents: booking.totalCents };
    if (kind === "payout") {
        if (booking.payout?.status !== "due") return null;
        const { ownerName, ownerCpf, bankDetails } = vessel;
        return { ...trip, kind, amountCents: booking.payout.amountCents, ownerName, ownerCpf, bankDetails };
    }
    const refund = booking.refunds.find((candidate) => candidate.id === id);
    const payment = booking.payments.find((candidate) => candidate.id === refund?.paymentId);
    if (!refund || !payment || (kind === "refund" && refund.status !== "manual")) return null;
    const { amountCents, lastWord } = refund;
    return { ...trip, kind, amountCents, lastWord, method: payment.method, paymentReference: referenceOf(payment) };
}

async function listKinds(
    context: Context,
    caller: Caller,
    kinds: readonly TaskKind[],
    cursor?: PageKey
): Promise<Page<StaffTask>> {
    const { keys, read } = await findReadTasks(context, kinds, cursor);
    const bookings = await loadBookings(context.db, withIds(keys.flatMap(({ bookingId }) => bookingId ?? [])));
    const bookingOf = ({ bookingId }: TaskKey): BookingRecord | undefined =>
        bookings.find(({ id }) => id === bookingId);
    const vesselIdOf = (key: TaskKey): string => bookingOf(key)?.vesselId ?? key.id;
    const vessels = await loadVessels(context, keys.map(vesselIdOf));

    const { items, nextCursor } = pageOf(keys, keyOf, (key) => {
        const booking = bookingOf(key);
        const vessel = vessels.find(({ id }) => id === vesselIdOf(key));
        if (!vessel) return null;
        if (booking)
            return presentTask(key, vessel, booking, obstacleTo(key.kind, booking, caller, read.has(booking.id)));
        return presentTask(key, vessel, booking, vessel.ownerId === caller.userId ? "own" : null);
    });
    return { items: items.filter((task) => task !== null), nextCursor };
}

export function listTasks(context: Context, caller: Caller, { topic, cursor }: TaskQuery): Promise<Page<StaffTask>> {
    return listKinds(context, caller, TOPICS[topic], cursor);
}

/** Only what this caller may transfer now. */
export async function listMoneyDue(context: Context, caller: Caller, cursor?: PageKey): Promise<Page<MoneyDue>> {
    const page = await listKinds(context, caller, TRANSFERS, cursor);
    return { ...page, items: page.items.filter((task): task is MoneyDue => task.obstacle === null) };
}

export async function noteReversal({ db, clock }: Context, staff: Caller, refundId: string): Promise<void> {
    const reversal = await db
        .selectFrom("refunds")
        .select("bookingId")
        .where("id", "=", refundId)
        .where("cause", "=", "reversal")
        .executeTakeFirst();
    if (!reversal) throw notFound("reversal");
    staffActor(staff, await loadBooking(db, withId(reversal.bookingId)));
    await db
        .insertInto("notedReversals")
        .values({ refundId, staffId: staff.userId, notedAt: new Date(clock.now()) })
        .onConflict((existing) => existing.doNothing())
        .execute();
}
