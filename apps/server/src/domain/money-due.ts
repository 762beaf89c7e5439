import { PAYMENT_METHODS } from "@boat-rental/core";
import { z } from "zod";
import { BankDetails } from "./bank-details";

const OfTrip = z.object({
    vesselName: z.string(),
    date: z.string().describe("The trip's."),
    amountCents: z.number(),
});

const DuePayout = OfTrip.extend({
    kind: z.literal("payout"),
    id: z.string().describe("The booking's, since each has one payout."),
    ownerName: z.string(),
    ownerCpf: z.string().nullable(),
    bankDetails: BankDetails.nullable(),
});

const DueRefund = OfTrip.extend({
    kind: z.literal("refund"),
    id: z.string(),
    method: z.enum(PAYMENT_METHODS),
    paymentReference: z.string().describe("The gateway's. The money goes back to the account that it came from."),
});

export const MoneyDue = z.discriminatedUnion("kind", [DuePayout, DueRefund]).meta({ id: "MoneyDue" });
export type MoneyDue = z.infer<typeof MoneyDue>;
