import { MINUTE_MS } from "@boat-rental/core";
import { unauthenticated } from "../../domain/errors";
import type { Credentials, Registration, SignedIn } from "../../domain/users";
import type { Context } from "../context";
import { resetCounter } from "../operations/rate-counters";
import { inTransaction, type Work } from "../transaction";
import { spendAllowance } from "./allowances";
import { findKnownDevice, rememberDevice } from "./devices";
import { queueCode } from "./mailed-codes";
import { hashNewPassword, passwordMatches } from "./passwords";
import { startSession } from "./sessions";
import { createUser, findUser, lockUser, presentUser, type NewUser, type UserRecord } from "./users";

const WRONG_PASSWORDS = { max: 10, windowMs: 15 * MINUTE_MS };

export async function signIn(work: Work, user: UserRecord, knownDevice?: string): Promise<SignedIn> {
    return {
        token: await startSession(work, user.id),
        deviceToken: await rememberDevice(work, user.id, knownDevice),
        user: presentUser(user),
    };
}

export async function openAccount(work: Work, details: NewUser): Promise<SignedIn> {
    const user = await createUser(work, details);
    if (!user.emailConfirmed) await queueCode(work, user.id, "email");
    return signIn(work, user);
}

export async function register(context: Context, { password, ...profile }: Registration): Promise<SignedIn> {
    const passwordHash = await hashNewPassword(password);
    return inTransaction(context, (work) => openAccount(work, { ...profile, passwordHash, emailConfirmed: false }));
}

export async function logIn(context: Context, { email, password, deviceTokens = [] }: Credentials): Promise<SignedIn> {
    const wrongCredentials = unauthenticated("wrong_credentials", "The e-mail or password is wrong.");
    const found = await findUser(context, "email", email);
    const device = await findKnownDevice(context, email, deviceTokens);
    // All unknown devices share one count, and a new password starts every count afresh.
    const counter = `sign-in ${email} ${found?.passwordHash} ${device}`;
    if (context.rateLimits) await spendAllowance(context, counter, WRONG_PASSWORDS);
    if (!(await passwordMatches(found?.passwordHash, password)) || !found) throw wrongCredentials;
    if (context.rateLimits) await resetCounter(context, counter);

    return inTransaction(context, async (work) => {
        const user = await lockUser(work, found.id);
        // A reset while the old password was being checked must end this session too.
        if (user.passwordHash !== found.passwordHash) throw wrongCredentials;
        return signIn(work, user, device);
    });
}
