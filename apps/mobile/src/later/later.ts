import { loadSharedCode } from "./shared-code";

export interface Later<Part> {
    /** Set once it has come. */
    part?: Part;
    /** After a failure, the next call tries again. */
    load: () => Promise<Part>;
}

const preloads: Later<unknown>[] = [];

/**
 * Keeps a part of the app out of its start: the web build downloads it later, and a phone runs it later.
 * Every `import()` that the first screen can reach goes through here. With `preload`, `preloadTheRest` brings it.
 */
export function later<Part>(importPart: () => Promise<Part>, { preload = false } = {}): Later<Part> {
    let loading: Promise<Part> | undefined;
    const entry: Later<Part> = {
        load: () =>
            (loading ??= loadSharedCode()
                .then(importPart)
                .then(
                    (part) => (entry.part = part),
                    (error: unknown) => {
                        loading = undefined;
                        throw error;
                    }
                )),
    };
    if (preload) preloads.push(entry);
    return entry;
}

/** Brings what most people go on to, so that it opens at once, and opens when the signal has gone. */
export function preloadTheRest(): void {
    // A part that fails to come is asked for again when it is needed.
    for (const { load } of preloads) load().catch(() => {});
}
