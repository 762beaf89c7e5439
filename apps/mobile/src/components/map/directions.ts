import { Linking, Platform } from "react-native";

/** Hands the place to the device's maps app. */
export function openDirections({ lat, lng }: { lat: number; lng: number }): Promise<unknown> {
    const place = `${lat},${lng}`;
    return Linking.openURL(
        Platform.select({
            ios: `https://maps.apple.com/?daddr=${place}`,
            android: `geo:${place}?q=${place}`,
            default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
        })
    );
}
