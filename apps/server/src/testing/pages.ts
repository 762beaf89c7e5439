import { addDays } from "@boat-rental/core";
import { expect } from "vitest";
import { ok } from "./api-client";
import { book, bookAsGroup, setClock } from "./fixtures";
import { START, type TestServer } from "./test-server";

/** What a reader sees of a page, on one line. */
export function textOf(html: string) {
    // Templates are not type-checked, so every page that a test reads is checked for a missing message or value.
    expect(html).not.toMatch(/\b(pages|sandbox|common|mail)\.\w|{{\w+}}(?!\$)|\b(undefined|null|NaN)\b/);
    return html
        .slice(html.indexOf("<body"))
        .replace(/<[^>]*>/g, " ")
        .replace(/\s+/g, " ");
}

/** A renter and a boat of their own for one test, with the clock back at its start. The trip is 12 days ahead. */
export async function newOuting(server: TestServer, priceCents = 200_000, { vessel = {}, itinerary = {} } = {}) {
    const { visitor } = server;
    await setClock(visitor, START);
    const renter = await server.signUp({ name: "Ana Sobrenome" });
    const { owner, boat } = await server.addBoat({ vessel, itinerary: { priceCents, ...itinerary } });
    const date = addDays("2027-03-01", 12);
    return {
        renter,
        owner,
        alone: (order = {}) => book(renter, boat, date, order),
        asGroup: (labels?: string[]) => bookAsGroup(renter, boat, date, labels),
        /** Takes the whole new list, in which a share that stays is given as it came. */
        regroup: ({ id }: { id: string }, shares: object[], partySize = 8) =>
            ok(renter.send("PUT", `/bookings/${id}/group`, { shares, partySize })),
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

/** One friend's phone, which keeps its cookie and follows redirects. */
export function phoneOf({ visitor }: TestServer) {
    let cookie = "";
    async function send(method: string, url: string, form?: URLSearchParams) {
        const answer = await visitor.send(method, url, form, { cookie });
        cookie = answer.headers.get("set-cookie")?.split(";")[0] ?? cookie;
        const next = answer.headers.get("location");
        return next ? send("GET", next) : { ...answer, url, text: textOf(answer.body) };
    }
    return {
        open: (url: string) => send("GET", url),
        /** Sends a page's payment form, with its hidden fields. */
        pay(page: { body: string }, fields: Record<string, string>) {
            const hidden = [...page.body.matchAll(/type="hidden" name="(\w+)" value="(.*?)"/g)].map((match) =>
                match.slice(1)
            );
            const [, action] = /id="pay" method="post" action="(.*?)"/.exec(page.body);
            return send("POST", action, new URLSearchParams([...hidden, ...Object.entries(fields)]));
        },
    };
}

export async function mailTo({ visitor }: TestServer, address: string): Promise<{ subject: string; text: string }[]> {
    const { items } = await ok(visitor.get(`/stand-in/mail?to=${encodeURIComponent(address)}`));
    expect(JSON.stringify(items)).not.toMatch(/{{|\b(mail\.\w+\.|undefined|null|NaN)/);
    return items.map(({ subject, text }) => ({
        subject: subject.replaceAll("\u00a0", " "),
        text: text.replaceAll("\u00a0", " "),
    }));
}
