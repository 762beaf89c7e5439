import { useDeleteMeMutation, useGetDeletionWaitQuery, useGetMeQuery } from "@boat-rental/api";
import { selectUser, signedOut, useAppDispatch, useAppSelector } from "@boat-rental/redux";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { InfoRow } from "../../components/InfoRow";
import { Notice } from "../../components/Notice";
import { QueryView } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { useNotify } from "../../components/SnackbarHost";

const WAITS = ["trips", "vesselBookings", "refunds", "payouts"] as const;

export function DeleteDataScreen(): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const notify = useNotify();
    const me = useGetMeQuery();
    const wait = useGetDeletionWaitQuery();
    const [deleteMe, { data: answer, error, isLoading }] = useDeleteMeMutation();
    const [confirming, setConfirming] = useState(false);
    const user = useAppSelector(selectUser);
    const requested = Boolean(answer ?? user?.deletionRequestedAt);
    const waits = WAITS.map((name) => ({ name, count: wait.data?.[name] ?? 0 })).filter(({ count }) => count > 0);

    const confirm = async (): Promise<void> => {
        const { data } = await deleteMe();
        if (!data) return;
        setConfirming(false);
        if (data.deleted) {
            notify(t("deletion.done"));
            dispatch(signedOut());
        } else {
            await Promise.all([me.refetch(), wait.refetch()]);
        }
    };

    const footer = wait.data && !requested && (
        <Button kind="danger" label={t("deletion.title")} onPress={() => setConfirming(true)} />
    );
    return (
        <Screen title={t("deletion.title")} footer={footer}>
            <QueryView query={wait}>
                {() => (
                    <>
                        {requested && <Notice tone="waiting" text={t("deletion.requested")} announce />}
                        {waits.length > 0 && (
                            <Section title={t("deletion.waitsFor")}>
                                {waits.map(({ name, count }) => (
                                    <InfoRow key={name} icon="clock-outline" title={t(`deletion.${name}`, { count })} />
                                ))}
                            </Section>
                        )}
                        {(["removed", "kept"] as const).map((part) => (
                            <Section key={part} title={t(`deletion.${part}.title`)}>
                                <Text variant="bodyLarge">{t(`deletion.${part}.text`)}</Text>
                            </Section>
                        ))}
                    </>
                )}
            </QueryView>
            <ConfirmDialog
                visible={confirming}
                destructive
                title={t("deletion.confirmTitle")}
                text={t(waits.length > 0 ? "deletion.confirmLater" : "deletion.confirmNow")}
                confirmLabel={t("deletion.confirm")}
                loading={isLoading}
                error={error}
                onConfirm={() => void confirm()}
                onDismiss={() => setConfirming(false)}
            />
        </Screen>
    );
}
