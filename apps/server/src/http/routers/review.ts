import type { Context } from "../../application/context";
import { decideOnVessel } from "../../application/fleet/decisions";
import { listReviewQueue, lookUpVessels } from "../../application/fleet/vessel-lists";
import { IdParams } from "../../domain/fields";
import { FleetVessel, VesselFile } from "../../domain/fleet";
import { DecisionRequest, PageQuery, ReviewRequest, VesselLookup } from "../../domain/fleet-requests";
import { pageShape } from "../../domain/paging";
import type { App } from "../router";

const SUMMARIES = {
    suspend: "Take a vessel off sale and cancel its unpaid bookings",
    reinstate: "Lift a suspension: back on sale, or into the queue if anything awaits review",
};

export function reviewRoutes(app: App, context: Context): void {
    const config = { access: "staff" } as const;
    const ofAList = { tags: ["fleet"], response: { 200: pageShape(FleetVessel) } };
    const ofADecision = { tags: ["fleet", "catalogue", "bookings"], params: IdParams, response: { 200: VesselFile } };

    app.get(
        "/staff/review-queue",
        {
            config,
            schema: {
                ...ofAList,
                operationId: "listReviewQueue",
                summary: "The vessels that wait for review, oldest first",
                querystring: PageQuery,
            },
        },
        ({ query }) => listReviewQueue(context, query.cursor)
    );

    app.get(
        "/staff/vessels",
        {
            config,
            schema: {
                ...ofAList,
                operationId: "lookUpVessels",
                summary: "The vessels in one status, by name",
                querystring: VesselLookup,
            },
        },
        ({ query }) => lookUpVessels(context, query)
    );

    app.post(
        "/vessels/:id/review",
        {
            config,
            schema: { ...ofADecision, operationId: "reviewVessel", summary: "Approve or reject", body: ReviewRequest },
        },
        ({ caller, params, body }) => decideOnVessel(context, caller, params.id, body.decision, body)
    );

    for (const decision of ["suspend", "reinstate"] as const) {
        app.post(
            `/vessels/:id/${decision}`,
            {
                config,
                schema: {
                    ...ofADecision,
                    operationId: `${decision}Vessel`,
                    summary: SUMMARIES[decision],
                    body: DecisionRequest,
                },
            },
            ({ caller, params, body }) => decideOnVessel(context, caller, params.id, decision, body)
        );
    }
}
