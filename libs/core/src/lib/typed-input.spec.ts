import { expect, test } from "vitest";
import { readAccountNumber, readBranch } from "./accounts";
import { suggestEmail } from "./email-suggestion";
import { readMobile } from "./mobile-number";
import { readPixKey } from "./pix-key";
import {
    cityKey,
    readAccountEmail,
    readCpf,
    readDecimal,
    readEmail,
    readPrice,
    tidyLines,
    tidyText,
} from "./typed-input";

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

test.each(["ana..b@example.com", ".ana@example.com", "ana.@example.com", "ana@-example.com"])(
    "%s is no e-mail, though an account that has it is still found",
    (typed) => {
        expect([readEmail(typed), readAccountEmail(typed)]).toEqual([null, typed]);
    }
);

test.each([
    ["ana@gmial.con", "ana@gmail.com"],
    ["Ana@Hotmial.com ", "ana@hotmail.com"],
    ["ana@outlok.com.br", "ana@outlook.com.br"],
    ["ana@empresa.con", "ana@empresa.com"],
    ["ana@gmail.com", null],
    ["ana@example.com", null],
    ["ana@yahoo.com.br", null],
    ["ana@hotmail.com.br", null],
    ["ana@uol.com.br", null],
    ["ana@itau.com.br", null],
    ["ana@sp.gov.br", null],
    ["ana@usp.br", null],
    ["ana@", null],
])("%s may have meant %s", (typed, meant) => {
    expect(suggestEmail(typed)).toBe(meant);
});

const RANDOM_KEY = "71c7d9be-4b85-4e43-9f1c-1f3b8b4e9a2d";

test.each([
    ["529.982.247-25", "52998224725"],
    ["CPF: 529 982 247/25", "52998224725"],
    ["11.222.333/0001-81", "11222333000181"],
    ["(11) 98765‑4321", "+5511987654321"],
    ["+55 11 9 8765-4321", "+5511987654321"],
    ["011 98765-4321", "+5511987654321"],
    ["(51) 99825-9765", "+5551998259765"],
    ["519.982.597-65", "51998259765"],
    [" Ana.B@Example.com ", "ana.b@example.com"],
    [RANDOM_KEY.toUpperCase(), RANDOM_KEY],
    [RANDOM_KEY.replaceAll("-", ""), RANDOM_KEY],
    [RANDOM_KEY.replaceAll("-", " "), RANDOM_KEY],
    ["529.982.247-2", null],
    ["(11) 3456-7890", null],
    ["ana..b@example.com", null],
    ["minha chave", null],
])("the Pix key %s reads as %s", (typed, clean) => {
    expect(readPixKey(typed)).toBe(clean);
});

test.each([
    [readCpf, "529.982.247-25"],
    [readMobile, "+55 11 98765-4321"],
    [readEmail, "ana@example.com"],
    [readPrice, "R$ 2.000,50"],
    [readDecimal, "26,5"],
    [readPixKey, RANDOM_KEY],
    [readBranch, "1234-5"],
    [readAccountNumber, "12345-X"],
    [cityKey, "Búzios"],
    [tidyText, "Ana Souza"],
    [tidyLines, "Píer 2\nAo lado do posto"],
])("%o reads %j the same among invisible characters", (read, clean) => {
    expect(read(clean)).not.toBeNull();
    for (const invisible of "\u00ad\u200b\u200c\u200d\u200e\u202a\u2060\u2066\u3164\ufe0d\ufe0f\ufeff") {
        expect(read(["", ...clean, ""].join(invisible))).toBe(read(clean));
    }
});

test("emoji that are built with invisible characters stay whole", () => {
    const emoji = "❤️ 🏳️‍🌈 👩🏽‍✈️ 1️⃣";
    expect(tidyText(emoji)).toBe(emoji);
});

test("several lines are kept, whatever ends them", () => {
    expect(tidyLines("\n Píer  2 \r\nChegue cedo\r\r\r\rEstacione\u2028atrás\n")).toBe(
        "Píer 2\nChegue cedo\n\nEstacione\natrás"
    );
});
