import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import { Icon, type IconName } from "../../components/Icon";
import { InfoRow } from "../../components/InfoRow";
import { pressedLook, space, TOUCH_TARGET, useAppTheme } from "../../theme";

interface MenuRowProps {
    icon: IconName;
    title: string;
    onPress: () => void;
}

export function MenuRow({ icon, title, onPress }: MenuRowProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <Pressable
            role="button"
            aria-label={title}
            onPress={() => onPress()}
            style={({ pressed }) => [styles.row, { borderColor: colors.outlineVariant }, pressed && pressedLook]}
        >
            <InfoRow icon={icon} title={title}>
                <Icon name="chevron-right" size={22} />
            </InfoRow>
        </Pressable>
    );
}

const styles = StyleSheet.create({ row: { minHeight: TOUCH_TARGET, paddingVertical: space.md, borderBottomWidth: 1 } });
