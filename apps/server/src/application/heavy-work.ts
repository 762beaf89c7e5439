import { Mutex, withTimeout } from "async-mutex";
import sharp from "sharp";
import { busy } from "../domain/errors";

/** What opening one upload may hold in memory. With the catalogue beside it, a process stays under 1 GB. */
export const MAX_DECODED_BYTES = 400_000_000;
/** Under the app's 15 seconds, so that it hears "busy" and tries again. */
const MAX_WAIT_MS = 8000;

// Its cache would keep each decoded picture, and no picture is decoded twice.
sharp.cache(false);

export type Lane = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs one task at a time, which bounds memory and leaves threads free for checking passwords. */
export function createLane(places: number, maxWaitMs = MAX_WAIT_MS): Lane {
    const turn = withTimeout(new Mutex(), maxWaitMs, busy());
    let taken = 0;
    return async (task) => {
        if (taken >= places) throw busy();
        taken++;
        return turn.runExclusive(task).finally(() => taken--);
    };
}

/** For files that anyone may send, however heavy. */
export const checkInTurn = createLane(32);

/** For photos that are stored already, so that a visitor never waits behind an upload. Load the source inside it. */
export const resizeInTurn = createLane(500);
