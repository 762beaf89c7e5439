import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { dotted, kindOf, outingOf, placeOf, reasonToFit, stressedPrice } from "../pitch";
import { VesselPicture } from "../VesselPicture";
import { useTileStyles } from "./tile-styles";
import { TileFrame, type TileProps } from "./TileFrame";

/**
 * A large picture over the boat's name and the price that its occasion stresses: each person's for a celebration, and
 * the installment for luxury, whose picture fills the screen's width.
 */
export function PosterTile({ offer, wording, shape, takesCards, isFirst }: TileProps): ReactElement {
    const { t, format } = wording;
    const styles = useTileStyles();
    const { vessel, itinerary, occasion, date } = offer;
    const isLuxury = occasion === "luxury";

    const total = format.money(offer.totalCents, "short");
    const stressed = stressedPrice(offer, takesCards, wording);
    const facts = dotted(
        kindOf(vessel, t),
        t("vessel.feet", { length: format.decimal(vessel.lengthFt) }),
        t("vessel.upTo", { count: vessel.capacity })
    );

    return (
        <TileFrame offer={offer} wording={wording} style={styles.tile} heartStyle={styles.heart}>
            <VesselPicture
                url={vessel.coverUrl}
                shape={shape}
                urgent={isFirst}
                style={isLuxury ? styles.grand : styles.rounded}
            />
            <View style={styles.words}>
                <View style={styles.line}>
                    <Text style={isLuxury ? styles.grandName : styles.lineName}>{vessel.name}</Text>
                    <Text style={styles.price}>
                        {offer.isFrom && <Text style={styles.small}>{`${t("vessel.price.from")} `}</Text>}
                        {stressed?.amount ?? total}
                    </Text>
                </View>
                <View style={styles.line}>
                    <Text style={styles.lineBody}>{outingOf(itinerary, format)}</Text>
                    <Text style={styles.small}>{stressed?.terms ?? t("vessel.price.withFee")}</Text>
                </View>
                <View style={styles.line}>
                    <Text style={styles.lineQuiet}>{facts}</Text>
                    {stressed && <Text style={styles.small}>{t("vessel.price.total", { total })}</Text>}
                </View>
                {date && <Text style={styles.good}>{t("vessel.dateFree", { date: format.date(date) })}</Text>}
                {occasion && <Text style={styles.reason}>{reasonToFit(offer, occasion, wording)}</Text>}
            </View>
            {/* Last, so that a screen reader starts with the boat's name. */}
            <Text numberOfLines={1} style={styles.placeTag}>
                {placeOf(vessel)}
            </Text>
        </TileFrame>
    );
}
