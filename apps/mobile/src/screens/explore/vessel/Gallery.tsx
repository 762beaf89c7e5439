import type { PhotoShape } from "@boat-rental/core";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { Text } from "react-native-paper";
import { darkTheme, MAX_COLUMN_WIDTH, pressedLook, radius, space, useAppTheme } from "../../../theme";
import { VesselPicture } from "../VesselPicture";

interface GalleryProps {
    name: string;
    /** The cover may come alone, ahead of the others. */
    urls: string[];
    /** The size in which the device already has the cover. */
    cachedShape?: PhotoShape;
    /** Taller pictures, over the dark ground. */
    isGrand: boolean;
}

/** Swiped, or picked from the small pictures below it. Nothing else is fetched until the cover has come. */
export function Gallery({ name, urls, cachedShape, isGrand }: GalleryProps): ReactElement {
    const { t } = useTranslation();
    const theme = useAppTheme();
    const { colors } = isGrand ? darkTheme : theme;
    const width = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);
    const pager = useRef<ScrollView>(null);
    const [shown, setShown] = useState(0);
    const [hasCover, setHasCover] = useState(false);
    const total = urls.length;
    const labelOf = (index: number): string => t("vessel.photo", { name, position: index + 1, total });
    const frame = [{ width }, isGrand && styles.grand];
    const fetchesOthers = hasCover || shown > 0;

    if (total === 0) return <VesselPicture url={null} shape="large" />;
    return (
        <View style={{ backgroundColor: colors.background }}>
            <ScrollView
                ref={pager}
                horizontal
                pagingEnabled
                showsHorizontalScrollIndicator={false}
                tabIndex={Platform.OS === "web" ? 0 : undefined}
                scrollEventThrottle={50}
                onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
            >
                {urls.map((url, index) => (
                    <VesselPicture
                        key={index}
                        url={index === shown || (fetchesOthers && Math.abs(index - shown) === 1) ? url : undefined}
                        shape="large"
                        cachedShape={index === 0 ? cachedShape : "thumb"}
                        urgent={index === shown}
                        onSettled={() => setHasCover(true)}
                        label={labelOf(index)}
                        style={frame}
                    />
                ))}
            </ScrollView>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
                {urls.map((url, index) => (
                    <Pressable
                        key={index}
                        role="button"
                        aria-label={labelOf(index)}
                        onPress={() => pager.current?.scrollTo({ x: index * width })}
                        style={({ pressed }) => [
                            styles.thumbnail,
                            { borderColor: index === shown ? colors.primary : "transparent" },
                            pressed && pressedLook,
                        ]}
                    >
                        <VesselPicture url={fetchesOthers ? url : undefined} shape="thumb" style={styles.small} />
                    </Pressable>
                ))}
            </ScrollView>
            {total > 1 && (
                <Text
                    variant="labelMedium"
                    style={[styles.counter, { color: colors.onBand, backgroundColor: colors.band }]}
                >
                    {`${shown + 1} / ${total}`}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    grand: { aspectRatio: 4 / 3 },
    counter: {
        position: "absolute",
        top: space.md,
        end: space.lg,
        paddingHorizontal: space.sm,
        paddingVertical: space.xs,
        borderRadius: 6,
        overflow: "hidden",
    },
    strip: { paddingTop: space.sm, paddingHorizontal: space.md },
    thumbnail: { padding: 2, borderWidth: 2, borderRadius: radius.control },
    small: { width: 66, borderRadius: 6 },
});
