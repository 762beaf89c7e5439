import { MINUTE_MS, RECOVERY_LINK_MINUTES } from "@boat-rental/core";
import { sql } from "kysely";
import type { Database } from "../../database/connection";
import { conflict, invalid } from "../../domain/errors";
import { hashToken, newSecretToken } from "../../domain/tokens";
import type { PasswordReset, RecoveryLink, SignedIn } from "../../domain/users";
import type { Context } from "../context";
import { lockAccount } from "../locks";
import { URGENT } from "../mail/outbox";
import { inTransaction, type Work } from "../transaction";
import { spendAllowance } from "./allowances";
import { forgetDevices } from "./devices";
import { queueNotice } from "./notices";
import { hashNewPassword } from "./passwords";
import { endSessions } from "./sessions";
import { signIn } from "./sign-in";
import { findUser, loadUser, updateUser, type UserRecord } from "./users";

declare module "../mail/outbox" {
    interface LetterParams {
        password_recovery: Record<string, never>;
    }
}

const LINK_MS = RECOVERY_LINK_MINUTES * MINUTE_MS;
/** So that nobody can flood a mailbox. Whoever is refused still has links that work. */
const LINKS = { max: 3, windowMs: LINK_MS, code: "enough_links" };

/** The same statements and the same answer, whether or not the e-mail has an account. */
export async function requestRecovery(context: Context, email: string): Promise<void> {
    // A new password voids the links, so it starts the count afresh.
    const user = await findUser(context, "email", email);
    await spendAllowance(context, `recovery ${email} ${user?.passwordHash}`, LINKS);
    await sql`
        insert into mail_outbox (user_id, kind, params, queued_at, send_at)
        select id, 'password_recovery', '{}', ${new Date(context.clock.now())}::timestamptz, ${URGENT}::timestamptz
        from users where email = ${email}`.execute(context.db);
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
            expiresAt: new Date(work.now() + LINK_MS),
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

/** Whoever knew the old password is shut out, and so is an address that they asked for. Runs under the account's lock. */
export async function replacePassword(
    work: Work,
    userId: string,
    passwordHash: string,
    sessionToKeep?: string
): Promise<UserRecord> {
    await voidRecoveryLinks(work, userId);
    await endSessions(work, userId, sessionToKeep);
    const user = await updateUser(work, userId, { passwordHash, pendingEmail: null });
    await queueNotice(work, user, "password_changed");
    return user;
}

async function linkHolder(source: { db: Database }, token: string, now: number): Promise<UserRecord> {
    const link = await source.db
        .selectFrom("recoveryLinks")
        .select("userId")
        .where("tokenHash", "=", hashToken(token))
        .where("expiresAt", ">", new Date(now))
        .executeTakeFirst();
    if (!link) throw conflict("recovery_link_dead", "This link has expired or was already used. Ask for a new one.");
    return loadUser(source, link.userId);
}

export async function readRecoveryLink(context: Context, token: string): Promise<RecoveryLink> {
    const { email, emailConfirmed } = await linkHolder(context, token, context.clock.now());
    return { email: email ?? "", needsCpf: !emailConfirmed };
}

/** An address that was never confirmed may be a stranger's, so its link alone is not enough. */
function requireHolder(user: UserRecord, cpf: string | undefined): void {
    if (user.emailConfirmed || cpf === user.cpf) return;
    throw cpf
        ? invalid("cpf", "wrong_cpf", "That is not this account's CPF.")
        : invalid("cpf", "required", "This e-mail was never confirmed, so give the account's CPF too.");
}

export async function resetPassword(context: Context, { token, password, cpf }: PasswordReset): Promise<SignedIn> {
    const { id } = await linkHolder(context, token, context.clock.now());
    const passwordHash = await hashNewPassword(password);
    return inTransaction(context, async (work) => {
        await lockAccount(work, id);
        // Read again, since another use of the link may have held the lock.
        requireHolder(await linkHolder(work, token, work.now()), cpf);
        await updateUser(work, id, { emailConfirmed: true });
        await forgetDevices(work, id);
        return signIn(work, await replacePassword(work, id, passwordHash));
    });
}
