import { DAY_MS } from "@boat-rental/core";
import { sql } from "kysely";
import { prepared, type Blanks } from "../../database/prepared";
import { unauthenticated, type Refusal } from "../../domain/errors";
import { hashToken, newSecretToken } from "../../domain/tokens";
import type { Caller } from "../caller";
import type { Context } from "../context";
import type { Work } from "../transaction";

const SESSION_MS = 30 * DAY_MS;
const ERASURE_TOLD_MS = 365 * DAY_MS;

export async function startSession(work: Work, userId: string): Promise<string> {
    const token = newSecretToken();
    const createdAt = new Date(work.now());
    await work.db.deleteFrom("sessions").where("userId", "=", userId).where("expiresAt", "<=", createdAt).execute();
    await work.db
        .insertInto("sessions")
        .values({
            tokenHash: hashToken(token),
            userId,
            createdAt,
            expiresAt: new Date(createdAt.getTime() + SESSION_MS),
        })
        .execute();
    return token;
}

const selectCaller = prepared(
    ({ tokenHash }: Blanks<{ tokenHash: string }>) => sql<Caller>`
        select s.user_id, u.roles, s.token_hash, s.created_at as signed_in_at, s.expires_at
        from sessions s join users u on u.id = s.user_id
        where s.token_hash = ${tokenHash}`
);

export async function findCaller({ db, clock }: Context, token: string): Promise<Caller | undefined> {
    const { rows } = await db.executeQuery(selectCaller({ tokenHash: hashToken(token) }));
    return rows.find((caller) => clock.now() < caller.expiresAt.getTime());
}

export async function endSession({ db, live }: Context, { tokenHash }: Caller): Promise<void> {
    await db.deleteFrom("sessions").where("tokenHash", "=", tokenHash).execute();
    live.disconnectSessions([tokenHash]);
}

/** Ends a user's sessions and their sockets, but for the one to `keep`. */
export async function endSessions(work: Work, userId: string, keep = ""): Promise<void> {
    const ended = await work.db
        .deleteFrom("sessions")
        .where("userId", "=", userId)
        .where("tokenHash", "!=", keep)
        .returning("tokenHash")
        .execute();
    work.afterCommit(({ live }) => live.disconnectSessions(ended.map((session) => session.tokenHash)));
}

export function accountDeleted(): Refusal {
    return unauthenticated("account_deleted", "This account has been deleted, as its holder asked.");
}

/** Ends the sessions of an account that is being erased, so that each device can still be told why. */
export async function endErasedSessions(work: Work, userId: string): Promise<void> {
    await work.db.deleteFrom("erasedSessions").where("expiresAt", "<=", new Date(work.now())).execute();
    await sql`
        insert into erased_sessions (token_hash, expires_at)
        select token_hash, ${new Date(work.now() + ERASURE_TOLD_MS)}::timestamptz from sessions where user_id = ${userId}`.execute(
        work.db
    );
    await endSessions(work, userId);
}

/** For a request whose token, if it has one, stands for nobody. */
export async function whyNoSession({ db }: Context, token: string | undefined): Promise<Refusal> {
    const erased =
        token &&
        (await db
            .selectFrom("erasedSessions")
            .select("tokenHash")
            .where("tokenHash", "=", hashToken(token))
            .executeTakeFirst());
    return erased ? accountDeleted() : unauthenticated();
}
