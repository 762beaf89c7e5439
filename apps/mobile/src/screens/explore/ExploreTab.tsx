import { useIsFocused } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { ExploreScreen } from "./ExploreScreen";

/** A link to a trip or a boat opens over Explore, which then waits to be seen before it searches and draws. */
export function ExploreTab(): ReactElement | null {
    const isFocused = useIsFocused();
    const [wasSeen, setWasSeen] = useState(isFocused);
    if (isFocused && !wasSeen) setWasSeen(true);

    return wasSeen ? <ExploreScreen /> : null;
}
