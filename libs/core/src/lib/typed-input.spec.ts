import { expect, test } from "vitest";
import { readMobile } from "./mobile-number";
import { cityKey, readCpf, readDecimal, readEmail, readPrice, tidyText } from "./typed-input";

test.each([
    ["529.982.247-25", "52998224725"],
    ["52998224725", "52998224725"],
    ["CPF: 529 982 247/25", "52998224725"],
    ["012.345.678-90", "01234567890"],
    ["111.111.111-11", null],
    ["529.982.247-26", null],
    ["5299822472", null],
    ["529982247250", null],
])("the CPF %s reads as %s", (typed, clean) => {
    expect(readCpf(typed)).toBe(clean);
});

test.each([
    "(11) 98765-4321",
    "11 9 8765-4321",
    "+55 11 98765-4321",
    "011 98765-4321",
    "5511987654321",
    "\u202a+55 11 98765‑4321\u202c",
])("%s is a mobile number", (typed) => {
    expect(readMobile(typed)).toBe("+5511987654321");
});

test.each(["(11) 3456-7890", "98765-4321", "(11) 8765-4321", "(11) 7765-4321", "+351 912 345 678", ""])(
    "%s is not a Brazilian mobile number",
    (typed) => {
        expect(readMobile(typed)).toBeNull();
    }
);

test.each([
    ["2000", 200_000],
    ["2.000", 200_000],
    ["2.000,00", 200_000],
    ["R$ 2.000", 200_000],
    ["r$\u00a02.000,00 ", 200_000],
    ["R$2,000.00", 200_000],
    ["1.500,5", 150_050],
    ["2000.50", 200_050],
    ["1.2.3", null],
    ["2 mil", null],
    ["1,500", null],
    ["-5", null],
    ["0.500", null],
    ["", null],
])("the price %s reads as %s", (typed, cents) => {
    expect(readPrice(typed)).toBe(cents);
});

test("a length takes a decimal comma or point", () => {
    expect(["26,5", "26.5", " 40 ", "vinte"].map(readDecimal)).toEqual([26.5, 26.5, 40, null]);
});

test("an e-mail ignores case and spaces around it", () => {
    expect([" Ana@Example.com ", "ana@example", "a b@example.com"].map(readEmail)).toEqual([
        "ana@example.com",
        null,
        null,
    ]);
});

test("a city ignores case, accents and spaces around it", () => {
    expect(["buzios", "BÚZIOS ", "Bu\u0301zios"].map(cityKey)).toEqual(["buzios", "buzios", "buzios"]);
});

test("a line loses control characters and keeps emoji whole", () => {
    expect(tidyText(" Ana\u0000\n Maria 👩‍👧 ")).toBe("Ana Maria 👩‍👧");
});
