import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { formatMoney, percentOf, splitEvenly, splitInProportion, sumCents } from "./money";
import {
    evenPlan,
    installmentPlans,
    MAX_PRICE_CENTS,
    maxInstallments,
    MIN_INSTALLMENT_CENTS,
    MIN_PRICE_CENTS,
    payoutCents,
    quote,
} from "./pricing";

const seeded = { seed: 20_270_106, numRuns: 500 };
const anyPrice = fc.integer({ min: MIN_PRICE_CENTS, max: MAX_PRICE_CENTS });

describe("worked figures", () => {
    test("the fee is 10%, and half a cent rounds up", () => {
        expect(quote(200_000)).toEqual({ priceCents: 200_000, feeCents: 20_000, totalCents: 220_000 });
        expect(quote(90_909)).toMatchObject({ feeCents: 9091, totalCents: 100_000 });
        expect([quote(1005).feeCents, quote(1004).feeCents]).toEqual([101, 100]);
    });

    test("the remainder goes to the first share or installment", () => {
        expect(splitEvenly(100_000, 3)).toEqual([33_334, 33_333, 33_333]);
        expect(evenPlan(220_000, 12)).toEqual({ count: 12, firstCents: 18_337, eachCents: 18_333 });
    });

    test.each([
        [1100, 1],
        [9999, 1],
        [10_000, 2],
        [14_999, 2],
        [15_000, 3],
        [33_333, 6],
        [60_000, 12],
        [999_999, 12],
    ])("%i cents allow %i installments", (cents, most) => {
        expect(maxInstallments(cents)).toBe(most);
    });

    test("a refund is spread by largest remainder, ties in order", () => {
        expect(splitInProportion(percentOf(100_000, 50), [33_334, 33_333, 33_333])).toEqual([16_667, 16_667, 16_666]);
    });

    test("the owner gets the same fraction of what was kept", () => {
        expect(payoutCents(quote(200_000), 110_000)).toBe(100_000);
    });

    test("amounts read as each language writes them", () => {
        expect(formatMoney(220_000, "pt-BR")).toBe("R$\u00a02.200,00");
        expect(formatMoney(18_333, "en")).toBe("R$183.33");
        expect([formatMoney(220_000, "en", "short"), formatMoney(220_050, "en", "short")]).toEqual([
            "R$2,200",
            "R$2,200.50",
        ]);
    });
});

describe("parts sum to the whole", () => {
    test("shares", () => {
        fc.assert(
            fc.property(anyPrice, fc.integer({ min: 2, max: 20 }), (price, count) => {
                const { totalCents } = quote(price);
                const shares = splitEvenly(totalCents, count);
                expect(sumCents(shares)).toBe(totalCents);
                expect(shares.slice(1)).toEqual(Array(count - 1).fill(Math.floor(totalCents / count)));
            }),
            seeded
        );
    });

    test("installments, none of them under R$ 50", () => {
        fc.assert(
            fc.property(anyPrice, (amount) => {
                for (const { count, firstCents, eachCents } of installmentPlans(amount)) {
                    expect(firstCents + eachCents * (count - 1)).toBe(amount);
                    expect(eachCents).toBeGreaterThanOrEqual(Math.min(amount, MIN_INSTALLMENT_CENTS));
                }
            }),
            seeded
        );
    });

    test("refunds, each within a cent of its exact proportion", () => {
        const payments = fc.array(fc.integer({ min: 1, max: 2_750_000 }), { minLength: 1, maxLength: 20 });
        fc.assert(
            fc.property(payments, fc.constantFrom(0, 50, 100), (paid, percent) => {
                const refund = percentOf(sumCents(paid), percent);
                const parts = splitInProportion(refund, paid);
                expect(sumCents(parts)).toBe(refund);
                parts.forEach((part, index) => {
                    expect(part).toBeLessThanOrEqual(paid[index]);
                    expect(Math.abs(part - (refund * paid[index]) / sumCents(paid))).toBeLessThan(1);
                });
            }),
            seeded
        );
    });

    test("the payout of a completed trip is its price", () => {
        fc.assert(
            fc.property(anyPrice, (price) => payoutCents(quote(price), quote(price).totalCents) === price),
            seeded
        );
    });
});
