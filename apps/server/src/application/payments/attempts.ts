import { decideAttempt, decideModeSwitch, latestOf } from "@boat-rental/core/ledger";
import { compileWrite, updating } from "../../database/writes";
import type { AttemptRequest, ModeRequest } from "../../domain/booking-requests";
import type { Booking } from "../../domain/bookings";
import { Refusal } from "../../domain/errors";
import { attemptUrl } from "../../domain/links";
import type { ChargeRequest, PaymentGateway } from "../../gateways/payment-gateway";
import { changeBooking } from "../bookings/decisions";
import { presentBooking } from "../bookings/present";
import { ofRenter, withGroupToken, withPayToken, type BookingFilter } from "../bookings/filters";
import type { BookingRecord } from "../bookings/record";
import type { Context } from "../context";
import { payLinkOf } from "./links";
import { gatewayFor, requireModeOnOffer } from "./methods";

export interface StartedAttempt {
    paymentId: string;
    url: string;
}

/** `payerKey` tells apart the browsers of people who use one link. */
type PayersRequest = AttemptRequest & { payerKey?: string | null };

async function openAtGateway({ db, log }: Context, gateway: PaymentGateway, request: ChargeRequest): Promise<void> {
    const { providerRef, pixCode, hostedUrl } = await gateway.openCharge(request).catch((error: unknown) => {
        log.warn({ err: error, paymentId: request.paymentId }, "could not open a charge");
        throw new Refusal(503, {
            code: "gateway_unavailable",
            message: "The payment provider did not answer. Nothing was charged; try again.",
        });
    });
    await db.executeQuery(
        compileWrite(updating("payments", { id: request.paymentId }, { providerRef, pixCode, hostedUrl }))
    );
}

/** The attempt is committed before the gateway hears of it, so asking again after any failure resumes the same one. */
async function start(
    context: Context,
    filter: BookingFilter,
    shareIdsOf: (booking: BookingRecord) => readonly string[],
    { method, installments = null, payerName, payerKey = null, expectedCents }: PayersRequest
): Promise<StartedAttempt> {
    const gateway = gatewayFor(context, method);
    const order = {
        gateway: gateway.name,
        method,
        installments,
        payerName: payerName || null,
        payerKey,
        expectedCents,
    };
    const booking = await changeBooking(context, filter, (before, moment) =>
        decideAttempt(before, { ...order, shareIds: shareIdsOf(before) }, moment)
    );
    const attempt = latestOf(booking.payments);
    if (!attempt) throw new Error("An attempt was accepted and not recorded");

    // An attempt for several shares is shown on the link of the first.
    const token = booking.shares.find(({ id }) => id === attempt.shareIds[0])?.token ?? booking.payToken;
    const url = attemptUrl(context.publicUrl, token, attempt.id);
    if (attempt.providerRef === null) {
        await openAtGateway(context, gateway, {
            paymentId: attempt.id,
            method,
            installments: attempt.installments,
            amountCents: attempt.amountCents,
            description: `A Bordo: ${booking.vesselName}`,
            expiresAt: new Date(booking.holdUntil),
            returnUrl: url,
        });
    }
    return { paymentId: attempt.id, url };
}

/** Through a share's link, or the renter's own. */
export function startAttempt(context: Context, token: string, request: PayersRequest): Promise<StartedAttempt> {
    function shareIdsOf(booking: BookingRecord): string[] {
        const { share } = payLinkOf(booking, token);
        return share ? [share.id] : [];
    }
    return start(context, withPayToken(token), shareIdsOf, request);
}

/** Through the group's link, for any of its shares. Those that are already paid are left out. */
export function startGroupAttempt(
    context: Context,
    groupToken: string,
    request: PayersRequest & { shareIds: string[] }
): Promise<StartedAttempt> {
    return start(context, withGroupToken(groupToken), () => request.shareIds, request);
}

export async function switchPaymentMode(
    context: Context,
    renterId: string,
    bookingId: string,
    { paymentMode, installments }: ModeRequest
): Promise<Booking> {
    requireModeOnOffer(context, paymentMode);
    const choice = {
        actor: { role: "renter", userId: renterId },
        paymentMode,
        installments: installments ?? 1,
    } as const;
    const switched = await changeBooking(context, ofRenter(renterId, bookingId), (booking, moment) =>
        decideModeSwitch(booking, choice, moment)
    );
    return presentBooking(context, switched);
}
