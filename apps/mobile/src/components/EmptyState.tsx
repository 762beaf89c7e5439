import type { ReactElement, ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { space } from "../theme";
import { Icon, type IconName } from "./Icon";
import { QuietText } from "./QuietText";

interface EmptyStateProps {
    /** An imported asset. Without one, the icon shows. */
    picture?: number;
    icon?: IconName;
    title: string;
    text?: string;
    /** What to do next: usually a button. */
    children?: ReactNode;
}

export function EmptyState({ picture, icon = "sail-boat", title, text, children }: EmptyStateProps): ReactElement {
    return (
        <View style={styles.state}>
            {picture ? (
                <Image source={picture} resizeMode="contain" style={styles.picture} />
            ) : (
                <Icon name={icon} size={48} />
            )}
            <Text variant="headlineSmall" style={styles.centred}>
                {title}
            </Text>
            {text ? <QuietText style={styles.centred}>{text}</QuietText> : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    state: { flexGrow: 1, alignItems: "center", justifyContent: "center", gap: space.md, padding: space.xl },
    picture: { width: 240, height: 200 },
    centred: { textAlign: "center" },
});
