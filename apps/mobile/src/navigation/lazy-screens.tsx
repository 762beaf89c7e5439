import { useEffect, useState, type ComponentType, type ReactElement } from "react";
import { ErrorState, LoadingState } from "../components/QueryView";
import { Screen } from "../components/Screen";

/**
 * Keeps an area's screens out of the web build's first download, until one of them is opened.
 * Unlike React.lazy, it can try again after a download fails.
 */
export function lazyScreens<Screens>(
    load: () => Promise<Screens>
): <Name extends keyof Screens>(name: Name) => Screens[Name] {
    let loaded: Screens | undefined;

    return (name) => {
        function LazyScreen(props: object): ReactElement {
            const [screens, setScreens] = useState(loaded);
            const [failed, setFailed] = useState(false);
            useEffect(() => {
                if (screens || failed) return;
                load().then(
                    (arrived) => setScreens((loaded = arrived)),
                    () => setFailed(true)
                );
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
