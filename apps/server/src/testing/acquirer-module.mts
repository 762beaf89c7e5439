// An operator's own gateway, for the local acquirer. It imports nothing but the installed package's types.
import type { ChargeKey, ChargeState, GatewayFactory, RefundState } from "boat-rental";

interface Credit {
    id: string;
    merchantKey: string | null;
    amount: number;
    state: "queued" | "settled";
}

interface Sale {
    id: string;
    amount: number;
    checkoutUrl: string;
    state: "waiting" | "in_review" | "captured" | "voided" | "lapsed";
    reviewedFrom: number | null;
    capturedAt: number | null;
    credits: Credit[];
}

function stateOf(sale: Sale | null): ChargeState {
    if (!sale) return { status: "missing" };
    const submittedAt = sale.reviewedFrom === null ? null : new Date(sale.reviewedFrom);
    if (sale.state === "in_review") return { status: "processing", submittedAt };
    if (sale.capturedAt === null) return { status: sale.state === "waiting" ? "open" : "failed" };
    return {
        status: "paid",
        paidAt: new Date(sale.capturedAt),
        submittedAt,
        paidCents: sale.amount,
        returns: sale.credits.map(({ id, merchantKey, amount, state }) => ({
            providerRef: id,
            refundId: merchantKey,
            amountCents: amount,
            status: state === "settled" ? "done" : "pending",
        })),
    };
}

function refundStateOf(credit: Credit | { state: "refused" }): RefundState {
    if (credit.state === "refused") return { status: "impossible", providerRef: null, lastWord: credit.state };
    const status = credit.state === "settled" ? "succeeded" : "pending";
    return { status, providerRef: credit.id, lastWord: credit.state };
}

const createGateway: GatewayFactory = ({ ACQUIRER_URL, ACQUIRER_KEY }) => {
    if (!ACQUIRER_URL || !ACQUIRER_KEY) throw new Error("set ACQUIRER_URL and ACQUIRER_KEY");

    async function find<Answer>(path: string, body?: object): Promise<Answer | null> {
        const response = await fetch(ACQUIRER_URL + path, {
            method: body ? "POST" : "GET",
            headers: { authorization: `Bearer ${ACQUIRER_KEY}`, "content-type": "application/json" },
            body: JSON.stringify(body),
        });
        if (response.status === 404) return null;
        if (!response.ok) throw new Error(`The acquirer answered ${response.status}`);
        return (await response.json()) as Answer;
    }

    async function call<Answer>(path: string, body?: object): Promise<Answer> {
        const answer = await find<Answer>(path, body);
        if (!answer) throw new Error("The acquirer answered 404");
        return answer;
    }

    const findSale = ({ paymentId, providerRef }: ChargeKey): Promise<Sale | null> =>
        providerRef ? call(`/sales/${providerRef}`) : find(`/sales?merchantKey=${paymentId}`);

    return {
        name: "acquirer",
        methods: ["card"],
        movesRealMoney: true,

        async openCharge({ paymentId, amountCents, installments, expiresAt }) {
            const order = {
                merchantKey: paymentId,
                amount: amountCents,
                installments,
                validUntil: expiresAt.getTime(),
            };
            const sale = await call<Sale>("/sales", order);
            return { providerRef: sale.id, pixCode: null, hostedUrl: sale.checkoutUrl };
        },

        async readCharge(charge) {
            return stateOf(await findSale(charge));
        },

        async cancelCharge(charge) {
            const sale = await findSale(charge);
            return stateOf(sale && (await call<Sale>(`/sales/${sale.id}/void`, {})));
        },

        async refund({ charge, refundId, providerRef, amountCents }) {
            if (providerRef) return refundStateOf(await call(`/credits/${providerRef}`));
            const sale = await findSale(charge);
            if (!sale) return refundStateOf({ state: "refused" });
            return refundStateOf(
                await call(`/sales/${sale.id}/credits`, { merchantKey: refundId, amount: amountCents })
            );
        },

        async resolveCallback({ body }) {
            const event = /^event_\w+$/.test(body) ? await find<{ saleId: string }>(`/events/${body}`) : null;
            return event && [{ providerRef: event.saleId }];
        },

        async listReceipts(from, until) {
            const path = `/captures?from=${from.getTime()}&until=${until.getTime()}`;
            const captures = await call<{ merchantKey: string; balance: number }[]>(path);
            return captures.map(({ merchantKey, balance }) => ({ paymentId: merchantKey, heldCents: balance }));
        },
    };
};

export default createGateway;
