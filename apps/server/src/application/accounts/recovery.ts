import { MINUTE_MS, RECOVERY_LINK_MINUTES } from "@boat-rental/core";
import { sql } from "kysely";
import { conflict } from "../../domain/errors";
import { hashToken, newSecretToken } from "../../domain/tokens";
import type { PasswordReset, SignedIn } from "../../domain/users";
import { lockAccount } from "../locks";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { hashPassword } from "./passwords";
import { endSessions } from "./sessions";
import { signIn, updateUser, type UserRecord } from "./users";

declare module "../mail/outbox" {
    interface LetterParams {
        password_recovery: Record<string, never>;
    }
}

/** So that nobody can flood a mailbox, from however many addresses they ask. */
const MAX_LIVE_LINKS = 3;

/**
 * One statement and one answer, whether or not the e-mail has an account.
 * The letter is dated far back, since someone is waiting for it: that puts it ahead of any backlog.
 */
export async function requestRecovery({ db, clock }: Context, email: string): Promise<void> {
    await sql`
        insert into mail_outbox (user_id, kind, params, send_at)
        select u.id, 'password_recovery', '{}', 'epoch' from users u
        where u.email = ${email}
            and (select count(*) from recovery_links where user_id = u.id and expires_at > ${new Date(clock.now())})
                + (select count(*) from mail_outbox where user_id = u.id and kind = 'password_recovery')
                < ${MAX_LIVE_LINKS}`.execute(db);
}

/** The token is made as its letter leaves, so it is never stored. Null when the request was voided meanwhile. */
export function issueRecoveryToken(context: Context, mailId: string, userId: string): Promise<string | null> {
    return inTransaction(context, async (work) => {
        await lockAccount(work, userId);
        if (!(await work.db.selectFrom("mailOutbox").select("id").where("id", "=", mailId).executeTakeFirst()))
            return null;

        const token = newSecretToken();
        const link = {
            tokenHash: hashToken(token),
            expiresAt: new Date(work.now() + RECOVERY_LINK_MINUTES * MINUTE_MS),
        };
        await work.db
            .insertInto("recoveryLinks")
            .values({ mailId, userId, ...link })
            .onConflict((existing) => existing.column("mailId").doUpdateSet(link))
            .execute();
        return token;
    });
}

export async function voidRecoveryLinks(work: Work, userId: string): Promise<void> {
    await work.db
        .deleteFrom("mailOutbox")
        .where("userId", "=", userId)
        .where("kind", "=", "password_recovery")
        .execute();
    await work.db.deleteFrom("recoveryLinks").where("userId", "=", userId).execute();
}

/** Whoever knew the old password is shut out. Runs under the account's lock. */
export async function replacePassword(
    work: Work,
    userId: string,
    passwordHash: string,
    sessionToKeep?: string
): Promise<UserRecord> {
    await voidRecoveryLinks(work, userId);
    await endSessions(work, userId, sessionToKeep);
    return updateUser(work, userId, { passwordHash });
}

async function linkOwner(work: Work, token: string): Promise<string> {
    const link = await work.db
        .selectFrom("recoveryLinks")
        .select("userId")
        .where("tokenHash", "=", hashToken(token))
        .where("expiresAt", ">", new Date(work.now()))
        .executeTakeFirst();
    if (!link) throw conflict("recovery_link_dead", "This link has expired or was already used. Ask for a new one.");
    return link.userId;
}

export async function resetPassword(context: Context, { token, password }: PasswordReset): Promise<SignedIn> {
    const passwordHash = await hashPassword(password);
    return inTransaction(context, async (work) => {
        await lockAccount(work, await linkOwner(work, token));
        // Read again, since another use of the link may have held the lock.
        return signIn(work, await replacePassword(work, await linkOwner(work, token), passwordHash));
    });
}
