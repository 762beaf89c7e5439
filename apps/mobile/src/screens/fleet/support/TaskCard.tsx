import { useConfirmStatementMutation, useNoteReversalMutation, type MoneyDue, type StaffTask } from "@boat-rental/api";
import { formatCpf } from "@boat-rental/core";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ErrorNotice } from "../../../components/ErrorNotice";
import type { IconName } from "../../../components/Icon";
import { Notice } from "../../../components/Notice";
import { Panel } from "../../../components/Panel";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import type { Tone } from "../../../theme";
import { layout } from "../layout";
import { TripAmount } from "../TripAmount";
import { Facts } from "./parts";

const LOOKS: Record<StaffTask["kind"], { tone: Tone; icon: IconName }> = {
    payout: { tone: "info", icon: "bank-outline" },
    refund: { tone: "info", icon: "cash-refund" },
    stuck_refund: { tone: "waiting", icon: "timer-sand" },
    reversal: { tone: "error", icon: "cash-remove" },
    stranded_trip: { tone: "error", icon: "alert-circle-outline" },
    review: { tone: "waiting", icon: "clipboard-check-outline" },
};

function TaskFacts({ task }: { task: StaffTask }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const since = t("staffTasks.since", { when: format.instant(task.since) });
    if (task.kind === "review") return <Facts lines={[since]} />;
    if (task.kind === "stranded_trip") return <Facts lines={[t("staffTasks.stranded"), since]} />;

    if (task.kind === "payout") {
        const { ownerName, ownerCpf } = task;
        // Nobody is shown where to send money that must not be sent yet.
        const account = task.obstacle ? null : task.bankDetails;
        return (
            <Facts
                lines={[
                    t("staffTasks.owner", { name: ownerName, cpf: formatCpf(ownerCpf ?? "") }),
                    account && t("staffTasks.account", account),
                    account?.pixKey && t("staffTasks.pixKey", { pixKey: account.pixKey }),
                ]}
            />
        );
    }
    const reference = task.paymentReference;
    return (
        <Facts
            lines={[
                t(task.kind === "refund" ? `staffTasks.returnTo.${task.method}` : `staffTasks.about.${task.kind}`, {
                    reference,
                }),
                task.lastWord && t("staffBooking.lastWord", { words: task.lastWord }),
                since,
            ]}
        />
    );
}

function StatementCheck({ bookingId }: { bookingId: string }): ReactElement {
    const { t } = useTranslation();
    const [asking, setAsking] = useState(false);
    const [confirm, { error, isLoading }] = useConfirmStatementMutation();
    return (
        <Notice tone="waiting" text={t("staffTasks.obstacle.check_statement")}>
            <Button label={t("staffTasks.statement.action")} onPress={() => setAsking(true)} />
            <ConfirmDialog
                visible={asking}
                title={t("staffTasks.statement.title")}
                text={t("staffTasks.statement.text")}
                confirmLabel={t("staffTasks.statement.confirm")}
                loading={isLoading}
                error={error}
                onConfirm={() => void confirm({ id: bookingId }).then(({ data }) => data && setAsking(false))}
                onDismiss={() => setAsking(false)}
            />
        </Notice>
    );
}

function NoteReversal({ id }: { id: string }): ReactElement {
    const { t } = useTranslation();
    const [note, { error, isLoading }] = useNoteReversalMutation();
    return (
        <>
            <ErrorNotice error={error} />
            <Button label={t("staffTasks.noted")} loading={isLoading} onPress={() => void note({ id })} />
        </>
    );
}

interface TaskCardProps {
    task: StaffTask;
    onPaid: (task: MoneyDue) => void;
    /** Reads the list again, and with it the bank. */
    onRetry: () => void;
    retrying: boolean;
}

function TaskAction({ task, onPaid, onRetry, retrying }: TaskCardProps): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { vesselId } = task;
    if (task.obstacle === "own") return <Notice text={t("accountErrors.own_booking")} />;
    if (task.obstacle === "unread") {
        return (
            <Notice tone="waiting" text={t("staffTasks.obstacle.unread")}>
                <Button icon="refresh" label={t("staffBooking.askBank")} loading={retrying} onPress={onRetry} />
            </Notice>
        );
    }

    switch (task.kind) {
        case "payout":
        case "refund":
            if (task.obstacle) return <StatementCheck bookingId={task.bookingId} />;
            return (
                <>
                    {task.kind === "payout" && !task.bankDetails && (
                        <Notice tone="waiting" text={t("staffTasks.noBankDetails")} />
                    )}
                    <Button label={t("staffTasks.markPaid")} onPress={() => onPaid(task)} />
                </>
            );
        case "reversal":
            return <NoteReversal id={task.id} />;
        case "stranded_trip":
            return (
                <Button
                    label={t("staffTasks.settle")}
                    onPress={() => navigation.navigate("VesselBookings", { vesselId })}
                />
            );
        case "review":
            return (
                <Button
                    label={t("staffTasks.review")}
                    onPress={() => navigation.navigate("VesselReview", { vesselId })}
                />
            );
        case "stuck_refund":
            return null;
    }
}

export function TaskCard(props: TaskCardProps): ReactElement {
    const { task } = props;
    const { t } = useTranslation();
    const navigation = useNavigation();
    const label = <StatusLabel {...LOOKS[task.kind]} label={t(`staffTasks.kind.${task.kind}`)} />;
    return (
        <Panel>
            {task.kind === "review" ? (
                <View style={layout.spread}>
                    <Text variant="titleLarge">{task.vesselName}</Text>
                    {label}
                </View>
            ) : (
                <TripAmount owed={task}>{label}</TripAmount>
            )}
            <TaskFacts task={task} />
            {/* The list recycles its cards, and an action's state must not pass to another task. */}
            <TaskAction key={task.id} {...props} />
            {task.kind !== "review" && (
                <Button
                    kind="text"
                    label={t("staffTasks.openBooking", { code: task.code })}
                    onPress={() => navigation.navigate("StaffBooking", { bookingId: task.bookingId })}
                />
            )}
        </Panel>
    );
}
