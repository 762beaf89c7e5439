import { DAY_MS, HOUR_MS } from "@boat-rental/core";
import { expect, test, vi } from "vitest";
import { ok, PASSWORD } from "../../testing/api-client";
import { setUpBookingScene, TRIP_DATE } from "../../testing/booking-scene";
import { addVessel, book, bookAsGroup, orderFor, pay, settle } from "../../testing/fixtures";
import { approve, ITINERARY, pdfSaying, submitVessel, upload } from "../../testing/fleet-fixtures";
import { listenTo } from "../../testing/live-events";
import { searchDatabase } from "../../testing/search-database";
import { follow } from "../bookings/followers";

const NOTHING = { trips: 0, vesselBookings: 0, refunds: 0, payouts: 0 };
const scene = setUpBookingScene();
const leave = (person) => ok(person.send("DELETE", "/me"));
const waitOf = (person) => ok(person.get("/me/deletion"));
const isGone = async (person) => (await person.get("/me")).body.code === "account_deleted";
const tracesOf = ({ user }, ...more) =>
    searchDatabase(scene.server.db, [...user.name.split(" "), user.cpf, user.phone.slice(3), user.email, ...more]);

async function letLastLetterLeave({ user }) {
    vi.restoreAllMocks();
    await scene.wait(HOUR_MS);
    expect(scene.server.letters.findLast(({ to }) => to === user.email).subject).toBe("Seus dados foram excluídos");
}

/** Fills every corner of the account, and leaves letters waiting behind a mail server that is down. */
async function useEverything(person) {
    const { name, cpf, email } = person.user;
    await ok(person.send("PUT", "/me/email", { email: `novo.${email}`, currentPassword: PASSWORD }));
    await ok(person.post("/me/proof-code"));
    await scene.wait(0);
    await ok(scene.server.visitor.post("/auth/recovery", { email }));
    vi.spyOn(scene.server.context.mailer, "send").mockRejectedValue(new Error("The mail server is down."));
    const bank = {
        holderName: name,
        bankName: "Banco do Porto",
        branch: "1234",
        accountNumber: "12345-6",
        pixKey: cpf,
    };
    await ok(person.send("PUT", "/me/bank-details", { ...bank, currentPassword: PASSWORD }));
}

test("with nothing outstanding, the account goes at once and its e-mail and CPF are free again", async () => {
    const { server } = scene;
    const renter = await server.signUp({ name: "Ana (Aninha [*" });
    const { socket } = await listenTo(server.url, renter.token);
    expect(await leave(renter)).toEqual({ ...renter.user, deletionRequestedAt: expect.any(String), deleted: true });

    expect(await isGone(renter)).toBe(true);
    await expect.poll(() => socket.connected).toBe(false);
    const { email, cpf } = renter.user;
    expect((await server.visitor.post("/auth/login", { email, password: PASSWORD })).status).toBe(401);
    expect((await server.signUp({ email, cpf })).user.id).not.toBe(renter.user.id);
});

test("a renter waits for their trip and books nothing meanwhile, then leaves no trace but the books", async () => {
    const { server, owner, boat } = scene;
    const renter = await server.signUp({ name: "Zuleica Quixabeira", phone: "(48) 99123-4567" });
    const { name, email, phone } = renter.user;
    await useEverything(renter);
    const { id } = await ok(
        renter.post("/bookings", orderFor(boat, TRIP_DATE, { paymentMode: "group" }), { "idempotency-key": email })
    );
    const { shares } = await ok(
        renter.post(`/bookings/${id}/group`, { shares: [{ label: name }, { label: `Xisto ${phone}` }] })
    );
    for (const { linkUrl, label } of shares) {
        const { paymentId } = await ok(renter.post(`${linkUrl}/attempts`, { method: "pix", payerName: label }));
        await settle(renter, paymentId);
    }

    expect(await leave(renter)).toMatchObject({ name, deleted: false });
    expect(await waitOf(renter)).toEqual({ ...NOTHING, trips: 1 });
    expect((await renter.post("/bookings", orderFor(boat, "2027-03-21"))).body.code).toBe("deletion_pending");
    expect(await tracesOf(renter)).toEqual(
        expect.arrayContaining(["payments.payer_name: Zuleica", `mail_outbox.params: ${email}`])
    );

    await scene.wait(20 * DAY_MS);
    expect(await isGone(renter)).toBe(true);
    await letLastLetterLeave(renter);
    expect(await tracesOf(renter, "Xisto")).toEqual([]);
    expect(await waitOf(owner)).toEqual({ ...NOTHING, payouts: 1 });
    const receipt = await server.visitor.get(shares[1].linkUrl);
    expect(receipt).toMatchObject({ status: 200, body: expect.stringContaining("1.100,00") });
});

