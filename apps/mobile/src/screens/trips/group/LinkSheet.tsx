import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { Notice } from "../../../components/Notice";
import { Sheet } from "../../../components/Sheet";
import { useShare } from "../../../hooks/useShare";
import { radius, space, useAppTheme } from "../../../theme";
import { sharePicture } from "./share-picture";
import type { LinkMessage } from "./useGroupMessages";

/** Shows a message before it is sent, and its link as a QR code for a friend who is standing there. */
export function LinkSheet({ message, onDismiss }: { message: LinkMessage; onDismiss: () => void }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const { copy, share } = useShare();
    const [pictureFailed, setPictureFailed] = useState(false);
    const qrUrl = `${message.link}/qr.png`;

    const footer = (
        <ButtonRow>
            <Button
                icon="content-copy"
                label={t("groupLinks.copy")}
                onPress={() => copy(message.text).then(onDismiss)}
            />
            <Button
                kind="main"
                icon="share-variant"
                label={t("groupLinks.share")}
                onPress={() => share(message.text).then(onDismiss)}
            />
        </ButtonRow>
    );

    return (
        <Sheet visible title={message.title} onDismiss={onDismiss} footer={footer}>
            <Text selectable variant="bodyMedium" style={[styles.bubble, { backgroundColor: colors.surfaceVariant }]}>
                {message.text}
            </Text>
            <View style={styles.qr}>
                <Image
                    source={qrUrl}
                    accessibilityLabel={t("groupLinks.qrAlt")}
                    cachePolicy="memory"
                    style={styles.picture}
                />
                <Button
                    kind="text"
                    icon="qrcode"
                    label={t("groupLinks.shareQr")}
                    onPress={() => sharePicture(qrUrl).catch(() => setPictureFailed(true))}
                />
            </View>
            {pictureFailed && <Notice tone="error" text={t("groupLinks.qrFailed")} />}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    bubble: { padding: space.md, borderRadius: radius.panel, borderBottomRightRadius: 2 },
    qr: { alignItems: "center" },
    picture: { width: 176, height: 176, borderRadius: radius.control },
});
