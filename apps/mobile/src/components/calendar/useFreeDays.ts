import { useGetFreeDatesQuery } from "@boat-rental/api";
import type { QueryState } from "../QueryView";

const POLL_MS = 30_000;

/**
 * Every day on which a vessel is free. Whatever says that a day is free or taken reads this one answer, so no two parts
 * of a screen can disagree. With `polls`, it is kept fresh.
 */
export function useFreeDays(vesselId: string, { polls = false } = {}): QueryState<string[]> {
    const { currentData, error, isFetching, refetch } = useGetFreeDatesQuery(
        { id: vesselId },
        { pollingInterval: polls ? POLL_MS : 0, skipPollingIfUnfocused: true }
    );
    return { currentData: currentData?.dates, error, isFetching, refetch };
}
