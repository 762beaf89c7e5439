import { expect, test } from "vitest";
import { marinaTime } from "./marina-clock";

test.each([
    ["Angra dos Reis", "RJ", -22.993, -44.246, null],
    ["João Pessoa", "PB", -7.148, -34.796, null],
    ["Santarém", "PA", -2.42, -54.71, null],
    ["Manaus", "AM", -3.139, -60.025, "08:00"],
    ["Tefé", "AM", -3.35, -64.71, "08:00"],
    ["Corumbá", "MS", -19.0, -57.65, "08:00"],
    ["Tabatinga", "AM", -4.23, -69.94, "07:00"],
    ["Eirunepé", "AM", -6.66, -69.87, "07:00"],
    ["Rio Branco", "AC", -9.97, -67.81, "07:00"],
    ["Fernando de Noronha", "PE", -3.834, -32.401, "10:00"],
])("09:00 in Brasília, at %s", (_, state, lat, lng, time) => {
    expect(marinaTime({ state, lat, lng }, "09:00")).toBe(time);
});

test("the marina's clock wraps at midnight", () => {
    expect(marinaTime({ state: "PE", lat: -3.834, lng: -32.401 }, "23:30")).toBe("00:30");
});
