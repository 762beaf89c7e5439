import type { Database } from "../database/connection";
import type { Context } from "./context";

/** One transaction. It offers no gateway and no pool, since neither may be used inside one. */
export interface Work {
    db: Database;
    /** Reads the clock. Call it after taking a lock, since waiting for one takes time. */
    now(): number;
    afterCommit(effect: (context: Context) => void): void;
}

export async function inTransaction<Result>(context: Context, run: (work: Work) => Promise<Result>): Promise<Result> {
    const effects: ((context: Context) => void)[] = [];
    const result = await context.db
        .transaction()
        .execute((db) =>
            run({ db, now: () => context.clock.now(), afterCommit: (effect) => void effects.push(effect) })
        );
    for (const effect of effects) effect(context);
    return result;
}
