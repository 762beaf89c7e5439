import { setTimeout as sleep } from "node:timers/promises";
import { sql } from "kysely";
import type { Database } from "../database/connection";

/** What a test of a race rejects with when the race was lost, as opposed to a test that could not run. */
export const RACE_LOST = { name: "AssertionError" };

const PAUSE_MS = 150;
/** Every decision about a booking writes its history. A job's lease does not, and is left alone. */
const PAUSED_WRITES = [
    "insert on bookings",
    "insert on booking_activity",
    "insert on taken_dates",
    "update on vessels",
];
/** How long the second side of a race waits in each round. Negative means that it goes first. */
const HEAD_STARTS_MS = [0, PAUSE_MS / 2, -PAUSE_MS / 2];

/**
 * Makes a race wide: while it runs, every transaction pauses between what it has read and what it writes. The
 * database does the pausing, so it is the same for a server with its locks and for one without.
 */
export async function widenRaces(db: Database) {
    const triggers = PAUSED_WRITES.map(
        (write) => `create trigger pause_race before ${write} for each statement execute function pause_race();`
    );
    await sql
        .raw(
            `create table race_under_way ();
            create function pause_race() returns trigger language plpgsql as $$ begin
                if current_setting('race.paused', true) is distinct from 'yes' and exists (select from race_under_way) then
                    perform set_config('race.paused', 'yes', true), pg_sleep(${PAUSE_MS / 1000});
                end if;
                return null;
            end $$;
            ${triggers.join("\n")}`
        )
        .execute(db);

    /** Runs the sides at once, and answers with what each answered. */
    async function race(headStartMs: number, sides: (() => Promise<unknown>)[]) {
        const delays = sides.map((_side, index) => Math.max(0, index === 0 ? -headStartMs : headStartMs));
        await sql`insert into race_under_way default values`.execute(db);
        const running = sides.map((side, index) => sleep(delays[index]).then(side));
        await Promise.allSettled(running);
        await sql`delete from race_under_way`.execute(db);
        return Promise.all(running);
    }

    async function inEveryRound(play: (race: Race) => Promise<void>) {
        for (const headStartMs of HEAD_STARTS_MS) await play((...sides) => race(headStartMs, sides));
    }

    return {
        inEveryRound,
        /** For showing that a race can be lost: a busy machine may spare one pass, but not eight. */
        async inManyRounds(play: (race: Race) => Promise<void>) {
            for (let pass = 0; pass < 8; pass++) await inEveryRound(play);
        },
    };
}

export type Race = <Answer>(...sides: (() => Promise<Answer>)[]) => Promise<Answer[]>;
