import { DAY_MS } from "@boat-rental/core";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import { holdForStatement } from "../bookings/money-due";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";

// Restored books lack what happened after their dump. The gateway remembers its part, and is read again. What staff
// paid by hand is only in the bank's statement, so whatever they could have paid waits until they have looked there.

/** Rereading is spread out, so that it neither floods the bank nor delays the polling of new payments. */
const REREADS_PER_TURN = 100;
const TURN_SECONDS = 10;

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
async function holdUnsettledBookings(work: Work): Promise<number> {
    const { rows } = await sql<{ id: string }>`
        select id from bookings where status in ('pending_payment', 'confirmed')
        union select booking_id from payouts where status = 'due'
        union select booking_id from refunds where status <> 'succeeded'`.execute(work.db);
    await holdForStatement(
        work,
        rows.map(({ id }) => id)
    );
    return rows.length;
}

/** Unpaid attempts are polled anyway. */
async function rereadPaidCharges({ db, now }: Work): Promise<void> {
    await sql`
        update payments set check_at = ${new Date(now())}::timestamptz + queue.turn * ${TURN_SECONDS} * interval '1 second'
        from (
            select p.id as payment_id,
                (row_number() over (order by b.held_at is null, p.serial desc) - 1) / ${REREADS_PER_TURN} as turn
            from payments p join bookings b on b.id = p.booking_id where p.paid_at is not null
        ) queue
        where id = queue.payment_id`.execute(db);
}

/** A job, which also runs before a server listens. */
export async function noticeRestore(context: Context): Promise<number> {
    if (!(await isRestored(context.db))) return 0;
    return inTransaction(context, async (work) => {
        await sql`lock table database_origins in exclusive mode`.execute(work.db);
        if (!(await isRestored(work.db))) return 0;
        const { from, until } = await periodSinceLastAttempt(work.db, work.now());
        const held = await holdUnsettledBookings(work);
        await rereadPaidCharges(work);
        await work.db.insertInto("databaseOrigins").values({ lostFrom: from, lostUntil: until }).execute();
        work.afterCommit(({ log }) =>
            log.warn(
                { held, lostFrom: from },
                "the database was restored: transfers by hand wait for a statement check"
            )
        );
        return 1;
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
