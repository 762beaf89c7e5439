import { useCallback, useEffect, useRef, useState } from "react";

/** In points a millisecond. At this speed a card crosses a phone's screen in a third of a second. */
const RACING_SPEED = 3;
const SAMPLE_MS = 100;

/** Whether a list moves too fast for anyone to look at its pictures. The function takes each offset that it reaches. */
export function useRacing(): [isRacing: boolean, onOffset: (offset: number) => void] {
    const [isRacing, setRacing] = useState(false);
    const offset = useRef(0);
    const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
    useEffect(() => () => clearTimeout(timer.current), []);

    const onOffset = useCallback((reached: number) => {
        // One slow sample may only mean that a late frame held back the scroll's events.
        function sample(wasFast: boolean): void {
            const [from, since] = [offset.current, performance.now()];
            timer.current = setTimeout(() => {
                const distance = Math.abs(offset.current - from);
                const isFast = distance > RACING_SPEED * (performance.now() - since);
                setRacing(isFast || wasFast);
                timer.current = undefined;
                if (distance > 0 || wasFast) sample(isFast);
            }, SAMPLE_MS);
        }
        offset.current = reached;
        if (timer.current === undefined) sample(false);
    }, []);
    return [isRacing, onOffset];
}
