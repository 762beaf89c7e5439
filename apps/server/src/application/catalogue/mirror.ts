import type { Context } from "../context";
import { readChanges, type Bookmark } from "./changes";
import { ListingIndex } from "./listing-index";
import { readListings, withDateChange } from "./listings";
import { TakenDates } from "./taken-dates";

/** This process's copy of the public catalogue. Call `catchUp` before reading it. */
export class CatalogueMirror {
    readonly index = new ListingIndex();
    readonly taken: TakenDates;
    private bookmark: Bookmark | null = null;
    private running: Promise<unknown> = Promise.resolve();
    private waiting: Promise<void> | null = null;

    constructor(readonly context: Context) {
        this.taken = new TakenDates(context.db, (vesselId) => this.index.numberOf(vesselId));
    }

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

    private async applyChanges(): Promise<void> {
        const { bookmark, everything, subjectIds, dates } = await readChanges(this.context.db, this.bookmark);
        if (everything) {
            this.index.replace(await readListings(this.context));
            this.taken.forget();
        } else if (subjectIds.length > 0) {
            this.index.replace(await readListings(this.context, subjectIds), subjectIds);
        }
        for (const change of dates) {
            this.taken.apply(change);
            const listing = this.index.find(change.vesselId);
            const changed = listing && withDateChange(listing, change);
            if (changed) this.index.replace([changed], []);
        }
        this.bookmark = bookmark;
    }
}
