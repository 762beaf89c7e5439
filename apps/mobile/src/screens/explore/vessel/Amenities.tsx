import { amenitiesFor, type Amenity, type Occasion } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AMENITY_ICONS } from "../../../components/amenity-icons";
import { InfoRow } from "../../../components/InfoRow";
import { Section } from "../../../components/Section";
import { space } from "../../../theme";

interface AmenitiesProps {
    amenities: readonly Amenity[];
    /** What matters for it comes first. */
    occasion?: Occasion;
}

export function Amenities({ amenities, occasion }: AmenitiesProps): ReactElement | null {
    const { t } = useTranslation();
    if (amenities.length === 0) return null;
    const ordered = new Set([...(occasion ? amenitiesFor(occasion, amenities) : []), ...amenities]);

    return (
        <Section title={t("vessel.amenities")}>
            <View role="list" style={styles.grid}>
                {[...ordered].map((amenity) => (
                    <View key={amenity} role="listitem" style={styles.cell}>
                        <InfoRow icon={AMENITY_ICONS[amenity]} title={t(`amenity.${amenity}`)} />
                    </View>
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", rowGap: space.md },
    cell: { width: "50%" },
});
