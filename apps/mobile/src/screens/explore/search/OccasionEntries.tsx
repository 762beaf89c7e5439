import type { OccasionCounts } from "@boat-rental/api";
import { OCCASIONS, type Occasion } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Image, Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import celebration from "../../../../assets/occasion-celebration.webp";
import leisure from "../../../../assets/occasion-leisure.webp";
import luxury from "../../../../assets/occasion-luxury.webp";
import { Icon } from "../../../components/Icon";
import { MAX_COLUMN_WIDTH, pressedLook, radius, space, useAppTheme } from "../../../theme";
import type { SearchControl } from "../useFilters";

const POSTERS: Record<Occasion, number> = { celebration, leisure, luxury };

/** Three posters, which shrink to a row of names once one is chosen. Pressing that one again goes back to all boats. */
export function OccasionEntries({
    filters,
    onChange,
    counts,
}: SearchControl & { counts?: OccasionCounts }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const posterHeight = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH) * 0.25;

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
                        onPress={() => onChange({ occasion: chosen ? undefined : occasion, sort: undefined })}
                        style={({ pressed }) => [
                            styles.entry,
                            filters.occasion ? styles.folded : styles.poster,
                            occasion === "celebration" && styles.longName,
                            chosen
                                ? { backgroundColor: colors.primary, borderColor: colors.primary }
                                : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
                            pressed && pressedLook,
                        ]}
                    >
                        {!filters.occasion && (
                            <Image source={POSTERS[occasion]} style={{ width: "100%", height: posterHeight }} />
                        )}
                        <View style={styles.words}>
                            <Text
                                variant="titleLarge"
                                numberOfLines={1}
                                adjustsFontSizeToFit
                                style={[styles.name, { color: ink }]}
                            >
                                {name}
                            </Text>
                            <Text variant="bodySmall" style={{ color: chosen ? ink : colors.onSurfaceVariant }}>
                                {count ?? "\u00a0"}
                            </Text>
                        </View>
                        {chosen && <Icon name="close" size={16} color={ink} />}
                    </Pressable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", gap: space.sm, paddingHorizontal: space.lg },
    entry: { borderWidth: 1, overflow: "hidden" },
    poster: { flex: 1, borderRadius: radius.panel },
    folded: {
        flexGrow: 1,
        flexShrink: 1,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.xs,
        borderRadius: radius.control,
    },
    // On a narrow phone, "Comemorações" needs more than its third of the row.
    longName: { minWidth: 108 },
    words: { flexShrink: 1, alignItems: "center", paddingVertical: space.xs, paddingHorizontal: 2 },
    name: { fontSize: 16, lineHeight: 20 },
});
