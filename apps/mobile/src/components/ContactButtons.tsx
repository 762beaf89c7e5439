import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";
import { space } from "../theme";
import { Button } from "./Button";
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
    const chatUrl = `https://wa.me/${phone.replace(/\D/g, "")}${message ? `?text=${encodeURIComponent(message)}` : ""}`;
    const open = (url: string): void => void Linking.openURL(url).catch(() => notify(t("contact.noApp")));

    return (
        <View style={styles.row}>
            <Button
                kind="tonal"
                icon="phone-outline"
                label={t("contact.call")}
                onPress={() => open(`tel:${phone}`)}
                style={styles.button}
            />
            <Button
                kind="tonal"
                icon="whatsapp"
                label={t("contact.message")}
                onPress={() => open(chatUrl)}
                style={styles.button}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    button: { flexGrow: 1 },
});
