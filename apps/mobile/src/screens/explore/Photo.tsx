import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

export interface PhotoProps {
    url: string;
    /** Goes ahead of the other pictures that are being fetched. */
    urgent?: boolean;
    onLoad?: () => void;
    onError: () => void;
}

/** Fills its parent. */
export function Photo({ url, urgent, onLoad, onError }: PhotoProps): ReactElement {
    return (
        <Image
            source={url}
            recyclingKey={url}
            priority={urgent ? "high" : "low"}
            accessibilityLabel=""
            onLoad={onLoad}
            onError={onError}
            style={StyleSheet.absoluteFill}
        />
    );
}
