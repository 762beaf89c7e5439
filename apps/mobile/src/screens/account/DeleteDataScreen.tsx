import {
    useGetDeletionWaitQuery,
    useGetMeQuery,
    useRequestDeletionMutation,
    useWithdrawDeletionMutation,
} from "@boat-rental/api";
import { accountDeleted, selectUser, useAppDispatch, useAppSelector } from "@boat-rental/redux";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Button } from "../../components/Button";
import { ConfirmDialog } from "../../components/ConfirmDialog";
import { ErrorNotice } from "../../components/ErrorNotice";
import { InfoRow } from "../../components/InfoRow";
import { Notice } from "../../components/Notice";
import { QueryView } from "../../components/QueryView";
import { Screen } from "../../components/Screen";
import { Section } from "../../components/Section";
import { NO_PROOF, ProofFields, useGuardedSubmit } from "./ProofFields";
import { useBackToProfile } from "./useBackToProfile";

const WAITS = ["trips", "vesselBookings", "refunds", "payouts"] as const;

function DeletionDialog({ willWait, onClose }: { willWait: boolean; onClose: () => void }): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const [requestDeletion] = useRequestDeletionMutation();
    const form = useForm({ defaultValues: NO_PROOF });
    const submission = useGuardedSubmit(form, async (body) => {
        const { deleted } = await requestDeletion({ body }).unwrap();
        if (deleted) dispatch(accountDeleted());
        else onClose();
    });

    return (
        <ConfirmDialog
            visible
            destructive
            title={t("deletion.confirmTitle")}
            text={t(willWait ? "deletion.confirmLater" : "deletion.confirmNow")}
            confirmLabel={t("deletion.confirm")}
            loading={submission.submitting}
            error={submission.error}
            onConfirm={submission.submit}
            onDismiss={onClose}
        >
            <ProofFields control={form.control} submission={submission} />
        </ConfirmDialog>
    );
}

function WithdrawButton(): ReactElement {
    const { t } = useTranslation();
    const backToProfile = useBackToProfile();
    const [withdraw, { error, isLoading }] = useWithdrawDeletionMutation();
    const keepAccount = (): void => void withdraw().then(({ data }) => data && backToProfile(t("deletion.withdrawn")));
    return (
        <>
            <ErrorNotice error={error} />
            <Button kind="main" label={t("deletion.withdraw")} loading={isLoading} onPress={keepAccount} />
        </>
    );
}

export function DeleteDataScreen(): ReactElement {
    const { t } = useTranslation();
    useGetMeQuery();
    const wait = useGetDeletionWaitQuery();
    const [confirming, setConfirming] = useState(false);
    const requested = Boolean(useAppSelector(selectUser)?.deletionRequestedAt);
    const waits = WAITS.map((name) => ({ name, count: wait.data?.[name] ?? 0 })).filter(({ count }) => count > 0);

    const footer = requested ? (
        <WithdrawButton />
    ) : (
        wait.data && <Button kind="danger" label={t("deletion.title")} onPress={() => setConfirming(true)} />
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
            {confirming && <DeletionDialog willWait={waits.length > 0} onClose={() => setConfirming(false)} />}
        </Screen>
    );
}
