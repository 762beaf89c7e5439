import type { Payout } from "@boat-rental/api";
import type { PayoutStatus } from "@boat-rental/core";
import { fleetApi } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { PagedList } from "../../../components/PagedList";
import { Panel } from "../../../components/Panel";
import { Screen } from "../../../components/Screen";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import type { RouteProps } from "../../../navigation/types";
import type { Tone } from "../../../theme";
import { lines } from "../lines";
import { TripAmount } from "../TripAmount";

const TONES: Record<PayoutStatus, Tone> = { due: "waiting", paid: "paid", void: "neutral" };

function PayoutRow({ payout }: { payout: Payout }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { status, paidAt, reference } = payout;
    const origin = t(`payouts.origin.${payout.origin}`, {
        itinerary: payout.itineraryTitle,
        price: format.money(payout.priceCents),
        total: format.money(payout.totalCents),
        refund: format.money(payout.refundCents),
    });

    return (
        <Panel>
            <TripAmount owed={payout}>
                <StatusLabel tone={TONES[status]} label={t(`payouts.status.${status}`)} />
            </TripAmount>
            <Text selectable variant="bodyMedium">
                {lines(
                    origin,
                    payout.reversedCents > 0 && t("payouts.reversed", { reversed: format.money(payout.reversedCents) }),
                    paidAt && t("payouts.paidAt", { when: format.instant(paidAt), reference })
                )}
            </Text>
        </Panel>
    );
}

export function MyPayoutsScreen({ navigation }: RouteProps<"MyPayouts">): ReactElement {
    const { t } = useTranslation();
    const query = fleetApi.useMyPayoutPagesInfiniteQuery();

    return (
        <Screen
            title={t("payouts.title")}
            layout="fixed"
            footer={
                <Button
                    icon="bank-outline"
                    label={t("payouts.bankDetails")}
                    onPress={() => navigation.navigate("BankDetails")}
                />
            }
        >
            <PagedList
                query={query}
                empty={<EmptyState icon="cash" title={t("payouts.empty")} text={t("payouts.emptyText")} />}
            >
                {(payout: Payout) => <PayoutRow payout={payout} />}
            </PagedList>
        </Screen>
    );
}
