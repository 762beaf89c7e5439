import { resolve } from "node:path";
import { sql } from "kysely";
import type { Logger } from "pino";
import { openPostgres, type Storage } from "../database/connection";
import { openOnDisk } from "../database/embedded";
import { migrate } from "../database/migrate";
import { claimPurpose, readPurpose } from "../database/purpose";
import type { Purpose } from "../database/tables/operations";
import { failsWith, OperatorError } from "./operator-error";

const CONTENTS: Record<Purpose, string> = {
    demo: "the demo's accounts and test money",
    sandbox: "the test money of serve with SANDBOX_PAYMENTS",
    real: "real money",
};

export async function connectToPostgres(url: string, log: Logger): Promise<Storage> {
    const storage = openPostgres(url, log);
    await sql`select 1`.execute(storage.db).catch(failsWith("Cannot connect to the database"));
    return storage;
}

/** The PostgreSQL server when one is named, and otherwise the embedded database in the folder. */
export async function openStorage(url: string | undefined, folder: string, log: Logger): Promise<Storage> {
    if (url) return connectToPostgres(url, log);
    return openOnDisk(resolve(folder), log).catch(failsWith("Cannot open the data folder"));
}

export function applyRevisions(storage: Storage): Promise<string[]> {
    return migrate(storage).catch(failsWith("Cannot bring the database up to date"));
}

/** Makes the database ready for one purpose. One that serves another is refused before anything in it changes. */
export async function prepareDatabase(storage: Storage, purpose: Purpose): Promise<void> {
    function refuseOther(found: Purpose | null): void {
        if (found === null || found === purpose) return;
        throw new OperatorError(
            `This database holds ${CONTENTS[found]}, so it cannot be used for ${CONTENTS[purpose]}. Use another database.`
        );
    }
    refuseOther(await readPurpose(storage.db));
    await applyRevisions(storage);
    refuseOther(await claimPurpose(storage.db, purpose));
}
