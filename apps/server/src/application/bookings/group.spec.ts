import { randomUUID } from "node:crypto";
import { instantOf } from "@boat-rental/core";
import { describe, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { setUpBookingScene, TRIP_DATE } from "../../testing/booking-scene";
import { bookAsGroup, openAttempt, pay, setClock, settle } from "../../testing/fixtures";

const scene = setUpBookingScene();
const put = (booking, body) => scene.renter.send("PUT", `/bookings/${booking.id}/group`, body);
const preview = (booking, body) => ok(scene.renter.post(`/bookings/${booking.id}/group/preview`, body));
const keep = (...shares) => shares.map(({ id }) => ({ id }));
const pick = (rows, ...fields) => rows.map((row) => fields.map((field) => row[field]));
const attemptFor = (booking, shares, more = {}) =>
    scene.server.visitor.post(`${booking.groupUrl}/attempts`, {
        method: "pix",
        shareIds: shares.map(({ id }) => id),
        ...more,
    });

/** R$ 1.000 in four shares. */
async function groupOfFour() {
    const { boat } = await scene.server.addBoat({ itinerary: { priceCents: 90_909 } });
    const booking = await bookAsGroup(scene.renter, boat, TRIP_DATE, ["Ana", "Bia", "Caio", "Davi"]);
    const [ana, bia, caio, davi] = booking.shares;
    return { booking, ana, bia, caio, davi };
}

async function withBiaAndCaioPaid() {
    const group = await groupOfFour();
    return {
        ...group,
        bias: await pay(scene.renter, group.bia.linkUrl),
        caios: await pay(scene.renter, group.caio.linkUrl),
    };
}

describe("changing a group", () => {
    test("refunds a dropout, and opens a paid share again for the difference on the same link", async () => {
        const { booking, ana, bia, caio, davi, caios } = await withBiaAndCaioPaid();
        const shares = keep(ana, bia, davi);
        const foreseen = await preview(booking, { shares });
        expect(pick(foreseen.shares, "label", "change", "amountCents", "refundCents", "owedCents")).toEqual([
            ["Ana", "kept", 33_334, 0, 33_334],
            ["Bia", "kept", 33_333, 0, 8333],
            ["Caio", "removed", 0, 25_000, 0],
            ["Davi", "kept", 33_333, 0, 33_333],
        ]);
        expect((await scene.reload(booking)).shares).toHaveLength(4);

        const changed = await ok(put(booking, { shares, expectedRevision: foreseen.revision }));
        await scene.wait(0);
        expect(await scene.reload(booking)).toMatchObject({
            holdUntil: booking.holdUntil,
            paidCents: 25_000,
            shares: [{}, { linkUrl: bia.linkUrl, status: "open", paidCents: 25_000, owedCents: 8333 }, { number: 4 }],
            removedShares: [{ id: caio.id, stage: "refunded", owedCents: 0 }],
            refunds: [{ paymentId: caios, amountCents: 25_000, cause: "group_change", status: "succeeded" }],
        });
        expect(changed.history.slice(-2)).toMatchObject([
            { kind: "share_removed", shareId: caio.id, by: "renter" },
            { kind: "group_changed", previousCount: 4, count: 3, by: "renter" },
        ]);
        expect((await scene.renter.post(`${caio.linkUrl}/attempts`, { method: "pix" })).status).toBe(409);

        for (const share of [ana, bia, davi]) await pay(scene.renter, share.linkUrl);
        expect(await scene.reload(booking)).toMatchObject({ status: "confirmed", paidCents: 100_000 });
    });

    test("returns the difference each time that someone joins", async () => {
        const { booking, bias, caios } = await withBiaAndCaioPaid();
        const five = await ok(put(booking, { shares: [...keep(...booking.shares), { label: "Eva" }], partySize: 6 }));
        await ok(put(booking, { shares: [...keep(...five.shares), {}] }));
        await scene.wait(0);
        const six = await scene.reload(booking);
        expect(pick(six.refunds, "paymentId", "amountCents")).toEqual([
            [bias, 5000],
            [caios, 5000],
            [bias, 3334],
            [caios, 3334],
        ]);
        expect(six.shares.map((share) => share.status)).toEqual(["open", "paid", "paid", "open", "open", "open"]);

        await ok(scene.renter.post(`/bookings/${booking.id}/cancel`));
        await scene.wait(0);
        expect((await scene.reload(booking)).standing).toMatchObject({ receivedCents: 50_000, returnedCents: 50_000 });
    });

    test("counts an attempt from before it for what its share owes when it is paid", async () => {
        const { booking, ana, bia, caio, davi } = await groupOfFour();
        const [bias, caios, davis] = await Promise.all(
            [bia, caio, davi].map((share) => openAttempt(scene.renter, share.linkUrl))
        );
        await ok(put(booking, { shares: keep(ana, bia, davi) }));
        expect((await scene.reload(booking)).shares[1].stage).toBe("to_pay");
        await settle(scene.renter, bias);
        await settle(scene.renter, caios);
        await ok(put(booking, { shares: [...keep(ana, bia, davi), {}, {}], partySize: 5 }));
        await settle(scene.renter, davis);

        const { payments } = await scene.reload(booking);
        const outcomes = [bias, caios, davis].map((id) => payments.find((payment) => payment.id === id));
        expect(pick(outcomes, "countedCents", "surplusReason")).toEqual([
            [20_000, null],
            [0, "share_removed"],
            [20_000, "overlap"],
        ]);
    });

    test("is refused when a friend has paid since the preview", async () => {
        const { booking, ana, bia, caio, davi } = await groupOfFour();
        const shares = keep(ana, bia, davi);
        const { revision } = await preview(booking, { shares });
        await pay(scene.renter, caio.linkUrl);
        expect(await put(booking, { shares, expectedRevision: revision })).toMatchObject({
            status: 409,
            body: { code: "group_changed" },
        });
    });

    test.each([
        ["unknown_share", 409, ({ ana }) => ({ shares: keep(ana, { id: randomUUID() }) })],
        ["duplicate_share", 422, ({ ana, bia }) => ({ shares: keep(ana, bia, bia) })],
        ["organiser_share_stays", 422, ({ bia, caio }) => ({ shares: keep(bia, caio) })],
        ["more_shares_than_people", 422, ({ booking }) => ({ shares: [...keep(...booking.shares), {}] })],
        ["more_shares_than_people", 422, () => ({ partySize: 3 })],
        ["over_capacity", 422, () => ({ partySize: 9 })],
        [expect.any(String), 422, ({ ana }) => ({ shares: [...keep(ana), ...Array.from({ length: 20 }, () => ({}))] })],
    ])("is refused as %s, and changes nothing", async (code, status, bodyOf) => {
        const group = await groupOfFour();
        expect(await put(group.booking, bodyOf(group))).toMatchObject({ status, body: { code } });
        expect(await scene.reload(group.booking)).toEqual(group.booking);
    });

    test("adds or removes ten times, and renames without limit", async () => {
        const { booking, ana, bia } = await groupOfFour();
        const resplit = (turn) => put(booking, { shares: [...keep(ana, bia), ...(turn % 2 ? [{}] : [])] });
        for (let turn = 0; turn < 10; turn++) await ok(resplit(turn));
        expect((await resplit(0)).body.code).toBe("too_many_group_changes");

        const { shares } = await scene.reload(booking);
        const renamed = await ok(
            put(booking, { shares: [{ id: ana.id }, { id: bia.id, label: " Bia  S. " }, ...keep(shares[2])] })
        );
        expect(renamed.shares.map((share) => share.label)).toEqual(["Ana", "Bia S.", ""]);
    });

    test("keeps its shares after the deadline or confirmation, and its labels and party open until the start", async () => {
        const late = await groupOfFour();
        const { booking, ana, bia, caio, davi } = await groupOfFour();
        await pay(scene.renter, booking.paymentUrl);
        scene.server.context.clock.stopAt(Date.parse(booking.holdUntil));
        expect((await put(late.booking, { shares: keep(late.ana, late.bia) })).body.code).toBe("group_locked");
        expect((await put(booking, { shares: keep(ana, bia) })).body.code).toBe("group_locked");

        const edit = { shares: [...keep(ana, bia, caio), { id: davi.id, label: "Duda" }], partySize: 8 };
        expect(await ok(put(booking, edit))).toMatchObject({ partySize: 8, shares: [{}, {}, {}, { label: "Duda" }] });
        await setClock(scene.renter, instantOf(TRIP_DATE, "09:00"));
        expect((await put(booking, edit)).body.code).toBe("trip_started");
    });
});

describe("one payment for several shares", () => {
    test("pays them all, names its payer, and is refunded for the one who leaves", async () => {
        const { booking, ana, bia, caio, davi } = await groupOfFour();
        const { paymentId } = await ok(
            attemptFor(booking, [caio, bia], { method: "card", installments: 10, payerName: "Bia Lima" })
        );
        await settle(scene.renter, paymentId);
        const paid = await scene.reload(booking);
        expect(paid.payments).toMatchObject([{ amountCents: 50_000, installments: 10, shareIds: [bia.id, caio.id] }]);
        expect(pick(paid.shares, "status", "payerNames")).toEqual([
            ["open", []],
            ["paid", ["Bia Lima"]],
            ["paid", ["Bia Lima"]],
            ["open", []],
        ]);

        const changed = await ok(put(booking, { shares: keep(ana, bia, davi) }));
        expect(changed.refunds).toMatchObject([{ paymentId, shareId: caio.id, amountCents: 25_000 }]);
    });

    test("returns its overlap with a friend who paid meanwhile", async () => {
        const { booking, bia, caio } = await groupOfFour();
        const { paymentId } = await ok(attemptFor(booking, [bia, caio]));
        await pay(scene.renter, caio.linkUrl);
        await settle(scene.renter, paymentId);
        expect(await scene.reload(booking)).toMatchObject({
            paidCents: 50_000,
            refunds: [{ paymentId, amountCents: 25_000 }],
        });
    });

    test("leaves out a share that is paid, and refuses one that is foreign or removed", async () => {
        const { booking, ana, bia, caio, davi } = await groupOfFour();
        await pay(scene.renter, bia.linkUrl);
        await ok(attemptFor(booking, [bia, caio]));
        expect((await scene.reload(booking)).payments[1]).toMatchObject({ shareIds: [caio.id], amountCents: 25_000 });
        expect((await attemptFor(booking, [bia])).body.code).toBe("nothing_to_pay");
        expect((await attemptFor(booking, [ana, (await groupOfFour()).bia])).body.code).toBe("unknown_share");

        await ok(put(booking, { shares: keep(ana, bia, caio) }));
        expect((await attemptFor(booking, [ana, davi])).body.code).toBe("unknown_share");
    });
});

test("two friends who pick one share each get their own attempt, and the second to pay is refunded", async () => {
    const { booking, bia } = await groupOfFour();
    const attemptBy = async (payerName) => (await ok(attemptFor(booking, [bia], { payerName }))).paymentId;
    const [joaos, marias] = [await attemptBy("João"), await attemptBy("Maria")];
    expect(marias).not.toBe(joaos);
    expect(await attemptBy("joão")).toBe(joaos);

    await settle(scene.renter, marias);
    await settle(scene.renter, joaos);
    expect(await scene.reload(booking)).toMatchObject({
        shares: [{}, { payerNames: ["Maria"] }, {}, {}],
        refunds: [{ paymentId: joaos, amountCents: 25_000 }],
    });
});
