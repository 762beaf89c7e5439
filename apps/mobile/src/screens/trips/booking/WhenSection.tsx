import type { Vessel } from "@boat-rental/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FreeDatesCalendar } from "../../../components/calendar/FreeDatesCalendar";
import { Choice } from "../../../components/form/Choice";
import { Section } from "../../../components/Section";
import { useBothClocks } from "../../../hooks/useBothClocks";
import { useFormat } from "../../../hooks/useFormat";
import { returnTime } from "../progress";
import { FoldedPick } from "./FoldedPick";
import type { Picks, Plan } from "./plan";

interface WhenSectionProps {
    vessel: Vessel;
    plan: Plan;
    /** The date cannot be booked. */
    needsDate: boolean;
    onPick: (edit: Partial<Picks>) => void;
}

/** The date and start time. A date that came with the renter stays folded, until it is changed or refused. */
export function WhenSection({ vessel, plan, needsDate, onPick }: WhenSectionProps): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    const bothClocks = useBothClocks(vessel.marina);
    const { itinerary, date, startTime, openTimes } = plan;
    const [unfolded, setUnfolded] = useState(!date);
    if (needsDate && !unfolded) setUnfolded(true);
    if (!itinerary) return null;

    const isTimed = openTimes.includes(startTime);
    const clocks = isTimed && bothClocks(startTime);
    const hint = [
        clocks ? `${clocks}.` : t("booking.inBrasilia"),
        isTimed && date && t("booking.backAt", { end: returnTime(date, startTime, itinerary.durationHours) }),
    ];

    return (
        <Section title={t("booking.date")}>
            {unfolded ? (
                <FreeDatesCalendar
                    vesselId={vessel.id}
                    value={date}
                    onChange={(day) => onPick({ date: day })}
                    itinerary={itinerary}
                    // The reason for a refusal is beside Book.
                    message={false}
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
                hint={hint.filter(Boolean).join(" ")}
                value={isTimed ? startTime : null}
                onChange={(time) => onPick({ startTime: time })}
                options={itinerary.startTimes.map((time) => ({
                    value: time,
                    label: time,
                    disabled: !openTimes.includes(time),
                }))}
            />
        </Section>
    );
}
