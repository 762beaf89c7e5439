import { randomUUID } from "node:crypto";
import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { book, pay } from "../../testing/fixtures";
import { approve, ITINERARY, submitVessel, uploadPicture, vesselForm } from "../../testing/fleet-fixtures";
import { startTestServer } from "../../testing/test-server";

let server, staff, owner;
beforeAll(async () => {
    server = await startTestServer();
    staff = await server.signUpStaff();
});
afterAll(() => server.close());
beforeEach(async () => {
    owner = await server.signUp();
});

const ownVessels = async () => (await ok(owner.get("/me/vessels"))).items;

describe("submitting a vessel", () => {
    test("reads what people type, makes them an owner, and keeps the vessel and its new marina private", async () => {
        const { vessel } = await submitVessel(owner, {
            lengthFt: "26,5 pés",
            itineraries: [{ ...ITINERARY, price: "R$ 1.500,5", durationHours: "4h30", startTimes: ["14:00", "09:00"] }],
        });
        expect(vessel).toMatchObject({
            status: "pending_review",
            lengthFt: 26.5,
            marina: { lat: -23.5, lng: -45.12, listed: false },
            itineraries: [{ priceCents: 150_050, durationHours: 4.5, startTimes: ["09:00", "14:00"] }],
        });
        expect(vessel.documents.map(({ kind }) => kind)).toEqual(["registration", "insurance", "owner_id"]);
        expect((await ok(owner.get("/me"))).roles).toEqual(["renter", "owner"]);
        expect((await server.visitor.get(`/vessels/${vessel.id}`)).status).toBe(404);
        expect(JSON.stringify(await ok(server.visitor.get("/marinas")))).not.toContain(vessel.marina.id);
    });

    test("names the field at fault, and leaves the uploads usable", async () => {
        const form = await vesselForm(owner);
        const { registration } = form.documentIds;
        const trip = (change) => ({ itineraries: [{ ...ITINERARY, ...change }] });
        const others = await submitVessel(await server.signUp());
        const strangersPhoto = await uploadPicture(await server.signUp(), "photos");
        const mistakes = [
            [{ documentIds: { ...form.documentIds, insurance: undefined } }, "documentIds.insurance", "required"],
            [{ documentIds: { ...form.documentIds, insurance: registration } }, "documentIds", "same_document_twice"],
            [{ photoIds: Array.from({ length: 16 }, () => randomUUID()) }, "photoIds", "too_many_photos"],
            [{ photoIds: [strangersPhoto] }, "photoIds.0", "upload_missing"],
            [{ photoIds: others.form.photoIds }, "photoIds.0", "upload_missing"],
            [{ photoIds: [registration] }, "photoIds.0", "upload_missing"],
            [{ newMarina: null }, "marinaId", "choose_one_marina"],
            [{ newMarina: null, marinaId: others.form.marinaId }, "marinaId", "unknown_marina"],
            [{ lengthFt: "1.2.3" }, "lengthFt", "invalid_length"],
            [trip({ price: "2 mil" }), "itineraries.0.price", "invalid_price"],
            [trip({ price: "9,99" }), "itineraries.0.price", "invalid_price"],
            [trip({ occasions: [] }), "itineraries.0.occasions", "too_small"],
            [trip({ startTimes: ["04:59"] }), "itineraries.0.startTimes", "outside_vessel_day"],
            [trip({ startTimes: ["23:01"] }), "itineraries.0.startTimes", "outside_vessel_day"],
        ];
        for (const [change, field, code] of mistakes) {
            const { status, body } = await owner.post("/vessels", { ...form, ...change });
            expect([status, body.fields]).toEqual([422, { [field]: code }]);
        }
        expect(await ownVessels()).toEqual([]);
        expect((await owner.post("/vessels", form)).status).toBe(201);
    });

    test.each([
        ["with a key", { "idempotency-key": "draft-1" }, [201, 201, 201]],
        ["without a key", {}, [201, 422, 422]],
    ])("three taps at once make one vessel, %s", async (_how, headers, statuses) => {
        const form = await vesselForm(owner);
        const answers = await Promise.all([1, 2, 3].map(() => owner.post("/vessels", form, headers)));
        expect(answers.map(({ status }) => status).sort()).toEqual(statuses);
        expect(await ownVessels()).toHaveLength(1);
        const marinas = await server.db
            .selectFrom("marinas")
            .select("id")
            .where("createdBy", "=", owner.user.id)
            .execute();
        expect(marinas).toHaveLength(1);
    });

    test("a Retry keeps what was mended since the first try", async () => {
        const form = await vesselForm(owner);
        for (const name of ["Vento Lest", "Vento Leste"]) {
            await ok(owner.post("/vessels", { ...form, name }, { "idempotency-key": "draft-1" }));
        }
        expect(await ownVessels()).toMatchObject([{ name: "Vento Leste" }]);
    });

    test("is refused to someone who asked for deletion", async () => {
        const form = await vesselForm(owner);
        await server.db
            .updateTable("users")
            .set({ deletionRequestedAt: new Date() })
            .where("id", "=", owner.user.id)
            .execute();
        expect(await owner.post("/vessels", form)).toMatchObject({ status: 409, body: { code: "owner_leaving" } });
    });
});

