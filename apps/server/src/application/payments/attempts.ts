import { HOUR_MS, methodsOfMode } from "@boat-rental/core";
import type { AttemptRequest } from "../../domain/booking-requests";
import { conflict, invalid, Refusal } from "../../domain/errors";
import { attemptUrl } from "../../domain/links";
import type { ChargeRequest, PaymentGateway } from "../../gateways/payment-gateway";
import { lockBooking, type PaymentRecord } from "../bookings/record";
import { owedCents } from "../bookings/standing";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { attemptsOf } from "./link-stage";
import { payLinkOf, withPayToken, type PayLink } from "./links";
import { gatewayFor, requireInstallments } from "./methods";
import { FIRST_CHECK_MS } from "./polling";

const MAX_ATTEMPTS_PER_HOUR = 30;

type Attempt = Pick<PaymentRecord, "id" | "providerRef" | "method" | "installments" | "amountCents">;

function chooseInstallments(
    { booking }: PayLink,
    { method, installments }: AttemptRequest,
    amountCents: number
): number {
    if (!methodsOfMode(booking.paymentMode).includes(method))
        throw invalid("method", "card_only", "Installments are paid by card.");
    const count = installments ?? booking.installments;
    requireInstallments(count, method === "card" && booking.paymentMode !== "full" ? amountCents : null);
    return count;
}

async function recordAttempt(work: Work, link: PayLink, request: AttemptRequest, gateway: string): Promise<Attempt> {
    const { booking } = link;
    const { method } = request;
    const now = work.now();
    const shareId = link.share?.id ?? null;
    const amountCents = owedCents(booking, shareId, now);
    if (amountCents === 0) throw conflict("nothing_to_pay", "This link is already paid, or takes no more payments.");
    const installments = chooseInstallments(link, request, amountCents);

    const earlier = attemptsOf(link);
    const open = earlier.find(
        (payment) =>
            payment.status === "pending" &&
            payment.method === method &&
            payment.installments === installments &&
            payment.amountCents === amountCents
    );
    const payerName = request.payerName || null;
    if (open) {
        if (payerName) await work.db.updateTable("payments").set({ payerName }).where("id", "=", open.id).execute();
        return open;
    }
    if (earlier.filter((payment) => payment.createdAt > now - HOUR_MS).length >= MAX_ATTEMPTS_PER_HOUR) {
        throw new Refusal(429, {
            code: "too_many_attempts",
            message: "Too many attempts on this link. Try again in an hour.",
        });
    }

    return work.db
        .insertInto("payments")
        .values({
            bookingId: booking.id,
            shareId,
            gateway,
            method,
            installments,
            amountCents,
            payerName,
            status: "pending",
            createdAt: new Date(now),
            checkAt: new Date(now + FIRST_CHECK_MS),
        })
        .returning(["id", "providerRef", "method", "installments", "amountCents"])
        .executeTakeFirstOrThrow();
}

async function openAtGateway({ db, log }: Context, gateway: PaymentGateway, request: ChargeRequest): Promise<void> {
    const opened = await gateway.openCharge(request).catch((error: unknown) => {
        log.warn({ err: error, paymentId: request.paymentId }, "could not open a charge");
        throw new Refusal(503, {
            code: "gateway_unavailable",
            message: "The payment provider did not answer. Nothing was charged; try again.",
        });
    });
    await db.updateTable("payments").set(opened).where("id", "=", request.paymentId).execute();
}

/** The attempt is committed before the gateway hears of it, so asking again after any failure resumes the same one. */
export async function startAttempt(
    context: Context,
    token: string,
    request: AttemptRequest
): Promise<{ paymentId: string; url: string }> {
    const gateway = gatewayFor(context, request.method);
    const { booking, attempt } = await inTransaction(context, async (work) => {
        const booking = await lockBooking(work, withPayToken(token));
        return { booking, attempt: await recordAttempt(work, payLinkOf(booking, token), request, gateway.name) };
    });

    const { id: paymentId, method, installments, amountCents } = attempt;
    const url = attemptUrl(context.publicUrl, token, paymentId);
    if (attempt.providerRef === null) {
        const description = `A Bordo: ${booking.vesselName}`;
        await openAtGateway(context, gateway, {
            paymentId,
            method,
            installments,
            amountCents,
            description,
            expiresAt: booking.holdUntil,
            returnUrl: url,
        });
    }
    return { paymentId, url };
}
