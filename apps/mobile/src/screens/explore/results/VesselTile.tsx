import type { VesselCard } from "@boat-rental/api";
import type { Occasion } from "@boat-rental/core";
import { useLinkProps } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "../../../components/Icon";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import type { RootParams } from "../../../navigation/types";
import { pressedLook, radius, space, tabular, useAppTheme } from "../../../theme";
import { EXPERIENCES } from "../occasions";
import { PictureTag } from "../PictureTag";
import { reasonToFit, stressedPrice } from "../pitch";
import { VesselPicture } from "../VesselPicture";

interface VesselTileProps {
    vessel: VesselCard;
    occasion?: Occasion;
    date?: string;
    partySize?: number;
    takesCards: boolean;
}

/** One boat in the results, told the way its occasion cares about. */
export const VesselTile = memo(function VesselTile(props: VesselTileProps): ReactElement {
    const { vessel, occasion, date, partySize, takesCards } = props;
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const format = useFormat();

    const { itinerary, marina } = vessel;
    const isLeisure = occasion === "leisure";
    const isLuxury = occasion === "luxury";

    const offer = { vessel, itinerary, occasion, partySize, takesCards };
    const total = format.money(itinerary.totalCents, "short");
    const stressed = stressedPrice(offer, t, format);
    const price = stressed ?? { amount: total, terms: t("vessel.price.withFee") };
    const totalLine = stressed && t("vessel.price.total", { total });
    const hours = format.hours(itinerary.durationHours).replaceAll(" ", "\u00a0");
    const outing = isLeisure ? itinerary.title : `${itinerary.title} · ${hours}`;
    const facts = [
        vessel.type !== "other" && t(`vesselType.${vessel.type}`),
        t("vessel.feet", { length: format.decimal(vessel.lengthFt) }),
        t("vessel.upTo", { count: vessel.capacity }),
    ]
        .filter(Boolean)
        .join(" · ");

    const link = useLinkProps<RootParams>({
        screen: "VesselDetail",
        params: { vesselId: vessel.id, itineraryId: itinerary.id, date, partySize, occasion },
    });

    return (
        <Pressable {...link} style={({ pressed }) => [styles.tile, pressed && pressedLook]}>
            <View style={!isLuxury && styles.inset}>
                <VesselPicture
                    url={isLuxury ? vessel.coverFullUrl : vessel.coverUrl}
                    style={isLuxury ? styles.grand : styles.rounded}
                />
            </View>
            <View style={[styles.inset, styles.words]}>
                <View style={styles.line}>
                    <Text variant={isLuxury ? "headlineSmall" : "titleLarge"} style={styles.name}>
                        {vessel.name}
                    </Text>
                    <QuietText>{facts}</QuietText>
                </View>
                <Text variant="bodyMedium">{outing}</Text>
                {isLeisure && itinerary.stops.length > 0 && (
                    <QuietText numberOfLines={2}>{itinerary.stops.join(" › ")}</QuietText>
                )}
                {occasion && (
                    <View style={styles.reason}>
                        <Icon name={EXPERIENCES[occasion].icon} color={colors.primary} size={18} />
                        <Text variant="titleSmall" style={[styles.name, { color: colors.primary }]}>
                            {reasonToFit({ ...offer, occasion }, t, format)}
                        </Text>
                    </View>
                )}
                <View style={styles.line}>
                    <QuietText style={styles.name}>
                        <Text variant="titleLarge" style={tabular}>
                            {price.amount}
                        </Text>
                        {`  ${price.terms}`}
                    </QuietText>
                    {totalLine && <QuietText>{totalLine}</QuietText>}
                </View>
            </View>
            {/* Last, so that a screen reader starts with the boat's name. */}
            <PictureTag
                icon="map-marker"
                text={`${marina.city}, ${marina.state}`}
                style={{ top: space.md, start: isLuxury ? space.lg : space.lg + space.md }}
            />
        </Pressable>
    );
});

const styles = StyleSheet.create({
    tile: { gap: space.sm, marginBottom: space.xl + space.xs },
    inset: { marginHorizontal: space.lg },
    rounded: { borderRadius: radius.panel },
    grand: { aspectRatio: 4 / 3 },
    words: { gap: space.xs },
    line: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between",
        columnGap: space.md,
    },
    name: { flexShrink: 1 },
    reason: { flexDirection: "row", gap: 6 },
});
