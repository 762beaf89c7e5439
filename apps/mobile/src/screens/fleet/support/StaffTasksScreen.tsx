import {
    useMarkPayoutPaidMutation,
    useMarkRefundPaidMutation,
    type MoneyDue,
    type PaidPayout,
    type StaffTask,
} from "@boat-rental/api";
import { MAX_NAME_LENGTH } from "@boat-rental/core";
import { fleetApi } from "@boat-rental/redux";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components/EmptyState";
import { Choice } from "../../../components/form/Choice";
import { PagedList } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import { TextDialog } from "../staff/TextDialog";
import { TripAmount } from "../TripAmount";
import { Facts, LinkCard } from "./parts";
import { TaskCard } from "./TaskCard";

const VIEWS = ["all", "payouts", "refunds", "vessels", "paid"] as const;
type View = (typeof VIEWS)[number];

function TransferDialog({ task, onClose }: { task: MoneyDue; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const [markPayout] = useMarkPayoutPaidMutation();
    const [markRefund] = useMarkRefundPaidMutation();
    const mark = task.kind === "payout" ? markPayout : markRefund;
    return (
        <TextDialog
            title={t("staffTasks.markPaid")}
            text={t("staffTasks.markPaidText", { amount: format.money(task.amountCents), vessel: task.vesselName })}
            label={t("staffTasks.reference")}
            maxLength={MAX_NAME_LENGTH}
            send={(reference) => mark({ id: task.id, body: { reference, expectedCents: task.amountCents } }).unwrap()}
            onClose={onClose}
        />
    );
}

function OpenTasks({ topic, header }: { topic: Exclude<View, "paid">; header: ReactElement }): ReactElement {
    const { t } = useTranslation();
    const query = fleetApi.useStaffTaskPagesInfiniteQuery({ topic });
    const [paying, setPaying] = useState<MoneyDue | null>(null);
    return (
        <>
            <PagedList
                query={query}
                header={header}
                empty={<EmptyState icon="check-all" title={t("staffTasks.empty")} />}
            >
                {(task: StaffTask) => (
                    <TaskCard task={task} onPaid={setPaying} onRetry={query.refetch} retrying={query.isFetching} />
                )}
            </PagedList>
            {paying && <TransferDialog task={paying} onClose={() => setPaying(null)} />}
        </>
    );
}

function PaidPayouts({ header }: { header: ReactElement }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const query = fleetApi.usePaidPayoutPagesInfiniteQuery();
    return (
        <PagedList
            query={query}
            header={header}
            empty={<EmptyState icon="bank-outline" title={t("staffTasks.nonePaid")} />}
        >
            {(payout: PaidPayout) => (
                <LinkCard onPress={() => navigation.navigate("StaffBooking", { bookingId: payout.id })}>
                    <TripAmount owed={payout}>
                        <StatusLabel tone="paid" label={t("staffBooking.payoutStatus.paid")} />
                    </TripAmount>
                    <Facts
                        lines={[
                            `${payout.ownerName} · ${format.instant(payout.paidAt)}`,
                            payout.reference && t("staffBooking.reference", { reference: payout.reference }),
                        ]}
                    />
                </LinkCard>
            )}
        </PagedList>
    );
}

export function StaffTasksScreen(): ReactElement {
    const { t } = useTranslation();
    const [view, setView] = useState<View>("all");
    const options = VIEWS.map((value) => ({ value, label: t(`staffTasks.view.${value}`) }));
    const header = <Choice hideLabel label={t("staffTasks.show")} options={options} value={view} onChange={setView} />;
    return (
        <Screen title={t("staffTasks.title")} layout="fixed">
            {view === "paid" ? <PaidPayouts header={header} /> : <OpenTasks topic={view} header={header} />}
        </Screen>
    );
}
