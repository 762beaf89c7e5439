import type { Language } from "./vocabulary";

export function sumCents(amounts: readonly number[]): number {
    return amounts.reduce((sum, cents) => sum + cents, 0);
}

/** Half a cent rounds up. */
export function percentOf(cents: number, percent: number): number {
    return Math.floor((cents * percent + 50) / 100);
}

/** Equal parts, with the remainder on the first. Serves both shares and installments. */
export function splitEvenly(cents: number, count: number): number[] {
    const part = Math.floor(cents / count);
    return Array.from({ length: count }, (_, index) => (index === 0 ? cents - part * (count - 1) : part));
}

/** Parts in proportion to the weights, by largest remainder. Ties go to the earlier weight. */
export function splitInProportion(cents: number, weights: readonly number[]): number[] {
    const whole = sumCents(weights);
    if (whole === 0) return weights.map(() => 0);

    // The largest total squared is 3e15, inside the range where doubles are exact.
    const parts = weights.map((weight, index) => {
        const remainder = (cents * weight) % whole;
        return { index, remainder, cents: (cents * weight - remainder) / whole };
    });
    const leftOver = cents - sumCents(parts.map((part) => part.cents));
    const byClaim = [...parts].sort((a, b) => b.remainder - a.remainder || a.index - b.index);
    for (const part of byClaim.slice(0, leftOver)) part.cents += 1;
    return parts.map((part) => part.cents);
}

/** Meets each claim in turn, until the cents run out. */
export function fillInOrder(cents: number, claims: readonly number[]): number[] {
    let left = cents;
    return claims.map((claim) => {
        const part = Math.min(left, claim);
        left -= part;
        return part;
    });
}

const twoDecimals = { minimumFractionDigits: 2, maximumFractionDigits: 2 };
const MONEY_FORMATS: Record<Language, { symbol: string; digits: Intl.NumberFormat }> = {
    "pt-BR": { symbol: "R$\u00a0", digits: new Intl.NumberFormat("pt-BR", twoDecimals) },
    en: { symbol: "R$", digits: new Intl.NumberFormat("en-US", twoDecimals) },
};

/** "R$ 2.200,00" or "R$2,200.00". `short` drops the cents of a whole amount. */
export function formatMoney(cents: number, language: Language, style: "exact" | "short" = "exact"): string {
    const { symbol, digits } = MONEY_FORMATS[language];
    const text = symbol + digits.format(cents / 100);
    return style === "short" && cents % 100 === 0 ? text.slice(0, -3) : text;
}
