import { MINUTE_MS, readEmail, tidyText } from "@boat-rental/core";
import type { Selectable } from "kysely";
import type { SocialAttemptsTable } from "../../database/tables/accounts";
import { conflict, Refusal } from "../../domain/errors";
import type { SocialStart, SocialStarted } from "../../domain/social-sign-in";
import { hashToken, newSecretToken } from "../../domain/tokens";
import type { SocialTicket } from "../../domain/users";
import type { IdentityProvider, SignInRequest } from "../../gateways/identity-provider";
import type { Context } from "../context";
import type { Work } from "../transaction";

// The round trip to the provider. The client that starts it keeps a secret, and the browser that finishes it gets a
// code. Only both together, a ticket, prove who signed in: a planted address or a caught hand-back is worth nothing.

export const SOCIAL_CALLBACK_PATH = "/auth/social/callback";
const STEP_MS = 15 * MINUTE_MS;

type Attempt = Selectable<SocialAttemptsTable>;

export interface HandBack {
    client: Attempt["client"];
    result: { code: string } | { error: "social_cancelled" | "social_failed" };
}

export interface TicketHolder {
    issuer: string;
    subject: string;
    email: string | null;
    emailVerified: boolean;
    name: string | null;
    /** Null for someone without an account. */
    userId: string | null;
}

function providerOf({ identityProvider }: Context): IdentityProvider {
    if (!identityProvider) throw conflict("social_unavailable", "This server offers no social sign-in.");
    return identityProvider;
}

function requestFor(
    { publicUrl }: Context,
    state: string,
    { nonce, codeVerifier, purpose }: Pick<Attempt, "nonce" | "codeVerifier" | "purpose">
): SignInRequest {
    return { redirectUri: publicUrl + SOCIAL_CALLBACK_PATH, state, nonce, codeVerifier, fresh: purpose === "confirm" };
}

/** Only the message: the error's cause can hold the provider's tokens and the person's profile. */
function logFailure({ log }: Context, error: unknown): void {
    log.warn({ reason: String(error) }, "social sign-in failed");
}

export async function startSocialAttempt(context: Context, start: SocialStart): Promise<SocialStarted> {
    const secret = newSecretToken();
    const attempt = { ...start, state: newSecretToken(), nonce: newSecretToken(), codeVerifier: newSecretToken() };
    const url = await providerOf(context)
        .signInUrl(requestFor(context, attempt.state, attempt))
        .catch((error: unknown) => {
            logFailure(context, error);
            throw new Refusal(503, { code: "social_failed", message: "The sign-in provider cannot be reached." });
        });
    await context.db
        .insertInto("socialAttempts")
        .values({ ...attempt, secretHash: hashToken(secret), expiresAt: new Date(context.clock.now() + STEP_MS) })
        .execute();
    return { url, secret };
}

/** Takes the provider's answer, once. Null when no live attempt is waiting for it. */
export async function answerSocialAttempt(context: Context, answer: URLSearchParams): Promise<HandBack | null> {
    const { db, clock } = context;
    const state = answer.get("state") ?? "";
    if (!/^[\w-]+$/.test(state)) return null;
    const attempt = await db
        .updateTable("socialAttempts")
        .set({ state: null })
        .where("state", "=", state)
        .where("expiresAt", ">", new Date(clock.now()))
        .returning(["secretHash", "client", "purpose", "nonce", "codeVerifier"])
        .executeTakeFirst();
    if (!attempt) return null;
    const { client, secretHash } = attempt;
    if (answer.get("error") === "access_denied") return { client, result: { error: "social_cancelled" } };

    try {
        const identity = await providerOf(context).identify(requestFor(context, state, attempt), answer);
        const code = newSecretToken();
        await db
            .updateTable("socialAttempts")
            .set({
                ...identity,
                email: readEmail(identity.email ?? ""),
                name: tidyText(identity.name ?? ""),
                codeHash: hashToken(code),
                expiresAt: new Date(clock.now() + STEP_MS),
            })
            .where("secretHash", "=", secretHash)
            .execute();
        return { client, result: { code } };
    } catch (error) {
        logFailure(context, error);
        return { client, result: { error: "social_failed" } };
    }
}

function ticketIsDead(): Refusal {
    return conflict("social_expired", "This sign-in has expired or was already used. Start again.");
}

/** Who the ticket stands for, leaving it valid. */
export async function readTicket(
    work: Work,
    { secret, code }: SocialTicket,
    purpose: Attempt["purpose"]
): Promise<TicketHolder> {
    const found = await work.db
        .selectFrom("socialAttempts as a")
        .leftJoin("identities as i", (join) =>
            join.onRef("i.issuer", "=", "a.issuer").onRef("i.subject", "=", "a.subject")
        )
        .select(["a.issuer", "a.subject", "a.email", "a.emailVerified", "a.name", "i.userId"])
        .where("a.secretHash", "=", hashToken(secret))
        .where("a.codeHash", "=", hashToken(code))
        .where("a.purpose", "=", purpose)
        .where("a.expiresAt", ">", new Date(work.now()))
        .$narrowType<{ issuer: string; subject: string }>()
        .executeTakeFirst();
    if (!found) throw ticketIsDead();
    return found;
}

/** Uses the ticket up, unless the transaction is refused later on. */
export async function redeemTicket(
    work: Work,
    ticket: SocialTicket,
    purpose: Attempt["purpose"]
): Promise<TicketHolder> {
    const holder = await readTicket(work, ticket, purpose);
    const { numDeletedRows } = await work.db
        .deleteFrom("socialAttempts")
        .where("secretHash", "=", hashToken(ticket.secret))
        .executeTakeFirstOrThrow();
    if (numDeletedRows === 0n) throw ticketIsDead();
    return holder;
}

/** An abandoned attempt may hold a name and an e-mail. */
export async function dropLapsedSocialAttempts({ db, clock }: Context): Promise<number> {
    await db.deleteFrom("socialAttempts").where("expiresAt", "<=", new Date(clock.now())).execute();
    return 0;
}
