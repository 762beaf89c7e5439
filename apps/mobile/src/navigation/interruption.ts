import { selectSessionWasRejected, selectUser, type AppStore } from "@boat-rental/redux";
import type { NavigationContainerRefWithCurrent, NavigationState } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { useStore } from "react-redux";
import type { RootParams } from "./types";

/** How to read each form that is on a screen now. */
export const openForms = new Map<string, () => object>();
/** What those forms held when the session was lost, until each is open again. */
export const keptForms = new Map<string, object>();

interface Interruption {
    userId: string;
    screens?: NavigationState;
    forms: [key: string, values: object][];
}

/**
 * When the server ends a session, notes its screens and forms, in memory only. They come back if the same person is the
 * next to sign in, and are forgotten otherwise. Call the result whenever the navigator's state changes.
 */
export function useReturnAfterSignIn(navigation: NavigationContainerRefWithCurrent<RootParams>): () => void {
    const store = useStore() as AppStore;
    const interruption = useRef<Interruption>(undefined);

    useEffect(() => {
        let userId = selectUser(store.getState())?.id;
        // The store tells this before React takes the screens down.
        return store.subscribe(() => {
            const state = store.getState();
            const leaving = userId;
            userId = selectUser(state)?.id;
            if (!leaving || userId) return;
            keptForms.clear();
            if (!selectSessionWasRejected(state)) return;
            const forms = Array.from(openForms, ([key, read]): [string, object] => [key, read()]);
            interruption.current = { userId: leaving, screens: navigation.current?.getRootState(), forms };
        });
    }, [store, navigation]);

    return () => {
        const user = selectUser(store.getState());
        if (!user || !interruption.current) return;
        const { userId, screens, forms } = interruption.current;
        interruption.current = undefined;
        if (userId !== user.id || !screens) return;
        for (const [key, values] of forms) keptForms.set(key, values);
        navigation.resetRoot(screens);
    };
}
