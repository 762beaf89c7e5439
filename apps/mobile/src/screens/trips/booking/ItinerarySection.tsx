import type { Itinerary } from "@boat-rental/api";
import { useState, type ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Choice } from "../../../components/form/Choice";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { FoldedPick } from "./FoldedPick";
import type { Picks, Plan } from "./useBookingForm";

interface ItinerarySectionProps {
    itineraries: Itinerary[];
    form: UseFormReturn<Picks>;
    plan: Plan;
}

export function ItinerarySection({ itineraries, form, plan: { itinerary } }: ItinerarySectionProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const [foldedId, setFoldedId] = useState(form.getValues("itineraryId"));
    const label = t("booking.itinerary");

    return (
        <Section title={label}>
            {foldedId === itinerary.id && itineraries.length > 1 ? (
                <FoldedPick what={label} title={itinerary.title} onChange={() => setFoldedId("")} />
            ) : (
                <Choice
                    look="cards"
                    label={label}
                    hideLabel
                    value={itinerary.id}
                    onChange={(id) => form.setValue("itineraryId", id, { shouldValidate: true })}
                    options={itineraries.map(({ id, title, totalCents, durationHours, stops }) => ({
                        value: id,
                        label: title,
                        amount: format.money(totalCents, "short"),
                        detail: [format.hours(durationHours), ...stops].join(" · "),
                    }))}
                />
            )}
        </Section>
    );
}
