import { Platform } from "react-native";

/** The address that the device's maps app answers with a route to the place. */
export function directionsUrl({ lat, lng }: { lat: number; lng: number }): string {
    const place = `${lat},${lng}`;
    return Platform.select({
        ios: `https://maps.apple.com/?daddr=${place}`,
        android: `geo:${place}?q=${place}`,
        default: `https://www.google.com/maps/dir/?api=1&destination=${place}`,
    });
}
