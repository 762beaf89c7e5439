import { addDays } from "@boat-rental/core";
import { expect } from "vitest";
import { book, bookAsGroup, setClock } from "./fixtures";
import { START, type TestServer } from "./test-server";

/** What a reader sees of a page, on one line. */
export function textOf(html: string) {
    // Templates are not type-checked, so every page that a test reads is checked for a missing message or value.
    expect(html).not.toMatch(/\b(pages|sandbox|common)\.\w|\b(undefined|null|NaN)\b/);
    return html
        .slice(html.indexOf("<body"))
        .replace(/<[^>]*>/g, " ")
        .replace(/\s+/g, " ");
}

/** A renter and a boat of their own for one test, with the clock back at its start. The trip is 12 days ahead. */
export async function newOuting(server: TestServer, priceCents = 200_000) {
    const { visitor } = server;
    await setClock(visitor, START);
    const renter = await server.signUp({ name: "Ana Sobrenome" });
    const { owner, boat } = await server.addBoat({ itinerary: { priceCents } });
    const date = addDays("2027-03-01", 12);
    return {
        renter,
        owner,
        alone: (order = {}) => book(renter, boat, date, order),
        asGroup: (labels?: string[]) => bookAsGroup(renter, boat, date, labels),
        reload: ({ id }: { id: string }) => renter.get(`/bookings/${id}`).then(({ body }) => body),
    };
}

/** Reads and posts as a browser does. */
export function browserOf({ visitor }: TestServer) {
    return {
        read: async (url: string) => textOf((await visitor.get(url)).body),
        submit: (url: string, fields: Record<string, string>) => visitor.post(url, new URLSearchParams(fields)),
    };
}
