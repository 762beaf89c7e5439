import { useGetFreeDatesQuery, type FreeDates } from "@boat-rental/api";
import { quietRefetch, type QueryState } from "../QueryView";

const POLL_MS = 30_000;

export interface FreeDaysOptions {
    polls?: boolean;
    /** Only the days on which a booked trip could leave, each with its total, even once the boat has left search. */
    trip?: { itineraryId: string; startTime: string };
}

/**
 * Every day on which a vessel is free. Whatever says that a day is free or taken reads this one answer, so no two parts
 * of a screen can disagree. With `polls`, it is kept fresh.
 */
export function useFreeDays(
    vesselId: string,
    { polls = false, trip }: FreeDaysOptions = {}
): QueryState<string[]> & Pick<FreeDates, "days"> {
    const { currentData, error, isFetching, refetch } = useGetFreeDatesQuery(
        { id: vesselId, ...trip },
        { pollingInterval: polls ? POLL_MS : 0, skipPollingIfUnfocused: true, selectFromResult: quietRefetch }
    );
    return { currentData: currentData?.dates, days: currentData?.days, error, isFetching, refetch };
}
