/** The only source of the time. Milliseconds since 1970. */
export interface Clock {
    now(): number;
}

export const systemClock: Clock = { now: Date.now };
