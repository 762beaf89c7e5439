import { useEffect, useState, type ComponentType, type ReactElement } from "react";
import { ErrorState, LoadingState } from "../components/QueryView";
import { Screen } from "../components/Screen";

const preloads: (() => Promise<unknown>)[] = [];

/** Loads the areas that most people go on to, so that they open at once, and open when the signal has gone. */
export async function preloadScreens(): Promise<void> {
    // A screen whose area fails to come asks again when it is opened.
    for (const preload of preloads) await preload().catch(() => {});
}

/**
 * Keeps an area's screens out of the app's start: the web build downloads them later, and a phone runs them later.
 * Unlike React.lazy, it can try again after a download fails.
 */
export function lazyScreens<Screens>(
    load: () => Promise<Screens>,
    { preload = false } = {}
): <Name extends keyof Screens>(name: Name) => Screens[Name] {
    let loaded: Screens | undefined;
    const fetchScreens = async (): Promise<Screens> => (loaded ??= await load());
    if (preload) preloads.push(fetchScreens);

    return (name) => {
        function LazyScreen(props: object): ReactElement {
            const [screens, setScreens] = useState(loaded);
            const [failed, setFailed] = useState(false);
            useEffect(() => {
                if (screens || failed) return;
                fetchScreens().then(setScreens, () => setFailed(true));
            }, [screens, failed]);

            const Loaded = screens?.[name] as ComponentType | undefined;
            if (Loaded) return <Loaded {...props} />;
            return (
                <Screen title="A Bordo">
                    {failed ? <ErrorState error="unreachable" onRetry={() => setFailed(false)} /> : <LoadingState />}
                </Screen>
            );
        }
        return LazyScreen as Screens[typeof name];
    };
}
