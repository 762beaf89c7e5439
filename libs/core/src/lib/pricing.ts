import { percentOf, splitEvenly } from "./money";
import { PAYMENT_METHODS, type PaymentMethod, type PaymentMode } from "./vocabulary";

export const SERVICE_FEE_PERCENT = 10;
export const MIN_PRICE_CENTS = 10_00;
export const MAX_PRICE_CENTS = 500_000_00;
export const MIN_INSTALLMENT_CENTS = 50_00;
export const MAX_INSTALLMENTS = 12;
export const MIN_SHARES = 2;
export const MAX_SHARES = 20;
export const MAX_GROUP_CHANGES = 10;

export interface Quote {
    priceCents: number;
    feeCents: number;
    totalCents: number;
}

/** The one pricing function, for previews and purchases alike. */
export function quote(priceCents: number): Quote {
    const feeCents = percentOf(priceCents, SERVICE_FEE_PERCENT);
    return { priceCents, feeCents, totalCents: priceCents + feeCents };
}

export function methodsOfMode(mode: PaymentMode): readonly PaymentMethod[] {
    return mode === "installments" ? ["card"] : PAYMENT_METHODS;
}

export function maxInstallments(amountCents: number): number {
    return Math.min(MAX_INSTALLMENTS, Math.max(1, Math.floor(amountCents / MIN_INSTALLMENT_CENTS)));
}

export interface EvenPlan {
    count: number;
    /** Carries the remainder, so it may exceed the others. */
    firstCents: number;
    eachCents: number;
}

/** How an amount reads when cut into installments or shares. */
/** For one card payment. A friend in a group may spread their share too. */
export function maxCardInstallments(mode: PaymentMode, amountCents: number): number {
    return mode === "full" ? 1 : maxInstallments(amountCents);
}

export function evenPlan(amountCents: number, count: number): EvenPlan {
    const [firstCents = 0, eachCents = firstCents] = splitEvenly(amountCents, count);
    return { count, firstCents, eachCents };
}

export function installmentPlans(amountCents: number): EvenPlan[] {
    return Array.from({ length: maxInstallments(amountCents) }, (_, index) => evenPlan(amountCents, index + 1));
}

export function maxShares(partySize: number): number {
    return Math.min(MAX_SHARES, partySize);
}

/** The owner's part of what a booking kept: the same fraction as of its total, rounded down. */
export function payoutCents(booked: Pick<Quote, "priceCents" | "totalCents">, keptCents: number): number {
    return Math.floor((keptCents * booked.priceCents) / booked.totalCents);
}
