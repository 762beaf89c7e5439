import { afterAll, beforeAll, beforeEach, describe, expect, test } from "vitest";
import { ok } from "../../testing/api-client";
import { book, pay } from "../../testing/fixtures";
import { approve, ITINERARY, submitVessel, vesselForm } from "../../testing/fleet-fixtures";
import { startTestServer } from "../../testing/test-server";

let server, staff, owner, vessel, boat, form;
beforeAll(async () => {
    server = await startTestServer();
    staff = await server.signUpStaff();
});
afterAll(() => server.close());
beforeEach(async () => {
    owner = await server.signUp();
    ({ vessel, boat, form } = await submitVessel(owner));
});

const save = (change) => owner.send("PUT", `/vessels/${vessel.id}`, { ...form, ...change });
const trip = (change) => ({ itineraries: [{ ...form.itineraries[0], ...change }] });
const file = () => ok(owner.get(`/vessels/${vessel.id}/file`));
const asNewMarina = (change = {}) => {
    const { name, address, city, state } = vessel.marina;
    return { marinaId: null, newMarina: { name, address, city, state, coordinates: "-23.5, -45.12", ...change } };
};
const publicNamesakes = async () =>
    (await ok(server.visitor.get("/marinas"))).items.filter(
        ({ name }) => name.toLowerCase() === vessel.marina.name.toLowerCase()
    );

describe("a save from a form that was opened earlier", () => {
    test("is refused after another save, and undoes nothing", async () => {
        const expectedRevision = vessel.revision;
        const { revision } = await ok(save({ ...trip({ price: "3000" }), expectedRevision }));
        expect(await save({ name: "Vento Sul", expectedRevision })).toMatchObject({
            status: 409,
            body: { code: "vessel_saved_since" },
        });
        expect(await file()).toMatchObject({ name: "Vento Leste", revision, itineraries: [{ priceCents: 300_000 }] });
    });

    test("is refused when it repeats the first submission", async () => {
        const first = await vesselForm(owner);
        const submit = () => owner.post("/vessels", first, { "idempotency-key": "draft-1" });
        const { id } = await ok(submit());
        await ok(owner.send("PUT", `/vessels/${id}`, { ...first, name: "Vento Sul" }));
        expect((await submit()).body.code).toBe("vessel_saved_since");
        expect((await ok(owner.get(`/vessels/${id}/file`))).name).toBe("Vento Sul");
    });

    test("needs no new review, and adds no marina, when only an approval came between", async () => {
        await approve(staff, vessel.id);
        const saved = await ok(save({ ...asNewMarina(), name: "Vento Sul", expectedRevision: vessel.revision }));
        expect(saved).toMatchObject({ status: "approved", name: "Vento Sul", marinaId: vessel.marinaId });
        expect(await publicNamesakes()).toHaveLength(1);
    });
});

describe("two boats at one new marina", () => {
    const spelledOtherwise = () =>
        asNewMarina({ name: vessel.marina.name.toUpperCase(), city: "ubatúba ", state: "sp", address: "Outro" });

    test("share it once both are approved, and a form from before still saves", async () => {
        const neighbour = await server.signUp();
        const second = await submitVessel(neighbour, spelledOtherwise());
        expect(second.vessel.marina.address).toBe("Outro");
        await approve(staff, vessel.id);
        expect((await approve(staff, second.vessel.id)).marinaId).toBe(vessel.marinaId);
        expect(await publicNamesakes()).toMatchObject([{ id: vessel.marinaId, address: vessel.marina.address }]);
        const saved = await ok(neighbour.send("PUT", `/vessels/${second.vessel.id}`, second.form));
        expect(saved).toMatchObject({ status: "approved", marinaId: vessel.marinaId });
    });

    test("share it at once when it is public, unless the state is another", async () => {
        await approve(staff, vessel.id);
        expect((await submitVessel(owner, spelledOtherwise())).vessel.marinaId).toBe(vessel.marinaId);
        expect((await submitVessel(owner, asNewMarina({ state: "RJ" }))).vessel.marina.listed).toBe(false);
    });
});

test("an owner who moves a booked boat has to have seen each trip, and those keep their marina", async () => {
    await approve(staff, vessel.id);
    const renter = await server.signUp();
    const first = await book(renter, boat, "2027-03-20");
    await pay(renter, first.paymentUrl);
    const { marinaId } = await approve(staff, (await submitVessel(owner)).vessel.id);

    expect((await save({ name: "Sem mudar de lugar", seenTripIds: [] })).status).toBe(200);
    expect(await save({ marinaId, seenTripIds: [] })).toMatchObject({
        status: 409,
        body: { code: "trips_left_behind" },
    });
    expect((await file()).openTrips).toEqual([{ id: first.id, date: "2027-03-20", startTime: "09:00", partySize: 4 }]);
    const meanwhile = await book(renter, boat, "2027-03-21");
    expect((await save({ marinaId, seenTripIds: [first.id] })).status).toBe(409);

    expect(await ok(save({ marinaId, seenTripIds: [first.id, meanwhile.id] }))).toMatchObject({
        status: "approved",
        marinaId,
    });
    expect((await ok(renter.get(`/bookings/${first.id}`))).marina.id).toBe(vessel.marinaId);
    const left = { marina: { id: vessel.marinaId }, keepsFormerMarina: true };
    expect((await ok(owner.get(`/vessels/${vessel.id}/bookings`))).items).toMatchObject([left, left]);
});

