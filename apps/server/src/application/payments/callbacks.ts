import { sql } from "kysely";
import { busy, notFound, unauthenticated } from "../../domain/errors";
import type { GatewayCallback } from "../../gateways/payment-gateway";
import type { Context } from "../context";
import { checkPayment, selectCharges } from "./readings";

/** A callback only says where to look. What is believed is read back from the gateway. */
export async function receiveCallback(context: Context, gatewayName: string, callback: GatewayCallback): Promise<void> {
    const gateway = context.gateways.find(({ name }) => name === gatewayName);
    if (!gateway) throw notFound("gateway");
    const subjects = await gateway.resolveCallback(callback);
    if (!subjects) throw unauthenticated("bad_callback", "This is not a callback from the gateway.");

    const paymentIds = subjects.flatMap((subject) => ("paymentId" in subject ? subject.paymentId : []));
    const providerRefs = subjects.flatMap((subject) => ("providerRef" in subject ? subject.providerRef : []));
    const charges = await selectCharges(context.db)
        .where("gateway", "=", gateway.name)
        .where(sql<boolean>`(payments.id = any(${paymentIds}) or provider_ref = any(${providerRefs}))`)
        .execute();
    for (const charge of charges) {
        if (!(await checkPayment(context, charge))) throw busy();
    }
}
