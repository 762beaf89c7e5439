import type { Itinerary } from "@boat-rental/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Choice, type ChoiceOption } from "../../../components/form/Choice";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { FoldedPick } from "./FoldedPick";
import { quoteOn, type Plan } from "./plan";

interface ItinerarySectionProps {
    itineraries: Itinerary[];
    plan: Plan;
    /** The one that the renter came with, which stays folded until it is changed. */
    wishedId: string | undefined;
    onPick: (itineraryId: string) => void;
}

export function ItinerarySection({ itineraries, plan, wishedId, onPick }: ItinerarySectionProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const [unfolded, setUnfolded] = useState(false);
    const { itinerary, date } = plan;
    const label = t("booking.itinerary");

    const optionOf = (one: Itinerary): ChoiceOption<string> => {
        const price = quoteOn(one, date);
        const facts = [format.hours(one.durationHours), ...one.stops].join(" · ");
        return {
            value: one.id,
            label: one.title,
            amount: price && format.money(price.totalCents, "short"),
            detail: price ? facts : t("booking.notOnDate", { date: format.date(date) }),
        };
    };

    return (
        <Section title={label}>
            {!unfolded && itinerary && itinerary.id === wishedId && itineraries.length > 1 ? (
                <FoldedPick what={label} title={itinerary.title} onChange={() => setUnfolded(true)} />
            ) : (
                <Choice
                    look="cards"
                    label={label}
                    hideLabel
                    value={itinerary?.id}
                    onChange={(id) => {
                        setUnfolded(true);
                        onPick(id);
                    }}
                    options={itineraries.map(optionOf)}
                />
            )}
        </Section>
    );
}
