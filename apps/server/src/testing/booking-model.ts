// What should happen to a booking, written from the published rules. It shares no code with the server.
// A trip is plain data, so that a copy of it stands for a dump.

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
export const PRICE = 90_909;
export const TOTAL = 100_000;

/** What happened at the gateway. A restore does not undo it. */
export interface Charge {
    id: string;
    cents: number;
    /** Empty for the whole amount, or the rest of a group's. */
    shareIds: string[];
    state: "unpaid" | "review" | "paid";
    reviewFrom?: number;
    paidAt?: number;
}

interface Payment {
    id: string;
    shareIds: string[];
    received: number;
    counted: number;
    /** Refunds that are due and not made yet. */
    owed: number;
    refunded: number;
    reversed: number;
}

export interface Trip {
    id: string;
    date: string;
    isGroup: boolean;
    status: "pending_payment" | "confirmed" | "completed" | "cancelled" | "expired";
    holdUntil: number;
    /** Current and removed, in order of joining. A removed one owes nothing. */
    shares: { id: string; cents: number }[];
    payments: Payment[];
    parts: { paymentId: string; shareId: string; cents: number }[];
    groupChanges: number;
    wasMoved: boolean;
    postponedUntil: number | null;
    refundCents: number | null;
    /** When it ended unpaid, by lapse or by the renter's choice. */
    wastedAt: number | null;
    paidOut: number | null;
}

export const total = <Item>(items: Item[], centsOf: (item: Item) => number) =>
    items.reduce((sum, item) => sum + centsOf(item), 0);

const startOf = (date: string) => Date.parse(`${date}T09:00:00-03:00`);
const keptOf = ({ received, owed, refunded, reversed }: Payment) => received - owed - refunded - reversed;

export const isPending = (trip: Trip) => trip.status === "pending_payment";
export const counted = (trip: Trip) => total(trip.payments, (payment) => payment.counted);
export const currentShares = (trip: Trip) => trip.shares.filter((share) => share.cents > 0);
export const paymentOf = (trip: Trip, id: string) => trip.payments.find((payment) => payment.id === id);
export const paidOn = (trip: Trip, shareId: string) =>
    total(trip.parts, (part) => (part.shareId === shareId ? part.cents : 0));
export const holdsDate = (trip: Trip) =>
    !["cancelled", "expired"].includes(trip.status) && trip.postponedUntil === null;
export const isBookable = (date: string, now: number) => startOf(date) - now >= 2 * HOUR;
export const checkingEnd = (trip: Trip) => Math.min(trip.holdUntil + 6 * HOUR, startOf(trip.date));

export function isOver(trip: Trip, now: number) {
    return trip.status === "confirmed" && trip.postponedUntil === null && now >= startOf(trip.date) + 6 * HOUR;
}

/** The deadline of a new hold on a free date, or null when this account may not have one. */
export function deadlineFor(trips: Trip[], date: string, isGroup: boolean, now: number) {
    const wasted = trips.filter((trip) => trip.date === date && trip.wastedAt !== null);
    const mustWait = wasted.length >= 3 && now < Math.max(...wasted.map((trip) => trip.wastedAt)) + DAY;
    const holds = trips.filter((trip) => isPending(trip) && now < trip.holdUntil);
    if (!isBookable(date, now) || mustWait || holds.length >= 3) return null;
    if (!isGroup) return now + HOUR / 2;

    const earlier = wasted.filter((trip) => trip.isGroup).map((trip) => trip.holdUntil);
    const deadline = Math.min(now + 48 * HOUR, startOf(date) - 72 * HOUR, ...earlier);
    return startOf(date) - now >= 96 * HOUR && now < deadline ? deadline : null;
}

export function newTrip(known: Pick<Trip, "id" | "date" | "isGroup" | "holdUntil">): Trip {
    const nothingYet = { postponedUntil: null, refundCents: null, wastedAt: null, paidOut: null };
    return {
        ...known,
        ...nothingYet,
        status: "pending_payment",
        shares: [],
        payments: [],
        parts: [],
        groupChanges: 0,
        wasMoved: false,
    };
}

const sharesFor = (trip: Trip, shareIds: string[]) =>
    trip.shares.filter(({ id }) => shareIds.length === 0 || shareIds.includes(id));

function lacking(trip: Trip, shareIds: string[]) {
    if (shareIds.length === 0) return TOTAL - counted(trip);
    return total(sharesFor(trip, shareIds), ({ id, cents }) => cents - paidOn(trip, id));
}

export function askedFor(trip: Trip, shareIds: string[], now: number) {
    return isPending(trip) && now < trip.holdUntil ? lacking(trip, shareIds) : 0;
}

export function addAttempt(trip: Trip, { id, shareIds }: Charge) {
    trip.payments.push({ id, shareIds, received: 0, counted: 0, owed: 0, refunded: 0, reversed: 0 });
}

export function wasInTime(trip: Trip, { paidAt, reviewFrom }: Charge) {
    return paidAt < trip.holdUntil || (reviewFrom < trip.holdUntil && paidAt < checkingEnd(trip));
}

function count(trip: Trip, payment: Payment, cents: number) {
    let left = (payment.counted = Math.min(cents, lacking(trip, payment.shareIds)));
    for (const { id } of sharesFor(trip, payment.shareIds)) {
        const part = Math.min(left, lacking(trip, [id]));
        trip.parts.push({ paymentId: payment.id, shareId: id, cents: part });
        left -= part;
    }
}

