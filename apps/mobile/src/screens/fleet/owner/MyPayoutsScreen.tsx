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
import { TripAmount } from "../TripAmount";

const TONES: Record<PayoutStatus, Tone> = { due: "waiting", paid: "paid", void: "neutral" };

export function MyPayoutsScreen({ navigation }: RouteProps<"MyPayouts">): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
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
                {({ status, paidAt, reference, ...owed }: Payout) => (
                    <Panel>
                        <TripAmount owed={owed}>
                            <StatusLabel tone={TONES[status]} label={t(`payouts.status.${status}`)} />
                        </TripAmount>
                        {paidAt && (
                            <Text selectable variant="bodyMedium">
                                {t("payouts.paidAt", { when: format.instant(paidAt), reference })}
                            </Text>
                        )}
                    </Panel>
                )}
            </PagedList>
        </Screen>
    );
}
