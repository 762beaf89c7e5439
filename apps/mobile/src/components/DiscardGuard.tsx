import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "./ConfirmDialog";

/** Asks before going back would lose what was typed. Moving on, as with `replace` or `popTo`, is never held up. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const [held, setHeld] = useState<NavigationAction | null>(null);

    usePreventRemove(when, ({ data: { action } }) => {
        if (action.type === "GO_BACK" || action.type === "POP") setHeld(action);
        else navigation.dispatch(action);
    });

    return (
        <ConfirmDialog
            visible={held !== null}
            destructive
            title={t("common.discard.title")}
            text={t("common.discard.text")}
            confirmLabel={t("common.discard.confirm")}
            dismissLabel={t("common.discard.keep")}
            onConfirm={() => held && navigation.dispatch(held)}
            onDismiss={() => setHeld(null)}
        />
    );
}
