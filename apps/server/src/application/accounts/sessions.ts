import { DAY_MS } from "@boat-rental/core";
import { sql } from "kysely";
import { hashToken, newSecretToken } from "../../domain/tokens";
import type { Caller } from "../caller";
import type { Context } from "../context";
import type { Work } from "../transaction";

const SESSION_MS = 30 * DAY_MS;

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

export async function findCaller({ db, clock }: Context, token: string): Promise<Caller | undefined> {
    const { rows } = await sql<Caller>`
        select s.user_id, u.roles, s.token_hash, s.created_at as signed_in_at, s.expires_at
        from sessions s join users u on u.id = s.user_id
        where s.token_hash = ${hashToken(token)}`.execute(db);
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
