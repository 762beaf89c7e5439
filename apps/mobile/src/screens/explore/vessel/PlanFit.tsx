import type { Vessel } from "@boat-rental/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InfoRow } from "../../../components/InfoRow";
import { Notice } from "../../../components/Notice";
import { useFormat } from "../../../hooks/useFormat";
import { useAppTheme } from "../../../theme";
import { EXPERIENCES } from "../occasions";
import { reasonToFit } from "../pitch";
import type { TripPlan } from "./useTripPlan";

/** How the boat answers what the renter came with: the occasion and the date. */
export function PlanFit({ vessel, plan }: { vessel: Vessel; plan: TripPlan }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const format = useFormat();
    const { itinerary, occasion, partySize, date, isDateFree, refusedDate } = plan;

    return (
        <>
            {refusedDate && (
                <Notice
                    tone="waiting"
                    icon="calendar-remove-outline"
                    announce
                    text={t("vessel.dateTaken", { date: format.date(refusedDate) })}
                />
            )}
            {date && isDateFree && (
                <InfoRow
                    icon="calendar-check-outline"
                    iconColor={colors.paid}
                    title={t("vessel.dateFree", { date: format.date(date) })}
                />
            )}
            {occasion && itinerary && (
                <InfoRow
                    icon={EXPERIENCES[occasion].icon}
                    title={reasonToFit({ vessel, itinerary, occasion, partySize }, t, format)}
                />
            )}
        </>
    );
}
