import { sql } from "kysely";
import type { Database } from "./connection";
import type { Purpose } from "./tables/operations";

/** Null until a server has run on the database. It needs no revision applied, and changes nothing. */
export async function readPurpose(db: Database): Promise<Purpose | null> {
    const { rows } = await sql<{ exists: boolean }>`select to_regclass('installation') is not null as exists`.execute(
        db
    );
    if (!rows[0]?.exists) return null;
    return (await db.selectFrom("installation").select("purpose").executeTakeFirst())?.purpose ?? null;
}

/** The first claim stands. Answers with the one that does. */
export async function claimPurpose(db: Database, purpose: Purpose): Promise<Purpose> {
    await db
        .insertInto("installation")
        .values({ purpose })
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    return (await db.selectFrom("installation").select("purpose").executeTakeFirstOrThrow()).purpose;
}
