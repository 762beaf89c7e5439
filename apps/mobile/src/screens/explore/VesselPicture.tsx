import { Image } from "expo-image";
import type { ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "../../components/Icon";
import { useAppTheme } from "../../theme";

interface VesselPictureProps {
    url: string | null | undefined;
    /** A smaller copy that is probably cached: it shows while `url` loads, or cannot. */
    previewUrl?: string | null;
    /** Left out, the picture is decoration. */
    label?: string;
    style?: StyleProp<ViewStyle>;
}

/** A 3:2 frame that holds its place, and shows a boat sign where there is no picture. */
export function VesselPicture({ url, previewUrl, label = "", style }: VesselPictureProps): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}>
            <Icon name="sail-boat" size={48} color={colors.outline} />
            {url ? (
                <Image
                    source={url}
                    recyclingKey={url}
                    placeholder={previewUrl}
                    placeholderContentFit="cover"
                    accessible={label !== ""}
                    accessibilityLabel={label}
                    style={StyleSheet.absoluteFill}
                />
            ) : null}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { aspectRatio: 3 / 2, alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
