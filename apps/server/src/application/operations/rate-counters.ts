import { sql } from "kysely";
import { onlyRow, prepared, QUERIES, type Blanks } from "../../database/prepared";
import { hashToken } from "../../domain/tokens";
import type { Context } from "../context";

const BATCH_SIZE = 1000;

export interface RateCount {
    hits: number;
    resetsInMs: number;
}

const addHit = prepared(({ key, now, resetsAt }: Blanks<{ key: string; now: Date; resetsAt: Date }>) => {
    const lapsed = sql`rate_counters.resets_at <= ${now}`;
    return QUERIES.insertInto("rateCounters")
        .values({ key, hits: 1, resetsAt })
        .onConflict((conflict) =>
            conflict.column("key").doUpdateSet({
                hits: sql`case when ${lapsed} then 1 else rate_counters.hits + 1 end`,
                resetsAt: sql`case when ${lapsed} then excluded.resets_at else rate_counters.resets_at end`,
            })
        )
        .returning(["hits", "resetsAt"]);
});

/** Counts a hit in a fixed window that every process shares. Only a hash of the key is stored. */
export async function countHit({ db, clock }: Context, key: string, windowMs: number): Promise<RateCount> {
    const now = clock.now();
    const hit = addHit({ key: hashToken(key), now: new Date(now), resetsAt: new Date(now + windowMs) });
    const { hits, resetsAt } = await onlyRow(db, hit);
    return { hits, resetsInMs: resetsAt.getTime() - now };
}

export async function resetCounter({ db }: Context, key: string): Promise<void> {
    await db.deleteFrom("rateCounters").where("key", "=", hashToken(key)).execute();
}

export async function dropLapsedCounters({ db, clock }: Context): Promise<number> {
    const { numAffectedRows } = await sql`
        delete from rate_counters where key = any(array(
            select key from rate_counters where resets_at <= ${new Date(clock.now())}
            limit ${sql.lit(BATCH_SIZE)} for update skip locked))`.execute(db);
    return Number(numAffectedRows ?? 0);
}
