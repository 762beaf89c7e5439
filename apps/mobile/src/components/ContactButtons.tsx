import { chatUrl } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "./Button";
import { ButtonRow } from "./ButtonRow";
import { useHandOver } from "../hooks/useHandOver";

interface ContactButtonsProps {
    /** E.164. */
    phone: string;
    /** Starts the chat. */
    message?: string;
}

/** Hands a number to the phone's dialler or to WhatsApp. */
export function ContactButtons({ phone, message }: ContactButtonsProps): ReactElement {
    const { t } = useTranslation();
    const open = useHandOver(t("contact.noApp"));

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
