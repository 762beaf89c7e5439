import type { VesselFile } from "@boat-rental/api";
import { groupInclusions } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { InfoRow } from "../../../components/InfoRow";
import { useFormat } from "../../../hooks/useFormat";
import { lines } from "../lines";
import { useStartTimes } from "../useStartTimes";

interface ItineraryFactsProps extends Pick<VesselFile, "marina"> {
    itinerary: VesselFile["itineraries"][number];
}

export function ItineraryFacts({ itinerary, marina }: ItineraryFactsProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const wordTimes = useStartTimes(marina);
    const { title, priceCents, weekendPriceCents, seasonalOnly } = itinerary;
    const weekendPrice = !seasonalOnly && weekendPriceCents !== null && format.money(weekendPriceCents);

    return (
        <InfoRow
            icon="map-marker-path"
            title={`${title} · ${seasonalOnly ? t("wizard.itineraries.in_seasons") : format.money(priceCents)}`}
            detail={lines(
                weekendPrice && t("review.weekendPrice", { price: weekendPrice }),
                ...itinerary.seasons.map(
                    ({ from, to, priceCents }) => `${format.dateRange(from, to)}: ${format.money(priceCents)}`
                ),
                format.list(itinerary.occasions.map((occasion) => t(`occasion.${occasion}`))),
                `${format.hours(itinerary.durationHours)} · ${wordTimes(itinerary.startTimes)}`,
                format.list(itinerary.stops),
                ...groupInclusions(itinerary.inclusions).map(
                    ({ term, items }) =>
                        `${t(`wizard.inclusions.${term}`)}: ${format.list(items.map((item) => t(`inclusion.item.${item}`)))}`
                ),
                itinerary.description
            )}
        />
    );
}
