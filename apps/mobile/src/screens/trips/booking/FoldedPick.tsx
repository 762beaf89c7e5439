import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { Panel } from "../../../components/Panel";
import { radius, space } from "../../../theme";

interface FoldedPickProps {
    /** Names the pick for a screen reader. */
    what: string;
    title: string;
    onChange: () => void;
}

/** What was already picked on Vessel detail takes one line, so that the ways to pay come into view. */
export function FoldedPick({ what, title, onChange }: FoldedPickProps): ReactElement {
    const { t } = useTranslation();
    return (
        <Panel style={styles.row}>
            <View style={styles.words}>
                <Text variant="titleMedium">{title}</Text>
            </View>
            <Button
                kind="text"
                label={t("booking.change")}
                accessibilityLabel={t("booking.changeOf", { what })}
                onPress={onChange}
            />
        </Panel>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: 0,
        paddingVertical: space.xs,
        paddingEnd: 0,
        borderRadius: radius.control,
    },
    words: { flex: 1, paddingVertical: space.xs },
});
