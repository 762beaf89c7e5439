import { DAY_MS } from "@boat-rental/core";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import { IS_OPEN } from "../bookings/filters";
import { holdForStatement } from "../bookings/money-due";
import type { Context } from "../context";
import { inTransaction } from "../transaction";

// Restored books lack what happened after their dump. The gateway remembers its part, and is read again. What staff
// paid by hand is only in the bank's statement, so whatever they could have paid waits until they have looked there.

/** Rereading is spread out, so that it neither floods the bank nor delays the polling of new payments. */
const REREADS_PER_TURN = 100;
const TURN_MS = 10_000;
const HOLDS_PER_TRANSACTION = 2000;

export interface LostPeriod {
    from: Date;
    until: Date;
}

async function isRestored(db: Database): Promise<boolean> {
    const { rows } = await sql<{ isRestored: boolean | null }>`
        select place <> database_place() or written_by <> xmin::text as is_restored
        from database_origins order by serial desc limit 1`.execute(db);
    return rows[0]?.isRestored ?? false;
}

async function periodSinceLastAttempt(db: Database, now: number): Promise<LostPeriod> {
    const { latest } = await db
        .selectFrom("payments")
        .select(({ fn }) => fn.max<Date | null>("createdAt").as("latest"))
        .executeTakeFirstOrThrow();
    return { from: latest ?? new Date(now - 30 * DAY_MS), until: new Date(now) };
}

/** A booking that is still open may since have ended, and been paid out or refunded by hand. */
async function holdUnsettledBookings(context: Context): Promise<void> {
    const { rows } = await sql<{ id: string }>`
        select id from bookings where held_at is null and (
            ${IS_OPEN}
            or id in (select booking_id from payouts where status = 'due')
            or id in (select booking_id from refunds where status <> 'succeeded'))`.execute(context.db);
    for (let start = 0; start < rows.length; start += HOLDS_PER_TRANSACTION) {
        const ids = rows.slice(start, start + HOLDS_PER_TRANSACTION).map(({ id }) => id);
        await inTransaction(context, (work) => holdForStatement(work, ids));
    }
}

/** A job, which also runs before a server listens. The restore is put on record last, so a crash only repeats it. */
export async function noticeRestore(context: Context): Promise<number> {
    if (!(await isRestored(context.db))) return 0;
    await holdUnsettledBookings(context);
    return inTransaction(context, async ({ db, now, afterCommit }) => {
        await sql`lock table database_origins in exclusive mode`.execute(db);
        if (!(await isRestored(db))) return 0;
        const { from: lostFrom, until: lostUntil } = await periodSinceLastAttempt(db, now());
        await db.insertInto("databaseOrigins").values({ lostFrom, lostUntil }).execute();
        // People still hold the codes of lost bookings. The jump varies, since one dump may be restored twice.
        await sql`select setval('booking_numbers', nextval('booking_numbers') + (1e6 * (1 + random()))::bigint)`.execute(
            db
        );
        await db.deleteFrom("rereading").execute();
        await db.insertInto("rereading").values({ nextTurnAt: lostUntil }).execute();
        afterCommit(({ log }) =>
            log.warn({ lostFrom }, "the database was restored: transfers by hand wait for a statement check")
        );
        return 1;
    });
}

/** Hands polling the next paid charges. Unpaid ones are polled anyway, and any is read before its money moves. */
export async function rereadAfterRestore(context: Context): Promise<number> {
    const now = new Date(context.clock.now());
    const dueTurn = (db: Database) =>
        db.selectFrom("rereading").select("afterPaymentId").where("nextTurnAt", "<=", now);
    if (!(await dueTurn(context.db).executeTakeFirst())) return 0;

    return inTransaction(context, async ({ db }) => {
        const turn = await dueTurn(db).forUpdate().skipLocked().executeTakeFirst();
        if (!turn) return 0;
        const next = db.selectFrom("payments").select("id").where("paidAt", "is not", null);
        const { afterPaymentId: after } = turn;
        const batch = await (after ? next.where("id", ">", after) : next)
            .orderBy("id")
            .limit(REREADS_PER_TURN)
            .execute();
        const ids = batch.map(({ id }) => id);
        await db
            .updateTable("payments")
            .set({ checkAt: now })
            .where("id", "=", sql<string>`any(${ids})`)
            .execute();

        const nextTurn = { afterPaymentId: ids.at(-1), nextTurnAt: new Date(now.getTime() + TURN_MS) };
        if (ids.length < REREADS_PER_TURN) await db.deleteFrom("rereading").execute();
        else await db.updateTable("rereading").set(nextTurn).execute();
        return ids.length;
    });
}

/** For a restore that leaves no trace, such as a disk snapshot put back in place. */
export async function declareRestore(db: Database): Promise<void> {
    await db.updateTable("databaseOrigins").set({ place: "declared restored" }).execute();
}

/** The periods that restores may have lost, of those that ended after `since`. One that no server has seen counts too. */
export async function lostPeriods({ db, clock }: Context, since: Date): Promise<LostPeriod[]> {
    const noticed = await db
        .selectFrom("databaseOrigins")
        .select(["lostFrom as from", "lostUntil as until"])
        .where("lostUntil", ">", since)
        .$castTo<LostPeriod>()
        .execute();
    return (await isRestored(db)) ? [...noticed, await periodSinceLastAttempt(db, clock.now())] : noticed;
}