describe("the optional fields", () => {
    const REVEILLON = { from: "2027-12-26", to: "2028-01-02", price: "R$ 4.000" };
    const JULY = { from: "2027-07-01", to: "2027-07-31", price: "3000" };
    const filled = () => ({
        description: "Convés amplo. \r\nSom novo.",
        style: "schooner",
        cabins: 2,
        amenities: ["child_life_jackets"],
        contactPhone: "(24) 99876-5432",
        boardingNote: "Píer 3\nChegue às 8h40",
        ...trip({
            weekendPrice: "2.600,00",
            seasons: [REVEILLON, JULY],
            seasonalOnly: true,
            inclusions: { fuel: "included", ice: "bring", food: null },
        }),
    });

    test("are read as typed, shown to staff, and kept by a form that leaves them out", async () => {
        await ok(save(filled()));
        await ok(save({ amenities: ["child_life_jackets"], ...trip({ price: "2100" }) }));
        const seen = await ok(staff.get(`/vessels/${vessel.id}/file`));
        expect(seen).toMatchObject({
            description: "Convés amplo.\nSom novo.",
            style: "schooner",
            cabins: 2,
            contactPhone: "+5524998765432",
            boardingNote: "Píer 3\nChegue às 8h40",
            itineraries: [
                {
                    priceCents: 210_000,
                    weekendPriceCents: 260_000,
                    seasonalOnly: true,
                    seasons: [
                        { from: JULY.from, priceCents: 300_000 },
                        { to: REVEILLON.to, priceCents: 400_000 },
                    ],
                },
            ],
        });
        expect(seen.itineraries[0].inclusions).toEqual({ fuel: "included", ice: "bring" });
    });

    test.each([null, "", " "])("are cleared by %j", async (blank) => {
        await ok(save(filled()));
        const cleared = await ok(
            save({
                description: blank,
                style: blank,
                cabins: null,
                contactPhone: blank,
                boardingNote: blank,
                ...trip({ weekendPrice: blank, seasons: [], seasonalOnly: false, inclusions: {} }),
            })
        );
        expect({ ...cleared, revision: 1, history: [] }).toEqual({ ...vessel, history: [] });
    });

    test("keep the phone and the note out of public view", async () => {
        await ok(save(filled()));
        await approve(staff, vessel.id);
        expect(JSON.stringify(await ok(server.visitor.get(`/vessels/${vessel.id}`)))).not.toMatch(/998765432|Píer 3/);
    });

    test("name the field at fault, and change nothing", async () => {
        const mistakes = [
            [trip({ seasons: [{ ...JULY, to: "2027-06-30" }] }), "itineraries.0.seasons.0.to", "season_reversed"],
            [
                trip({ seasons: [JULY, { ...REVEILLON, from: JULY.to }] }),
                "itineraries.0.seasons.1.from",
                "seasons_overlap",
            ],
            [trip({ seasons: [{ ...JULY, from: "2027-02-30" }] }), "itineraries.0.seasons.0.from", "invalid_date"],
            [trip({ seasons: [{ ...JULY, price: "3 mil" }] }), "itineraries.0.seasons.0.price", "invalid_price"],
            [trip({ seasonalOnly: true }), "itineraries.0.seasons", "season_needed"],
            [
                { itineraries: [{ ...ITINERARY, seasonalOnly: true, seasons: [] }] },
                "itineraries.0.seasons",
                "season_needed",
            ],
            [trip({ weekendPrice: "1.2.3" }), "itineraries.0.weekendPrice", "invalid_price"],
            [trip({ inclusions: { fuel: "maybe" } }), "itineraries.0.inclusions.fuel", "invalid"],
            [{ contactPhone: "3365-1234" }, "contactPhone", "invalid_mobile"],
            [{ boardingNote: "a".repeat(1001) }, "boardingNote", "too_long"],
        ];
        for (const [change, field, code] of mistakes) {
            const { status, body } = await save({ name: "Vento Sul", ...change });
            expect([status, body.fields]).toEqual([422, { [field]: code }]);
        }
        expect(await file()).toEqual(vessel);
    });
});
