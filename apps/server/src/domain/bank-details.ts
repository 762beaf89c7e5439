import { MAX_NAME_LENGTH, MAX_PIX_KEY_LENGTH, readAccountNumber, readBranch } from "@boat-rental/core";
import { z } from "zod";
import { textLine, typed } from "./fields";
import { Proof } from "./users";

export const BankDetails = z
    .object({
        holderName: z.string(),
        bankName: z.string(),
        branch: z.string(),
        accountNumber: z.string(),
        pixKey: z.string().nullable(),
    })
    .meta({ id: "BankDetails" });
export type BankDetails = z.infer<typeof BankDetails>;

export const BankDetailsChange = Proof.extend({
    holderName: textLine(MAX_NAME_LENGTH),
    bankName: textLine(MAX_NAME_LENGTH),
    branch: typed(readBranch, "invalid_branch"),
    accountNumber: typed(readAccountNumber, "invalid_account_number"),
    pixKey: textLine(MAX_PIX_KEY_LENGTH, 0).nullish(),
});
export type BankDetailsChange = z.infer<typeof BankDetailsChange>;
