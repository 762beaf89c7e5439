import { randomInt } from "node:crypto";
import {
    EMAIL_CODE_HOURS,
    emailToConfirm,
    HOUR_MS,
    MAILED_CODE_DIGITS,
    MINUTE_MS,
    PROOF_CODE_MINUTES,
} from "@boat-rental/core";
import type { MailedCodesTable } from "../../database/tables/accounts";
import { conflict, invalid, type Refusal } from "../../domain/errors";
import { hashToken } from "../../domain/tokens";
import type { Context } from "../context";
import { queueMail, URGENT } from "../mail/outbox";
import { inTransaction, type Work } from "../transaction";
import { spendAllowance } from "./allowances";
import { lockUser, type UserRecord } from "./users";

/** `email` confirms an address, and `proof` stands in for the password. */
export type CodePurpose = MailedCodesTable["purpose"];

declare module "../mail/outbox" {
    interface LetterParams {
        mailed_code: { purpose: CodePurpose };
    }
}

const LIFETIME_MS = { email: EMAIL_CODE_HOURS * HOUR_MS, proof: PROOF_CODE_MINUTES * MINUTE_MS };
const MAX_TRIES = 5;
const LETTERS = { max: 5, windowMs: HOUR_MS };

function addressFor(user: UserRecord, purpose: CodePurpose): string | null {
    if (purpose === "email") return emailToConfirm(user);
    return user.emailConfirmed ? user.email : null;
}

export function requireAddress(user: UserRecord, purpose: CodePurpose): void {
    if (addressFor(user, purpose)) return;
    throw purpose === "email"
        ? conflict("nothing_to_confirm", "The e-mail is already confirmed.")
        : conflict("email_unconfirmed", "Confirm your e-mail first.");
}

export async function queueCode(work: Work, userId: string, purpose: CodePurpose): Promise<void> {
    const letter = { userId, kind: "mailed_code", params: { purpose } } as const;
    // A letter that has not left yet would only carry a code that this one voids.
    await work.db
        .deleteFrom("mailOutbox")
        .where((eb) => eb.and(letter))
        .execute();
    await queueMail(work, [letter], URGENT);
}

/** The limit on letters is also the limit on guesses. Runs under the account's lock. */
export async function sendCode(context: Context, work: Work, user: UserRecord, purpose: CodePurpose): Promise<void> {
    requireAddress(user, purpose);
    await spendAllowance({ ...context, db: work.db }, `${purpose} code ${user.id}`, LETTERS);
    await queueCode(work, user.id, purpose);
}

export function requestCode(context: Context, userId: string, purpose: CodePurpose): Promise<void> {
    return inTransaction(context, async (work) => sendCode(context, work, await lockUser(work, userId), purpose));
}

/** The code is made as its letter leaves, and replaces the one before. Null when it is no longer needed. */
export function issueCode(
    context: Context,
    userId: string,
    purpose: CodePurpose
): Promise<{ code: string; to: string } | null> {
    return inTransaction(context, async (work) => {
        const address = addressFor(await lockUser(work, userId), purpose);
        if (!address) return null;
        const code = String(randomInt(10 ** MAILED_CODE_DIGITS)).padStart(MAILED_CODE_DIGITS, "0");
        const fresh = {
            address,
            codeHash: hashToken(code),
            tries: 0,
            expiresAt: new Date(work.now() + LIFETIME_MS[purpose]),
        };
        await work.db
            .insertInto("mailedCodes")
            .values({ userId, purpose, ...fresh })
            .onConflict((existing) => existing.columns(["userId", "purpose"]).doUpdateSet(fresh))
            .execute();
        return { code, to: address };
    });
}

function codeIsDead(): Refusal {
    return invalid("code", "code_dead", "This code has expired, or was mistyped too often. Ask for a new one.");
}

/** Runs `change` under the account's lock and uses the code up, unless the change is refused. */
export async function withCode<Result>(
    context: Context,
    { userId, purpose, code }: { userId: string; purpose: CodePurpose; code: string },
    change: (work: Work, user: UserRecord) => Promise<Result>
): Promise<Result> {
    // Counted outside the transaction, which a wrong code would roll back.
    const live = await context.db
        .updateTable("mailedCodes")
        .set((eb) => ({ tries: eb("tries", "+", 1) }))
        .where((eb) => eb.and({ userId, purpose }))
        .where("tries", "<", MAX_TRIES)
        .where("expiresAt", ">", new Date(context.clock.now()))
        .returning("codeHash")
        .executeTakeFirst();
    if (!live) throw codeIsDead();
    if (live.codeHash !== hashToken(code))
        throw invalid("code", "wrong_code", "That is not the code in the latest letter.");

    return inTransaction(context, async (work) => {
        const user = await lockUser(work, userId);
        const used = await work.db
            .deleteFrom("mailedCodes")
            .where((eb) => eb.and({ userId, purpose, codeHash: live.codeHash }))
            .returning("address")
            .executeTakeFirst();
        if (!used || used.address !== addressFor(user, purpose)) throw codeIsDead();
        return change(work, user);
    });
}
