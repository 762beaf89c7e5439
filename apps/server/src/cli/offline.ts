import { tmpdir } from "node:os";
import type { Logger } from "pino";
import type { Storage } from "../database/connection";
import { accountGatewaysFrom } from "./account-gateways";
import { assemble, type Assembly, type Parts } from "./assemble";

/** The server's parts for a command that only reads: nothing listens, runs jobs, relays events or sends mail. */
export function assembleOffline(storage: Storage, payments: Parts["payments"], log: Logger): Promise<Assembly> {
    return assemble({
        storage: { ...storage, serverUrl: null },
        log,
        publicUrl: "http://localhost",
        payments,
        guards: { rateLimits: false },
        ...accountGatewaysFrom({}, tmpdir()),
    });
}
