import { useAskBankAgainMutation, useGetStaffBookingQuery } from "@boat-rental/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Notice } from "../../../components/Notice";
import { Panel } from "../../../components/Panel";
import { QueryView } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import { useFormat } from "../../../hooks/useFormat";
import type { RouteProps } from "../../../navigation/types";
import { Attempts, History, Party, Payout, Refunds } from "./BookingBooks";
import { BookingSummary } from "./BookingSummary";
import { Facts } from "./parts";

const SUMS = ["receivedCents", "returnedCents", "returningCents"] as const;

function AskBank({ id }: { id: string }): ReactElement {
    const { t } = useTranslation();
    const [ask, { data, error, isLoading }] = useAskBankAgainMutation();
    return (
        <>
            {data && (
                <Notice
                    tone={data.answered ? "paid" : "waiting"}
                    text={t(data.answered ? "staffBooking.bankAnswered" : "staffBooking.bankSilent")}
                    announce
                />
            )}
            <ErrorNotice error={error} />
            <Button
                kind="main"
                label={t("staffBooking.askBank")}
                loading={isLoading}
                onPress={() => void ask({ id })}
            />
        </>
    );
}

export function StaffBookingScreen({ route, navigation }: RouteProps<"StaffBooking">): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const query = useGetStaffBookingQuery({ id: route.params.bookingId });
    const shown = query.currentData;
    const footer = shown && !shown.isOwn && shown.payments.length > 0 && <AskBank id={shown.id} />;

    return (
        <Screen title={t("staffBooking.title")} footer={footer}>
            <QueryView query={query}>
                {(booking) => (
                    <>
                        {booking.isOwn && <Notice text={t("accountErrors.own_booking")} />}
                        <Panel>
                            <BookingSummary booking={booking} />
                            <Facts
                                lines={SUMS.map((sum) =>
                                    t(`staffBooking.${sum}`, { amount: format.money(booking.standing[sum]) })
                                )}
                            />
                        </Panel>
                        <Attempts booking={booking} />
                        <Refunds booking={booking} />
                        <Payout booking={booking} />
                        <Party booking={booking} side="renter" />
                        <Party booking={booking} side="owner" />
                        <History booking={booking} />
                        <Button
                            label={t("staffBooking.vesselBookings")}
                            onPress={() => navigation.navigate("VesselBookings", { vesselId: booking.vesselId })}
                        />
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
