import { sizedPhoto, type PhotoShape } from "@boat-rental/core";
import { selectIsOffline, useAppSelector } from "@boat-rental/redux";
import { use, useState, type ReactElement } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Icon } from "../../components/Icon";
import { useAppTheme } from "../../theme";
import { Photo, type PhotoProps } from "./Photo";
import { PicturesWait } from "./pictures-wait";

/** The device has these, so showing one again costs no request. */
const loaded = new Set<string>();

interface VesselPictureProps extends Pick<PhotoProps, "urgent"> {
    /** Null for a boat without a picture. Left out, the frame waits empty. */
    url?: string | null;
    shape: PhotoShape;
    /** A size that the device already has: it shows while `shape` loads, or cannot. */
    cachedShape?: PhotoShape;
    /** Left out, the picture is decoration. */
    label?: string;
    style?: StyleProp<ViewStyle>;
    /** The picture has loaded, or failed to. */
    onSettled?: () => void;
}

/** A picture that failed to load is asked for again when the connection comes or goes. */
function FailedPhoto({ url }: { url: string }): ReactElement | null {
    const isOffline = useAppSelector(selectIsOffline);
    const [failedOffline, setFailedOffline] = useState(isOffline);
    return failedOffline === isOffline ? null : <Photo url={url} onError={() => setFailedOffline(isOffline)} />;
}

/** A 3:2 frame that holds its place, and shows a boat sign where there is no picture. */
export function VesselPicture(props: VesselPictureProps): ReactElement {
    const { url, shape, cachedShape = shape, label, urgent, onSettled, style } = props;
    const { colors } = useAppTheme();
    const [failed, setFailed] = useState<string[]>([]);
    const mustWait = use(PicturesWait);
    const layers = url ? [...new Set([sizedPhoto(url, cachedShape), sizedPhoto(url, shape)])] : [];

    return (
        <View
            {...(label && { accessible: true, role: "img", "aria-label": label })}
            style={[styles.frame, { backgroundColor: colors.surfaceVariant }, style]}
        >
            {url !== undefined && layers.every((layer) => failed.includes(layer)) && (
                <Icon name="sail-boat" size={28} color={colors.outline} />
            )}
            {layers.map((layer, index) => {
                if (failed.includes(layer)) return <FailedPhoto key={layer} url={layer} />;
                if (mustWait && !loaded.has(layer)) return null;
                return (
                    <Photo
                        key={index}
                        url={layer}
                        urgent={urgent}
                        onLoad={() => {
                            loaded.add(layer);
                            if (index === layers.length - 1) onSettled?.();
                        }}
                        onError={() => {
                            setFailed((others) => [...others, layer]);
                            onSettled?.();
                        }}
                    />
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { aspectRatio: 3 / 2, alignItems: "center", justifyContent: "center", overflow: "hidden" },
});
