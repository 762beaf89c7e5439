import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/Screen";
import type { Routes } from "../../navigation/types";

export type AccountParams = { Terms: undefined };
export type SignedOutAccountParams = { PasswordRecovery: undefined };

export function ProfileTab(): ReactElement {
    const { t } = useTranslation();
    return <Screen title={t("tabs.profile")}>{null}</Screen>;
}

export const accountRoutes: Routes<AccountParams> = {
    Terms: { component: () => null, path: "terms" },
};

export const signedOutAccountRoutes: Routes<SignedOutAccountParams> = {
    PasswordRecovery: { component: () => null, path: "password-recovery" },
};
