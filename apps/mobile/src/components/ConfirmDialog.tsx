import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Button } from "./Button";
import { ErrorNotice } from "./ErrorNotice";
import { Sheet } from "./Sheet";

interface ConfirmDialogProps {
    visible: boolean;
    title: string;
    text?: string;
    confirmLabel: string;
    dismissLabel?: string;
    destructive?: boolean;
    loading?: boolean;
    error?: unknown;
    onConfirm: () => void;
    onDismiss: () => void;
    children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps): ReactElement {
    const { t } = useTranslation();
    const buttons = (
        <>
            <ErrorNotice error={props.error} />
            <Button
                kind={props.destructive ? "danger" : "main"}
                label={props.confirmLabel}
                loading={props.loading}
                onPress={props.onConfirm}
            />
            <Button kind="text" label={props.dismissLabel ?? t("common.notNow")} onPress={props.onDismiss} />
        </>
    );
    return (
        <Sheet visible={props.visible} title={props.title} onDismiss={props.onDismiss} footer={buttons}>
            {props.text ? <Text variant="bodyLarge">{props.text}</Text> : null}
            {props.children}
        </Sheet>
    );
}
