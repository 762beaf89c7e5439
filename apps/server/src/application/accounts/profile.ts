import type { BankDetails, BankDetailsChange } from "../../domain/bank-details";
import { conflict } from "../../domain/errors";
import type { EmailChange, PasswordChange, ProfileChange, User } from "../../domain/users";
import type { Context } from "../context";
import { inTransaction } from "../transaction";
import { queueNotice } from "./notices";
import { hashPassword } from "./passwords";
import { withProof } from "./proof";
import { replacePassword, voidRecoveryLinks } from "./recovery";
import type { Caller } from "../caller";
import { hasAccount, lockUser, presentUser, updateUser } from "./users";

const BANK_COLUMNS = ["holderName", "bankName", "branch", "accountNumber", "pixKey"] as const;

export function changeProfile(context: Context, userId: string, change: ProfileChange): Promise<User> {
    return inTransaction(context, async (work) => {
        const { name } = await lockUser(work, userId);
        return presentUser(await updateUser(work, userId, { name, ...change }));
    });
}

export function changeEmail(context: Context, userId: string, { email, ...proof }: EmailChange): Promise<User> {
    return withProof(context, userId, proof, async (work, user) => {
        if (email === user.email) return presentUser(user);
        if (await hasAccount(work, email)) {
            throw conflict("email_in_use", "This e-mail belongs to another account.", {
                fields: { email: "email_in_use" },
            });
        }
        await voidRecoveryLinks(work, userId);
        await queueNotice(work, user, "email_changed");
        return presentUser(await updateUser(work, userId, { email }));
    });
}

export async function changePassword(
    context: Context,
    { userId, tokenHash }: Caller,
    { password, ...proof }: PasswordChange
): Promise<User> {
    const passwordHash = await hashPassword(password);
    return withProof(context, userId, proof, async (work) =>
        presentUser(await replacePassword(work, userId, passwordHash, tokenHash))
    );
}

export async function readBankDetails({ db }: Context, userId: string): Promise<BankDetails | null> {
    return (
        (await db.selectFrom("bankDetails").select(BANK_COLUMNS).where("userId", "=", userId).executeTakeFirst()) ??
        null
    );
}

export function changeBankDetails(
    context: Context,
    userId: string,
    { currentPassword, social, pixKey, ...account }: BankDetailsChange
): Promise<BankDetails> {
    const details = { ...account, pixKey: pixKey || null };
    return withProof(context, userId, { currentPassword, social }, async (work, user) => {
        await work.db
            .insertInto("bankDetails")
            .values({ userId, ...details })
            .onConflict((existing) => existing.column("userId").doUpdateSet(details))
            .execute();
        await queueNotice(work, user, "bank_details_changed");
        return details;
    });
}
