import type { DateRange } from "@boat-rental/core";
import { useState } from "react";

interface RangePick {
    /** The end that has been tapped, while the other is awaited. */
    anchor: string | null;
    tap: (date: string) => void;
    reset: () => void;
}

/** Two taps on a calendar, in either order, make a range. */
export function useRangePick(onPick: (range: DateRange, anchor: string) => void): RangePick {
    const [anchor, setAnchor] = useState<string | null>(null);
    return {
        anchor,
        tap(date) {
            setAnchor(anchor ? null : date);
            if (anchor) onPick(anchor <= date ? { from: anchor, to: date } : { from: date, to: anchor }, anchor);
        },
        reset: () => setAnchor(null),
    };
}