test("an owner's vessels take no new bookings, and the owner goes once the last payout is paid", async () => {
    const { server, renter } = scene;
    const owner = await server.signUp({ name: "Waldemiro Xavantes", phone: "(71) 99765-4321" });
    const { name, phone } = owner.user;
    const { boat } = await submitVessel(owner, {
        name: "Estrela do Waldemiro",
        skipperName: name,
        description: `O barco do ${name}`,
        contactPhone: phone,
        boardingNote: `Procure por ${name}`,
        skipperLicense: owner.user.cpf,
        itineraries: [
            { ...ITINERARY, title: `Ilhas com ${name}`, description: `Ligue ${phone}`, stops: [`Casa do ${name}`] },
        ],
    });
    await approve(await server.signUpStaff(), boat.vesselId);
    await ok(upload(owner, "documents", await pdfSaying(name), `${name}.pdf`));
    await useEverything(owner);
    const calledOff = await book(renter, boat, "2027-03-22");
    await ok(owner.post(`/bookings/${calledOff.id}/call-off`, { reason: "other", note: `Ligue para ${name}` }));
    const booking = await book(renter, boat, TRIP_DATE);
    await pay(renter, booking.paymentUrl);

    await leave(owner);
    expect(await waitOf(owner)).toEqual({ ...NOTHING, vesselBookings: 1 });
    expect((await renter.post("/bookings", orderFor(boat, "2027-03-21"))).status).toBe(404);
    expect((await scene.reload(booking)).status).toBe("confirmed");

    await scene.wait(20 * DAY_MS);
    expect(await waitOf(owner)).toEqual({ ...NOTHING, payouts: 1 });
    const reference = `Pix para ${name}, ${owner.user.cpf}: E123`;
    await ok((await server.signUpStaff()).post(`/staff/payouts/${booking.id}/paid`, { reference }));
    await scene.wait(0);
    expect(await isGone(owner)).toBe(true);
    await letLastLetterLeave(owner);
    expect(await tracesOf(owner)).toEqual([]);
    for (const files of ["documents", "photos"]) {
        expect(await server.db.selectFrom(files).select("id").where("ownerId", "=", owner.user.id).execute()).toEqual(
            []
        );
    }
    expect(await scene.reload(booking)).toMatchObject({ status: "completed", totalCents: 220_000, date: TRIP_DATE });
    expect(JSON.stringify(await scene.reload(booking))).toMatch(/^(?=.*Estrela do —)(?=.*Ilhas com —)/);
    const payout = await server.db
        .selectFrom("payouts")
        .selectAll()
        .where("bookingId", "=", booking.id)
        .executeTakeFirst();
    expect(payout).toMatchObject({ amountCents: 200_000, reference: expect.stringContaining("E123") });
});

test("an owed refund keeps renter and owner until it is returned", async () => {
    const { server, renter, owner, boat } = scene;
    const booking = await book(renter, boat, TRIP_DATE);
    await pay(renter, booking.paymentUrl);
    const gatewayDown = vi
        .spyOn(server.context.gateways[0], "refund")
        .mockRejectedValue(new Error("The gateway is down."));
    await ok(renter.post(`/bookings/${booking.id}/cancel`));

    for (const person of [renter, owner]) await leave(person);
    await scene.wait(HOUR_MS);
    for (const person of [renter, owner]) expect(await waitOf(person)).toEqual({ ...NOTHING, refunds: 1 });

    gatewayDown.mockRestore();
    await scene.wait(HOUR_MS);
    expect([await isGone(renter), await isGone(owner)]).toEqual([true, true]);
});

test("the app's way of asking takes the sign-in again", async () => {
    const ask = (proof) => scene.renter.post("/me/deletion", proof);
    expect((await ask({})).body.fields).toEqual({ currentPassword: "required" });
    expect((await ask({ currentPassword: "errada" })).body.fields).toEqual({ currentPassword: "wrong_password" });
    expect((await ok(ask({ currentPassword: PASSWORD }))).deleted).toBe(true);
});

test("a deletion that waits can be withdrawn, and each vessel is then as it was", async () => {
    const { server, renter, owner, boat } = scene;
    for (const status of ["pending_review", "suspended"])
        await addVessel(server.db, owner.user.id, { vessel: { status } });
    const statuses = async () => (await ok(owner.get("/me/vessels"))).items.map(({ status }) => status).sort();
    await book(renter, boat, TRIP_DATE);
    await leave(owner);
    await leave(owner);
    expect(await statuses()).toEqual(["draft", "draft", "draft"]);

    expect(await ok(owner.send("DELETE", "/me/deletion"))).toEqual(owner.user);
    await scene.wait(HOUR_MS);
    expect(await statuses()).toEqual(["approved", "pending_review", "suspended"]);
    await book(renter, boat, "2027-03-21");
});

test("friends' e-mails go with the organiser, and the person's own goes from a friend's trip", async () => {
    const { server, renter, boat } = scene;
    const leaver = await server.signUp();
    async function followGroup(organiser, date, email) {
        const { id, shares } = await bookAsGroup(organiser, boat, date);
        await pay(organiser, shares[1].linkUrl);
        await follow(server.context, id, shares[1].id, email);
        return id;
    }
    await followGroup(renter, "2027-03-21", leaver.user.email);
    await ok(leaver.post(`/bookings/${await followGroup(leaver, TRIP_DATE, "amiga@example.com")}/cancel`));
    await scene.wait(0);

    expect((await leave(leaver)).deleted).toBe(true);
    expect(await searchDatabase(server.db, ["amiga@example.com", leaver.user.email])).toEqual([]);
});

test("the last staff member cannot leave, and one who is already leaving is not counted", async () => {
    const { db, signUpStaff } = scene.server;
    await db
        .updateTable("users")
        .set({ roles: ["renter"] })
        .execute();
    const [first, last] = [await signUpStaff(), await signUpStaff()];
    await book(first, scene.boat, TRIP_DATE);
    expect((await leave(first)).deleted).toBe(false);
    expect(await last.send("DELETE", "/me")).toMatchObject({ status: 409, body: { code: "last_staff" } });
});

test("the renters of an owner who is leaving keep their free change of date", async () => {
    const { renter, owner, boat } = scene;
    const booking = await book(renter, boat, TRIP_DATE);
    await pay(renter, booking.paymentUrl);
    await leave(owner);

    const { dates } = await ok(renter.get(`/vessels/${boat.vesselId}/free-dates?from=2027-03-21&to=2027-03-21`));
    expect(dates).toEqual(["2027-03-21"]);
    expect((await ok(renter.post(`/bookings/${booking.id}/change-date`, { date: dates[0] }))).date).toBe("2027-03-21");
});
