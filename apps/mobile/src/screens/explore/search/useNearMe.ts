import { Accuracy, getCurrentPositionAsync, requestForegroundPermissionsAsync } from "expo-location";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { useNotify } from "../../../components/SnackbarHost";
import { useMarinas } from "../useCatalogue";
import { useFilters } from "../useFilters";
import { nearestMarina } from "./suggestions";

const GIVE_UP_MS = 15_000;

type Problem = "denied" | "failed";

export interface NearMe {
    locate: () => void;
    locating: boolean;
    /** Why the last try found no city. */
    problem: Problem | null;
    forgetProblem: () => void;
}

/** Indoors, a phone may never get a fix. */
function currentPosition(): ReturnType<typeof getCurrentPositionAsync> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(reject, GIVE_UP_MS);
        getCurrentPositionAsync({ accuracy: Accuracy.Low })
            .then(resolve, reject)
            .finally(() => clearTimeout(timer));
    });
}

/** Filters by the city of the nearest marina. The position never leaves the device. */
export function useNearMe(onDone: (found: boolean) => void): NearMe {
    const { t } = useTranslation();
    const notify = useNotify();
    const [, change] = useFilters();
    const marinas = useMarinas().currentData ?? [];
    const [locating, setLocating] = useState(false);
    const [problem, setProblem] = useState<Problem | null>(null);

    const pickCity = async (): Promise<Problem | null> => {
        if (!(await requestForegroundPermissionsAsync()).granted) return "denied";
        const city = nearestMarina(marinas, (await currentPosition()).coords)?.city;
        if (!city) return "failed";
        change({ city });
        notify(t("explore.place.nearest", { city }));
        return null;
    };

    const locate = async (): Promise<void> => {
        setLocating(true);
        const outcome = await pickCity().catch((): Problem => "failed");
        setLocating(false);
        setProblem(outcome);
        onDone(outcome === null);
    };

    return { locate: () => void locate(), locating, problem, forgetProblem: () => setProblem(null) };
}
