import type { VesselDraft } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { useFormat } from "../../../hooks/useFormat";
import { stepOf, STEPS } from "./steps";

/** Says what became of a draft whose vessel was saved after it began. */
export function OvertakenNotice({ draft: { clashes, isTouched } }: { draft: VesselDraft }): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    if (!clashes) return null;
    if (!isTouched) return <Notice announce tone="paid" text={t("wizard.saved")} />;

    const parts = STEPS.filter((step) => clashes.some((field) => stepOf(field) === step));
    const names = format.list(parts.map(({ name }) => t(`wizard.${name}.title`)));
    return (
        <Notice
            announce
            tone="waiting"
            icon="sync-alert"
            title={t("wizard.overtaken.title")}
            text={parts.length > 0 ? t("wizard.overtaken.clash", { parts: names }) : t("wizard.overtaken.merged")}
        />
    );
}
