import { CompiledQuery } from "kysely";
import type { Database } from "../../database/connection";
import type { CatalogueChangesTable } from "../../database/tables/search";

/** How far a reader has got. */
export interface Bookmark {
    /** The transactions that it has seen. */
    snapshot: string;
    /** A restored or promoted server may use transaction numbers again. */
    started: string;
}

export interface DateChange {
    vesselId: string;
    date: string;
    /** From this instant on, the date is free. */
    takenUntil: number;
}

export interface Changes {
    bookmark: Bookmark;
    /** Nothing that was read before can be trusted. */
    everything: boolean;
    /** Vessels and marinas. */
    subjectIds: string[];
    dates: DateChange[];
}

interface Row extends Bookmark {
    changes: { source: CatalogueChangesTable["source"]; id: string; part: string; until: string | null }[] | null;
}

const CHANGES_SINCE = `
    select pg_current_snapshot() as snapshot, pg_postmaster_start_time()::text as started,
        catalogue_changes_since($1) as changes`;

export async function readChanges(db: Database, since: Bookmark | null): Promise<Changes> {
    const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(CHANGES_SINCE, [since?.snapshot ?? null]));
    const [{ changes, ...bookmark }] = rows as [Row];
    const found: Changes = { bookmark, everything: since?.started !== bookmark.started, subjectIds: [], dates: [] };
    for (const { source, id, part, until } of changes ?? []) {
        if (source === "everything") found.everything = true;
        else if (source === "listing") found.subjectIds.push(id);
        else
            found.dates.push({
                vesselId: id,
                date: part,
                takenUntil: until === "infinity" ? Infinity : new Date(until ?? 0).getTime(),
            });
    }
    return found;
}
