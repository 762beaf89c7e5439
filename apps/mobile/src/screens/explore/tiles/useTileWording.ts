import type { TFunction } from "i18next";
import { useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import type { Wording } from "../pitch";

function remembering<Args extends unknown[]>(word: (...args: Args) => string): (...args: Args) => string {
    const known = new Map<string, string>();
    return (...args) => {
        const key = JSON.stringify(args);
        const text = known.get(key) ?? word(...args);
        known.set(key, text);
        return text;
    };
}

/** Boats repeat the same few lengths, hours and days, and wording each anew would slow every row. */
export function useTileWording(): Wording {
    const { t } = useTranslation();
    const format = useFormat();
    return useMemo(
        () => ({
            t: remembering(t as (key: string) => string) as TFunction,
            format: {
                ...format,
                date: remembering(format.date),
                hours: remembering(format.hours),
                decimal: remembering(format.decimal),
            },
        }),
        [t, format]
    );
}
