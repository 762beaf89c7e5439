import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { space } from "../../../theme";

/** What an occasion asks first, over rows of answers of one tap. It never blocks the results. */
export function Lead({ title, children }: { title: string; children: ReactNode }): ReactElement {
    return (
        <View role="group" aria-label={title} style={styles.lead}>
            <Text variant="titleLarge" aria-live="polite" style={styles.title}>
                {title}
            </Text>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({ lead: { gap: space.sm }, title: { paddingHorizontal: space.lg } });
