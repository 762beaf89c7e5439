import { callOff, cancelAsRenter, previewCancellation } from "../../application/bookings/cancel";
import { changeDate } from "../../application/bookings/change-date";
import { createBooking } from "../../application/bookings/create";
import { splitBooking } from "../../application/bookings/group";
import { rebook } from "../../application/bookings/rebook";
import { listTrips, readTrip } from "../../application/bookings/trips";
import type { Context } from "../../application/context";
import {
    BookingOrder,
    CallOffRequest,
    CancelRequest,
    DateChangeRequest,
    GroupSplit,
    IdempotencyHeaders,
    RebookRequest,
    TripsQuery,
} from "../../domain/booking-requests";
import { Booking, CancellationPreview } from "../../domain/bookings";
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
        "/bookings/:id",
        { schema: { ...ofOneBooking, operationId: "getBooking", summary: "One of the caller's trips" } },
        ({ caller, params }) => readTrip(context, caller.userId, params.id)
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
        ({ caller, params, body }) => cancelAsRenter(context, caller.userId, params.id, body.expectedRefundCents)
    );

    app.post(
        "/bookings/:id/change-date",
        {
            schema: {
                ...ofOneBooking,
                operationId: "changeBookingDate",
                summary: "Use the free change of date",
                body: DateChangeRequest,
            },
        },
        ({ caller, params, body }) => changeDate(context, caller.userId, params.id, body.date)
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
            reply.code(201).send(await rebook(context, caller.userId, params.id, body.expectedTotalCents))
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
            await callOff(context, caller, params.id, body.reason);
            return DONE;
        }
    );
}
