import { openPostgres } from "../database/connection";
import { createLog } from "./logging";
import { assembleOffline } from "./offline";

export async function describeApi(): Promise<string> {
    const log = createLog("silent");
    // A pool connects on its first query, and describing the routes makes none.
    const server = await assembleOffline(openPostgres("postgres://unused", log), [], log);
    await server.app.ready();
    const description = JSON.stringify(server.app.swagger(), null, 2);
    await server.close();
    return `${description}\n`;
}
