import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../database/connection";
import { conflict, Refusal } from "../../domain/errors";
import type { DeletionWait, LeavingUser, Proof, User } from "../../domain/users";
import { IS_OPEN } from "../bookings/filters";
import type { Context } from "../context";
import { queueMail } from "../mail/outbox";
import { inTransaction, type Work } from "../transaction";
import { erasePerson } from "./erasure";
import { pauseVessels, resumeVessels } from "./paused-vessels";
import { withProof } from "./proof";
import { lockUser, presentUser, updateUser, type UserRecord } from "./users";

const BATCH_SIZE = 20;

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

/** With the account and its vessels locked, no booking can appear between the count and the erasure. */
async function eraseUnlessWaiting(work: Work, user: UserRecord): Promise<boolean> {
    await pauseVessels(work, user.id);
    const waiting = Object.values(await readDeletionWait(work, user.id)).some((count) => count > 0);
    if (!waiting) await erasePerson(work, user);
    return !waiting;
}

/** The rows are locked, so that the last two cannot each count on the other. */
async function requireOtherStaff({ db }: Work, userId: string): Promise<void> {
    const { rows } = await sql<{ id: string }>`
        select id from users where roles @> '{staff}' and deletion_requested_at is null
        order by id for no key update`.execute(db);
    if (rows.some(({ id }) => id !== userId)) return;
    throw conflict("last_staff", "The last staff member cannot leave. Give someone else the role first.");
}

/** Answers the user as they stood just before any erasure. */
async function beginDeletion(work: Work, { id, roles, deletionRequestedAt }: UserRecord): Promise<LeavingUser> {
    if (roles.includes("staff") && !deletionRequestedAt) await requireOtherStaff(work, id);
    const user = await updateUser(work, id, { deletionRequestedAt: deletionRequestedAt ?? new Date(work.now()) });
    return { ...presentUser(user), deleted: await eraseUnlessWaiting(work, user) };
}

export function requestDeletion(context: Context, userId: string): Promise<LeavingUser> {
    return inTransaction(context, async (work) => beginDeletion(work, await lockUser(work, userId)));
}

export function requestProvenDeletion(context: Context, userId: string, proof: Proof): Promise<LeavingUser> {
    return withProof(context, userId, proof, beginDeletion);
}

export function withdrawDeletion(context: Context, userId: string): Promise<User> {
    return inTransaction(context, async (work) => {
        await lockUser(work, userId);
        await resumeVessels(work, userId);
        return presentUser(await updateUser(work, userId, { deletionRequestedAt: null }));
    });
}

/** The last letter holds the address until it leaves, and is tied to no account. */
async function finishDeletion(work: Work, userId: string): Promise<boolean> {
    const user = await lockUser(work, userId);
    if (!user.deletionRequestedAt || !(await eraseUnlessWaiting(work, user))) return false;
    const params = { to: user.email ?? "", at: work.now() };
    await queueMail(work, [{ userId: null, language: user.language, kind: "account_deleted", params }]);
    return true;
}

export async function finishDeletions(context: Context): Promise<number> {
    const { rows: ready } = await sql<{ id: string }>`
        select u.id from users u
        where u.deletion_requested_at is not null and u.anonymised_at is null and ${WAITS_FOR_NOTHING}
        order by u.deletion_requested_at limit ${sql.lit(BATCH_SIZE)}`.execute(context.db);

    let erased = 0;
    for (const { id } of ready) {
        try {
            if (await inTransaction(context, (work) => finishDeletion(work, id))) erased += 1;
        } catch (error) {
            // A refusal means that another process got there first.
            if (!(error instanceof Refusal))
                context.log.error({ err: error, userId: id }, "could not finish a deletion");
        }
    }
    return erased;
}
