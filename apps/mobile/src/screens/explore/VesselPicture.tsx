import { selectIsOffline, useAppSelector } from "@boat-rental/redux";
import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "../../components/Icon";
import { useAppTheme } from "../../theme";

interface VesselPictureProps {
    url: string | null | undefined;
    /** A smaller copy that is probably cached: it shows while `url` loads, or cannot. */
    previewUrl?: string;
    /** Left out, the picture is decoration. */
    label?: string;
    style?: StyleProp<ViewStyle>;
}

/** One that failed to load is mounted afresh when the connection returns, which asks for it again. */
function Layer({ url }: { url: string }): ReactElement {
    const isOffline = useAppSelector(selectIsOffline);
    const [failedUrl, setFailedUrl] = useState<string | null>(null);
    return (
        <Image
            key={String(isOffline && failedUrl === url)}
            source={url}
            recyclingKey={url}
            accessibilityLabel=""
            onError={() => setFailedUrl(url)}
            style={StyleSheet.absoluteFill}
        />
    );
}

/** A 3:2 frame that holds its place, and shows a boat sign where there is no picture. */
export function VesselPicture({ url, previewUrl, label, style }: VesselPictureProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View
            {...(label && { accessible: true, role: "img", "aria-label": label })}
            style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}
        >
            <Icon name="sail-boat" size={28} color={colors.outline} />
            {previewUrl ? <Layer url={previewUrl} /> : null}
            {url ? <Layer url={url} /> : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { aspectRatio: 3 / 2, alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
