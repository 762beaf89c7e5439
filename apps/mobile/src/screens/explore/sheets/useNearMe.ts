import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { useEffect, useEffectEvent, useState } from "react";
import type { SuggestedCity } from "../search/useSuggestions";
import { nearestTo } from "./cities";

const GIVE_UP_MS = 15_000;

type Problem = "denied" | "failed" | "unanswered" | "nothingMatches";
export type NearMeState = "idle" | "locating" | Problem;

/** Indoors, a phone may never get a fix. */
function currentPosition(): ReturnType<typeof getCurrentPositionAsync> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(reject, GIVE_UP_MS);
        getCurrentPositionAsync({ accuracy: Accuracy.Low })
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}

async function findNearest(readCities: () => Promise<SuggestedCity[]>): Promise<SuggestedCity | Problem> {
    if (!(await requestForegroundPermissionsAsync()).granted) return "denied";
    const { coords } = await currentPosition();
    return readCities().then(
        (cities) => nearestTo(coords, cities) ?? "nothingMatches",
        () => "unanswered"
    );
}

/**
 * While its state is `locating`, looks for the nearest of the cities that match the search. The position never leaves
 * the device. A position that comes after the state has moved on, or the picker has closed, is dropped.
 */
export function useNearMe(
    startsAtOnce: boolean,
    readCities: () => Promise<SuggestedCity[]>,
    onFound: (city: SuggestedCity) => void
): [NearMeState, (state: "idle" | "locating") => void] {
    const [state, setState] = useState<NearMeState>(startsAtOnce ? "locating" : "idle");
    const find = useEffectEvent(() => findNearest(readCities).catch((): Problem => "failed"));
    const finish = useEffectEvent((found: SuggestedCity | Problem) =>
        typeof found === "string" ? setState(found) : onFound(found)
    );

    useEffect(() => {
        if (state !== "locating") return;
        let isWanted = true;
        void find().then((found) => isWanted && finish(found));
        return () => void (isWanted = false);
    }, [state]);

    return [state, setState];
}
