import { hasLapsed } from "@boat-rental/core";
import { sql } from "kysely";
import { LRUCache } from "lru-cache";
import { TypedFastBitSet } from "typedfastbitset";
import type { Database } from "../../database/connection";
import type { DateChange } from "./changes";

/** More than the bookable window has. */
const MAX_DATES = 600;

/** The vessels that are spoken for on one date. */
class TakenVessels {
    private readonly firm = new TypedFastBitSet();
    private readonly holds = new Map<number, number>();

    set(number: number, takenUntil: number): void {
        this.firm.remove(number);
        this.holds.delete(number);
        if (takenUntil === Infinity) this.firm.add(number);
        else if (takenUntil > 0) this.holds.set(number, takenUntil);
    }

    /** The caller must not change the set. */
    at(now: number): TypedFastBitSet {
        if (this.holds.size === 0) return this.firm;
        const taken = this.firm.clone();
        for (const [number, until] of this.holds) if (!hasLapsed(until, now)) taken.add(number);
        return taken;
    }
}

/** Each date is read on its first search, and patched from then on. */
export class TakenDates {
    private readonly dates = new LRUCache<string, Promise<TakenVessels>>({ max: MAX_DATES });

    constructor(
        private readonly db: Database,
        private readonly numberOf: (vesselId: string) => number
    ) {}

    on(date: string): Promise<TakenVessels> {
        return this.dates.get(date) ?? this.remember(date, this.read(date));
    }

    /** A read under way may be newer than the change. What overtook the change then comes with the next ones. */
    apply({ vesselId, date, takenUntil }: DateChange): void {
        const patched = this.dates.peek(date)?.then((taken) => {
            taken.set(this.numberOf(vesselId), takenUntil);
            return taken;
        });
        if (patched) void this.remember(date, patched);
    }

    forget(): void {
        this.dates.clear();
    }

    private remember(date: string, taken: Promise<TakenVessels>): Promise<TakenVessels> {
        this.dates.set(date, taken);
        taken.catch(() => this.dates.delete(date));
        return taken;
    }

    private async read(date: string): Promise<TakenVessels> {
        const { rows } = await sql<{ id: string; until: Date | null }>`
            select vessel_id as id, hold_until as until from taken_dates where date = ${date}`.execute(
            this.db.withoutPlugins()
        );
        const taken = new TakenVessels();
        for (const { id, until } of rows) taken.set(this.numberOf(id), until?.getTime() ?? Infinity);
        return taken;
    }
}
