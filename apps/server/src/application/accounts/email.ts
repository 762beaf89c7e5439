import { conflict } from "../../domain/errors";
import type { EmailChange, User } from "../../domain/users";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { requireAddress, sendCode, withCode } from "./mailed-codes";
import { queueNotice } from "./notices";
import { withProof } from "./proof";
import { voidRecoveryLinks } from "./recovery";
import { hasAccount, loadUser, lockUser, presentUser, updateUser } from "./users";

async function requireUnused(work: Work, email: string): Promise<void> {
    if (!(await hasAccount(work, email))) return;
    throw conflict("email_in_use", "This e-mail belongs to another account.", { fields: { email: "email_in_use" } });
}

/** The account keeps its address until the new one's code is typed. */
export function changeEmail(context: Context, userId: string, { email, ...proof }: EmailChange): Promise<User> {
    return withProof(context, userId, proof, async (work, { email: current }) => {
        if (email === current) return presentUser(await updateUser(work, userId, { pendingEmail: null }));
        await requireUnused(work, email);
        const user = await updateUser(work, userId, { pendingEmail: email });
        await sendCode(context, work, user, "email");
        return presentUser(user);
    });
}

export function dropPendingEmail(context: Context, userId: string): Promise<User> {
    return inTransaction(context, async (work) => {
        await lockUser(work, userId);
        return presentUser(await updateUser(work, userId, { pendingEmail: null }));
    });
}

export async function confirmEmail(context: Context, userId: string, code: string): Promise<User> {
    requireAddress(await loadUser(context, userId), "email");
    return withCode(context, { userId, purpose: "email", code }, async (work, user) => {
        if (user.pendingEmail) {
            await requireUnused(work, user.pendingEmail);
            await voidRecoveryLinks(work, userId);
            await queueNotice(work, user, "email_changed");
        }
        const email = user.pendingEmail ?? user.email;
        return presentUser(await updateUser(work, userId, { email, emailConfirmed: true, pendingEmail: null }));
    });
}
