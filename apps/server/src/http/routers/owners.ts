import type { Context } from "../../application/context";
import { blockDate, blockRange, readCalendar, unblockRange } from "../../application/fleet/calendar";
import { listOwnPayouts } from "../../application/fleet/own-payouts";
import { editVessel, submitVessel } from "../../application/fleet/submit";
import { listVesselBookings } from "../../application/fleet/vessel-bookings";
import { readVesselFile } from "../../application/fleet/vessel-file";
import { listOwnVessels } from "../../application/fleet/vessel-lists";
import { IdempotencyHeaders } from "../../domain/booking-requests";
import { IdParams } from "../../domain/fields";
import { BlockedRange, FleetVessel, Payout, VesselBooking, VesselCalendar, VesselFile } from "../../domain/fleet";
import { BlockParams, BlockRange, PageQuery, VesselBookingsQuery, VesselForm } from "../../domain/fleet-requests";
import { pageShape } from "../../domain/paging";
import { Done, DONE, type App } from "../router";

export function ownerRoutes(app: App, context: Context): void {
    const ofOneVessel = { tags: ["fleet"], params: IdParams, response: { 200: VesselFile } };
    const ofOneDate = { tags: ["bookings"], params: BlockParams, response: { 200: Done } };
    // Each save may mail all of staff.
    const saving = { config: { rateLimit: { max: 20, timeWindow: "1 minute" } } };

    app.post(
        "/vessels",
        {
            ...saving,
            schema: {
                operationId: "submitVessel",
                summary: "Add a vessel and send it to review",
                description: "A repeated Idempotency-Key saves the form to the vessel that the key made.",
                tags: ["fleet", "account"],
                headers: IdempotencyHeaders,
                body: VesselForm,
                response: { 201: VesselFile },
            },
        },
        async ({ caller, body, headers }, reply) =>
            reply.code(201).send(await submitVessel(context, caller, body, headers["idempotency-key"] ?? null))
    );

    app.put(
        "/vessels/:id",
        {
            ...saving,
            schema: {
                ...ofOneVessel,
                operationId: "editVessel",
                summary: "Change the caller's vessel, which may send it to review again",
                tags: ["fleet", "catalogue"],
                body: VesselForm,
            },
        },
        ({ caller, params, body }) => editVessel(context, caller, params.id, body)
    );

    app.get(
        "/me/vessels",
        {
            schema: {
                operationId: "listMyVessels",
                summary: "The caller's vessels, newest first",
                tags: ["fleet"],
                querystring: PageQuery,
                response: { 200: pageShape(FleetVessel) },
            },
        },
        ({ caller, query }) => listOwnVessels(context, caller.userId, query.cursor)
    );

    app.get(
        "/me/payouts",
        {
            schema: {
                operationId: "listMyPayouts",
                summary: "The caller's payouts, newest first",
                tags: ["bookings"],
                querystring: PageQuery,
                response: { 200: pageShape(Payout) },
            },
        },
        ({ caller, query }) => listOwnPayouts(context, caller.userId, query.cursor)
    );

    app.get(
        "/vessels/:id/file",
        {
            schema: {
                ...ofOneVessel,
                operationId: "getVesselFile",
                summary: "All of a vessel, for its owner and staff",
            },
        },
        ({ caller, params }) => readVesselFile(context, caller, params.id)
    );

    app.get(
        "/vessels/:id/bookings",
        {
            schema: {
                operationId: "listVesselBookings",
                summary: "A vessel's bookings, for its owner and staff",
                tags: ["bookings"],
                params: IdParams,
                querystring: VesselBookingsQuery,
                response: { 200: pageShape(VesselBooking) },
            },
        },
        ({ caller, params, query }) => listVesselBookings(context, caller, params.id, query)
    );

    app.get(
        "/vessels/:id/calendar",
        {
            schema: {
                operationId: "getVesselCalendar",
                summary: "The blocked and booked dates of the caller's vessel, from today on",
                tags: ["bookings"],
                params: IdParams,
                response: { 200: VesselCalendar },
            },
        },
        ({ caller, params }) => readCalendar(context, caller, params.id)
    );

    app.put(
        "/vessels/:id/blocks/:date",
        { schema: { ...ofOneDate, operationId: "blockDate", summary: "Take a free date off sale" } },
        ({ caller, params }) => blockDate(context, caller, params.id, params.date).then(() => DONE)
    );

    app.delete(
        "/vessels/:id/blocks/:date",
        { schema: { ...ofOneDate, operationId: "unblockDate", summary: "Put a blocked date back on sale" } },
        ({ caller, params: { id, date } }) =>
            unblockRange(context, caller, id, { from: date, to: date }).then(() => DONE)
    );

    app.post(
        "/vessels/:id/block",
        {
            schema: {
                operationId: "blockRange",
                summary: "Take the free dates of a range off sale",
                tags: ["bookings"],
                params: IdParams,
                body: BlockRange,
                response: { 200: BlockedRange },
            },
        },
        ({ caller, params, body }) => blockRange(context, caller, params.id, body)
    );

    app.post(
        "/vessels/:id/unblock",
        {
            schema: {
                operationId: "unblockRange",
                summary: "Put the blocked dates of a range back on sale",
                tags: ["bookings"],
                params: IdParams,
                body: BlockRange,
                response: { 200: Done },
            },
        },
        ({ caller, params, body }) => unblockRange(context, caller, params.id, body).then(() => DONE)
    );
}
