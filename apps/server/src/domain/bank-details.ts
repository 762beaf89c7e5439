import { z } from "zod";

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
