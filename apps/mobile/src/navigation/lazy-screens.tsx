import { useEffect, useState, type ComponentType, type ReactElement } from "react";
import { ErrorState, LoadingState } from "../components/QueryView";
import { Screen } from "../components/Screen";
import { later } from "../later/later";

interface LazyScreens<Screens> {
    <Name extends keyof Screens>(name: Name): Screens[Name];
    load: () => Promise<Screens>;
}

/** An area's screens, loaded when one is opened. Unlike React.lazy, it can try again after a download fails. */
export function lazyScreens<Screens>(
    importScreens: () => Promise<Screens>,
    options?: { preload: boolean }
): LazyScreens<Screens> {
    const area = later(importScreens, options);

    function screen<Name extends keyof Screens>(name: Name): Screens[Name] {
        function LazyScreen(props: object): ReactElement {
            const [screens, setScreens] = useState(area.part);
            const [failed, setFailed] = useState(false);
            useEffect(() => {
                if (screens || failed) return;
                area.load().then(setScreens, () => setFailed(true));
            }, [screens, failed]);

            const Loaded = screens?.[name] as ComponentType | undefined;
            if (Loaded) return <Loaded {...props} />;
            return (
                <Screen title="A Bordo">
                    {failed ? <ErrorState error="unreachable" onRetry={() => setFailed(false)} /> : <LoadingState />}
                </Screen>
            );
        }
        return LazyScreen as Screens[Name];
    }
    return Object.assign(screen, { load: area.load });
}
