import { pino } from "pino";
import { openPostgres } from "../database/connection";
import { createTestDatabase } from "./databases";
import { runCommand, startServerProcess } from "./server-process";

/** A fresh PostgreSQL database for stand-in processes to share. */
export async function openSharedDatabase() {
    const { url, drop } = await createTestDatabase();
    const storage = openPostgres(url, pino({ level: "silent" }));
    return {
        db: storage.db,
        startStandIn: (env = {}) => startServerProcess(["stand-in", "--database-url", url], env),
        audit: () => runCommand(["admin", "audit"], { DATABASE_URL: url }),
        close: () => storage.close().then(drop),
    };
}
