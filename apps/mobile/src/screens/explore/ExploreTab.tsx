import { useEffect, useState, type ReactElement } from "react";
import type { TabProps } from "../../navigation/types";
import { ExploreScreen } from "./ExploreScreen";

/** A link to a trip or a boat opens over Explore, which then waits to be seen before it searches and draws. */
export function ExploreTab({ navigation }: TabProps<"Explore">): ReactElement | null {
    const [wasSeen, setWasSeen] = useState(navigation.isFocused);
    useEffect(() => navigation.addListener("focus", () => setWasSeen(true)), [navigation]);
    return wasSeen ? <ExploreScreen /> : null;
}
