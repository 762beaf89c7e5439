import type { OccasionCounts } from "@boat-rental/api";
import { OCCASIONS } from "@boat-rental/core";
import { Image } from "expo-image";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "../../../components/Icon";
import { MAX_COLUMN_WIDTH, pressedLook, radius, space, useAppTheme } from "../../../theme";
import { EXPERIENCES } from "../occasions";
import { useFilters } from "../useFilters";

/** On a narrow phone, "Comemorações" needs more than its third of the row. */
const LONG_NAME_WIDTH = 108;

/** Three posters. Pressing the chosen one again goes back to all boats. */
export function OccasionEntries({ counts }: { counts?: OccasionCounts }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const [filters, change] = useFilters();
    const posterHeight = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) * 0.29;

    return (
        <View role="group" aria-label={t("explore.occasions")} style={styles.row}>
            {OCCASIONS.map((occasion) => {
                const chosen = filters.occasion === occasion;
                const name = t(`occasion.${occasion}`);
                const count = counts && t("explore.boats", { count: counts[occasion] });
                const ink = chosen ? colors.onPrimary : colors.onSurface;
                return (
                    <Pressable
                        key={occasion}
                        role="checkbox"
                        aria-checked={chosen}
                        aria-label={count ? `${name}, ${count}` : name}
                        onPress={() => change({ occasion: chosen ? undefined : occasion, sort: undefined })}
                        style={({ pressed }) => [
                            styles.entry,
                            occasion === "celebration" && { minWidth: LONG_NAME_WIDTH },
                            { backgroundColor: chosen ? colors.primary : colors.surface },
                            pressed && pressedLook,
                        ]}
                    >
                        <Image
                            source={EXPERIENCES[occasion].poster}
                            accessibilityLabel=""
                            style={{ height: posterHeight }}
                        />
                        <View style={styles.words}>
                            <Text
                                variant="titleLarge"
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                style={{ color: ink, fontSize: 16, lineHeight: 20 }}
                            >
                                {name}
                            </Text>
                            <Text variant="bodySmall" style={{ color: chosen ? ink : colors.onSurfaceVariant }}>
                                {count ?? "\u00a0"}
                            </Text>
                        </View>
                        <View
                            style={[
                                styles.frame,
                                chosen
                                    ? { borderColor: colors.primary, borderWidth: 3 }
                                    : { borderColor: colors.outlineVariant },
                            ]}
                        />
                        {chosen && (
                            <View style={[styles.mark, { backgroundColor: colors.primary }]}>
                                <Icon name="check-bold" size={16} color={ink} />
                            </View>
                        )}
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: space.sm, paddingHorizontal: space.lg },
    entry: { flex: 1, borderRadius: radius.panel, overflow: "hidden" },

    words: { alignItems: "center", paddingTop: 6, paddingBottom: space.sm, paddingHorizontal: 2 },
    frame: { position: "absolute", inset: 0, borderWidth: 1, borderRadius: radius.panel },
    mark: { position: "absolute", top: 0, end: 0, padding: 6, borderBottomStartRadius: radius.control },
});
