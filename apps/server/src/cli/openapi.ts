import { tmpdir } from "node:os";
import { pino } from "pino";
import { openPostgres } from "../database/connection";
import { accountGatewaysFrom } from "./account-gateways";
import { assemble } from "./assemble";

export async function describeApi(): Promise<string> {
    const log = pino({ level: "silent" });
    // A pool connects on its first query, and describing the routes makes none.
    const storage = { ...openPostgres("postgres://unused", log), serverUrl: null };
    const server = await assemble({
        storage,
        log,
        publicUrl: "",
        payments: [],
        guards: { rateLimits: false },
        ...accountGatewaysFrom({}, tmpdir()),
    });
    await server.app.ready();
    const description = JSON.stringify(server.app.swagger(), null, 2);
    await server.close();
    return `${description}\n`;
}
