import { readdir, readFile } from "node:fs/promises";
import { Migrator, sql, type Migration } from "kysely";
import type { Database } from "./connection";

const REVISIONS = new URL("revisions/", import.meta.url);

async function readRevisions(): Promise<Record<string, Migration>> {
    const revisions: Record<string, Migration> = {};
    for (const file of await readdir(REVISIONS)) {
        const text = await readFile(new URL(file, REVISIONS), "utf8");
        revisions[file] = { up: async (db) => void (await sql.raw(text).execute(db)) };
    }
    return revisions;
}

/** Applies the missing revisions in one transaction, under a lock, and returns their names. */
export async function migrate(db: Database): Promise<string[]> {
    const { error, results = [] } = await db.connection().execute(async (db) => {
        // A revision takes as long as it needs, and so does a process that waits for another's.
        await sql`set statement_timeout = 0; set lock_timeout = 0`.execute(db);
        const outcome = await new Migrator({ db, provider: { getMigrations: readRevisions } }).migrateToLatest();
        await sql`reset statement_timeout; reset lock_timeout`.execute(db);
        return outcome;
    });
    if (error) throw error;
    return results.map((result) => result.migrationName);
}
