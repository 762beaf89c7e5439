import { readdir, readFile } from "node:fs/promises";
import { Migrator, sql, type Migration } from "kysely";
import { databaseOver, type Storage } from "./connection";

async function readFolder(name: "revisions" | "code"): Promise<{ file: string; text: string }[]> {
    const folder = new URL(`${name}/`, import.meta.url);
    const files = (await readdir(folder)).sort();
    return Promise.all(files.map(async (file) => ({ file, text: await readFile(new URL(file, folder), "utf8") })));
}

/** `code` holds today's version of the bookings' triggers. It runs with the newest revision, so a change needs one too. */
async function readRevisions(): Promise<Record<string, Migration>> {
    const [revisions, code] = await Promise.all([readFolder("revisions"), readFolder("code")]);
    return Object.fromEntries(
        revisions.map((revision) => {
            const parts = revision === revisions.at(-1) ? [revision, ...code] : [revision];
            const up: Migration["up"] = async (db) =>
                void (await sql.raw(parts.map(({ text }) => text).join("\n")).execute(db));
            return [revision.file, { up }];
        })
    );
}

/** Applies the missing revisions in one transaction, under a lock, and returns their names. */
export async function migrate({ pool }: Storage): Promise<string[]> {
    // A revision takes as long as it needs, and so does a process that waits for another's.
    const patient = databaseOver(pool);
    const { error, results = [] } = await patient.connection().execute(async (db) => {
        await sql`set statement_timeout = 0; set lock_timeout = 0`.execute(db);
        const outcome = await new Migrator({ db, provider: { getMigrations: readRevisions } }).migrateToLatest();
        await sql`reset statement_timeout; reset lock_timeout`.execute(db);
        return outcome;
    });
    if (error) throw error;
    return results.map((result) => result.migrationName);
}
