import type { Context } from "../context";

export const BACKLOGS = ["holds", "refunds", "letters"] as const;

export interface Backlog {
    count: number;
    /** When the one that has waited longest fell due. */
    since: Date | null;
}

/** What should have been settled by now: holds past their deadline, refunds still owed, and letters not sent. */
export async function readBacklogs({ db, clock }: Context): Promise<Record<(typeof BACKLOGS)[number], Backlog>> {
    const count = db.fn.countAll<number>().as("count");
    const holds = await db
        .selectFrom("bookings")
        .select(({ fn }) => [count, fn.min("holdUntil").as("since")])
        .where("status", "=", "pending_payment")
        .where("holdUntil", "<=", new Date(clock.now()))
        .executeTakeFirstOrThrow();
    const refunds = await db
        .selectFrom("refunds")
        .select(({ fn }) => [count, fn.min("createdAt").as("since")])
        .where("status", "!=", "succeeded")
        .executeTakeFirstOrThrow();
    const letters = await db
        .selectFrom("mailOutbox")
        .select(({ fn }) => [count, fn.min("queuedAt").as("since")])
        .where("queuedAt", "<=", new Date(clock.now()))
        .executeTakeFirstOrThrow();
    return { holds, refunds, letters };
}
