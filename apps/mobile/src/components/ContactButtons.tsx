import { chatUrl } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { useNotify } from "./SnackbarHost";

interface ContactButtonsProps {
    /** E.164. */
    phone: string;
    /** Starts the chat. */
    message?: string;
}

/** Hands a number to the phone's dialler or to WhatsApp. */
export function ContactButtons({ phone, message }: ContactButtonsProps): ReactElement {
    const { t } = useTranslation();
    const notify = useNotify();
    const open = (url: string): void => void Linking.openURL(url).catch(() => notify(t("contact.noApp")));

    return (
        <ButtonRow>
            <Button kind="tonal" icon="phone-outline" label={t("contact.call")} onPress={() => open(`tel:${phone}`)} />
            <Button
                kind="tonal"
                icon="whatsapp"
                label={t("contact.message")}
                onPress={() => open(chatUrl(phone, message))}
            />
        </ButtonRow>
    );
}
