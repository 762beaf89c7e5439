import { selectIsOffline, useAppSelector } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "./Notice";

export function OfflineBanner(): ReactElement | null {
    const { t } = useTranslation();
    if (!useAppSelector(selectIsOffline)) return null;
    return <Notice tone="waiting" icon="wifi-off" text={t("common.offline")} announce style={{ borderRadius: 0 }} />;
}
