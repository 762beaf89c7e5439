import { ok, type ApiClient } from "./api-client";

export function setGatewayDown(client: ApiClient, down: boolean) {
    return ok(client.post("/stand-in/gateway", { down }));
}

/** The gateway returns money by itself: all of the charge, with one callback, unless told otherwise. */
export function reverse(client: ApiClient, paymentId: string, how: { amountCents?: number; callbacks?: number } = {}) {
    return ok(client.post(`/stand-in/payments/${paymentId}/reversal`, how));
}

export async function mailTo(client: ApiClient, to: string): Promise<{ subject: string; text: string }[]> {
    return (await ok(client.get(`/stand-in/mail?${new URLSearchParams({ to })}`))).items;
}