export function receive(trip: Trip, charge: Charge) {
    const payment = paymentOf(trip, charge.id);
    if (isPending(trip) && wasInTime(trip, charge)) count(trip, payment, charge.cents);
    payment.received = charge.cents;
    payment.owed = charge.cents - payment.counted;
    // Someone who paid in time did not waste the hold, however late we heard.
    if (charge.paidAt < trip.wastedAt || (trip.status === "expired" && wasInTime(trip, charge))) {
        if (lacking(trip, payment.shareIds) > 0) trip.wastedAt = null;
    }
}

export function couldComplete(trip: Trip, charges: Charge[]) {
    const hoped = structuredClone(trip);
    const reach = ({ shareIds }: Charge) => shareIds.length || Infinity;
    for (const { id, cents } of [...charges].sort((a, b) => reach(a) - reach(b) || 0))
        count(hoped, paymentOf(hoped, id), cents);
    return counted(hoped) === TOTAL;
}

/** Takes money off the parts that match, latest first, and tells which payment gave how much. */
function takeOff(trip: Trip, matches: (part: Trip["parts"][number]) => boolean, cents: number) {
    return trip.parts
        .filter(matches)
        .reverse()
        .map((part) => {
            const taken = Math.min(cents, part.cents);
            part.cents -= taken;
            cents -= taken;
            return { payment: paymentOf(trip, part.paymentId), taken };
        });
}

export function reverse(trip: Trip, paymentId: string, cents: number) {
    const payment = paymentOf(trip, paymentId);
    const beyondOwed = Math.max(0, cents - payment.owed);
    payment.owed -= cents - beyondOwed;
    payment.reversed += cents;
    if (!isPending(trip)) return;
    payment.counted -= beyondOwed;
    takeOff(trip, (part) => part.paymentId === paymentId, beyondOwed);
}

export function mayResplit(trip: Trip, now: number) {
    return trip.isGroup && isPending(trip) && now < trip.holdUntil && trip.groupChanges < 10;
}

/** `shareIds` is the whole new list. */
export function split(trip: Trip, shareIds: string[]) {
    if (trip.shares.length > 0) trip.groupChanges += 1;
    for (const id of shareIds) if (!trip.shares.some((share) => share.id === id)) trip.shares.push({ id, cents: 0 });
    const each = Math.floor(TOTAL / shareIds.length);
    for (const share of trip.shares) {
        const place = shareIds.indexOf(share.id);
        share.cents = place < 0 ? 0 : place === 0 ? TOTAL - each * (shareIds.length - 1) : each;
        const excess = Math.max(0, paidOn(trip, share.id) - share.cents);
        for (const { payment, taken } of takeOff(trip, (part) => part.shareId === share.id, excess)) {
            payment.counted -= taken;
            payment.owed += taken;
        }
    }
}

/** Ends the trip, and spreads its refund by largest remainder, ties in share order. */
export function close(trip: Trip, status: "cancelled" | "expired", percent: number) {
    const paid = counted(trip);
    const refund = Math.round((paid * percent) / 100);
    const place = ({ shareIds }: Payment) =>
        shareIds.length ? trip.shares.findIndex(({ id }) => id === shareIds[0]) : 99;
    const remainder = (payment: Payment) => (refund * payment.counted) % paid;
    const floor = (payment: Payment) => Math.floor((refund * payment.counted) / paid);
    const payers = trip.payments.filter((payment) => payment.counted > 0);
    const spareCents = refund - total(payers, floor);
    payers
        .sort((a, b) => remainder(b) - remainder(a) || place(a) - place(b))
        .forEach((payment, rank) => {
            const alreadyBack = payment.counted - keptOf(payment);
            payment.owed += Math.max(0, floor(payment) + (rank < spareCents ? 1 : 0) - alreadyBack);
        });
    Object.assign(trip, { status, refundCents: refund, postponedUntil: null });
}

export function expire(trip: Trip) {
    if (counted(trip) === 0) trip.wastedAt = trip.holdUntil;
    close(trip, "expired", 100);
}

function isAhead(trip: Trip, now: number) {
    return trip.postponedUntil !== null || (holdsDate(trip) && now < startOf(trip.date));
}

export function cancel(trip: Trip, byRenter: boolean, now: number) {
    if (!isAhead(trip, now)) return false;
    const hoursAhead = (startOf(trip.date) - now) / HOUR;
    const isWhole = !byRenter || isPending(trip) || trip.postponedUntil !== null || hoursAhead > 168;
    if (byRenter && counted(trip) === 0) trip.wastedAt = now;
    close(trip, "cancelled", isWhole ? 100 : hoursAhead >= 48 ? 50 : 0);
    return true;
}

export function postpone(trip: Trip, now: number) {
    if (trip.status !== "confirmed" || trip.postponedUntil !== null || !isAhead(trip, now)) return false;
    trip.postponedUntil = now + 14 * DAY;
    return true;
}

export function move(trip: Trip, freeDate: string, now: number) {
    const isFreeChange = trip.postponedUntil === null;
    const mayMove = !isFreeChange || (!trip.wasMoved && startOf(trip.date) - now > 72 * HOUR);
    if (trip.status !== "confirmed" || !mayMove || !isBookable(freeDate, now)) return false;
    Object.assign(trip, { date: freeDate, postponedUntil: null, wasMoved: trip.wasMoved || isFreeChange });
    return true;
}

export function payoutOf(trip: Trip) {
    const hasEnded = trip.status === "completed" || trip.status === "cancelled";
    return trip.paidOut ?? (hasEnded ? Math.floor((total(trip.payments, keptOf) * PRICE) / TOTAL) : 0);
}
