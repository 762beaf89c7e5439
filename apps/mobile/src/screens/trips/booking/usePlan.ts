import type { Vessel } from "@boat-rental/api";
import { isCalendarDate, type PaymentMethod } from "@boat-rental/core";
import { useKeptState } from "../../../hooks/useKeptForm";
import { useServerNow } from "../../../hooks/useServerNow";
import type { RootParams } from "../../../navigation/types";
import { planOf, withSuggestions, type Circumstances, type Picks, type Plan } from "./plan";

interface Draft {
    picks: Picks;
    /** Until the renter makes these two picks, they follow the others. */
    choseTime: boolean;
    choseMode: boolean;
}

const DEFAULT_PARTY = 2;

function firstDraft(wish: RootParams["Booking"], around: Circumstances): Draft {
    const { itineraries, capacity } = around.vessel;
    const fitting = itineraries.find(({ occasions }) => wish.occasion && occasions.includes(wish.occasion));
    const picks: Picks = {
        itineraryId: wish.itineraryId ?? (fitting ?? itineraries[0])?.id ?? "",
        date: wish.date && isCalendarDate(wish.date) ? wish.date : "",
        startTime: "",
        partySize: wish.partySize || Math.min(DEFAULT_PARTY, capacity),
        paymentMode: "group",
        installments: null,
    };
    const choseMode = wish.namesFrom !== undefined;
    return { picks: withSuggestions(picks, { time: true, mode: !choseMode }, around), choseTime: false, choseMode };
}

/** When the clock or the owner rules a pick out, the plan has an obstacle: nothing takes the pick's place unasked. */
export function usePlan(
    vessel: Vessel,
    wish: RootParams["Booking"],
    methods: readonly PaymentMethod[]
): [Plan, (edit: Partial<Picks>) => void] {
    const around = { vessel, methods, occasion: wish.occasion, now: useServerNow() };
    const [draft, setDraft] = useKeptState(() => firstDraft(wish, around));

    const pick = (edit: Partial<Picks>): void => {
        const choseTime = draft.choseTime || "startTime" in edit;
        const choseMode = draft.choseMode || "paymentMode" in edit || "installments" in edit;
        const open = { time: !choseTime && ("date" in edit || "itineraryId" in edit), mode: !choseMode };
        setDraft({ picks: withSuggestions({ ...draft.picks, ...edit }, open, around), choseTime, choseMode });
    };
    return [planOf(draft.picks, around), pick];
}
