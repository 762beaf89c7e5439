import { CompiledQuery } from "kysely";
import type { Database } from "../../database/connection";
import type { CatalogueChangesTable } from "../../database/tables/search";

/** How far a reader has got. */
export interface Bookmark {
    /** The transactions that it has seen. */
    snapshot: string;
    /** Changes when the server restarts or the tables are restored, either of which may undo history. */
    origin: string;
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
    select pg_current_snapshot() as snapshot, catalogue_changes_since($1) as changes,
        concat(pg_postmaster_start_time(), ' ', 'catalogue_changes'::regclass::oid) as origin`;

function readDeadline(until: string | null): number {
    if (until === null) return 0;
    return until === "infinity" ? Infinity : Date.parse(until);
}

export async function readChanges(db: Database, since: Bookmark | null): Promise<Changes> {
    const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(CHANGES_SINCE, [since?.snapshot ?? null]));
    const [{ changes, ...bookmark }] = rows as [Row];
    const found: Changes = { bookmark, everything: since?.origin !== bookmark.origin, subjectIds: [], dates: [] };
    for (const { source, id, part, until } of changes ?? []) {
        if (source === "everything") found.everything = true;
        else if (source === "listing") found.subjectIds.push(id);
        else found.dates.push({ vesselId: id, date: part, takenUntil: readDeadline(until) });
    }
    return found;
}
