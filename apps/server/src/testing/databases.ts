import { randomBytes } from "node:crypto";
import pg from "pg";

async function asAdministrator(serverUrl: string, statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
}

/** An empty database of its own on the PostgreSQL server under test. */
export async function createTestDatabase(serverUrl = process.env.TEST_DATABASE_URL) {
    if (!serverUrl) throw new Error("Set TEST_DATABASE_URL to a PostgreSQL server on which databases may be created.");
    const name = `boat_test_${randomBytes(6).toString("hex")}`;
    await asAdministrator(serverUrl, `create database ${name}`);
    const url = new URL(serverUrl);
    url.pathname = name;
    return { url: url.href, drop: () => asAdministrator(serverUrl, `drop database ${name} with (force)`) };
}
