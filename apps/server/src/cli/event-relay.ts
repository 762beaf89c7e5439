import { createAdapter } from "@socket.io/postgres-adapter";
import type pg from "pg";
import type { Logger } from "pino";
import { createServerPool } from "../database/connection";
import type { SocketServer } from "../http/realtime";

/** Passes socket events between processes. It has a pool of its own, since listening holds a connection for good. */
export function relayEvents(io: SocketServer, databaseUrl: string, log: Logger): pg.Pool {
    const pool = createServerPool(databaseUrl, 2, log);
    // The adapter never gives back a listening connection that died, which would fill the pool.
    const lent = new WeakSet<pg.PoolClient>();
    pool.on("acquire", (client) => lent.add(client));
    pool.on("release", (_error, client) => lent.delete(client));
    pool.on("connect", (client) => client.once("end", () => lent.has(client) && client.release(true)));

    io.adapter(createAdapter(pool, { errorHandler: (error) => log.warn({ err: error }, "could not relay an event") }));
    return pool;
}
