import { sql } from "kysely";
import pMap from "p-map";
import { prepared, QUERIES, type Blanks } from "../../database/prepared";
import { busy, notFound, unauthenticated } from "../../domain/errors";
import { Id } from "../../domain/fields";
import type { CallbackSubject, GatewayCallback, PaymentGateway } from "../../gateways/payment-gateway";
import type { Context } from "../context";
import { countHit } from "../operations/rate-counters";
import { GATEWAY_CONCURRENCY } from "./methods";
import { checkPayment, type Charge } from "./readings";

/** Enough for the real news of one charge: a review, its end, a refund. */
const READS_PER_WINDOW = 3;
const WINDOW_MS = 10_000;
const READ_LATER_MS = 5000;

// The subqueries hide the lists from the planner, which would otherwise plan afresh for each callback.
const selectCharges = prepared(({ gateway, ids, refs }: Blanks<{ gateway: string; ids: string[]; refs: string[] }>) =>
    QUERIES.selectFrom("payments")
        .innerJoin("bookings", "bookings.id", "payments.bookingId")
        .select(["payments.id as paymentId", "bookingId", "gateway", "providerRef", "holdUntil as expiresAt"])
        .where("gateway", "=", gateway)
        .where(
            sql<boolean>`(payments.id = any(array(select unnest(${ids}::uuid[])))
                    or provider_ref = any(array(select unnest(${refs}::text[]))))`
        )
);

async function findCharges({ db }: Context, gateway: string, subjects: CallbackSubject[]): Promise<Charge[]> {
    const ids = subjects
        .flatMap((subject) => ("paymentId" in subject ? subject.paymentId : []))
        .filter((id) => Id.safeParse(id).success);
    const refs = subjects.flatMap((subject) => ("providerRef" in subject ? subject.providerRef : []));
    return (await db.executeQuery(selectCharges({ gateway, ids, refs }))).rows;
}

/** Reading the sandbox costs no call to anyone, and its clock may stand still. */
async function mayReadNow(context: Context, gateway: PaymentGateway, { paymentId }: Charge): Promise<boolean> {
    if (!gateway.movesRealMoney) return true;
    return (await countHit(context, `callback:${paymentId}`, WINDOW_MS)).hits <= READS_PER_WINDOW;
}

/** However many callbacks end here, polling makes one read of them, and repeats it until it is answered. */
async function leaveToPolling({ db, clock }: Context, { paymentId }: Charge): Promise<void> {
    const checkAt = new Date(clock.now() + READ_LATER_MS);
    await db
        .updateTable("payments")
        .set({ checkAt })
        .where("id", "=", paymentId)
        .where((row) => row("checkAt", "is", null).or("checkAt", ">", checkAt))
        .execute();
}

/** A callback only says where to look. What is believed is read back from the gateway. */
export async function receiveCallback(context: Context, gatewayName: string, callback: GatewayCallback): Promise<void> {
    const gateway = context.gateways.find(({ name }) => name === gatewayName);
    if (!gateway) throw notFound("gateway");
    const subjects = await gateway.resolveCallback(callback).catch((error: unknown) => {
        context.log.warn({ err: error, gateway: gatewayName }, "could not resolve a callback");
        throw busy();
    });
    if (!subjects) throw unauthenticated("bad_callback", "This is not a callback from the gateway.");

    await pMap(
        await findCharges(context, gatewayName, subjects),
        async (charge) => {
            const isRead = (await mayReadNow(context, gateway, charge)) && (await checkPayment(context, charge));
            if (!isRead) await leaveToPolling(context, charge);
        },
        { concurrency: GATEWAY_CONCURRENCY }
    );
}
