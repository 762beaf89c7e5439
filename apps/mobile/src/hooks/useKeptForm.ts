import { NavigationRouteContext } from "@react-navigation/native";
import { useContext, useEffect, useState, type Dispatch, type SetStateAction } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { keptForms, openForms } from "../navigation/interruption";

// These give a form back what it held, when its session was lost and the same person has signed in again.

/** A screen may have several forms, which their first values' names tell apart. */
function useFormKey(firstValues: () => object): string {
    const screen = useContext(NavigationRouteContext)?.key;
    return useState(() => `${screen}:${Object.keys(firstValues()).sort().join()}`)[0];
}

function offerForKeeping(key: string, read: () => object): () => void {
    keptForms.delete(key);
    openForms.set(key, read);
    return () => void openForms.delete(key);
}

export function useKeptForm<Values extends FieldValues, Output>(form: UseFormReturn<Values, unknown, Output>): void {
    const { getValues, reset } = form;
    const key = useFormKey(getValues);
    useEffect(() => {
        const kept = keptForms.get(key);
        if (kept) reset(kept as Values, { keepDefaultValues: true });
        return offerForKeeping(key, getValues);
    }, [key, getValues, reset]);
}

/** For a form whose values are one `useState`. */
export function useKeptState<State extends object>(
    initial: State | (() => State)
): [State, Dispatch<SetStateAction<State>>] {
    const [first] = useState(initial);
    const key = useFormKey(() => first);
    const [state, setState] = useState((keptForms.get(key) as State | undefined) ?? first);
    useEffect(() => offerForKeeping(key, () => state), [key, state]);
    return [state, setState];
}
