import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../database/connection";
import { Refusal } from "../../domain/errors";
import type { DeletionWait, LeavingUser } from "../../domain/users";
import { lockVessel } from "../locks";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { erasePerson } from "./erasure";
import { lockUser, presentUser, updateUser, type UserRecord } from "./users";

const BATCH_SIZE = 20;

const IS_OPEN = sql`b.status in ('pending_payment', 'confirmed')`;
const HOSTED = sql`bookings b where vessel_id = any(array(select id from vessels where owner_id = u.id))`;

/**
 * The rows that `users u` is waiting for, each found from the account, so that others' backlog costs nothing.
 * A payout is the owner's alone, so it never keeps a renter.
 */
const WAITS: Record<keyof DeletionWait, RawBuilder<unknown>> = {
    trips: sql`bookings b where renter_id = u.id and ${IS_OPEN}`,
    payouts: sql`payouts where owner_id = u.id and status = 'due'`,
    vesselBookings: sql`${HOSTED} and ${IS_OPEN}`,
    refunds: sql`refunds where status <> 'succeeded' and booking_id = any(array(
        select id from bookings where renter_id = u.id union all select id from ${HOSTED}))`,
};

const COUNTS = sql.join(
    Object.entries(WAITS).map(([name, rows]) => sql`(select count(*) from ${rows}) as ${sql.id(name)}`)
);
/** It stops at the first row found, since the job asks this of everyone who waits, at every turn. */
const WAITS_FOR_NOTHING = sql`coalesce(${sql.join(
    Object.values(WAITS).map((rows) => sql`(select false from ${rows} limit 1)`)
)}, true)`;

export async function readDeletionWait({ db }: { db: Database }, userId: string): Promise<DeletionWait> {
    const { rows } = await sql<DeletionWait>`select ${COUNTS} from users u where u.id = ${userId}`.execute(db);
    if (!rows[0]) throw new Error(`There is no user ${userId}.`);
    return rows[0];
}

/** Takes the vessels out of search and off sale. Their bookings stand. */
async function withdrawVessels(work: Work, ownerId: string): Promise<void> {
    const vessels = await work.db
        .selectFrom("vessels")
        .select("id")
        .where("ownerId", "=", ownerId)
        .orderBy("id")
        .execute();
    for (const { id } of vessels) await lockVessel(work, id);
    await work.db
        .updateTable("vessels")
        .set({ status: "draft" })
        .where("ownerId", "=", ownerId)
        .where("status", "!=", "draft")
        .execute();
}

/** With the account and its vessels locked, no booking can appear between the count and the erasure. */
async function eraseUnlessWaiting(work: Work, user: UserRecord): Promise<boolean> {
    await withdrawVessels(work, user.id);
    const waiting = Object.values(await readDeletionWait(work, user.id)).some((count) => count > 0);
    if (!waiting) await erasePerson(work, user);
    return !waiting;
}

/** Answers the user as they stood just before any erasure. */
export function requestDeletion(context: Context, userId: string): Promise<LeavingUser> {
    return inTransaction(context, async (work) => {
        const { deletionRequestedAt } = await lockUser(work, userId);
        const user = await updateUser(work, userId, {
            deletionRequestedAt: deletionRequestedAt ?? new Date(work.now()),
        });
        return { ...presentUser(user), deleted: await eraseUnlessWaiting(work, user) };
    });
}

export async function finishDeletions(context: Context): Promise<number> {
    const { rows: ready } = await sql<{ id: string }>`
        select u.id from users u
        where u.deletion_requested_at is not null and u.anonymised_at is null and ${WAITS_FOR_NOTHING}
        order by u.deletion_requested_at limit ${sql.lit(BATCH_SIZE)}`.execute(context.db);

    let erased = 0;
    for (const { id } of ready) {
        try {
            if (await inTransaction(context, async (work) => eraseUnlessWaiting(work, await lockUser(work, id))))
                erased += 1;
        } catch (error) {
            // A refusal means that another process got there first.
            if (!(error instanceof Refusal))
                context.log.error({ err: error, userId: id }, "could not finish a deletion");
        }
    }
    return erased;
}
