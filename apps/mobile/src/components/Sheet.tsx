import { useLayoutEffect, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MAX_COLUMN_WIDTH, radius, space, useAppTheme } from "../theme";
import { IconButton } from "./IconButton";
import { raiseTapShield, TapShield } from "./TapShield";

interface SheetProps {
    visible: boolean;
    title: string;
    onDismiss: () => void;
    footer?: ReactNode;
    children?: ReactNode;
}

/** A dialog at the bottom of the screen, within a thumb's reach. */
export function Sheet({ visible, title, onDismiss, footer, children }: SheetProps): ReactElement | null {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    useLayoutEffect(() => {
        if (!visible) return undefined;
        raiseTapShield();
        return raiseTapShield;
    }, [visible]);
    if (!visible) return null;

    return (
        <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onDismiss}>
            <KeyboardAvoidingView
                behavior={Platform.OS === "web" ? undefined : "padding"}
                style={[styles.backdrop, { backgroundColor: colors.backdrop, paddingTop: insets.top + space.xl }]}
            >
                <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={StyleSheet.absoluteFill} />
                <View
                    style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom + space.md }]}
                >
                    <View style={styles.header}>
                        <Text role="heading" variant="headlineSmall" style={styles.title}>
                            {title}
                        </Text>
                        <IconButton icon="close" label={t("common.close")} onPress={onDismiss} />
                    </View>
                    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                        {children}
                    </ScrollView>
                    {footer ? <View style={styles.footer}>{footer}</View> : null}
                </View>
            </KeyboardAvoidingView>
            <TapShield />
        </Modal>
    );
}

const styles = StyleSheet.create({
    backdrop: { flex: 1, justifyContent: "flex-end", alignItems: "center" },
    sheet: {
        width: "100%",
        maxWidth: MAX_COLUMN_WIDTH,
        flexShrink: 1,
        borderTopLeftRadius: radius.panel,
        borderTopRightRadius: radius.panel,
    },
    header: { flexDirection: "row", alignItems: "center", padding: space.sm, paddingStart: space.lg },
    title: { flex: 1 },
    content: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.lg },
    footer: { gap: space.sm, paddingHorizontal: space.lg },
});
