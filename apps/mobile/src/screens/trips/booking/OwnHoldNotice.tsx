import { useTripPagesInfiniteQuery } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { useFormat } from "../../../hooks/useFormat";

/** After a lost answer or a reload, the date looks taken when it is the renter who holds it. */
export function OwnHoldNotice({ vesselId }: { vesselId: string }): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const held = useTripPagesInfiniteQuery("pending").data?.pages[0]?.items.find((trip) => trip.vesselId === vesselId);
    if (!held) return null;

    return (
        <Notice text={t("booking.ownHold", { date: format.date(held.date) })}>
            <Button
                label={t("booking.openHold")}
                onPress={() => navigation.navigate("BookingDetail", { bookingId: held.id })}
            />
        </Notice>
    );
}
