import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "../../../components/Notice";
import { useFormat } from "../../../hooks/useFormat";
import { numberedNames, type Roster } from "./roster";

/** Whoever is aboard without a share goes free. */
export function GuestsNotice({ roster: { partySize, labels } }: { roster: Roster }): ReactElement {
    const { t } = useTranslation();
    const count = partySize - labels.length;
    const text = count > 0 ? t("roster.guests", { count, partySize, payers: labels.length }) : t("roster.guestHint");
    return <Notice tone={count > 0 ? "paid" : "info"} icon="gift-outline" text={text} />;
}

export function NamesakesNotice({ labels }: { labels: string[] }): ReactElement | null {
    const { t } = useTranslation();
    const { list } = useFormat();
    const names = numberedNames(labels);
    if (names.length === 0) return null;
    const text = t("roster.namesakes", { count: names.length, names: list(names) });
    return <Notice announce tone="waiting" icon="account-multiple-outline" text={text} />;
}
