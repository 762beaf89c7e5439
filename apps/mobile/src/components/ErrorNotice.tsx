import { mayPass } from "@boat-rental/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useErrorText } from "../hooks/useErrorText";
import { Button } from "./Button";
import { Notice } from "./Notice";

interface ErrorNoticeProps {
    /** A failed call's error. Nothing shows without one. */
    error: unknown;
    /** Offered only when asking again could help. */
    onRetry?: () => void;
}

export function ErrorNotice({ error, onRetry }: ErrorNoticeProps): ReactElement | null {
    const { t } = useTranslation();
    const errorText = useErrorText();
    if (!error) return null;

    return (
        <Notice tone="error" text={errorText(error)}>
            {onRetry && mayPass(error) && <Button label={t("common.retry")} icon="refresh" onPress={onRetry} />}
        </Notice>
    );
}
