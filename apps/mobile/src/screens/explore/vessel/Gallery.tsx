import type { Vessel } from "@boat-rental/api";
import { useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { MAX_COLUMN_WIDTH, pressedLook, radius, space, useAppTheme } from "../../../theme";
import { PictureTag } from "../PictureTag";
import { VesselPicture } from "../VesselPicture";

/** Swiped, or picked from the small pictures below it. */
export function Gallery({ vessel }: { vessel: Vessel }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const width = Math.min(useWindowDimensions().width, MAX_COLUMN_WIDTH);
    const pager = useRef<ScrollView>(null);
    const [shown, setShown] = useState(0);
    const { name, photoUrls, previewUrls } = vessel;
    const total = photoUrls.length;
    const labelOf = (index: number): string => t("vessel.photo", { name, position: index + 1, total });

    if (total < 2) return <VesselPicture url={photoUrls[0]} previewUrl={previewUrls[0]} label={name} />;
    return (
        <View>
            <View>
                <ScrollView
                    ref={pager}
                    horizontal
                    pagingEnabled
                    showsHorizontalScrollIndicator={false}
                    tabIndex={Platform.OS === "web" ? 0 : undefined}
                    scrollEventThrottle={50}
                    onScroll={({ nativeEvent }) => setShown(Math.round(nativeEvent.contentOffset.x / width))}
                >
                    {photoUrls.map((url, index) => (
                        <VesselPicture
                            key={url}
                            // Full sizes load only around the picture in view.
                            url={Math.abs(index - shown) <= 1 ? url : undefined}
                            previewUrl={previewUrls[index]}
                            label={labelOf(index)}
                            style={{ width }}
                        />
                    ))}
                </ScrollView>
                <PictureTag icon="image-outline" text={`${shown + 1} / ${total}`} style={styles.counter} />
            </View>
            <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={styles.strip}>
                {previewUrls.map((url, index) => (
                    <Pressable
                        key={url}
                        role="button"
                        aria-label={labelOf(index)}
                        onPress={() => pager.current?.scrollTo({ x: index * width })}
                        style={({ pressed }) => [
                            styles.thumbnail,
                            { borderColor: index === shown ? colors.primary : "transparent" },
                            pressed && pressedLook,
                        ]}
                    >
                        <VesselPicture url={url} style={styles.small} />
                    </Pressable>
                ))}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    counter: { bottom: space.md, end: space.lg },
    strip: { paddingTop: space.sm, paddingHorizontal: space.md },
    thumbnail: { padding: 2, borderWidth: 2, borderRadius: radius.control },
    small: { width: 66, borderRadius: 6 },
});
