import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { space, tabular, useTone, type Tone } from "../theme";
import { Icon, type IconName } from "./Icon";
import { TONE_ICONS } from "./Notice";

interface StatusLabelProps {
    tone: Tone;
    label: string;
    icon?: IconName;
}

export function StatusLabel({ tone, label, icon }: StatusLabelProps): ReactElement {
    const { ink, tint } = useTone(tone);
    return (
        <View style={[styles.label, { backgroundColor: tint }]}>
            <Icon name={icon ?? TONE_ICONS[tone]} size={14} color={ink} />
            <Text variant="labelMedium" style={[tabular, { color: ink, flexShrink: 1 }]}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    label: {
        alignSelf: "flex-start",
        maxWidth: "100%",
        flexDirection: "row",
        alignItems: "center",
        gap: space.xs,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: 6,
    },
});
