import { sql } from "kysely";
import { expect, onTestFinished, test, vi } from "vitest";
import { dumpBooks, restoreBooks } from "../../testing/book-copies";
import { book, pay, setClock } from "../../testing/fixtures";
import { setGatewayDown } from "../../testing/gateway-controls";
import { START, startTestServer } from "../../testing/test-server";

test("after a restore every paid charge is read once, a hundred at a time, and an outage only delays that", async () => {
    const server = await startTestServer();
    onTestFinished(server.close);
    const renter = await server.signUp();
    await pay(renter, (await book(renter, (await server.addBoat()).boat, "2027-03-20")).paymentUrl);
    await sql`
        insert into payments (booking_id, gateway, method, installments, amount_cents, status, created_at, paid_at)
        select booking_id, gateway, method, 1, 1, status, created_at, paid_at
        from payments, generate_series(1, 149)`.execute(server.db);
    await dumpBooks(server.db);
    await restoreBooks(server.db);

    const reads = vi.spyOn(server.context.gateways[0], "readCharge");
    const answered = () => reads.mock.settledResults.filter(({ type }) => type === "fulfilled").length;
    await setClock(renter, START);
    expect(answered()).toBe(100);
    await setGatewayDown(renter, true);
    await setClock(renter, START + 10_000);
    await setGatewayDown(renter, false);
    await setClock(renter, START + 60_000);
    expect(answered()).toBe(150);
});
