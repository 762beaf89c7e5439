import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { space, tabular } from "../theme";
import { QuietText } from "./QuietText";

interface PriceBarProps {
    price: string;
    caption?: string;
    /** The main button. */
    children: ReactNode;
}

/** Goes in a Screen's footer. The button drops below the price when both do not fit. */
export function PriceBar({ price, caption, children }: PriceBarProps): ReactElement {
    return (
        <View style={styles.bar}>
            <View style={styles.price}>
                <Text variant="headlineSmall" style={tabular}>
                    {price}
                </Text>
                {caption ? <QuietText variant="bodySmall">{caption}</QuietText> : null}
            </View>
            <View style={styles.action}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    bar: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.md, rowGap: space.sm },
    price: { flexGrow: 1, flexShrink: 1 },
    action: { flexGrow: 2, maxWidth: "100%" },
});
