import { useRef, useState } from "react";

export interface Action<Args extends unknown[]> {
    run: (...args: Args) => void;
    running: boolean;
    /** How the last run failed. Give it to an ErrorNotice. */
    error: unknown;
    clearError: () => void;
}

/** Runs `work` once at a time, however fast the taps, and keeps its failure. */
export function useAction<Args extends unknown[] = []>(work: (...args: Args) => Promise<unknown>): Action<Args> {
    const [error, setError] = useState<unknown>(null);
    const [running, setRunning] = useState(false);
    const busy = useRef(false);

    const run = (...args: Args): void => {
        if (busy.current) return;
        busy.current = true;
        setRunning(true);
        setError(null);
        void work(...args)
            .catch(setError)
            .finally(() => {
                busy.current = false;
                setRunning(false);
            });
    };

    return { run, running, error, clearError: () => setError(null) };
}
