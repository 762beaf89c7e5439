import { expect, test } from "vitest";
import { readCoordinates } from "./coordinates";

test.each([
    "-22.919, -43.170",
    "(-22,919, -43,170)",
    "−22,919;−43,170",
    "\u200e-22.919 -43.17\n",
    "Lat: -22.919 Long: -43.170",
    "22.919° S, 43.170° O",
    `22°55'08.4"S 43°10'12.0"W`,
    "22º55’08,4”S 43º10’12,0”O",
    "22°55,14'S 043°10,20'W",
    "Lat 22°55'.14S Long 043°10'.20W",
    "S 22 55.140 W 043 10.200",
])("%j is Marina da Glória", (typed) => {
    expect(readCoordinates(typed)).toEqual({ lat: -22.919, lng: -43.17 });
});

test.each([
    ["-23.5, -45.12", { lat: -23.5, lng: -45.12 }],
    ["2.82, -60.67", { lat: 2.82, lng: -60.67 }],
    [`0°03'00"S 51°03'00"W`, { lat: -0.05, lng: -51.05 }],
    ["22°55.65'S 43°10.80'W", { lat: -22.9275, lng: -43.18 }],
])("%j keeps its decimals and its side of the equator", (typed, place) => {
    expect(readCoordinates(typed)).toEqual(place);
});

test.each(["", "Urca", "-22.919", "-43.170, -22.919", "22.919, 43.170", "-22, -43", `22°65'08"S 43°10'12"W`])(
    "%j is refused",
    (typed) => {
        expect(readCoordinates(typed)).toBeNull();
    }
);