describe("editing an approved vessel", () => {
    let vessel, boat, form;
    beforeEach(async () => {
        ({ vessel, boat, form } = await submitVessel(owner));
        await approve(staff, vessel.id);
    });
    const save = (change) => owner.send("PUT", `/vessels/${vessel.id}`, { ...form, ...change });
    const newInsurance = async () => ({ ...form.documentIds, insurance: await uploadPicture(owner, "documents") });

    test("shows a new name, price, photo or itinerary at once, and deletes the photo it dropped", async () => {
        const photoIds = [await uploadPicture(owner, "photos")];
        const itineraries = [
            { ...ITINERARY, title: "Pôr do sol" },
            { ...form.itineraries[0], price: "3000" },
        ];
        expect((await save({ name: "Vento Sul", photoIds, itineraries })).body.status).toBe("approved");
        expect(await ok(server.visitor.get(`/vessels/${vessel.id}`))).toMatchObject({
            name: "Vento Sul",
            itineraries: [{ title: "Pôr do sol" }, { id: boat.itineraryId, priceCents: 300_000 }],
        });
        expect((await server.visitor.get(vessel.photos[0].url)).status).toBe(404);
    });

    test.each([
        ["a document", async () => ({ documentIds: await newInsurance() })],
        ["the capacity", async () => ({ capacity: 10 })],
        ["the licence", async () => ({ skipperLicense: "MAC-999" })],
        ["a luxury tag", async () => ({ itineraries: [{ ...form.itineraries[0], occasions: ["luxury"] }] })],
        ["a new marina", async () => ({ marinaId: null, newMarina: (await vesselForm(owner)).newMarina })],
    ])("%s needs a new review, and bookings stand meanwhile", async (_what, change) => {
        const renter = await server.signUp();
        const booking = await book(renter, boat, "2027-03-20");
        await pay(renter, booking.paymentUrl);

        expect((await save(await change())).body.status).toBe("pending_review");
        expect((await ok(server.visitor.get(`/vessels?marinaId=${vessel.marina.id}`))).items).toEqual([]);
        expect(await ok(renter.get(`/bookings/${booking.id}`))).toMatchObject({
            status: "confirmed",
            marina: { id: vessel.marina.id },
        });
    });

    test("capacity cannot fall below a booked party", async () => {
        await book(await server.signUp(), boat, "2027-03-20", { partySize: 6 });
        expect(await save({ capacity: 5 })).toMatchObject({ status: 409, body: { code: "capacity_below_booking" } });
        expect((await save({ capacity: 6 })).status).toBe(200);
    });

    test("another vessel's itinerary cannot be reached through its id", async () => {
        const { boat: other } = await server.addBoat();
        await ok(save({ itineraries: [{ ...ITINERARY, id: other.itineraryId, price: "10" }] }));
        const { itineraries } = await ok(server.visitor.get(`/vessels/${other.vesselId}`));
        expect(itineraries).toMatchObject([{ id: other.itineraryId, priceCents: 200_000 }]);
    });
});
