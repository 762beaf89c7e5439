import type { User } from "@boat-rental/api";
import { selectUser, useAppSelector } from "@boat-rental/redux";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";

export function emailToConfirm(user: User | null): string | null {
    // A user stored by an earlier release has no such flag, and counts as confirmed.
    return user?.pendingEmail ?? (user?.emailConfirmed === false ? user.email : null);
}

/** For wherever someone would count on our mail. It shows only while an address awaits its code. */
export function UnconfirmedEmailNotice(): ReactElement | null {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const user = useAppSelector(selectUser);
    const email = emailToConfirm(user);
    if (!email) return null;

    return (
        <Notice
            tone="waiting"
            icon="email-alert-outline"
            text={t(user?.pendingEmail ? "emailCode.pending" : "emailCode.unconfirmed", { email })}
        >
            <Button label={t("emailCode.title")} onPress={() => navigation.navigate("ConfirmEmail")} />
        </Notice>
    );
}
