import { statusAfter } from "@boat-rental/core";
import type { ChargeState } from "../../gateways/payment-gateway";
import { announce, publish, type Happening } from "../bookings/announce";
import { lockBooking, withId, type BookingRecord, type PaymentRecord } from "../bookings/record";
import { countedCents, coveringPayment, owedCents } from "../bookings/standing";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { oweRefunds } from "./refunds";

type PaidCharge = Extract<ChargeState, { status: "paid" }>;

/** Brings forward the next look at attempts that may no longer be wanted, which closes them at the gateway. */
export async function recheckOpenAttempts(work: Work, payments: PaymentRecord[]): Promise<void> {
    const ids = payments.filter((payment) => payment.status === "pending").map((payment) => payment.id);
    if (ids.length === 0) return;
    await work.db
        .updateTable("payments")
        .set({ checkAt: new Date(work.now()) })
        .where("id", "in", ids)
        .execute();
}

async function receiveMoney(
    work: Work,
    before: BookingRecord,
    payment: PaymentRecord,
    { paidAt, paidCents }: PaidCharge
): Promise<void> {
    const { id: paymentId, shareId } = payment;
    const owed = owedCents(before, shareId, paidAt.getTime());
    // A link is paid whole or not at all, so money that falls short counts for nothing.
    const counted = paidCents >= owed ? owed : 0;
    const surplus = paidCents - counted;
    await work.db
        .updateTable("payments")
        .set({
            status: "succeeded",
            amountCents: paidCents,
            countedCents: counted,
            paidAt,
            processing: false,
            checkAt: null,
        })
        .where("id", "=", paymentId)
        .execute();
    await oweRefunds(work, "surplus", [{ bookingId: before.id, paymentId, amountCents: surplus }]);

    const confirms = counted > 0 && countedCents(before) + counted === before.totalCents;
    const booking = confirms ? { ...before, status: statusAfter(before.status, "pay_in_full") } : before;
    const happenings: Happening[] = [];
    if (counted > 0) {
        happenings.push({ booking, kind: "payment", shareId, amountCents: counted });
        const nowPaid = before.shares.filter((share) =>
            shareId ? share.id === shareId : !coveringPayment(before, share.id)
        );
        for (const share of nowPaid) publish(work, booking, "share:paid", share.id);
        await recheckOpenAttempts(
            work,
            before.payments.filter((other) => other !== payment && (confirms || other.shareId === shareId))
        );
    }
    if (surplus > 0) happenings.push({ booking, kind: "surplus_payment", shareId, amountCents: surplus });
    if (confirms) {
        await work.db.updateTable("bookings").set({ status: booking.status }).where("id", "=", booking.id).execute();
        happenings.push({ booking, kind: "confirmed" });
    }
    await announce(work, happenings);
}

async function noteNoMoney(
    work: Work,
    booking: BookingRecord,
    payment: PaymentRecord,
    status: "processing" | "failed"
): Promise<void> {
    if (payment.status !== "pending" || (status === "processing" && payment.processing)) return;
    await work.db
        .updateTable("payments")
        .set(status === "failed" ? { status, processing: false, failedAt: new Date(work.now()) } : { processing: true })
        .where("id", "=", payment.id)
        .execute();
    publish(work, booking, "booking:updated");
}

/** Takes the gateway's word on an attempt. Hearing it again, or hearing older news afterwards, changes nothing. */
export async function applyChargeState(
    context: Context,
    attempt: { id: string; bookingId: string },
    charge: ChargeState
): Promise<void> {
    if (charge.status === "open" || charge.status === "missing") return;
    const { status } = charge;
    await inTransaction(context, async (work) => {
        const booking = await lockBooking(work, withId(attempt.bookingId));
        const payment = booking.payments.find(({ id }) => id === attempt.id);
        if (!payment || payment.paidAt !== null) return;
        if (charge.status === "paid") await receiveMoney(work, booking, payment, charge);
        else if (status !== "paid") await noteNoMoney(work, booking, payment, status);
    });
}
