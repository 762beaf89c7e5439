import { useState, type ReactElement, type ReactNode } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { FreeDatesCalendar } from "../../../components/calendar/FreeDatesCalendar";
import { openTimesOn } from "../../../components/calendar/open-times";
import { Choice } from "../../../components/form/Choice";
import { FieldMessage } from "../../../components/form/FieldMessage";
import { useField } from "../../../components/form/useField";
import { Panel } from "../../../components/Panel";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { useServerNow } from "../../../hooks/useServerNow";
import { radius, space } from "../../../theme";
import { returnTime } from "../progress";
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
                <Panel style={styles.folded}>
                    <Text variant="titleMedium" style={styles.date}>
                        {format.date(date, "long")}
                    </Text>
                    <Button kind="text" label={t("booking.otherDate")} onPress={() => setUnfolded(true)} />
                </Panel>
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

const styles = StyleSheet.create({
    folded: {
        flexDirection: "row",
        alignItems: "center",
        gap: 0,
        paddingVertical: space.sm,
        paddingEnd: 0,
        borderRadius: radius.control,
    },
    date: { flex: 1 },
});
