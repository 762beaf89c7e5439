import { fitsOneDay, OCCASIONS, SIZE_BANDS, sizeBandOf, VESSEL_TYPES } from "@boat-rental/core";
import sharp from "sharp";
import { describe, expect, it } from "vitest";

import { DEMO_MARINAS, DEMO_VESSELS } from ".";

const itineraries = DEMO_VESSELS.flatMap((vessel) => vessel.itineraries);
const suiting = (occasion) =>
    DEMO_VESSELS.filter((vessel) => vessel.itineraries.some(({ occasions }) => occasions.includes(occasion)));
const distinct = (values) => new Set(values);

describe("the demo catalogue", () => {
    it("covers every marina, type, size and occasion, under distinct names", () => {
        expect(distinct(DEMO_VESSELS.map((vessel) => vessel.marinaName))).toEqual(
            distinct(DEMO_MARINAS.map(({ name }) => name))
        );
        expect(distinct(DEMO_VESSELS.map((vessel) => vessel.type))).toEqual(distinct(VESSEL_TYPES));
        expect(distinct(DEMO_VESSELS.map((vessel) => sizeBandOf(vessel.lengthFt)))).toEqual(distinct(SIZE_BANDS));
        expect(distinct(itineraries.flatMap(({ occasions }) => occasions))).toEqual(distinct(OCCASIONS));
        expect(distinct(DEMO_VESSELS.map((vessel) => vessel.name)).size).toBe(DEMO_VESSELS.length);
    });

    it("offers only trips that fit one day", () => {
        const overlong = itineraries.filter(
            ({ startTimes, durationHours }) => !startTimes.every((time) => fitsOneDay(time, durationHours))
        );
        expect(overlong).toEqual([]);
    });

    it("gives every luxury boat a suite and air conditioning", () => {
        for (const { name, amenities } of suiting("luxury")) {
            expect(amenities, name).toEqual(expect.arrayContaining(["suite", "air_conditioning"]));
        }
    });

    it("keeps Maré Mansa as outside checks expect it", () => {
        const vessel = DEMO_VESSELS.find(({ name }) => name === "Maré Mansa");
        const startTimes = expect.arrayContaining(["09:00"]);
        expect(DEMO_MARINAS.find(({ name }) => name === vessel.marinaName).city).toBe("Angra dos Reis");
        expect(vessel).toMatchObject({
            capacity: 8,
            itineraries: [
                { pricing: "flat", priceCents: 200_000, startTimes, occasions: ["celebration", "leisure"] },
                { pricing: "flat", priceCents: 90_909, startTimes, occasions: ["leisure"] },
            ],
        });
    });

    it("draws the same pictures every time, and no two alike", () => {
        const pictures = DEMO_VESSELS.flatMap((vessel) => vessel.pictures);
        expect(distinct(pictures).size).toBe(pictures.length);
        expect(DEMO_VESSELS[0].pictures).toEqual(DEMO_VESSELS[0].pictures);
    });

    it.each(DEMO_VESSELS)("draws $name in opaque 3:2 pictures", async ({ pictures }) => {
        expect(pictures.length).toBeGreaterThanOrEqual(3);
        for (const picture of pictures) {
            expect(picture).not.toMatch(/NaN|undefined/);
            const { data, info } = await sharp(Buffer.from(picture))
                .resize(150)
                .extractChannel("alpha")
                .raw()
                .toBuffer({ resolveWithObject: true });
            expect(info.height).toBe(100);
            expect(Math.min(...data)).toBe(255);
        }
    });
});
