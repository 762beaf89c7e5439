import { z } from "zod";
import { listFreeDates } from "../../application/catalogue/free-dates";
import { listMarinas } from "../../application/catalogue/marinas";
import { CatalogueMirror } from "../../application/catalogue/mirror";
import { readPhoto } from "../../application/catalogue/photos";
import { pinMarinas, searchVessels } from "../../application/catalogue/search";
import { suggest } from "../../application/catalogue/suggestions";
import { readVessel } from "../../application/catalogue/vessel";
import type { Context } from "../../application/context";
import { IdParams } from "../../domain/fields";
import { Marina } from "../../domain/marinas";
import { FreeDatesQuery, VesselFilters, VesselQuery, VesselSearch } from "../../domain/vessel-queries";
import { FreeDates, MarinaPin, SearchPage, Suggestions, Vessel } from "../../domain/vessels";
import { boatPages } from "../boat-pages/routes";
import type { App } from "../router";
import { searchPageWriter, writePins } from "../search-page";

const JSON_TYPE = "application/json; charset=utf-8";

export function catalogueRoutes(app: App, context: Context): void {
    const config = { access: "public" } as const;
    const tags = ["catalogue"];
    // What is free changes with every booking that the caller makes, moves or cancels.
    const datedTags = ["catalogue", "bookings"];
    const mirror = new CatalogueMirror(context);
    const writePage = searchPageWriter(context.publicUrl);
    app.addHook("onListen", () => mirror.catchUp());
    void app.register((scope: App) => boatPages(scope, mirror));

    app.get(
        "/marinas",
        {
            config,
            schema: {
                operationId: "listMarinas",
                summary: "The public marinas, by city",
                tags,
                response: { 200: z.object({ items: z.array(Marina) }) },
            },
        },
        async () => ({ items: await listMarinas(context) })
    );

    app.get(
        "/marinas/pins",
        {
            config,
            schema: {
                operationId: "listMarinaPins",
                summary: "For the map: each marina with matching vessels, their count and lowest price",
                tags: datedTags,
                querystring: VesselFilters,
                response: { 200: z.object({ items: z.array(MarinaPin) }) },
            },
        },
        // The schema describes these bytes, which Fastify sends as they are.
        async ({ query }, reply) => reply.type(JSON_TYPE).send(writePins(await pinMarinas(mirror, query)) as never)
    );

    app.get(
        "/suggestions",
        {
            config,
            schema: {
                operationId: "getSuggestions",
                summary: "The cities, weekends and holidays that have vessels for the other filters",
                tags: datedTags,
                querystring: VesselFilters,
                response: { 200: Suggestions },
            },
        },
        ({ query }) => suggest(mirror, query)
    );

    app.get(
        "/vessels",
        {
            config,
            // Cards repeat so much that the quickest level does nearly as well, in less time than a trip to the thread pool.
            compress: { syncThreshold: 64 * 1024, zlibOptions: { level: 1 } },
            schema: {
                operationId: "searchVessels",
                summary: "Search the approved vessels",
                tags: datedTags,
                querystring: VesselSearch,
                response: { 200: SearchPage },
            },
        },
        async ({ query }, reply) => reply.type(JSON_TYPE).send(writePage(await searchVessels(mirror, query)) as never)
    );

    app.get(
        "/vessels/:id",
        {
            config,
            schema: {
                operationId: "getVessel",
                summary: "An approved vessel",
                tags,
                params: IdParams,
                querystring: VesselQuery,
                response: { 200: Vessel },
            },
        },
        ({ params, query }) => readVessel(mirror, params.id, query.date)
    );

    app.get(
        "/vessels/:id/free-dates",
        {
            config,
            schema: {
                operationId: "getFreeDates",
                summary: "The dates on which a vessel can be booked",
                tags: datedTags,
                params: IdParams,
                querystring: FreeDatesQuery,
                response: { 200: FreeDates },
            },
        },
        ({ params, query }) => listFreeDates(context, params.id, query)
    );

    app.get(
        "/photos/:id/:size",
        { config, schema: { hide: true, params: IdParams.extend({ size: z.string() }) } },
        async ({ params }, reply) => {
            const { type, content } = await readPhoto(context, params.id, params.size);
            return reply.type(type).header("cache-control", "public, max-age=31536000, immutable").send(content);
        }
    );
}
