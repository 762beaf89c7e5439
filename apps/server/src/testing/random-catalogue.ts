import { randomUUID } from "node:crypto";
import { AMENITIES, OCCASIONS, VESSEL_STATUSES, VESSEL_TYPES } from "@boat-rental/core";
import fc from "fast-check";
import { sql } from "kysely";
import type { Database } from "../database/connection";
import { START } from "./test-server";

const MARINAS = [
    { name: "Porto Veleiro", city: "Búzios", cityKey: "buzios" },
    { name: "Porto da Barra", city: "Búzios", cityKey: "buzios" },
    { name: "Marina Verolme", city: "Angra dos Reis", cityKey: "angra dos reis" },
    { name: "Cais do Norte", city: "Búzios", cityKey: "buzios", state: "RN" },
].map((marina) => ({ state: "RJ", ...marina, id: randomUUID(), address: "Cais 1", lat: -23, lng: -44 }));

export const marinaIdAt = (index: number) => MARINAS[index].id;

/** The first and last bookable dates at `START`, and some between. */
export const BUSY_DATES = ["2027-03-01", "2027-03-02", "2027-03-06", "2027-03-07", "2027-04-21", "2028-09-01"];

// Few distinct values, so that ties and boundaries are common.
const price = fc.constantFrom(90_909, 100_000, 100_005, 200_000, 400_000);
const SEASONS = [
    { from: "2026-12-26", to: "2027-01-02" },
    { from: "2027-02-27", to: "2027-03-01" },
    { from: "2027-03-02", to: "2027-03-02" },
    { from: "2027-03-06", to: "2027-03-08" },
    { from: "2028-09-01", to: "2028-09-30" },
];
const itineraryFields = fc
    .record({
        priceCents: price,
        weekendPriceCents: fc.option(price, { freq: 2 }),
        ranges: fc.subarray(SEASONS, { maxLength: 3 }),
        seasonPrices: fc.tuple(price, price, price),
        seasonalOnly: fc.constantFrom(false, false, true),
        inclusions: fc.constantFrom({}, { fuel: "included" }, { fuel: "aboard", ice: "included" }),
        startTimes: fc.subarray(["08:00", "09:00", "11:00", "14:00"], { minLength: 1 }),
        durationHours: fc.constantFrom(4, 10, 13, 15),
        occasions: fc.subarray([...OCCASIONS], { minLength: 1 }),
        active: fc.constantFrom(true, true, true, false),
    })
    .map(({ ranges, seasonPrices, seasonalOnly, ...fields }) => ({
        ...fields,
        seasons: JSON.stringify(ranges.map((range, at) => ({ ...range, priceCents: seasonPrices[at] }))),
        seasonalOnly: seasonalOnly && ranges.length > 0,
    }));
const vesselFields = fc.record({
    type: fc.constantFrom(...VESSEL_TYPES),
    lengthFt: fc.constantFrom(20, 26, 26.5, 40, 40.25, 60),
    capacity: fc.constantFrom(4, 8, 9, 16),
    amenities: fc.subarray([...AMENITIES]),
    marina: fc.nat(MARINAS.length - 1),
    status: fc.oneof({ arbitrary: fc.constant("approved"), weight: 5 }, fc.constantFrom(...VESSEL_STATUSES)),
});
const holdUntil = fc.constantFrom(null, null, new Date(START), new Date(START + 1), new Date(START + 3_600_000));
const takenDates = fc.uniqueArray(fc.record({ date: fc.constantFrom(...BUSY_DATES), holdUntil }), {
    selector: ({ date }) => date,
    maxLength: BUSY_DATES.length,
});

export const randomVessel = fc.record({
    fields: vesselFields,
    itineraries: fc.array(itineraryFields, { maxLength: 4 }),
    taken: takenDates,
});
type RandomVessel = typeof randomVessel extends fc.Arbitrary<infer Value> ? Value : never;

/** A change to one table at a time, to the vessel at `index`. */
export const randomEdit = fc.record({
    index: fc.nat(),
    kind: fc.constantFrom("fields", "itineraries", "prices", "taken", "holds", "marina", "remove"),
    to: randomVessel,
});
type RandomEdit = typeof randomEdit extends fc.Arbitrary<infer Value> ? Value : never;

/** Writes a catalogue with plain SQL, as any other part of the server may. */
export function catalogueWriter(db: Database, ownerId: string) {
    let ids: string[] = [];
    const columns = ({ marina, ...fields }: RandomVessel["fields"]) => ({ ...fields, marinaId: marinaIdAt(marina) });

    async function addChildren(table: "itineraries" | "takenDates", rows: object[]) {
        if (rows.length > 0) await db.insertInto(table).values(rows).execute();
    }
    const itinerariesOf = (vesselId: string, { itineraries }: RandomVessel) =>
        itineraries.map((fields, position) => ({ ...fields, vesselId, position, title: "Ilhas" }));
    const datesOf = (vesselId: string, { taken }: RandomVessel) => taken.map((row) => ({ ...row, vesselId }));

    async function restart(vessels: RandomVessel[]) {
        await sql`delete from taken_dates; delete from itineraries; delete from vessels; delete from marinas`.execute(
            db
        );
        await db.insertInto("marinas").values(MARINAS).execute();
        ids = vessels.map(() => randomUUID());
        const common = { ownerId, name: "Barco", skipperName: "João", skipperLicense: "1", createdAt: new Date(START) };
        const rows = vessels.map(({ fields }, index) => ({ ...common, ...columns(fields), id: ids[index] }));
        await db.insertInto("vessels").values(rows).execute();
        await addChildren(
            "itineraries",
            vessels.flatMap((vessel, index) => itinerariesOf(ids[index], vessel))
        );
        await addChildren(
            "takenDates",
            vessels.flatMap((vessel, index) => datesOf(ids[index], vessel))
        );
    }

    async function edit({ index, kind, to }: RandomEdit) {
        const id = ids[index % ids.length];
        const clear = (table: "itineraries" | "takenDates") =>
            db.deleteFrom(table).where("vesselId", "=", id).execute();
        switch (kind) {
            case "fields":
                return db.updateTable("vessels").set(columns(to.fields)).where("id", "=", id).execute();
            case "itineraries":
                await clear("itineraries");
                return addChildren("itineraries", itinerariesOf(id, to));
            case "prices":
                return db
                    .updateTable("itineraries")
                    .set({ priceCents: 1000 + (index % 300_000) })
                    .where("vesselId", "=", id)
                    .execute();
            case "taken":
                await clear("takenDates");
                return addChildren("takenDates", datesOf(id, to));
            case "holds":
                return db
                    .updateTable("takenDates")
                    .set({ holdUntil: to.taken[0]?.holdUntil ?? null })
                    .where("vesselId", "=", id)
                    .execute();
            case "marina": {
                const { city, cityKey } = MARINAS[index % MARINAS.length];
                return db
                    .updateTable("marinas")
                    .set({ city, cityKey })
                    .where("id", "=", marinaIdAt(to.fields.marina))
                    .execute();
            }
            case "remove":
                await clear("itineraries");
                await clear("takenDates");
                ids = ids.filter((other) => other !== id);
                return db.deleteFrom("vessels").where("id", "=", id).execute();
        }
    }
    return { restart, edit };
}
