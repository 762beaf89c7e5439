import { openAsBlob } from "node:fs";
import getPort from "get-port";
import { pino } from "pino";
import { inject } from "vitest";
import { assemble, type Parts } from "../cli/assemble";
import { openPostgres, type Database } from "../database/connection";
import { openInMemory } from "../database/embedded";
import { migrate } from "../database/migrate";
import type { Letter } from "../gateways/mailer";
import { apiClient, signUpConfirmed } from "./api-client";
import { createTestDatabase } from "./databases";
import { addVessel, setClock } from "./fixtures";

/** Where the clock stands when a test server starts: Monday 1 March 2027, 09:00 in Brasília. */
export const START = Date.parse("2027-03-01T09:00:00-03:00");

/**
 * The real server on a free port, with the control routes and no demo data: on PGlite, or on PostgreSQL in that suite.
 * Background jobs run when a control route or `jobs.runUntilIdle()` asks.
 */
export async function startTestServer(
    overrides: Partial<Parts> = {},
    beforeMigrating?: (db: Database) => Promise<void>
) {
    const log = pino({ level: process.env.TEST_LOG ?? "error" });
    const database = process.env.TEST_ENGINE === "postgres" ? await createTestDatabase() : null;
    const storage = database
        ? openPostgres(database.url, log)
        : await openInMemory(log, await openAsBlob(inject("emptyCluster")));
    await beforeMigrating?.(storage.db);
    await migrate(storage);

    const port = await getPort({ host: "127.0.0.1" });
    const url = `http://127.0.0.1:${port}`;
    const letters: Letter[] = [];
    const mailer = { send: async (letter: Letter) => void letters.push(letter) };
    const server = await assemble({
        storage,
        log,
        publicUrl: url,
        payments: "stand-in",
        guards: { rateLimits: false },
        mailer,
        identityProvider: null,
        operator: { name: "Barcos de Teste Ltda.", cnpj: "11.222.333/0001-81" },
        helpContact: { email: "ajuda@example.com", phone: "+5521998765432" },
        ...overrides,
    });
    await server.app.listen({ host: "127.0.0.1", port });
    const visitor = apiClient(url);
    if (!overrides.payments) await setClock(visitor, START);

    const { db } = storage;
    async function signUpStaff() {
        const staff = await signUpConfirmed(url, db);
        await db
            .updateTable("users")
            .set({ roles: ["renter", "staff"] })
            .where("id", "=", staff.user.id)
            .execute();
        return staff;
    }
    async function addBoat(options?: Parameters<typeof addVessel>[2]) {
        const owner = await signUpConfirmed(url, db, { name: "Otto Dono" });
        return { owner, boat: await addVessel(db, owner.user.id, options) };
    }
    async function close() {
        await server.close();
        await database?.drop();
    }
    return {
        ...server,
        url,
        db,
        visitor,
        letters,
        databaseUrl: database?.url,
        signUp: (details = {}) => signUpConfirmed(url, db, details),
        signUpStaff,
        addBoat,
        close,
    };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
