import { firstName, MAX_LABEL_LENGTH, MAX_SHARES, maxShares, newcomersOf } from "@boat-rental/core";
import { selectTypedShares, selectUser, sharesTyped, useAppDispatch, useAppSelector } from "@boat-rental/redux";
import { useState } from "react";
import type { Roster } from "./roster";

interface Draft {
    partySize: number;
    /** As typed, so it may be out of bounds. */
    count: number;
    /** May run past the count, so that lowering it and raising it again loses no name. */
    names: string[];
}

export interface NewRoster extends Roster {
    count: number;
    setPartySize: (partySize: number) => void;
    setCount: (count: number) => void;
    rename: (index: number, label: string) => void;
    remove: (index: number) => void;
    /** The labels that pasting these names would give: they take the place of the unnamed shares. */
    labelsWith: (pasted: string[]) => string[];
    paste: (pasted: string[]) => void;
}

/** The shares of a group that has no links yet. `earlierLabels` are those of a booking that is being made again. */
export function useNewRoster(openedWith: number, earlierLabels: string[] = []): NewRoster {
    const dispatch = useAppDispatch();
    const typed = useAppSelector(selectTypedShares);
    const organiser = useAppSelector((state) => selectUser(state)?.name ?? "");
    const [draft, setDraft] = useState((): Draft => {
        const sizes = {
            partySize: openedWith,
            count: Math.min(earlierLabels.length || MAX_SHARES, maxShares(openedWith)),
        };
        if (earlierLabels.length > 0) return { ...sizes, names: earlierLabels };
        const names = typed.labels.length > 0 ? typed.labels : [firstName(organiser).slice(0, MAX_LABEL_LENGTH)];
        const { partySize, count } = typed.sizes?.openedWith === openedWith ? typed.sizes : sizes;
        return { partySize, count, names };
    });

    // A typed count far out of bounds draws no more boxes than could ever be needed.
    const length = Math.min(draft.count, Math.max(draft.names.length, MAX_SHARES + 1));
    const labels = Array.from({ length }, (_, index) => draft.names[index] ?? "");
    const change = (changes: Partial<Draft>): void => {
        const { names, partySize, count } = { ...draft, ...changes };
        setDraft({ names, partySize, count });
        dispatch(sharesTyped({ labels: names, sizes: { openedWith, partySize, count } }));
    };
    const labelsWith = (pasted: string[]): string[] => {
        const friends = labels.slice(1).filter((label) => label.trim());
        return [draft.names[0] ?? "", ...friends, ...newcomersOf(pasted, organiser, friends)];
    };

    return {
        partySize: draft.partySize,
        count: draft.count,
        labels,
        labelsWith,
        setPartySize: (partySize) => change({ partySize }),
        setCount: (count) => change({ count }),
        rename(index, label) {
            const names = [...labels, ...draft.names.slice(labels.length)];
            change({ names: names.map((name, at) => (at === index ? label : name)) });
        },
        remove: (index) => change({ count: labels.length - 1, names: labels.filter((_, at) => at !== index) }),
        paste(pasted) {
            const names = labelsWith(pasted);
            change({ names, count: names.length, partySize: Math.max(draft.partySize, names.length) });
        },
    };
}
