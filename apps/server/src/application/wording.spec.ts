import { HOUR_MS, MINUTE_MS } from "@boat-rental/core";
import { describe, expect, it } from "vitest";
import { WORDING } from "./wording";

const { "pt-BR": pt, en } = WORDING;

describe("wording", () => {
    it("gives dates and instants in Brasília time, in each language", () => {
        const lateEvening = Date.parse("2027-03-14T01:30:00Z");
        expect([pt.instant(lateEvening), en.instant(lateEvening)]).toEqual([
            "sáb, 13 mar, 22:30",
            "Sat, Mar 13, 22:30",
        ]);
        expect(en.date("2027-03-13", "long")).toBe("Saturday, March 13, 2027");
    });

    it("never says that no time is left while some is", () => {
        const spans = [1, 25 * MINUTE_MS, 6 * HOUR_MS, 4.5 * HOUR_MS];
        expect(spans.map((ms) => pt.span(ms).replace(/\s/g, " "))).toEqual(["1 min", "25 min", "6 h", "4 h 30 min"]);
    });

    it("picks plurals, and leaves a person's text as it is", () => {
        expect([1, 2].map((count) => en.t("common.people", { count }))).toEqual(["1 person", "2 people"]);
        expect(pt.t("common.list", { most: "{{last}} $& <b>", last: "Bia" })).toBe("{{last}} $& <b> e Bia");
    });
});
