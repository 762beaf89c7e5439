import { expect, test } from "vitest";
import { amenitiesFor, pricePerPersonCents } from "./search";

test("an occasion picks its own amenities, in the order that a card names them", () => {
    const aboard = ["toilet", "cooler", "snorkel", "sound", "air_conditioning"] as const;

    expect(amenitiesFor("celebration", aboard)).toEqual(["sound", "toilet"]);
    expect(amenitiesFor("leisure", aboard)).toEqual(["snorkel"]);
    expect(amenitiesFor("luxury", aboard)).toEqual(["air_conditioning"]);
});

test("the price per person is a friend's share: of the party, or else of a full boat", () => {
    expect(pricePerPersonCents(100_000, 3)).toBe(33_333);
    expect(pricePerPersonCents(100_000, 8)).toBe(12_500);
    expect(pricePerPersonCents(100_000, 1)).toBe(100_000);
});

test("at most 20 pay, however large the party", () => {
    expect(pricePerPersonCents(770_000, 30)).toBe(38_500);
    expect(pricePerPersonCents(770_000, 40)).toBe(38_500);
});
