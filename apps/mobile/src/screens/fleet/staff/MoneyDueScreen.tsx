import { useMarkPayoutPaidMutation, useMarkRefundPaidMutation, type MoneyDue } from "@boat-rental/api";
import { formatCpf, MAX_NAME_LENGTH } from "@boat-rental/core";
import { fleetApi } from "@boat-rental/redux";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { Notice } from "../../../components/Notice";
import { PagedList } from "../../../components/PagedList";
import { Panel } from "../../../components/Panel";
import { Screen } from "../../../components/Screen";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import { TripAmount } from "../TripAmount";
import { TextDialog } from "./TextDialog";

function Recipient({ owed }: { owed: MoneyDue }): ReactElement {
    const { t } = useTranslation();
    if (owed.kind === "refund") {
        return (
            <Text selectable variant="bodyMedium">
                {t(`moneyDue.returnTo.${owed.method}`, { reference: owed.paymentReference })}
            </Text>
        );
    }

    const { ownerName, ownerCpf, bankDetails } = owed;
    const lines = [
        t("moneyDue.owner", { name: ownerName, cpf: formatCpf(ownerCpf ?? "") }),
        bankDetails && t("moneyDue.account", bankDetails),
        bankDetails?.pixKey && t("moneyDue.pixKey", { pixKey: bankDetails.pixKey }),
    ];
    return (
        <>
            <Text selectable variant="bodyMedium">
                {lines.filter(Boolean).join("\n")}
            </Text>
            {!bankDetails && <Notice tone="waiting" text={t("moneyDue.noBankDetails")} />}
        </>
    );
}

export function MoneyDueScreen(): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const query = fleetApi.useMoneyDuePagesInfiniteQuery();
    const [markPayout] = useMarkPayoutPaidMutation();
    const [markRefund] = useMarkRefundPaidMutation();
    const [paying, setPaying] = useState<MoneyDue | null>(null);

    return (
        <Screen title={t("moneyDue.title")} layout="fixed">
            <PagedList query={query} empty={<EmptyState icon="cash-check" title={t("moneyDue.empty")} />}>
                {(owed: MoneyDue) => (
                    <Panel>
                        <TripAmount owed={owed}>
                            <StatusLabel
                                tone="info"
                                icon={owed.kind === "refund" ? "cash-refund" : "bank-outline"}
                                label={t(`moneyDue.${owed.kind}`)}
                            />
                        </TripAmount>
                        <Recipient owed={owed} />
                        <Button label={t("moneyDue.markPaid")} onPress={() => setPaying(owed)} />
                    </Panel>
                )}
            </PagedList>
            {paying && (
                <TextDialog
                    title={t("moneyDue.markPaid")}
                    text={t("moneyDue.markPaidText", {
                        amount: format.money(paying.amountCents),
                        vessel: paying.vesselName,
                    })}
                    label={t("moneyDue.reference")}
                    maxLength={MAX_NAME_LENGTH}
                    send={(reference) =>
                        (paying.kind === "payout" ? markPayout : markRefund)({
                            id: paying.id,
                            body: { reference },
                        }).unwrap()
                    }
                    onClose={() => setPaying(null)}
                />
            )}
        </Screen>
    );
}
