import type { Itinerary } from "@boat-rental/api";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "../../../components/Icon";
import { radius, space, useAppTheme } from "../../../theme";

interface ItineraryRouteProps {
    itinerary: Itinerary;
    marinaName: string;
}

const MARK = 20;

/** The chosen itinerary in the owner's words, and its stops as a line from the marina. */
export function ItineraryRoute({ itinerary, marinaName }: ItineraryRouteProps): ReactElement | null {
    const { colors } = useAppTheme();
    const { title, description, stops } = itinerary;
    if (!description && stops.length === 0) return null;
    const ink = { color: colors.onBand };

    return (
        <View style={[styles.panel, { backgroundColor: colors.band }]}>
            <View style={{ gap: space.xs }}>
                <Text role="heading" aria-level={3} variant="titleLarge" style={ink}>
                    {title}
                </Text>
                {description ? (
                    <Text variant="bodyMedium" style={ink}>
                        {description}
                    </Text>
                ) : null}
            </View>
            <View role="list">
                {[marinaName, ...stops].map((place, index) => (
                    <View key={`${index} ${place}`} role="listitem" style={styles.stop}>
                        <View style={styles.track}>
                            <Icon
                                name={index === 0 ? "anchor" : "record-circle-outline"}
                                size={MARK}
                                color={colors.onBand}
                            />
                            {index < stops.length && <View style={[styles.leg, { backgroundColor: colors.onBand }]} />}
                        </View>
                        <Text variant="titleSmall" style={[styles.place, index < stops.length && styles.spaced, ink]}>
                            {place}
                        </Text>
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: space.lg, padding: space.lg, borderRadius: radius.panel },
    stop: { flexDirection: "row", gap: space.md },
    track: { width: MARK, alignItems: "center" },
    leg: { flex: 1, width: 2, opacity: 0.4 },
    place: { flex: 1 },
    spaced: { paddingBottom: space.md },
});
