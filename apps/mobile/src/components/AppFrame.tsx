import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { darkTheme, lightTheme, MAX_COLUMN_WIDTH } from "../theme";
import { SnackbarHost } from "./SnackbarHost";
import { TapShield } from "./TapShield";

/** The theme, the snackbar, and one centred column however wide the window is. */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
    const theme = useColorScheme() === "dark" ? darkTheme : lightTheme;
    return (
        <PaperProvider theme={theme}>
            <View style={[styles.window, { backgroundColor: theme.colors.surfaceVariant }]}>
                <View style={styles.column}>
                    <SnackbarHost>{children}</SnackbarHost>
                    <TapShield />
                </View>
            </View>
        </PaperProvider>
    );
}

const styles = StyleSheet.create({
    window: { flex: 1, alignItems: "center" },
    column: { flex: 1, width: "100%", maxWidth: MAX_COLUMN_WIDTH },
});
