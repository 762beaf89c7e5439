import type { MigrationManifest, PersistedState } from "redux-persist";
import { TO_VERSION_2 } from "./version-2";

/** For each slice whose stored shape changed, the function that takes its old shape to the new one. */
type Steps = Record<string, (stored: never) => unknown>;

function applying(steps: Steps): (state: PersistedState) => PersistedState {
    return (state) => {
        const slices = Object.entries(state ?? {}).map(([name, stored]) => {
            const step = steps[name];
            return [name, step ? step(stored as never) : stored];
        });
        return state && Object.fromEntries(slices);
    };
}

/** When a released slice changes shape, raise the version and add its steps under that number. */
export const STORED_VERSION = 2;
export const MIGRATIONS: MigrationManifest = { 2: applying(TO_VERSION_2) };
