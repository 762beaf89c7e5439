import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "react-native-paper";
import { Icon, type IconName } from "../../components/Icon";
import { space, useAppTheme } from "../../theme";

interface PictureTagProps {
    icon: IconName;
    text: string;
    /** Where on the picture it sits. */
    style: StyleProp<ViewStyle>;
}

export function PictureTag({ icon, text, style }: PictureTagProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.tag, { backgroundColor: colors.band }, style]}>
            <Icon name={icon} size={14} color={colors.onBand} />
            <Text variant="labelMedium" numberOfLines={1} style={{ color: colors.onBand, flexShrink: 1 }}>
                {text}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    tag: {
        position: "absolute",
        maxWidth: "80%",
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: 6,
        pointerEvents: "none",
    },
});
