import { PAYMENT_METHODS } from "@boat-rental/core";
import { z } from "zod";
import { BankDetails } from "./bank-details";
import { Instant } from "./fields";
import { PageQuery } from "./fleet-requests";

const Task = z.object({
    id: z.string(),
    since: Instant,
    vesselId: z.string(),
    vesselName: z.string(),
    obstacle: z
        .enum(["own", "unread", "check_statement"])
        .nullable()
        .describe(
            "Why the caller must not act yet: it concerns them, the gateway did not answer, or a restore holds it."
        ),
});

const TripTask = Task.extend({
    bookingId: z.string(),
    code: z.string(),
    date: z.string().describe("The trip's."),
    amountCents: z.number(),
});

const RefundTask = TripTask.extend({
    method: z.enum(PAYMENT_METHODS),
    paymentReference: z.string().describe("The gateway's. The money goes back to the account that it came from."),
    lastWord: z.string().nullable().describe("The gateway's latest answer or failure."),
});

const DuePayout = TripTask.extend({
    kind: z.literal("payout"),
    id: z.string().describe("The booking's, since each has one payout."),
    ownerName: z.string(),
    ownerCpf: z.string().nullable(),
    bankDetails: BankDetails.nullable(),
});

const DueRefund = RefundTask.extend({ kind: z.literal("refund") });

export const MoneyDue = z.discriminatedUnion("kind", [DuePayout, DueRefund]).meta({ id: "MoneyDue" });
export type MoneyDue = z.infer<typeof MoneyDue>;

export const StaffTask = z
    .discriminatedUnion("kind", [
        DuePayout,
        DueRefund,
        RefundTask.extend({ kind: z.literal("stuck_refund") }),
        RefundTask.extend({ kind: z.literal("reversal") }),
        TripTask.extend({ kind: z.literal("stranded_trip").describe("Confirmed, on a suspended or rejected vessel.") }),
        Task.extend({ kind: z.literal("review") }),
    ])
    .meta({ id: "StaffTask" });
export type StaffTask = z.infer<typeof StaffTask>;

export const TaskQuery = PageQuery.extend({ topic: z.enum(["all", "payouts", "refunds", "vessels"]).default("all") });
export type TaskQuery = z.infer<typeof TaskQuery>;

export const PaidPayout = TripTask.pick({ id: true, code: true, vesselName: true, date: true, amountCents: true })
    .extend({ ownerName: z.string(), paidAt: Instant, reference: z.string().nullable() })
    .meta({ id: "PaidPayout" });
export type PaidPayout = z.infer<typeof PaidPayout>;
