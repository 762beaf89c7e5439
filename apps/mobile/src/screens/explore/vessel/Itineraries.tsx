import type { Itinerary } from "@boat-rental/api";
import { bookableWindow, MINUTE_MS, OCCASIONS, offersOn, priceVaries, type Occasion } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Choice, type ChoiceOption } from "../../../components/form/Choice";
import { Section } from "../../../components/Section";
import { useBothClocks } from "../../../hooks/useBothClocks";
import { useFormat } from "../../../hooks/useFormat";
import { useServerNow } from "../../../hooks/useServerNow";
import { ItineraryRoute } from "./ItineraryRoute";
import type { TripPlan } from "./useTripPlan";
import { useWishChange } from "./useWishChange";

interface Group {
    occasions: Occasion[];
    itineraries: Itinerary[];
}

/** An itinerary for two occasions is listed once, under both names. The renter's own occasion leads. */
function groupByOccasion(itineraries: readonly Itinerary[], wanted?: Occasion): Group[] {
    const groups = new Map<string, Group>();
    for (const itinerary of itineraries) {
        const occasions = OCCASIONS.filter((occasion) => itinerary.occasions.includes(occasion));
        const group = groups.get(occasions.join()) ?? { occasions, itineraries: [] };
        group.itineraries.push(itinerary);
        groups.set(occasions.join(), group);
    }
    const rank = ({ occasions }: Group): number => (wanted && occasions.includes(wanted) ? 0 : 1);
    return [...groups.values()].sort((a, b) => rank(a) - rank(b));
}

/** Each at its price for the chosen day. Picking one that does not run then lets go of the day. */
export function Itineraries({ plan }: { plan: TripPlan }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useServerNow(MINUTE_MS);
    const changeWish = useWishChange();
    const { vessel, itinerary: chosen, occasion, date } = plan;
    const { firstDate, lastDate } = bookableWindow(now);
    const bothClocks = useBothClocks(vessel.marina);
    const dayOffers = date ? offersOn(vessel.itineraries, date, now) : [];
    const offerOf = (id: string): (typeof dayOffers)[number] | undefined =>
        dayOffers.find(({ itinerary }) => itinerary.id === id);

    const optionOf = (itinerary: Itinerary): ChoiceOption<string> => {
        const { id, title, durationHours, tariff } = itinerary;
        const dayOffer = offerOf(id);
        const { totalCents, startTimes } = dayOffer ?? itinerary;
        const amount = format.money(totalCents, "short");
        const schedule = t("vessel.schedule", {
            hours: format.hours(durationHours),
            times: format.list(startTimes.map((time) => bothClocks(time) ?? time)),
            count: startTimes.length,
        });
        const seasons = tariff.seasons
            .filter(({ from, to }) => to >= firstDate && from <= lastDate)
            .map(({ from, to }) => format.dateRange(from, to));
        const limit = tariff.seasonalOnly
            ? t("vessel.onlyOn", { days: format.list(seasons) })
            : date && !dayOffer && t("vessel.notOn", { date: format.date(date) });
        return {
            value: id,
            label: title,
            amount: !dayOffer && priceVaries(tariff) ? `${t("vessel.price.from")} ${amount}` : amount,
            detail: limit ? `${schedule}\n${limit}` : schedule,
        };
    };

    return (
        <Section title={t("vessel.itineraries")} hint={t("vessel.itinerariesHint")}>
            {groupByOccasion(vessel.itineraries, occasion).map(({ occasions, itineraries }) => (
                <Choice
                    key={occasions.join()}
                    label={format.list(occasions.map((name) => t(`occasion.${name}`)))}
                    look="cards"
                    options={itineraries.map(optionOf)}
                    value={chosen.id}
                    onChange={(itineraryId) => changeWish({ itineraryId, date: offerOf(itineraryId)?.date })}
                />
            ))}
            <ItineraryRoute itinerary={chosen} marinaName={vessel.marina.name} />
        </Section>
    );
}
