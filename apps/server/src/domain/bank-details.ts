import { MAX_NAME_LENGTH, readAccountNumber, readBranch } from "@boat-rental/core";
import { readPixKey } from "@boat-rental/core/pix-key";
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
    pixKey: typed((key) => key && readPixKey(key), "invalid_pix_key").nullish(),
});
export type BankDetailsChange = z.infer<typeof BankDetailsChange>;
