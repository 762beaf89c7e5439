import { HOUR_MS } from "@boat-rental/core";
import { afterAll, expect, it } from "vitest";
import { ok } from "../../testing/api-client";
import { pay, setClock } from "../../testing/fixtures";
import { mailTo, newOuting } from "../../testing/pages";
import { START, startTestServer } from "../../testing/test-server";

const server = await startTestServer();
const { visitor } = server;
afterAll(server.close);

async function reminders({ renter }, at, about = /^Faltam/) {
    await setClock(visitor, typeof at === "number" ? START + at * HOUR_MS : at);
    return (await mailTo(server, renter.user.email)).filter(({ subject }) => about.test(subject));
}

it("names who is missing 24 and 3 hours before the deadline, as things stand then", async () => {
    const outing = await newOuting(server, 90_909);
    const { shares, groupUrl } = await outing.asGroup();
    await pay(visitor, shares[0].linkUrl);
    expect(await reminders(outing, 23.9)).toEqual([]);
    const [first] = await reminders(outing, 24);
    expect(first.subject).toContain("Faltam R$ 666,66");
    expect(first.text).toContain("\n\n- Bia: R$ 333,33\n- Caio: R$ 333,33\n\n");
    expect(first.text).toContain(groupUrl);

    await pay(visitor, shares[1].linkUrl);
    expect(await reminders(outing, 44.9)).toHaveLength(1);
    expect((await reminders(outing, 45))[1].text).toContain("\n\n- Caio: R$ 333,33\n\n");
});

it("sends one warning when both are overdue, and none once the group has paid", async () => {
    const late = await newOuting(server);
    await late.asGroup();
    const paid = await newOuting(server);
    await pay(visitor, (await paid.asGroup()).paymentUrl);
    expect(await reminders(late, 46)).toHaveLength(1);
    expect(await reminders(paid, 46)).toEqual([]);
});

it("writes on the day before the trip, and follows a change of date", async () => {
    const outing = await newOuting(server);
    const booking = await outing.alone();
    await pay(visitor, booking.paymentUrl);
    await ok(outing.renter.post(`/bookings/${booking.id}/change-date`, { date: "2027-03-20" }));
    const onEve = (at) => reminders(outing, at, /está chegando/);
    expect(await onEve("2027-03-19T07:59:00-03:00")).toEqual([]);
    expect(await onEve("2027-03-19T08:00:00-03:00")).toMatchObject([{ subject: expect.stringContaining("20 mar") }]);
});
