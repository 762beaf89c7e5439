import { emailToConfirm } from "@boat-rental/core";
import { selectUser, useAppSelector } from "@boat-rental/redux";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";
import { Notice } from "../../components/Notice";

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
