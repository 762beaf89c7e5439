import { isRunningInExpoGo } from "expo";
import Constants from "expo-constants";
import type { ReactElement } from "react";
import { Platform, StyleSheet, View } from "react-native";
import MapView, { Marker, PROVIDER_GOOGLE, type Region } from "react-native-maps";
import { Text } from "react-native-paper";
import { radius, space, useAppTheme } from "../../theme";
import type { MapPin, PinMapProps } from "./map-types";

/** The map crashes on Android without a key, so it is mounted only with one. */
export const HAS_MAP: boolean = Constants.expoConfig?.extra?.hasMapsKey === true;

const MIN_SPAN_DEGREES = 0.02;

function spread(degrees: number[]): [centre: number, span: number] {
    const [low, high] = [Math.min(...degrees), Math.max(...degrees)];
    return [(low + high) / 2, Math.max(MIN_SPAN_DEGREES, (high - low) * 1.4)];
}

function regionAround(pins: readonly MapPin[]): Region {
    const [latitude, latitudeDelta] = spread(pins.map((pin) => pin.lat));
    const [longitude, longitudeDelta] = spread(pins.map((pin) => pin.lng));
    return { latitude, longitude, latitudeDelta, longitudeDelta };
}

export function PinMap({ pins, height, onPinPress }: PinMapProps): ReactElement | null {
    const { colors, dark } = useAppTheme();
    if (!HAS_MAP || pins.length === 0) return null;
    const movable = height === undefined;
    // Expo Go on Android can cut a marker's own view to a small square, so there the stock pin stands in.
    const drawsLabels = Platform.OS !== "android" || !isRunningInExpoGo();

    return (
        <View style={[styles.frame, movable ? styles.fill : { height }]}>
            <MapView
                key={pins.map((pin) => pin.id).join()}
                provider={PROVIDER_GOOGLE}
                initialRegion={regionAround(pins)}
                userInterfaceStyle={dark ? "dark" : "light"}
                scrollEnabled={movable}
                zoomEnabled={movable}
                toolbarEnabled={false}
                style={styles.fill}
            >
                {pins.map(({ id, lat, lng, title, label }) => (
                    <Marker
                        key={id}
                        coordinate={{ latitude: lat, longitude: lng }}
                        title={title}
                        description={drawsLabels ? undefined : label}
                        onPress={() => onPinPress?.(id)}
                    >
                        {label && drawsLabels ? (
                            // Android sizes the marker by its first native child, so this one must keep the text inside it.
                            <View collapsable={false} style={[styles.pin, { backgroundColor: colors.band }]}>
                                <Text numberOfLines={1} variant="labelMedium" style={{ color: colors.onBand }}>
                                    {label}
                                </Text>
                            </View>
                        ) : undefined}
                    </Marker>
                ))}
            </MapView>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { borderRadius: radius.panel, overflow: "hidden" },
    fill: { flex: 1 },
    pin: { paddingHorizontal: space.sm, paddingVertical: space.xs, borderRadius: radius.control },
});
