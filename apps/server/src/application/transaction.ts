import type { CompiledQuery } from "kysely";
import type { Database } from "../database/connection";
import { aheadOfNext } from "../database/driver";
import { isLockTimeout } from "../database/errors";
import { runTransaction } from "../database/transactions";
import { busy } from "../domain/errors";
import type { Context } from "./context";

/** One transaction. It offers no gateway and no pool, since neither may be used inside one. */
export interface Work {
    db: Database;
    /** Reads the clock. Call it after taking a lock, since waiting for one takes time. */
    now(): number;
    afterCommit(effect: (context: Context) => void): void;
}

/** Saves a round trip: the statement leaves just ahead of the next one or the commit, which fails if it does. */
export function sendWithNext({ db }: Work, statement: CompiledQuery): Promise<unknown> {
    return db.executeQuery(aheadOfNext(statement));
}

/** `run` starts over when it meets a held lock, so it must change nothing but the database. */
export async function inTransaction<Result>(context: Context, run: (work: Work) => Promise<Result>): Promise<Result> {
    const { result, effects } = await runTransaction(context.db, async (db) => {
        const effects: ((context: Context) => void)[] = [];
        const work: Work = { db, now: () => context.clock.now(), afterCommit: (effect) => void effects.push(effect) };
        return { result: await run(work), effects };
    }).catch((error: unknown) => {
        if (!isLockTimeout(error)) throw error;
        context.log.warn("gave up waiting for a lock");
        throw busy();
    });
    for (const effect of effects) effect(context);
    return result;
}
