import { useEffect, useState, type ComponentType, type PropsWithChildren, type ReactElement } from "react";
import { ErrorState, LoadingState } from "../components/QueryView";
import { Screen } from "../components/Screen";
import { later } from "../later/later";

type FrameOf<Part> = Part extends ComponentType<infer Props> ? ComponentType<PropsWithChildren<Props>> : never;

function WholeScreen({ children }: PropsWithChildren): ReactElement {
    return <Screen title="A Bordo">{children}</Screen>;
}

interface LazyScreens<Screens> {
    /** For a part that is not a whole screen, `frame` is what holds the spinner or the error. It gets the part's props. */
    <Name extends keyof Screens>(name: Name, frame?: FrameOf<Screens[Name]>): Screens[Name];
    load: () => Promise<Screens>;
}

/** An area's screens, loaded when one is opened. Unlike React.lazy, it can try again after a download fails. */
export function lazyScreens<Screens>(
    importScreens: () => Promise<Screens>,
    options?: { preload: boolean }
): LazyScreens<Screens> {
    const area = later(importScreens, options);

    function screen<Name extends keyof Screens>(name: Name, frame?: FrameOf<Screens[Name]>): Screens[Name] {
        const Frame = (frame ?? WholeScreen) as ComponentType<PropsWithChildren>;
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
                <Frame {...props}>
                    {failed ? <ErrorState error="unreachable" onRetry={() => setFailed(false)} /> : <LoadingState />}
                </Frame>
            );
        }
        return LazyScreen as Screens[Name];
    }
    return Object.assign(screen, { load: area.load });
}
