import { CompiledQuery } from "kysely";
import type { Database } from "../../database/connection";
import type { CatalogueChangesTable } from "../../database/tables/search";

/** How far a reader has got. */
export interface Bookmark {
    /** The transactions that it has seen, as PostgreSQL writes a snapshot. */
    snapshot: string;
    /** A restored or promoted server may use transaction numbers again. */
    serverStart: string;
}

export interface Changes {
    bookmark: Bookmark;
    /** Nothing that was read before can be trusted. */
    everything: boolean;
    /** Vessels and marinas. */
    subjectIds: string[];
    dates: string[];
}

// Transactions commit out of order, so "since" means those that had not begun, or were still running, at the bookmark.
// The upper bound skips numbers that a restored dump brought from another server.
const CHANGES_SINCE = `
    select pg_current_snapshot()::text as snapshot, pg_postmaster_start_time()::text as started, (
        select json_agg(array[source, case source when 'date' then part else subject_id::text end])
        from catalogue_changes
        where (written_by >= $1 and written_by < pg_snapshot_xmax(pg_current_snapshot())) or written_by = any($2)
    ) as changes`;

interface Row {
    snapshot: string;
    started: string;
    changes: [source: CatalogueChangesTable["source"], key: string][] | null;
}

export async function readChanges(db: Database, since: Bookmark | null): Promise<Changes> {
    const [, firstUnbegun = null, running = ""] = since?.snapshot.split(":") ?? [];
    const { rows } = await db.executeQuery<Row>(CompiledQuery.raw(CHANGES_SINCE, [firstUnbegun, `{${running}}`]));
    const [{ snapshot, started, changes }] = rows as [Row];
    const keysOf = (wanted: CatalogueChangesTable["source"]): string[] =>
        changes ? [...new Set(changes.filter(([source]) => source === wanted).map(([, key]) => key))] : [];
    return {
        bookmark: { snapshot, serverStart: started },
        everything: since?.serverStart !== started || keysOf("everything").length > 0,
        subjectIds: keysOf("listing"),
        dates: keysOf("date"),
    };
}
