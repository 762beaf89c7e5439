import { invalid } from "../../domain/errors";
import type { Proof } from "../../domain/users";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { withCode } from "./mailed-codes";
import { passwordMatches } from "./passwords";
import { redeemTicket } from "./social-attempts";
import { loadUser, lockUser, type UserRecord } from "./users";

// A wrong proof is a 422, since a 401 would sign the person out.

/** Runs a sensitive change under the account's lock, once the person has given their sign-in again. */
export async function withProof<Result>(
    context: Context,
    userId: string,
    { currentPassword, social, code }: Proof,
    change: (work: Work, user: UserRecord) => Promise<Result>
): Promise<Result> {
    if (code) return withCode(context, { userId, purpose: "proof", code }, change);
    if (social) {
        return inTransaction(context, async (work) => {
            const user = await lockUser(work, userId);
            if ((await redeemTicket(work, social, "confirm")).userId !== userId) {
                throw invalid("social", "social_other_account", "That sign-in belongs to another account.");
            }
            return change(work, user);
        });
    }

    if (!currentPassword) throw invalid("currentPassword", "required", "Give your current password.");
    const wrongPassword = invalid("currentPassword", "wrong_password", "That is not your current password.");
    // Hashing is slow, so it is done before the lock is taken.
    const { passwordHash } = await loadUser(context, userId);
    if (!(await passwordMatches(passwordHash, currentPassword))) throw wrongPassword;
    return inTransaction(context, async (work) => {
        const user = await lockUser(work, userId);
        if (user.passwordHash !== passwordHash) throw wrongPassword;
        return change(work, user);
    });
}
