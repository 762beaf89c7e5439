import type { ReactElement } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon, type IconName } from "../../../components/Icon";
import { QuietText } from "../../../components/QuietText";
import { pressedLook, space, TOUCH_TARGET, useAppTheme } from "../../../theme";

interface PlaceRowProps {
    icon: IconName;
    title: string;
    detail?: string;
    /** A marina, under its city. */
    nested?: boolean;
    selected: boolean;
    onPress: () => void;
}

export function PlaceRow({ icon, title, detail, nested, selected, onPress }: PlaceRowProps): ReactElement {
    const { colors } = useAppTheme();
    const ink = nested ? colors.onSurfaceVariant : colors.onSurface;
    return (
        <Pressable
            role="radio"
            aria-checked={selected}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.row,
                nested ? styles.nested : [styles.ruled, { borderColor: colors.outlineVariant }],
                pressed && pressedLook,
            ]}
        >
            <Icon name={icon} size={nested ? 16 : 22} color={nested ? ink : colors.primary} />
            <View style={styles.words}>
                <Text variant={nested ? "bodyMedium" : "titleMedium"} style={{ color: ink }}>
                    {title}
                </Text>
                {detail ? <QuietText>{detail}</QuietText> : null}
            </View>
            {selected && <Icon name="check-circle" size={22} color={colors.primary} />}
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: TOUCH_TARGET, flexDirection: "row", alignItems: "center", gap: space.sm },
    ruled: { minHeight: 52, borderTopWidth: 1 },
    words: { flex: 1, paddingVertical: space.sm },
    nested: { paddingStart: 30 },
});
