import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { dotted, outingOf, placeOf } from "../pitch";
import { FAMILY_MUST_HAVES, meets, nameOfMustHave } from "../search/must-haves";
import { VesselPicture } from "../VesselPicture";
import { useTileStyles } from "./tile-styles";
import { TileFrame, type TileProps } from "./TileFrame";

/** A short row, so that a family compares several days out at once: the whole price, the stops and the must-haves. */
export function FamilyTile({ offer, wording, shape, isFirst }: TileProps): ReactElement {
    const { t, format } = wording;
    const styles = useTileStyles();
    const { vessel, itinerary, date } = offer;
    const mustHaves = FAMILY_MUST_HAVES.filter((one) => meets(one, vessel.amenities, itinerary.inclusions));

    return (
        <TileFrame offer={offer} wording={wording} style={styles.row} heartStyle={styles.rowHeart}>
            <View style={styles.rowHead}>
                <VesselPicture url={vessel.coverUrl} shape={shape} urgent={isFirst} style={styles.rowPicture} />
                <View style={styles.fill}>
                    <Text style={styles.name}>{vessel.name}</Text>
                    <Text style={styles.small}>
                        {dotted(placeOf(vessel), t("vessel.upTo", { count: vessel.capacity }))}
                    </Text>
                    <Text style={styles.rowBody}>{outingOf(itinerary, format)}</Text>
                    {date && <Text style={styles.good}>{t("vessel.dateFree", { date: format.date(date) })}</Text>}
                    <Text style={styles.small}>
                        {offer.isFrom && `${t("vessel.price.from")} `}
                        <Text style={styles.price}>{format.money(offer.totalCents, "short")}</Text>
                        {` ${t("vessel.price.withFee")}`}
                    </Text>
                </View>
            </View>
            {itinerary.stops.length > 0 && (
                <Text numberOfLines={1} style={styles.quiet}>
                    {itinerary.stops.join(" › ")}
                </Text>
            )}
            {mustHaves.length > 0 && (
                <Text style={styles.reason}>
                    {mustHaves.map((one) => `✓ ${nameOfMustHave(one, t)}`.replaceAll(" ", "\u00a0")).join("   ")}
                </Text>
            )}
        </TileFrame>
    );
}
