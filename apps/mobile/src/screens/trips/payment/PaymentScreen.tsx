import type { Booking } from "@boat-rental/api";
import { selectIsOffline, useAppSelector } from "@boat-rental/redux";
import { useEffect, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, View } from "react-native";
import { Divider, Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { Panel } from "../../../components/Panel";
import { QuietText } from "../../../components/QuietText";
import { Screen } from "../../../components/Screen";
import { useFormat } from "../../../hooks/useFormat";
import type { RouteProps } from "../../../navigation/types";
import { tabular } from "../../../theme";
import { TripSummary } from "../parts/BoatSummary";
import { HoldCountdown } from "../parts/HoldCountdown";
import { TripLoader } from "../parts/TripLoader";
import { amountLeft, attemptState, openShares } from "../progress";
import { useReturnToTrip } from "../useReturnToTrip";
import { useTakesPayments } from "../useTrip";
import { useTripWords } from "../useTripWords";
import { closePaymentPage, openPaymentPage } from "./payment-page";
import { WaysToPay } from "./WaysToPay";

const POLL_MS = 3000;
const ACTIONS = {
    none: "checkout.pay",
    waiting: "checkout.resume",
    processing: "checkout.resume",
    failed: "common.retry",
} as const;

function Checkout({ booking, shareId }: { booking: Booking; shareId: string | undefined }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { payer } = useTripWords();
    const offline = useAppSelector(selectIsOffline);
    const takesPayments = useTakesPayments(booking);
    const [cannotOpen, setCannotOpen] = useState(false);

    const share = booking.shares.find(({ id }) => id === shareId);
    const amountCents = share?.amountCents ?? amountLeft(booking);
    const isRest = !share && booking.shares.length > 0;
    const attempt = attemptState(booking.payments, share?.id ?? null);
    const settled = booking.status !== "pending_payment" || (share !== undefined && share.status !== "open");

    useReturnToTrip(booking.id, settled);
    useEffect(() => {
        if (settled) closePaymentPage();
    }, [settled]);
    // The page's link back to the app arrives while the page is still in front.
    useEffect(() => {
        const links = Linking.addEventListener("url", closePaymentPage);
        return () => links.remove();
    }, []);

    const open = (): void => {
        setCannotOpen(false);
        openPaymentPage(share?.linkUrl ?? booking.paymentUrl).catch(() => setCannotOpen(true));
    };
    const footer = (
        <>
            {cannotOpen && <Notice tone="error" text={t("checkout.cannotOpen")} />}
            {attempt !== "none" && (
                <Notice announce tone={attempt === "failed" ? "error" : "info"} text={t(`checkout.${attempt}`)} />
            )}
            <Button
                kind="main"
                icon="lock-outline"
                label={t(ACTIONS[attempt])}
                disabled={!takesPayments || offline}
                onPress={open}
            />
        </>
    );
    const ownAmount = share ? "checkout.mine" : "checkout.whole";

    return (
        <Screen title={t("checkout.title")} footer={footer}>
            <TripSummary booking={booking} />
            <Panel>
                <View>
                    <QuietText>{t(isRest ? "checkout.rest" : ownAmount)}</QuietText>
                    <Text variant="headlineLarge" style={tabular}>
                        {format.money(amountCents)}
                    </Text>
                </View>
                {isRest && (
                    <QuietText>
                        {t("checkout.restCovers", {
                            names: format.list(openShares(booking).map(({ id }) => payer(booking, id))),
                        })}
                    </QuietText>
                )}
                <Divider />
                <WaysToPay booking={booking} amountCents={amountCents} />
            </Panel>
            <HoldCountdown holdUntil={booking.holdUntil} />
            <QuietText>{t("checkout.how")}</QuietText>
        </Screen>
    );
}

/** Opens the hosted page, then waits for the server's word: the page itself never settles anything. */
export function PaymentScreen({ route: { params } }: RouteProps<"Payment">): ReactElement {
    const { t } = useTranslation();
    return (
        <TripLoader bookingId={params.bookingId} title={t("checkout.title")} pollMs={POLL_MS}>
            {(booking) => <Checkout booking={booking} shareId={params.shareId} />}
        </TripLoader>
    );
}
