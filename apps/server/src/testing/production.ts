import { DAY_MS } from "@boat-rental/core";
import getPort from "get-port";
import { pino } from "pino";
import { openPostgres, type Database } from "../database/connection";
import { signUp } from "./api-client";
import { addVessel } from "./fixtures";

/** For `expect.poll`: a `serve` process runs on the real clock. */
export const PATIENTLY = { timeout: 30_000, interval: 200 };

export const inDays = (days: number) => new Date(Date.now() + days * DAY_MS).toISOString().slice(0, 10);

/** What `serve` needs besides its gateways. */
export async function serveSettings(databaseUrl: string) {
    return {
        DATABASE_URL: databaseUrl,
        PUBLIC_URL: "https://boats.example",
        TRUSTED_PROXIES: "loopback",
        // Nothing listens there: mail that cannot be sent must hold nothing up.
        SMTP_URL: `smtp://127.0.0.1:${await getPort({ host: "127.0.0.1" })}`,
        MAIL_FROM: "A Bordo <contato@boats.example>",
    };
}

export function withDatabase<Result>(databaseUrl: string, run: (db: Database) => Promise<Result>) {
    const { db, close } = openPostgres(databaseUrl, pino({ level: "silent" }));
    return run(db).finally(close);
}

/** A boat whose trip costs R$ 1.000 in all. */
export async function addBoatTo(serverUrl: string, databaseUrl: string) {
    const owner = await signUp(serverUrl);
    return withDatabase(databaseUrl, (db) => addVessel(db, owner.user.id, { itinerary: { priceCents: 90_909 } }));
}
