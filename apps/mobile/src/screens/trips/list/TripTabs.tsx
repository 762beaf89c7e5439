import { TRIP_TABS, type TripTab } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { pressedLook, space, useAppTheme } from "../../../theme";

interface TripTabsProps {
    current: TripTab;
    pendingCount: number;
    onChange: (tab: TripTab) => void;
}

export function TripTabs({ current, pendingCount, onChange }: TripTabsProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();

    return (
        <View role="tablist" style={[styles.tabs, { borderColor: colors.outlineVariant }]}>
            {TRIP_TABS.map((tab) => (
                <Pressable
                    key={tab}
                    role="tab"
                    aria-selected={tab === current}
                    onPress={() => onChange(tab)}
                    style={({ pressed }) => [
                        styles.tab,
                        tab === "upcoming" && styles.oneWord,
                        { borderColor: tab === current ? colors.primary : "transparent" },
                        pressed && pressedLook,
                    ]}
                >
                    <Text
                        variant="labelLarge"
                        maxFontSizeMultiplier={1.3}
                        style={[styles.label, { color: tab === current ? colors.primary : colors.onSurfaceVariant }]}
                    >
                        {t(`myTrips.${tab}`)}
                        {tab === "pending" && pendingCount > 0 && `\u00a0(${pendingCount})`}
                    </Text>
                </Pressable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    tabs: { flexDirection: "row", borderBottomWidth: 1 },
    tab: {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: 48,
        justifyContent: "center",
        paddingHorizontal: space.sm,
        borderBottomWidth: 3,
    },
    oneWord: { flexShrink: 0, minWidth: "28%" },
    label: { textAlign: "center" },
});
