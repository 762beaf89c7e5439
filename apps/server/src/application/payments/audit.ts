import { setTimeout as sleep } from "node:timers/promises";
import { DAY_MS, HOUR_MS, STUCK_REFUND_HOURS } from "@boat-rental/core";
import { paidPayments, totalOf } from "@boat-rental/core/ledger";
import { sql } from "kysely";
import pMap from "p-map";
import { orUnknown, type Unknown } from "../../gateways/answers";
import type { PaymentGateway } from "../../gateways/payment-gateway";
import { matching, withIds } from "../bookings/filters";
import { loadBookings, type BookingRecord } from "../bookings/record";
import type { Context } from "../context";
import { bookProblems, gatewayProblems } from "./audit-checks";
import { GATEWAY_CONCURRENCY, gatewayNamed } from "./methods";
import { chargeOf, keyOf } from "./readings";
import { lostPeriods, type LostPeriod } from "./restores";

const BATCH_SIZE = 200;
const BEFORE_ANY_ID = "00000000-0000-0000-0000-000000000000";
const RETRY_AFTER_MS = [500, 3000];
/** A gateway that has failed this often in a row is down, and is not waited for again. */
const FAILURES_BEFORE_GIVING_UP = 30;
/** As long as a Pix can be refunded. */
const RESTORES_MATTER_FOR_MS = 90 * DAY_MS;
/** A lost charge stays payable until its hold's deadline, and a bank's clock may be hours off. */
const LOST_PERIOD_MARGINS_MS = { before: 6 * HOUR_MS, after: 3 * DAY_MS };

export interface Finding {
    /** Such as "booking <id>". */
    about: string;
    problem: string;
}

export interface AuditReport {
    bookings: number;
    receivedCents: number;
    differences: Finding[];
    /** What the gateway would not tell, and so was not compared. */
    unread: Finding[];
    stuckRefunds: Finding[];
}

type Findings = Pick<AuditReport, "differences" | "unread" | "stuckRefunds">;
type Ask = <Answer>(name: string, call: (gateway: PaymentGateway) => Promise<Answer>) => Promise<Answer | Unknown>;

function askingPatiently(context: Context, retryAfterMs: readonly number[]): Ask {
    const failuresInARow = new Map<string, number>();
    return async function ask(name, call) {
        for (let tries = 0; ; tries++) {
            const failures = failuresInARow.get(name) ?? 0;
            if (failures >= FAILURES_BEFORE_GIVING_UP)
                return { status: "unknown", lastWord: `${name} seems to be down` };
            const result = await orUnknown(async () => ({ answer: await call(gatewayNamed(context, name)) }));
            failuresInARow.set(name, "answer" in result ? 0 : (failuresInARow.get(name) ?? 0) + 1);
            if ("answer" in result) return result.answer;
            if (tries === retryAfterMs.length) return result;
            await sleep(retryAfterMs[tries]);
        }
    };
}

function stuckRefundsOf({ refunds }: BookingRecord, now: number): string[] {
    return refunds
        .filter(({ status, createdAt }) => status === "pending" && now - createdAt >= STUCK_REFUND_HOURS * HOUR_MS)
        .map(({ id, amountCents, createdAt, lastWord }) => {
            const hours = Math.floor((now - createdAt) / HOUR_MS);
            return `refund ${id} of ${amountCents} is not done after ${hours} hours: ${lastWord ?? "it was never tried"}`;
        });
}

async function checkBooking(context: Context, ask: Ask, booking: BookingRecord): Promise<Findings> {
    const differences = bookProblems(booking);
    const unread: string[] = [];
    for (const payment of booking.payments) {
        const charge = await ask(payment.gateway, (gateway) => gateway.readCharge(keyOf(chargeOf(booking, payment))));
        if (charge.status === "unknown") unread.push(`payment ${payment.id} could not be read: ${charge.lastWord}`);
        else differences.push(...gatewayProblems(booking, payment, charge));
    }
    const found = (problems: string[]): Finding[] =>
        problems.map((problem) => ({ about: `booking ${booking.id}`, problem }));
    return {
        differences: found(differences),
        unread: found(unread),
        stuckRefunds: found(stuckRefundsOf(booking, context.clock.now())),
    };
}

/** Money can move between reading our books and the gateway's, so a difference has to show twice. */
async function checkTwice(context: Context, ask: Ask, booking: BookingRecord): Promise<Findings> {
    const findings = await checkBooking(context, ask, booking);
    if (findings.differences.length === 0) return findings;
    const [fresh = booking] = await loadBookings(context.db, withIds([booking.id]));
    return checkBooking(context, ask, fresh);
}

/** Money for attempts that were opened after a dump, which the restored books have never heard of. */
async function checkLostPeriod(
    { db }: Context,
    ask: Ask,
    name: string,
    { from, until }: LostPeriod
): Promise<Partial<Findings>> {
    const about = `gateway ${name}`;
    const receipts = await ask(name, async (gateway) => {
        const { before, after } = LOST_PERIOD_MARGINS_MS;
        if (!gateway.listReceipts) return null;
        return gateway.listReceipts(new Date(from.getTime() - before), new Date(until.getTime() + after));
    });
    if (!Array.isArray(receipts)) {
        const cause = receipts?.lastWord ?? "it lists none, so compare its statement";
        return { unread: [{ about, problem: `its receipts since ${from.toISOString()} could not be read: ${cause}` }] };
    }
    const known = await db
        .selectFrom("payments")
        .select("id")
        .where("id", "=", sql<string>`any(${receipts.map(({ paymentId }) => paymentId)})`)
        .execute();
    const knownIds = new Set(known.map(({ id }) => id));
    const lost = receipts.filter(({ paymentId, heldCents }) => heldCents > 0 && !knownIds.has(paymentId));
    return {
        differences: lost.map(({ paymentId, heldCents }) => ({
            about,
            problem: `it holds ${heldCents} for payment ${paymentId}, which a restore lost: refund it there`,
        })),
    };
}

/** Checks every booking's balance, and every payment and refund against the gateway's own records. It changes nothing. */
export async function auditBooks(
    context: Context,
    retryAfterMs: readonly number[] = RETRY_AFTER_MS
): Promise<AuditReport> {
    const ask = askingPatiently(context, retryAfterMs);
    const report: AuditReport = { bookings: 0, receivedCents: 0, differences: [], unread: [], stuckRefunds: [] };
    function add({ differences = [], unread = [], stuckRefunds = [] }: Partial<Findings>): void {
        report.differences.push(...differences);
        report.unread.push(...unread);
        report.stuckRefunds.push(...stuckRefunds);
    }

    for (let afterId: string | undefined = BEFORE_ANY_ID; afterId;) {
        const batch: BookingRecord[] = await loadBookings(
            context.db,
            matching(sql`b.id > ${afterId} order by b.id limit ${sql.lit(BATCH_SIZE)}`)
        );
        const check = (booking: BookingRecord): Promise<Findings> => checkTwice(context, ask, booking);
        for (const findings of await pMap(batch, check, { concurrency: GATEWAY_CONCURRENCY })) add(findings);
        report.bookings += batch.length;
        report.receivedCents += totalOf(batch.flatMap(paidPayments));
        afterId = batch.at(-1)?.id;
    }

    for (const period of await lostPeriods(context, new Date(context.clock.now() - RESTORES_MATTER_FOR_MS))) {
        for (const { name } of context.gateways) add(await checkLostPeriod(context, ask, name, period));
    }
    return report;
}
