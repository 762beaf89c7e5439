import type { PropsWithChildren, ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { space, TOUCH_TARGET } from "../../../theme";

/** One line of chips that scrolls sideways, out to the edges of its parent. */
export function ChipRow({ children }: PropsWithChildren): ReactElement {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.row}
            contentContainerStyle={styles.chips}
        >
            {children}
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // It holds its place while its chips are on their way.
    row: { flexGrow: 0, flexShrink: 0, minHeight: TOUCH_TARGET },
    chips: { gap: space.sm, paddingHorizontal: space.lg },
});
