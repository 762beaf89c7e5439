import type { Itinerary, Vessel } from "@boat-rental/api";
import { OCCASIONS, type Occasion } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Choice } from "../../../components/form/Choice";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { ItineraryRoute } from "./ItineraryRoute";

interface ItinerariesProps {
    vessel: Vessel;
    chosen: Itinerary;
    occasion?: Occasion;
    onChoose: (itineraryId: string) => void;
}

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

export function Itineraries({ vessel, chosen, occasion, onChoose }: ItinerariesProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();

    return (
        <Section title={t("vessel.itineraries")} hint={t("vessel.itinerariesHint")}>
            {groupByOccasion(vessel.itineraries, occasion).map(({ occasions, itineraries }) => (
                <Choice
                    key={occasions.join()}
                    label={format.list(occasions.map((name) => t(`occasion.${name}`)))}
                    look="cards"
                    options={itineraries.map(({ id, title, totalCents, durationHours, startTimes }) => ({
                        value: id,
                        label: title,
                        amount: format.money(totalCents, "short"),
                        detail: t("vessel.schedule", {
                            hours: format.hours(durationHours),
                            times: format.list(startTimes),
                            count: startTimes.length,
                        }),
                    }))}
                    value={chosen.id}
                    onChange={onChoose}
                />
            ))}
            <ItineraryRoute itinerary={chosen} marinaName={vessel.marina.name} />
        </Section>
    );
}
