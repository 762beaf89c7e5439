import type { GroupChangePreview } from "@boat-rental/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { InfoRow } from "../../../components/InfoRow";
import { QuietText } from "../../../components/QuietText";
import type { Action } from "../../../hooks/useAction";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { AmountRow } from "../parts/AmountRow";
import { byAmount, type ChangeSummary, type NamedAmount } from "./change-summary";

function Amounts({ title, people }: { title: string; people: NamedAmount[] }): ReactElement | null {
    const { t } = useTranslation();
    const { list } = useFormat();
    if (people.length === 0) return null;
    return (
        <View style={{ gap: space.xs }}>
            <Text variant="titleMedium">{title}</Text>
            <View role="list" aria-label={title} style={{ gap: space.xs }}>
                {byAmount(people).map(({ names, cents }) => (
                    <AmountRow
                        key={cents}
                        role="listitem"
                        label={list(names)}
                        detail={names.length > 1 ? t("groupEdit.each") : undefined}
                        cents={cents}
                    />
                ))}
            </View>
        </View>
    );
}

interface ChangePreviewSheetProps {
    preview: GroupChangePreview;
    summary: ChangeSummary;
    confirm: Action<[]>;
    onDismiss: () => void;
}

/** Who gets money back and who owes more, before anything changes. */
export function ChangePreviewSheet({ preview, summary, confirm, onDismiss }: ChangePreviewSheetProps): ReactElement {
    const { t } = useTranslation();
    const { money, list } = useFormat();
    const { left, joined, refunds, differences } = summary;
    const after = preview.shares.filter(({ change }) => change !== "removed");
    const before = preview.shares.filter(({ change }) => change !== "added");
    const [from, to] = [money(before.at(-1)?.previousCents ?? 0), money(after.at(-1)?.amountCents ?? 0)];

    return (
        <ConfirmDialog
            visible
            title={t("groupEdit.previewTitle")}
            text={t(from === to ? "groupEdit.sameAmount" : "groupEdit.newAmount", { payers: after.length, from, to })}
            confirmLabel={t("groupEdit.confirm")}
            dismissLabel={t("common.discard.keep")}
            loading={confirm.running}
            error={confirm.error}
            onConfirm={confirm.run}
            onDismiss={onDismiss}
        >
            {left.length > 0 && (
                <InfoRow
                    icon="account-minus-outline"
                    title={t("groupEdit.leaves", { count: left.length, names: list(left) })}
                />
            )}
            {joined.length > 0 && (
                <InfoRow
                    icon="account-plus-outline"
                    title={t("groupEdit.joins", { count: joined.length, names: list(joined) })}
                />
            )}
            <Amounts title={t("groupEdit.getsBack")} people={refunds} />
            <Amounts title={t("groupEdit.owesMore")} people={differences} />
            <QuietText>
                {t(refunds.length + differences.length > 0 ? "groupEdit.terms" : "groupEdit.noMoney")}
            </QuietText>
        </ConfirmDialog>
    );
}
