import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import { useContext, type ReactElement, type ReactNode, type Ref } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, Platform, ScrollView, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useWindowTitle } from "../hooks/useWindowTitle";
import { space, useAppTheme } from "../theme";
import { IconButton } from "./IconButton";
import { OfflineBanner } from "./OfflineBanner";
import { Snackbar } from "./SnackbarHost";

interface ScreenProps {
    title: string;
    /** Buttons at the end of the header. */
    actions?: ReactNode;
    /** Leaves the header out, for a screen that draws its own. */
    headerless?: boolean;
    /** `padded` scrolls with a gutter and gaps, `edge` scrolls without them, and `fixed` is for a list that scrolls itself. */
    layout?: "padded" | "edge" | "fixed";
    /** Stays in view at the bottom, above the keyboard: usually a PriceBar or the main button. */
    footer?: ReactNode;
    scrollRef?: Ref<ScrollView>;
    children: ReactNode;
}

/** The frame of every screen: header, offline banner, safe areas and room for the keyboard. */
export function Screen(props: ScreenProps): ReactElement {
    const { title, actions, headerless, layout = "padded", footer, scrollRef, children } = props;
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const navigation = useNavigation();
    const insets = useSafeAreaInsets();
    const isTab = useContext(BottomTabBarHeightContext) !== undefined;
    const showsBack = !isTab && navigation.canGoBack();
    const bottomInset = isTab ? 0 : insets.bottom;

    useWindowTitle(title);

    return (
        <KeyboardAvoidingView
            behavior={Platform.OS === "web" ? undefined : "padding"}
            style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}
        >
            {!headerless && (
                <View style={[styles.header, showsBack && styles.headerWithBack]}>
                    {showsBack && <IconButton icon="arrow-left" label={t("common.back")} onPress={navigation.goBack} />}
                    <Text role="heading" variant={isTab ? "headlineLarge" : "headlineSmall"} style={styles.fill}>
                        {title}
                    </Text>
                    {actions}
                </View>
            )}
            <OfflineBanner />
            <View role="main" style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>
                {layout === "fixed" ? (
                    children
                ) : (
                    <ScrollView
                        ref={scrollRef}
                        // Lets a keyboard scroll a screen that holds only text.
                        tabIndex={Platform.OS === "web" ? 0 : undefined}
                        keyboardShouldPersistTaps="handled"
                        contentContainerStyle={[styles.content, layout === "padded" && styles.padded]}
                    >
                        {children}
                    </ScrollView>
                )}
                <Snackbar />
            </View>
            {footer ? (
                <View
                    style={[
                        styles.footer,
                        { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
                        { paddingBottom: Math.max(bottomInset, space.md) },
                    ]}
                >
                    {footer}
                </View>
            ) : null}
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    header: {
        minHeight: 56,
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingVertical: space.xs,
        paddingStart: space.lg,
        paddingEnd: space.sm,
    },
    headerWithBack: { paddingStart: space.xs },
    content: { flexGrow: 1 },
    padded: { gap: space.xl, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
    footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md, borderTopWidth: 1 },
});
