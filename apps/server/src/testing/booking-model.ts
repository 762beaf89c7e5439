// What should happen to a booking, written from the published rules alone. It shares no code with the server.

const HOUR = 3_600_000;
export const TOTAL = 100_000;
export const SHARES = [33_334, 33_333, 33_333];
/** Stands for the renter's own link, where a share's position would be. */
export const REST = -1;

export class ModelBooking {
    status = "pending_payment";
    refundCents: number | null = null;
    wasMoved = false;
    covered = new Set<number>();
    /** Paid at the gateway, but its callback was lost. */
    unheard: { link: number; at: number }[] = [];
    receivedCents = 0;
    holdUntil: number;

    constructor(
        public date: string,
        public isGroup: boolean,
        now: number
    ) {
        this.holdUntil = isGroup ? Math.min(now + 48 * HOUR, this.startsAt - 72 * HOUR) : now + HOUR / 2;
    }

    get startsAt() {
        return startOf(this.date);
    }

    get isLive() {
        return this.status !== "cancelled" && this.status !== "expired";
    }

    get paidCents() {
        return this.covered.has(REST) ? TOTAL : [...this.covered].reduce((sum, link) => sum + SHARES[link], 0);
    }

    owed(link: number) {
        if (this.status !== "pending_payment" || this.covered.has(link)) return 0;
        return link === REST ? TOTAL - this.paidCents : SHARES[link];
    }

    hear(link: number, at: number) {
        if (this.status !== "pending_payment" || at >= this.holdUntil) return;
        this.covered.add(link);
        if (this.paidCents === TOTAL) this.status = "confirmed";
    }

    passTime(now: number) {
        for (const { link, at } of this.unheard.splice(0)) this.hear(link, at);
        if (this.status === "pending_payment" && now >= this.holdUntil) this.close("expired", 100);
        if (this.status === "confirmed" && now >= this.startsAt + 6 * HOUR) this.status = "completed";
    }

    cancel(byRenter: boolean, now: number) {
        const hoursAhead = (this.startsAt - now) / HOUR;
        if (!this.isLive || hoursAhead <= 0) return false;
        const whole = !byRenter || this.status === "pending_payment" || hoursAhead > 168;
        this.close("cancelled", whole ? 100 : hoursAhead >= 48 ? 50 : 0);
        return true;
    }

    canMove(now: number) {
        return this.status === "confirmed" && !this.wasMoved && this.startsAt - now > 72 * HOUR;
    }

    private close(status: string, percent: number) {
        this.status = status;
        this.refundCents = Math.round((this.paidCents * percent) / 100);
    }
}

export function startOf(date: string) {
    return Date.parse(`${date}T09:00:00-03:00`);
}

export function isBookable(date: string, now: number, isGroup = false) {
    return startOf(date) - now >= (isGroup ? 96 : 2) * HOUR;
}
