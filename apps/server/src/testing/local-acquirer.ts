import { randomBytes } from "node:crypto";
import Fastify from "fastify";
import { systemClock, type Clock } from "../domain/clock";

const API_KEY = "a-key-for-the-local-acquirer";

interface Credit {
    id: string;
    kind: "refund" | "chargeback";
    merchantKey: string | null;
    amount: number;
    state: "queued" | "settled";
}

interface Order {
    merchantKey: string;
    amount: number;
    installments: number;
    validUntil: number;
}

interface Sale extends Order {
    id: string;
    checkoutUrl: string;
    state: "waiting" | "in_review" | "captured" | "voided" | "lapsed";
    reviewedFrom: number | null;
    capturedAt: number | null;
    credits: Credit[];
}

const newId = (prefix: string) => `${prefix}_${randomBytes(9).toString("hex")}`;
const left = (sale: Sale) =>
    sale.credits.reduce((rest, { amount }) => rest - amount, sale.capturedAt ? sale.amount : 0);

/**
 * A card acquirer on loopback, unlike a bank where acquirers are: it issues its own ids, hosts the card page, reviews
 * cards, takes money back, and its callback holds only an event's id, which has to be looked up.
 */
export async function startLocalAcquirer(clock: Clock = systemClock) {
    const app = Fastify({ forceCloseConnections: true });
    const sales = new Map<string, Sale>();
    const events = new Map<string, string>();
    const missing = Object.assign(new Error("No such object"), { statusCode: 404 });

    function current(sale: Sale | undefined): Sale {
        if (!sale) throw missing;
        if (sale.state === "waiting" && clock.now() >= sale.validUntil) sale.state = "lapsed";
        return sale;
    }
    const saleFor = (merchantKey: string) => [...sales.values()].find((sale) => sale.merchantKey === merchantKey);

    app.addHook("onRequest", async ({ url, headers }, reply) => {
        if (url.startsWith("/api/") && headers.authorization !== `Bearer ${API_KEY}`) await reply.code(401).send({});
    });
    app.post<{ Body: Order }>("/api/sales", ({ body }) => {
        const earlier = saleFor(body.merchantKey);
        if (earlier) return current(earlier);
        const id = newId("sale");
        const fresh = { state: "waiting", reviewedFrom: null, capturedAt: null } as const;
        sales.set(id, { ...body, ...fresh, id, checkoutUrl: `${url}/checkout/${id}`, credits: [] });
        return sales.get(id);
    });
    app.get<{ Querystring: Order }>("/api/sales", ({ query }) => current(saleFor(query.merchantKey)));
    app.get<{ Params: Sale }>("/api/sales/:id", ({ params }) => current(sales.get(params.id)));
    app.post<{ Params: Sale }>("/api/sales/:id/void", ({ params }) => {
        const sale = current(sales.get(params.id));
        if (sale.state === "waiting") sale.state = "voided";
        return sale;
    });
    app.post<{ Params: Sale; Body: Credit }>("/api/sales/:id/credits", ({ params, body }) => {
        const sale = current(sales.get(params.id));
        const earlier = sale.credits.find(({ merchantKey }) => merchantKey === body.merchantKey);
        if (earlier) return earlier;
        if (body.amount > left(sale)) return { state: "refused" };
        sale.credits.push({ ...body, id: newId("credit"), kind: "refund", state: "queued" });
        return sale.credits.at(-1);
    });
    app.get<{ Querystring: { from: string; until: string } }>("/api/captures", ({ query }) =>
        [...sales.values()]
            .filter(({ capturedAt }) => capturedAt >= Number(query.from) && capturedAt <= Number(query.until))
            .map((sale) => ({ merchantKey: sale.merchantKey, balance: left(sale) }))
    );
    app.get<{ Params: Credit }>("/api/credits/:id", ({ params }) => {
        return [...sales.values()].flatMap(({ credits }) => credits).find(({ id }) => id === params.id) ?? missing;
    });
    app.get<{ Params: Sale }>("/api/events/:id", ({ params }) =>
        events.has(params.id) ? { saleId: events.get(params.id) } : missing
    );
    const url: string = await app.listen({ host: "127.0.0.1", port: 0 });

    /** Changes a sale, and answers with the callback about it. */
    function change(paymentId: string, apply: (sale: Sale) => unknown) {
        const sale = current(saleFor(paymentId));
        apply(sale);
        const eventId = newId("event");
        events.set(eventId, sale.id);
        return { headers: { "content-type": "text/plain" }, body: eventId };
    }

    return {
        saleFor,
        review: (paymentId: string) =>
            change(paymentId, (sale) => Object.assign(sale, { state: "in_review", reviewedFrom: clock.now() })),
        pay: (paymentId: string) =>
            change(paymentId, (sale) => {
                if (!["waiting", "in_review"].includes(sale.state)) throw new Error("The acquirer declines this card");
                Object.assign(sale, { state: "captured", capturedAt: clock.now() });
            }),
        chargeBack: (paymentId: string, amount: number) =>
            change(paymentId, ({ credits }) =>
                credits.push({ id: newId("credit"), kind: "chargeback", merchantKey: null, amount, state: "settled" })
            ),
        settleCredits: (paymentId: string) =>
            change(paymentId, ({ credits }) => credits.forEach((credit) => (credit.state = "settled"))),
        settings: { ACQUIRER_URL: `${url}/api`, ACQUIRER_KEY: API_KEY },
        close: () => app.close(),
    };
}

export type LocalAcquirer = Awaited<ReturnType<typeof startLocalAcquirer>>;
