import { expect, it } from "vitest";
import { formatDate, formatDateRange, formatInstant } from "./dates";

const TODAY = "2027-12-01";

it("says the year of a date in another year, and only then", () => {
    expect(formatDate("2027-12-31", "pt-BR", "weekday", TODAY)).toBe("sex, 31 dez");
    expect(formatDate("2028-01-01", "pt-BR", "weekday", TODAY)).toBe("sáb, 1 jan 2028");
    expect(formatDate("2028-01-01", "en", "short", TODAY)).toBe("Jan 1, 2028");
    expect(formatInstant(Date.parse("2028-01-01T12:00Z"), "pt-BR", TODAY)).toBe("sáb, 1 jan 2028, 09:00");
});

it.each([
    ["2027-12-04", "2027-12-04", "sáb, 4 dez", "Sat, Dec 4"],
    ["2027-12-04", "2027-12-05", "4–5 dez", "Dec 4–5"],
    ["2027-12-30", "2028-01-01", "30 dez – 1 jan 2028", "Dec 30 – Jan 1, 2028"],
    ["2028-02-26", "2028-02-29", "26–29 fev 2028", "Feb 26–29, 2028"],
])("words the days from %s to %s", (from, to, portuguese, english) => {
    expect(formatDateRange(from, to, "pt-BR", TODAY)).toBe(portuguese);
    expect(formatDateRange(from, to, "en", TODAY)).toBe(english);
});
