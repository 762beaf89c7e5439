import type { Marina } from "@boat-rental/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "../../../components/Icon";
import { Panel } from "../../../components/Panel";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { pressedLook, space, useAppTheme } from "../../../theme";

interface MarinaRowProps {
    marina: Marina;
    count?: number;
    fromTotalCents?: number;
    selected: boolean;
    onPress: () => void;
}

export function MarinaRow({ marina, count, fromTotalCents, selected, onPress }: MarinaRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const format = useFormat();

    return (
        <Pressable role="button" onPress={() => onPress()} style={({ pressed }) => pressed && pressedLook}>
            <Panel style={[styles.row, selected && { borderColor: colors.primary }]}>
                <View style={styles.words}>
                    <Text variant="titleLarge">{marina.name}</Text>
                    <QuietText>{marina.address}</QuietText>
                    <Text variant="bodyMedium">{`${marina.city}, ${marina.state}`}</Text>
                    {count !== undefined && fromTotalCents !== undefined && (
                        <Text variant="titleSmall" style={[styles.offer, { color: colors.primary }]}>
                            {t("explore.boatsFrom", { count, price: format.money(fromTotalCents, "short") })}
                        </Text>
                    )}
                </View>
                <Icon name={selected ? "check-circle" : "chevron-right"} size={24} color={colors.primary} />
            </Panel>
        </Pressable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", paddingVertical: space.md },
    words: { flex: 1 },
    offer: { paddingTop: space.xs },
});
