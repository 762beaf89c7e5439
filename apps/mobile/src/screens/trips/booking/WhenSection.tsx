import { useState, type ReactElement, type ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FreeDatesCalendar } from "../../../components/calendar/FreeDatesCalendar";
import { openTimesOn } from "../../../components/calendar/open-times";
import { Choice } from "../../../components/form/Choice";
import { FieldMessage } from "../../../components/form/FieldMessage";
import { useField } from "../../../components/form/useField";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { useServerNow } from "../../../hooks/useServerNow";
import { returnTime } from "../progress";
import { FoldedPick } from "./FoldedPick";
import type { Picks, Plan } from "./useBookingForm";

interface WhenSectionProps {
    vesselId: string;
    form: UseFormReturn<Picks>;
    plan: Plan;
    children: ReactNode;
}

/** The date and start time. A date that came with the renter stays folded, until it is changed or refused. */
export function WhenSection({ vesselId, form, plan, children }: WhenSectionProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useServerNow();
    const { itinerary, date, startTime, openTimes } = plan;
    const { field, error } = useField({ control: form.control, name: "date" });
    const [unfolded, setUnfolded] = useState(!date);
    if (error && !unfolded) setUnfolded(true);

    return (
        <Section title={t("booking.date")}>
            <FieldMessage error={error} />
            {children}
            {unfolded ? (
                <FreeDatesCalendar
                    vesselId={vesselId}
                    value={date}
                    onChange={field.onChange}
                    accepts={(day) => openTimesOn(itinerary, day, now).length > 0}
                />
            ) : (
                <FoldedPick
                    what={t("booking.date")}
                    title={format.date(date, "long")}
                    onChange={() => setUnfolded(true)}
                />
            )}
            <Choice
                label={t("booking.startTime")}
                hint={date && t("booking.timesHint", { end: returnTime(date, startTime, itinerary.durationHours) })}
                value={startTime}
                onChange={(time) => form.setValue("startTime", time, { shouldValidate: true })}
                options={itinerary.startTimes.map((time) => ({
                    value: time,
                    label: time,
                    disabled: !openTimes.includes(time),
                }))}
            />
        </Section>
    );
}
