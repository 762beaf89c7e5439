import { expect, test } from "vitest";
import { instantOf } from "./calendar";
import { nearestOffer, type OfferedItinerary, type TripWish } from "./offers";

const flat = { weekendPriceCents: null, seasons: [], seasonalOnly: false };
const itineraries: OfferedItinerary[] = [
    {
        id: "morning",
        totalCents: 110_000,
        tariff: { ...flat, priceCents: 100_000, weekendPriceCents: 150_000 },
        startTimes: ["09:00"],
        occasions: ["leisure"],
    },
    {
        id: "evening",
        totalCents: 220_000,
        tariff: { ...flat, priceCents: 200_000 },
        startTimes: ["11:00", "17:00"],
        occasions: ["celebration"],
    },
    {
        id: "fireworks",
        totalCents: 990_000,
        tariff: {
            ...flat,
            priceCents: 1000,
            seasonalOnly: true,
            seasons: [{ from: "2027-12-31", to: "2027-12-31", priceCents: 900_000 }],
        },
        startTimes: ["20:00"],
        occasions: ["luxury"],
    },
];
const FREE = ["2027-03-10", "2027-03-11", "2027-03-13", "2027-12-31"];

function offerFor(wish: TripWish, freeDates = FREE) {
    const offer = nearestOffer({ capacity: 8, itineraries }, freeDates, wish, instantOf("2027-03-10", "10:00"));
    return { ...offer, itinerary: offer?.itinerary.id };
}

test("a wish that can be booked is kept, at its day's price", () => {
    expect(offerFor({ date: "2027-03-13", partySize: 8 })).toMatchObject({
        itinerary: "morning",
        totalCents: 165_000,
        partySize: 8,
        changed: [],
    });
});

test("without a date, the occasion's cheapest itinerary is offered", () => {
    expect(offerFor({ occasion: "celebration" })).toMatchObject({ itinerary: "evening", totalCents: 220_000 });
});

test("once today's first trip has left, the evening is still offered", () => {
    expect(offerFor({ date: "2027-03-10", itineraryId: "morning" })).toMatchObject({
        itinerary: "evening",
        date: "2027-03-10",
        startTimes: ["17:00"],
        changed: ["itinerary"],
    });
});

test.each([
    ["taken", "2027-03-12", "2027-03-13"],
    ["past", "2020-05-05", "2027-03-10"],
    ["impossible", "2027-02-31", "2027-03-10"],
    ["too far ahead", "2031-01-01", "2027-12-31"],
])("a date that is %s gives way to the nearest free one", (_, date, offered) => {
    expect(offerFor({ date })).toMatchObject({ date: offered, changed: ["date"] });
});

test("with no free day, no date is offered", () => {
    const offer = offerFor({ date: "2027-03-12" }, []);

    expect([offer.date, offer.changed]).toEqual([undefined, ["date"]]);
});

test("too large a party is cut to the capacity, and nonsense is dropped", () => {
    expect(offerFor({ partySize: 30 })).toMatchObject({ partySize: 8, changed: ["partySize"] });
    expect(offerFor({ partySize: Number.NaN })).toMatchObject({ partySize: undefined, changed: [] });
});
