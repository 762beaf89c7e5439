import type { BankDetails, BankDetailsChange } from "../../domain/bank-details";
import type { PasswordChange, ProfileChange, User } from "../../domain/users";
import type { Context } from "../context";
import { inTransaction } from "../transaction";
import { queueNotice } from "./notices";
import { hashNewPassword } from "./passwords";
import { withProof } from "./proof";
import { replacePassword } from "./recovery";
import type { Caller } from "../caller";
import { lockUser, presentUser, updateUser } from "./users";

const BANK_COLUMNS = ["holderName", "bankName", "branch", "accountNumber", "pixKey"] as const;

export function changeProfile(context: Context, userId: string, change: ProfileChange): Promise<User> {
    return inTransaction(context, async (work) => {
        const user = await lockUser(work, userId);
        const languageChosen = user.languageChosen || change.language !== undefined;
        return presentUser(await updateUser(work, userId, { ...change, languageChosen }));
    });
}

export async function changePassword(
    context: Context,
    { userId, tokenHash }: Caller,
    { password, ...proof }: PasswordChange
): Promise<User> {
    const passwordHash = await hashNewPassword(password);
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
    { currentPassword, social, code, pixKey, ...account }: BankDetailsChange
): Promise<BankDetails> {
    return withProof(context, userId, { currentPassword, social, code }, async (work, user) => {
        // Eleven bare digits can be both a CPF and a mobile, and read as the CPF.
        const details = { ...account, pixKey: `+55${pixKey}` === user.phone ? user.phone : pixKey || null };
        await work.db
            .insertInto("bankDetails")
            .values({ userId, ...details })
            .onConflict((existing) => existing.column("userId").doUpdateSet(details))
            .execute();
        await queueNotice(work, user, "bank_details_changed");
        return details;
    });
}
