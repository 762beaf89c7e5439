import { selectIsOffline, selectIsSignedIn, useAppSelector } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "./Notice";

export function OfflineBanner(): ReactElement | null {
    const { t } = useTranslation();
    // Signed out, nothing saved is on show, and each form says why it could not be sent.
    if (!useAppSelector((state) => selectIsSignedIn(state) && selectIsOffline(state))) return null;
    return <Notice tone="waiting" icon="wifi-off" text={t("common.offline")} announce style={{ borderRadius: 0 }} />;
}
