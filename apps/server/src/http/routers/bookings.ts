import { callOff, postpone } from "../../application/bookings/call-off";
import { cancelAsRenter, previewCancellation } from "../../application/bookings/cancel";
import { changeGroup, previewGroupChange, splitBooking } from "../../application/bookings/group";
import { findTripByKey, listTrips, readTrip } from "../../application/bookings/trips";
import type { Context } from "../../application/context";
import { switchPaymentMode } from "../../application/payments/attempts";
import { createBooking, previewHold } from "../../application/reservations/book";
import { changeDate } from "../../application/reservations/change-date";
import { previewRebooking, rebook } from "../../application/reservations/rebook";
import {
    BookingOrder,
    CallOffRequest,
    CancelRequest,
    DateChangeRequest,
    GroupChangeRequest,
    GroupSplit,
    HoldQuery,
    IdempotencyHeaders,
    KeyParams,
    ModeRequest,
    PostponeRequest,
    RebookRequest,
    TripsQuery,
} from "../../domain/booking-requests";
import { Booking, CancellationPreview, GroupChangePreview, HoldPreview, RebookingPreview } from "../../domain/bookings";
import { IdParams } from "../../domain/fields";
import { pageShape } from "../../domain/paging";
import { Done, DONE, type App } from "../router";

export function bookingRoutes(app: App, context: Context): void {
    const tags = ["bookings"];
    const ofOneBooking = { tags, params: IdParams, response: { 200: Booking } };

    app.post(
        "/bookings",
        {
            schema: {
                operationId: "createBooking",
                summary: "Book a trip and hold its date",
                tags,
                headers: IdempotencyHeaders,
                body: BookingOrder,
                response: { 201: Booking },
            },
        },
        async ({ caller, body, headers }, reply) =>
            reply.code(201).send(await createBooking(context, caller.userId, body, headers["idempotency-key"] ?? null))
    );

    app.get(
        "/bookings",
        {
            schema: {
                operationId: "listBookings",
                summary: "The caller's trips",
                tags,
                querystring: TripsQuery,
                response: { 200: pageShape(Booking) },
            },
        },
        ({ caller, query }) => listTrips(context, caller.userId, query)
    );

    app.get(
        "/bookings/hold-preview",
        {
            schema: {
                operationId: "previewHold",
                summary: "Until when a booking made now would hold its date, given the caller's earlier holds of it",
                tags,
                querystring: HoldQuery,
                response: { 200: HoldPreview },
            },
        },
        ({ caller, query }) => previewHold(context, caller.userId, query)
    );

    app.get(
        "/bookings/:id",
        { schema: { ...ofOneBooking, operationId: "getBooking", summary: "One of the caller's trips" } },
        ({ caller, params }) => readTrip(context, caller.userId, params.id)
    );

    app.get(
        "/bookings/by-key/:key",
        {
            schema: {
                ...ofOneBooking,
                operationId: "findBookingByKey",
                summary: "The booking that an Idempotency-Key made, or 404 when it made none",
                params: KeyParams,
            },
        },
        ({ caller, params }) => findTripByKey(context, caller.userId, params.key)
    );

    app.post(
        "/bookings/:id/payment-mode",
        {
            schema: {
                ...ofOneBooking,
                operationId: "switchPaymentMode",
                summary: "Switch between Full and Installments while nothing is paid",
                body: ModeRequest,
            },
        },
        ({ caller, params, body }) => switchPaymentMode(context, caller.userId, params.id, body)
    );

    app.put(
        "/bookings/:id/group",
        {
            schema: {
                ...ofOneBooking,
                operationId: "changeGroup",
                summary: "Add, remove or rename shares, or change the party size",
                body: GroupChangeRequest,
            },
        },
        ({ caller, params, body }) => changeGroup(context, caller.userId, params.id, body)
    );

    app.post(
        "/bookings/:id/group/preview",
        {
            schema: {
                ...ofOneBooking,
                operationId: "previewGroupChange",
                summary: "Who would get money back and who would owe more",
                body: GroupChangeRequest,
                response: { 200: GroupChangePreview },
            },
        },
        ({ caller, params, body }) => previewGroupChange(context, caller.userId, params.id, body)
    );

    app.post(
        "/bookings/:id/group",
        {
            schema: {
                ...ofOneBooking,
                operationId: "splitBooking",
                summary: "Make the shares and their links",
                body: GroupSplit,
            },
        },
        ({ caller, params, body }) =>
            splitBooking(
                context,
                caller.userId,
                params.id,
                body.shares.map((share) => share.label ?? "")
            )
    );

    app.get(
        "/bookings/:id/cancellation",
        {
            schema: {
                ...ofOneBooking,
                operationId: "previewCancellation",
                summary: "What cancelling now would refund",
                response: { 200: CancellationPreview },
            },
        },
        ({ caller, params }) => previewCancellation(context, caller.userId, params.id)
    );

    app.post(
        "/bookings/:id/cancel",
        {
            schema: {
                ...ofOneBooking,
                operationId: "cancelBooking",
                summary: "Cancel as the renter",
                body: CancelRequest,
            },
        },
        ({ caller, params, body }) => cancelAsRenter(context, caller.userId, params.id, body)
    );

    app.post(
        "/bookings/:id/change-date",
        {
            schema: {
                ...ofOneBooking,
                operationId: "changeBookingDate",
                summary: "Use the free change of date, or give a postponed trip its new one",
                body: DateChangeRequest,
            },
        },
        ({ caller, params, body }) => changeDate(context, caller.userId, params.id, body.date)
    );

    app.get(
        "/bookings/:id/rebooking",
        {
            schema: {
                ...ofOneBooking,
                operationId: "previewRebooking",
                summary: "In which modes, and at what price, an expired trip could be booked again",
                response: { 200: RebookingPreview },
            },
        },
        ({ caller, params }) => previewRebooking(context, caller.userId, params.id)
    );

    app.post(
        "/bookings/:id/rebook",
        {
            schema: {
                ...ofOneBooking,
                operationId: "rebook",
                summary: "Book an expired trip again, with the same names",
                body: RebookRequest,
                response: { 201: Booking },
            },
        },
        async ({ caller, params, body }, reply) =>
            reply.code(201).send(await rebook(context, caller.userId, params.id, body))
    );

    app.post(
        "/bookings/:id/call-off",
        {
            schema: {
                ...ofOneBooking,
                operationId: "callOffBooking",
                summary: "Cancel as the owner or staff, refunding everything",
                body: CallOffRequest,
                response: { 200: Done },
            },
        },
        async ({ caller, params, body }) => {
            await callOff(context, caller, params.id, body);
            return DONE;
        }
    );

    app.post(
        "/bookings/:id/postpone",
        {
            schema: {
                ...ofOneBooking,
                operationId: "postponeBooking",
                summary: "Postpone as the owner or staff, leaving the renter a new date or a refund",
                body: PostponeRequest,
                response: { 200: Done },
            },
        },
        ({ caller, params, body }) => postpone(context, caller, params.id, body).then(() => DONE)
    );
}
