import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { space, tabular } from "../../../theme";

interface AmountRowProps {
    label: string;
    detail?: string;
    cents: number;
    strong?: boolean;
    role?: "listitem";
    /** Goes under the label. */
    children?: ReactNode;
}

export function AmountRow({ label, detail, cents, strong, role, children }: AmountRowProps): ReactElement {
    const { money } = useFormat();
    const variant = strong ? "titleLarge" : "bodyLarge";
    return (
        <View role={role} style={styles.row}>
            <View style={styles.words}>
                <Text variant={variant}>{label}</Text>
                {detail ? <QuietText>{detail}</QuietText> : null}
                {children}
            </View>
            <Text variant={variant} style={tabular}>
                {money(cents)}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", gap: space.md }, words: { flex: 1, gap: 2 } });
