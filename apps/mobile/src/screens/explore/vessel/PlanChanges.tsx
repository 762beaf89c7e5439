import { isCalendarDate } from "@boat-rental/core";
import { filtersChanged, useAppDispatch } from "@boat-rental/redux";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { useFormat } from "../../../hooks/useFormat";
import type { Wording } from "../pitch";
import type { TripPlan } from "./useTripPlan";
import type { VesselNavigation } from "./useWishChange";

/** Why the day or the itinerary on offer is not the one that was asked for. */
export function dayChangeOf({ wish, changed, date, itinerary, vessel }: TripPlan, { t, format }: Wording): string {
    const asked = vessel.itineraries.find(({ id }) => id === wish.itineraryId);
    const sentences: string[] = [];
    if (changed.includes("date")) {
        sentences.push(
            wish.date && isCalendarDate(wish.date)
                ? t("vessel.changed.dateTaken", { date: format.date(wish.date) })
                : t("vessel.changed.noSuchDate")
        );
        if (date) sentences.push(t("vessel.changed.nearestDate", { date: format.date(date) }));
    }
    if (changed.includes("itinerary")) {
        sentences.push(
            asked && date
                ? t("vessel.changed.itinerary", { asked: asked.title, date: format.date(date), title: itinerary.title })
                : t("vessel.changed.itineraryGone", { title: itinerary.title })
        );
    }
    return sentences.join(" ");
}

export function DayChange({ plan, announce }: { plan: TripPlan; announce?: boolean }): ReactElement | null {
    const { t } = useTranslation();
    const text = dayChangeOf(plan, { t, format: useFormat() });
    return text ? <Notice tone="waiting" icon="calendar-alert" announce={announce} text={text} /> : null;
}

/** What the boat cannot give of what the renter came with, and what it offers instead. */
export function PlanChanges({ plan }: { plan: TripPlan }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const navigation = useNavigation<VesselNavigation>();
    const { partySize } = plan.wish;

    const findLarger = (): void => {
        dispatch(filtersChanged({ partySize }));
        navigation.popTo("Tabs", { screen: "Explore" });
    };

    return (
        <>
            <DayChange plan={plan} />
            {plan.changed.includes("partySize") && (
                <Notice
                    tone="waiting"
                    icon="account-alert-outline"
                    announce
                    text={t("vessel.changed.party", { capacity: plan.vessel.capacity, partySize })}
                >
                    <Button label={t("vessel.changed.findLarger", { partySize })} onPress={findLarger} />
                </Notice>
            )}
        </>
    );
}
