import { LRUCache } from "lru-cache";
import type { Context } from "../context";
import { readChanges, type Bookmark } from "./changes";
import { readListings, type Listing } from "./listings";
import { Shelf } from "./shelf";
import type { Hours } from "./start-times";

const MAX_SHELVES = 500;
const MAX_DATES = 600;

/** For each vessel that is spoken for on one date, the instant until which it is. */
export type TakenVessels = ReadonlyMap<string, number>;

/** This process's copy of the public catalogue. Call `catchUp` before reading it. */
export class CatalogueMirror {
    private listings = new Map<string, Listing>();
    private readonly shelves = new LRUCache<string, Shelf>({ max: MAX_SHELVES });
    private readonly dates = new LRUCache<string, Promise<TakenVessels>>({ max: MAX_DATES });
    private bookmark: Bookmark | null = null;
    private running: Promise<unknown> = Promise.resolve();
    private waiting: Promise<void> | null = null;

    constructor(readonly context: Context) {}

    /**
     * Resolves once the copy holds all that was committed before the call. A check that is already under way may
     * have missed a commit, so callers share the next one.
     */
    catchUp(): Promise<void> {
        if (!this.waiting) {
            this.waiting = this.running.then(() => {
                this.waiting = null;
                return this.applyChanges();
            });
            this.running = this.waiting.catch(() => {});
        }
        return this.waiting;
    }

    listing(id: string): Listing | undefined {
        return this.listings.get(id);
    }

    shelf(city: string | undefined, hours: Hours): Shelf {
        const key = `${hours[0]} ${hours[1]} ${city ?? ""}`;
        let shelf = this.shelves.get(key);
        if (!shelf) {
            shelf = new Shelf(
                [...this.listings.values()].filter((listing) => !city || listing.cityKey === city),
                hours
            );
            this.shelves.set(key, shelf);
        }
        return shelf;
    }

    takenOn(date: string): Promise<TakenVessels> {
        let taken = this.dates.get(date);
        if (!taken) {
            taken = this.readTaken(date);
            this.dates.set(date, taken);
            taken.catch(() => this.dates.delete(date));
        }
        return taken;
    }

    private async readTaken(date: string): Promise<TakenVessels> {
        const rows = await this.context.db
            .selectFrom("takenDates")
            .select(["vesselId", "holdUntil"])
            .where("date", "=", date)
            .execute();
        return new Map(rows.map((row) => [row.vesselId, row.holdUntil?.getTime() ?? Infinity]));
    }

    private async applyChanges(): Promise<void> {
        const { bookmark, everything, subjectIds, dates } = await readChanges(this.context.db, this.bookmark);
        if (everything || subjectIds.length > 0) {
            const listings = await readListings(this.context, everything ? undefined : subjectIds);
            if (everything) this.listings.clear();
            for (const id of subjectIds) this.listings.delete(id);
            for (const listing of listings) this.listings.set(listing.id, listing);
            this.shelves.clear();
        }
        if (everything) this.dates.clear();
        for (const date of dates) this.dates.delete(date);
        this.bookmark = bookmark;
    }
}
