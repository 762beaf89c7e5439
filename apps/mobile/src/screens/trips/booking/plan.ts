import type { Itinerary, Vessel } from "@boat-rental/api";
import {
    instantOf,
    maxInstallments,
    offersOn,
    priceOn,
    quote,
    type Occasion,
    type PaymentMethod,
    type PaymentMode,
    type Quote,
} from "@boat-rental/core";
import { modeRefusals, suggestedMode, type ModeRefusals } from "./payment-modes";

/** What the screen shows as chosen. Only the renter's own edits change it. */
export interface Picks {
    itineraryId: string;
    /** Empty until one is picked. */
    date: string;
    startTime: string;
    partySize: number;
    paymentMode: PaymentMode;
    /** Null is as many as the total allows. */
    installments: number | null;
}

export interface Circumstances {
    vessel: Vessel;
    methods: readonly PaymentMethod[];
    occasion: Occasion | undefined;
    now: number;
}

/** A pick that cannot be booked, and the renter must make again. */
export type Obstacle = "itinerary" | "party" | "capacity" | "date" | "time" | "mode" | "installments";

export interface Plan extends Picks {
    itinerary: Itinerary | undefined;
    /** On the date or, without one that it runs on, the lowest. */
    price: Quote | undefined;
    startsAt: number | undefined;
    /** The itinerary's start times that can still be booked on the date. */
    openTimes: readonly string[];
    refusals: ModeRefusals;
    installments: number;
    obstacle: Obstacle | undefined;
}

/** Undefined on a day that the itinerary does not run. */
export function quoteOn(itinerary: Itinerary, date: string): Quote | undefined {
    const priceCents = date ? priceOn(itinerary.tariff, date) : itinerary.priceCents;
    return priceCents === null ? undefined : quote(priceCents);
}

export function planOf(picks: Picks, { vessel, methods, now }: Circumstances): Plan {
    const { date, startTime, partySize, paymentMode } = picks;
    const itinerary = vessel.itineraries.find(({ id }) => id === picks.itineraryId);
    const price = itinerary && (quoteOn(itinerary, date) ?? quote(itinerary.priceCents));
    const openTimes = (itinerary && date ? offersOn([itinerary], date, now)[0] : itinerary)?.startTimes ?? [];
    const startsAt = date && startTime ? instantOf(date, startTime) : undefined;
    const refusals = modeRefusals({ startsAt, partySize, methods, now });
    const most = maxInstallments(price?.totalCents ?? 0);
    const installments = picks.installments ?? most;

    const blocked: [Obstacle, boolean][] = [
        ["itinerary", !itinerary],
        ["party", partySize < 1],
        ["capacity", partySize > vessel.capacity],
        ["date", openTimes.length === 0],
        ["time", !openTimes.includes(startTime)],
        ["mode", refusals[paymentMode] !== null],
        ["installments", paymentMode === "installments" && installments > most],
    ];
    const obstacle = blocked.find(([, applies]) => applies)?.[0];
    return { ...picks, itinerary, price, startsAt, openTimes, refusals, installments, obstacle };
}

/** Suggests anew the start time and the mode, for the picks as they now are. */
export function withSuggestions(picks: Picks, open: { time: boolean; mode: boolean }, around: Circumstances): Picks {
    const { itinerary, openTimes } = planOf(picks, around);
    const timed = open.time ? { ...picks, startTime: openTimes[0] ?? itinerary?.startTimes[0] ?? "" } : picks;
    return open.mode
        ? { ...timed, paymentMode: suggestedMode(around.occasion, planOf(timed, around).refusals) }
        : timed;
}
