import { ACTIVITY_KINDS, PAYOUT_STATUSES, STAFF_ACTIVITY_KINDS } from "@boat-rental/core";
import { z } from "zod";
import { Activity, Booking, Payment, Refund } from "./bookings";
import { Instant, textLine } from "./fields";
import { PageQuery } from "./fleet-requests";

export const BookingLookup = PageQuery.extend({
    q: textLine(254).describe("A booking's code, a payment's reference, or the e-mail or CPF of a renter or owner."),
});
export type BookingLookup = z.infer<typeof BookingLookup>;

const Party = z
    .object({ name: z.string(), email: z.string(), emailConfirmed: z.boolean(), phone: z.string(), cpf: z.string() })
    .nullable()
    .describe("Null once their data is deleted.");
export type Party = z.infer<typeof Party>;

/** It holds no payment link, since a link acts for whoever has it. */
export const StaffBooking = Booking.pick({
    id: true,
    code: true,
    status: true,
    vesselId: true,
    vesselName: true,
    itineraryTitle: true,
    date: true,
    startTime: true,
    totalCents: true,
    holdUntil: true,
    cancelReason: true,
    cancelNote: true,
})
    .extend({
        standing: Booking.shape.standing.pick({
            stage: true,
            receivedCents: true,
            returnedCents: true,
            returningCents: true,
        }),
        isOwn: z.boolean().describe("The caller is its renter or owner, and so cannot act on it as staff."),
        renter: Party,
        owner: Party,
        payments: z.array(
            Payment.omit({ bookingId: true, shareId: true }).extend({
                createdAt: Instant,
                reference: z.string().describe("The gateway's."),
                receiptNumber: z.string(),
            })
        ),
        refunds: z.array(
            Refund.extend({
                createdAt: Instant,
                lastWord: z.string().nullable(),
                manualReference: z.string().nullable(),
                notedBy: z.string().nullable().describe("Who took a reversal off the staff's list."),
            })
        ),
        payout: z
            .object({ amountCents: z.number(), status: z.enum(PAYOUT_STATUSES), reference: z.string().nullable() })
            .nullable(),
        history: z.array(
            Activity.extend({
                kind: z.enum([...ACTIVITY_KINDS, ...STAFF_ACTIVITY_KINDS]),
                actorName: z.string().nullable(),
            })
        ),
    })
    .meta({ id: "StaffBooking" });
export type StaffBooking = z.infer<typeof StaffBooking>;

export const BankAnswer = z
    .object({ answered: z.boolean().describe("False when the gateway could not be read about some payment.") })
    .meta({ id: "BankAnswer" });
