import { NavigationRouteContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import type { FieldValues, UseFormReturn } from "react-hook-form";
import { keptForms, openForms } from "../navigation/interruption";

/** Gives a form back what it held, when its session was lost and the same person has signed in again. */
export function useKeptForm<Values extends FieldValues, Output>(form: UseFormReturn<Values, unknown, Output>): void {
    const screen = useContext(NavigationRouteContext)?.key;
    const { getValues, reset } = form;

    useEffect(() => {
        // A screen may have several forms, which their fields tell apart.
        const key = `${screen}:${Object.keys(getValues()).sort().join()}`;
        const kept = keptForms.get(key);
        if (kept) reset(kept as Values, { keepDefaultValues: true });
        keptForms.delete(key);
        openForms.set(key, getValues);
        return () => void openForms.delete(key);
    }, [screen, getValues, reset]);
}
