import { PAYMENT_METHODS, PAYOUT_STATUSES } from "@boat-rental/core";
import { z } from "zod";
import { BankDetails } from "./bank-details";
import { Instant } from "./fields";

const OfTrip = z.object({
    vesselName: z.string(),
    date: z.string().describe("The trip's."),
    amountCents: z.number(),
});

export const Payout = OfTrip.extend({
    id: z.string().describe("The booking's, since each has one payout."),
    status: z.enum(PAYOUT_STATUSES),
    paidAt: Instant.nullable(),
    reference: z.string().nullable(),
}).meta({ id: "Payout" });
export type Payout = z.infer<typeof Payout>;

export const DuePayout = OfTrip.extend({
    id: Payout.shape.id,
    ownerName: z.string(),
    ownerCpf: z.string().nullable(),
    bankDetails: BankDetails.nullable(),
}).meta({ id: "DuePayout" });
export type DuePayout = z.infer<typeof DuePayout>;

export const DueRefund = OfTrip.extend({
    id: z.string(),
    method: z.enum(PAYMENT_METHODS),
    paymentReference: z.string().describe("The gateway's. The money goes back to the account that it came from."),
}).meta({ id: "DueRefund" });
export type DueRefund = z.infer<typeof DueRefund>;
