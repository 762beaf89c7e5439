import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { space, useAppTheme } from "../theme";
import { Icon, type IconName } from "./Icon";
import { QuietText } from "./QuietText";

interface InfoRowProps {
    icon: IconName;
    iconColor?: string;
    title: string;
    detail?: string;
    /** Sits at the end of the row. */
    children?: ReactNode;
}

/** One fact: an icon, a line and its detail. */
export function InfoRow({ icon, iconColor, title, detail, children }: InfoRowProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={styles.row}>
            <Icon name={icon} size={22} color={iconColor ?? colors.primary} />
            <View style={styles.words}>
                <Text variant="bodyLarge">{title}</Text>
                {detail ? <QuietText>{detail}</QuietText> : null}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: space.md }, words: { flex: 1 } });
