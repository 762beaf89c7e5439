import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, space, useAppTheme } from "../theme";

export function Panel({ style, ...props }: ViewProps): ReactElement {
    const { colors } = useAppTheme();
    const tint = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
    return <View {...props} style={[styles.panel, tint, style]} />;
}

const styles = StyleSheet.create({
    panel: { gap: space.md, padding: space.lg, borderRadius: radius.panel, borderWidth: 1 },
});
