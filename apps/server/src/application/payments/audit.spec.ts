import { DAY_MS } from "@boat-rental/core";
import { sql } from "kysely";
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from "vitest";
import { ok, type Person } from "../../testing/api-client";
import { emptyBooks } from "../../testing/book-copies";
import { book, bookAsGroup, openAttempt, pay, setClock, settle, type Boat } from "../../testing/fixtures";
import { reverse, setGatewayDown } from "../../testing/gateway-controls";
import { START, startTestServer, type TestServer } from "../../testing/test-server";
import { auditBooks } from "./audit";

/** Cancelling now refunds half. */
const DATE = "2027-03-06";
const CLEAN = { differences: [], unread: [], stuckRefunds: [] };
let server: TestServer;
let renter: Person;
let boat: Boat;

beforeAll(async () => {
    server = await startTestServer();
    renter = await server.signUp();
    ({ boat } = await server.addBoat());
});
afterAll(() => server.close());
beforeEach(async () => {
    await emptyBooks(server.db);
    await setClock(renter, START);
});
afterEach(async () => {
    vi.restoreAllMocks();
    await setGatewayDown(renter, false);
});

const audit = () => auditBooks(server.context, [0, 0]);
const gateway = () => server.context.gateways[0];
const problems = (...texts: string[]) => texts.map((text) => ({ problem: expect.stringContaining(text) }));

async function confirmedGroup() {
    const { id, shares } = await bookAsGroup(renter, boat, DATE, ["Ana", "Bia"]);
    return { id, paymentIds: [await pay(renter, shares[0].linkUrl), await pay(renter, shares[1].linkUrl)] };
}

async function cancelledGroup() {
    const group = await confirmedGroup();
    await ok(renter.post(`/bookings/${group.id}/cancel`));
    await server.jobs.runUntilIdle();
    return group;
}

describe("each check fires, and no other with it", () => {
    test.each([
        [
            "the gateway received 109999, the books say 110000",
            confirmedGroup,
            "update sandbox_charges set amount_cents = 109999 where payment_id = $",
        ],
        [
            "the gateway received 0, the books say 110000",
            confirmedGroup,
            "delete from sandbox_charges where payment_id = $",
        ],
        [
            "the gateway refunded 0, the books say 55000",
            cancelledGroup,
            "delete from sandbox_refunds where payment_id = $",
        ],
        [
            "the gateway refunded 55001, the books say 55000",
            cancelledGroup,
            "update sandbox_refunds set amount_cents = 55001 where payment_id = $",
        ],
        [
            "should keep 109999, but its payments less its refunds leave 110000",
            cancelledGroup,
            "update bookings set refund_cents = 110001",
        ],
        [
            "should keep 110001, but its payments less its refunds leave 110000",
            cancelledGroup,
            "update bookings set refund_cents = 109999",
        ],
        [
            "is pending_payment with 220000 of 220000 paid",
            confirmedGroup,
            "update bookings set status = 'pending_payment'",
        ],
        [
            "is confirmed with 220000 of 220001 paid",
            confirmedGroup,
            "update bookings set fee_cents = 20001, total_cents = 220001; update shares set amount_cents = 110001 where position = 0",
        ],
        [
            "its shares add up to 220001, not 220000",
            confirmedGroup,
            "update shares set amount_cents = 110001 where position = 0",
        ],
        ["110000 counts, but its shares got 0", confirmedGroup, "delete from allocations where payment_id = $"],
        [
            "the owner earned 100000, but the payout is 100001",
            cancelledGroup,
            "update payouts set amount_cents = 100001",
        ],
        ["the owner earned 100000, but the payout is 0", cancelledGroup, "update payouts set status = 'void'"],
    ])("%s", async (problem, arrange, damage) => {
        const { id, paymentIds } = await arrange();
        expect(await audit()).toMatchObject({ ...CLEAN, bookings: 1, receivedCents: 220_000 });
        await sql.raw(damage.replace("$", `'${paymentIds[0]}'`)).execute(server.db);
        expect((await audit()).differences).toEqual([{ about: `booking ${id}`, ...problems(problem)[0] }]);
    });

    test("a payment and a reversal that the server has not heard of", async () => {
        const { paymentIds } = await confirmedGroup();
        await reverse(renter, paymentIds[0], { amountCents: 7, callbacks: 0 });
        await settle(
            renter,
            await openAttempt(renter, (await book(renter, boat, "2027-04-01")).paymentUrl),
            "succeeded",
            0
        );
        const found = (await audit()).differences.map(({ problem }) => problem.split(": ")[1]).sort();
        expect(found).toEqual([
            "the gateway received 220000, the books say 0",
            "the gateway refunded 7, the books say 0",
        ]);
    });

    test("a refund that is not done after a day, with the gateway's last word", async () => {
        vi.spyOn(gateway(), "refund").mockRejectedValue(new Error("Saldo insuficiente"));
        await cancelledGroup();
        await setClock(renter, START + DAY_MS - 1);
        expect(await audit()).toMatchObject(CLEAN);
        await setClock(renter, START + 25 * DAY_MS);
        const stuck = "of 55000 is not done after 600 hours: Saldo insuficiente";
        expect(await audit()).toMatchObject({ ...CLEAN, stuckRefunds: problems(stuck, stuck) });
    });
});

test("reversals are no difference, before or after the owner is paid", async () => {
    const { id, paymentIds } = await cancelledGroup();
    await reverse(renter, paymentIds[0], { amountCents: 11_000 });
    expect(await audit()).toMatchObject(CLEAN);
    await ok((await server.signUpStaff()).post(`/staff/payouts/${id}/paid`, { reference: "TED 1" }));
    await reverse(renter, paymentIds[1]);
    expect(await audit()).toMatchObject(CLEAN);
});

test("a payment that lands while the audit runs is no difference", async () => {
    const paymentId = await openAttempt(renter, (await book(renter, boat, DATE)).paymentUrl);
    const read = gateway().readCharge.bind(gateway());
    vi.spyOn(gateway(), "readCharge").mockImplementationOnce((key) => settle(renter, paymentId).then(() => read(key)));
    expect(await audit()).toMatchObject(CLEAN);
});

describe("a gateway that fails", () => {
    test("twice is asked again", async () => {
        await confirmedGroup();
        vi.spyOn(gateway(), "readCharge")
            .mockRejectedValueOnce(new Error("503"))
            .mockRejectedValueOnce(new Error("503"));
        expect(await audit()).toMatchObject(CLEAN);
    });

    test("for good is reported as unread, and the books are still checked", async () => {
        await cancelledGroup();
        await sql`update payouts set amount_cents = 1`.execute(server.db);
        await setGatewayDown(renter, true);
        const unread = "could not be read: The sandbox gateway is down.";
        expect(await audit()).toMatchObject({
            differences: problems("the payout is 1"),
            unread: problems(unread, unread),
        });
    });

    test("again and again is not waited for on every payment", async () => {
        const { paymentUrl } = await book(renter, boat, DATE);
        for (let tries = 0; tries < 15; tries++) await settle(renter, await openAttempt(renter, paymentUrl), "failed");
        const read = vi.spyOn(gateway(), "readCharge").mockRejectedValue(new Error("timed out"));
        expect((await audit()).unread).toHaveLength(15);
        expect(read).toHaveBeenCalledTimes(30);
    });
});
