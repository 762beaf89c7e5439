import { sql } from "kysely";
import { notFound, unauthenticated } from "../../domain/errors";
import type { GatewayCallback } from "../../gateways/payment-gateway";
import type { Context } from "../context";
import { chargeKeyOf } from "./methods";
import { hurryRefunds } from "./refunds";
import { applyChargeState } from "./settlement";

/** A callback only says where to look. What is believed is read back from the gateway. */
export async function receiveCallback(context: Context, gatewayName: string, callback: GatewayCallback): Promise<void> {
    const gateway = context.gateways.find(({ name }) => name === gatewayName);
    if (!gateway) throw notFound("gateway");
    const subjects = await gateway.resolveCallback(callback);
    if (!subjects) throw unauthenticated("bad_callback", "This is not a callback from the gateway.");

    const paymentIds = subjects.flatMap((subject) => ("paymentId" in subject ? subject.paymentId : []));
    const providerRefs = subjects.flatMap((subject) => ("providerRef" in subject ? subject.providerRef : []));
    const payments = await context.db
        .selectFrom("payments")
        .select(["id", "bookingId", "paidAt"])
        .where("gateway", "=", gateway.name)
        .where(sql<boolean>`(id = any(${paymentIds}) or provider_ref = any(${providerRefs}))`)
        .execute();
    for (const payment of payments) {
        if (payment.paidAt) await hurryRefunds(context, payment.id);
        else await applyChargeState(context, payment, await gateway.readCharge(await chargeKeyOf(context, payment.id)));
    }
}
