import { HOUR_MS, MINUTE_MS } from "@boat-rental/core";
import { expect, onTestFinished, test, vi } from "vitest";
import { ok } from "../testing/api-client";
import { book, pay } from "../testing/fixtures";
import { START, startTestServer } from "../testing/test-server";

test("metrics count requests by route, and what is unsettled with its age", async () => {
    const server = await startTestServer({
        metricsAt: { host: "127.0.0.1", port: 0 },
        mailer: { send: () => Promise.reject(new Error("down")) },
    });
    onTestFinished(() => server.close());
    const read = async () => (await server.metrics.app.inject("/metrics")).body;
    expect(await read()).toContain('boat_rental_unsettled_oldest_seconds{kind="refunds"} 0\n');

    const [{ boat }, renter] = [await server.addBoat(), await server.signUp()];
    const paid = await book(renter, boat, "2027-04-10");
    await pay(renter, paid.paymentUrl);
    vi.spyOn(server.context.gateways[0], "refund").mockRejectedValue(new Error("down"));
    await ok(renter.post(`/bookings/${paid.id}/cancel`));
    await book(renter, boat, "2027-04-11");
    server.context.clock.stopAt(START + HOUR_MS + 30 * MINUTE_MS);

    const text = await read();
    expect(text.split("\n")).toEqual(
        expect.arrayContaining([
            'boat_rental_request_seconds_count{method="POST",route="/bookings",status="201"} 2',
            'boat_rental_unsettled{kind="holds"} 1',
            'boat_rental_unsettled{kind="refunds"} 1',
            'boat_rental_unsettled_oldest_seconds{kind="holds"} 3600',
            'boat_rental_unsettled_oldest_seconds{kind="refunds"} 5400',
            'boat_rental_unsettled_oldest_seconds{kind="letters"} 5400',
        ])
    );
    expect(text).not.toContain(paid.paymentUrl.split("/").at(-1));
});
