import { sql } from "kysely";
import { notFound, unauthenticated } from "../../domain/errors";
import type { GatewayCallback } from "../../gateways/payment-gateway";
import type { Context } from "../context";
import { hurryRefunds } from "./refunds";
import { applyChargeState } from "./settlement";

/** A callback only says where to look. What is believed is read back from the gateway. */
export async function receiveCallback(context: Context, gatewayName: string, callback: GatewayCallback): Promise<void> {
    const gateway = context.gateways.find(({ name }) => name === gatewayName);
    if (!gateway) throw notFound("gateway");
    const paymentIds = gateway.paymentIdsInCallback(callback);
    if (!paymentIds) throw unauthenticated("bad_callback", "This is not a callback from the gateway.");

    for (const paymentId of new Set(paymentIds)) {
        const { rows } = await sql<{ id: string; bookingId: string; isPaid: boolean }>`
            select id, booking_id, paid_at is not null as is_paid from payments
            where id = ${paymentId} and gateway = ${gateway.name}`.execute(context.db);
        const [payment] = rows;
        if (payment?.isPaid) await hurryRefunds(context, payment.id);
        else if (payment) await applyChargeState(context, payment, await gateway.readCharge(payment.id));
    }
}
