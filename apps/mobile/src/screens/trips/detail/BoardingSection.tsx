import type { Booking } from "@boat-rental/api";
import { formatMobile } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ContactButtons } from "../../../components/ContactButtons";
import { InfoRow } from "../../../components/InfoRow";
import { MarinaMap } from "../../../components/map/MarinaMap";
import { Section } from "../../../components/Section";
import { useHandOver } from "../../../hooks/useHandOver";

/** All that the group needs at the pier. */
export function BoardingSection({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const open = useHandOver(t("checkout.cannotOpen"));
    const { contact, calendarUrl, code, vesselName } = booking;
    const isPending = booking.status === "pending_payment";

    return (
        <Section title={t("trip.meetingPoint")}>
            <InfoRow
                icon="ship-wheel"
                title={t("trip.skipper", { name: booking.skipperName })}
                detail={
                    contact?.phone
                        ? t("trip.boatPhone", { phone: formatMobile(contact.phone) })
                        : t(isPending ? "trip.contactLater" : "trip.skipperDetail")
                }
            />
            {contact?.phone ? (
                <ContactButtons phone={contact.phone} message={t("trip.greeting", { code, boat: vesselName })} />
            ) : null}
            {contact?.boardingNote ? (
                <InfoRow icon="sign-direction" title={t("trip.boardingNote")} detail={contact.boardingNote} />
            ) : null}
            <MarinaMap marina={booking.marina} />
            {calendarUrl && (
                <Button
                    icon="calendar-plus"
                    label={t("trip.addToCalendar")}
                    // The system's browser hands the file to the calendar, which the in-app one may not.
                    onPress={() => open(calendarUrl)}
                />
            )}
        </Section>
    );
}
