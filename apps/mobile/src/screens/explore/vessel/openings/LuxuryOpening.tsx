import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, ThemeProvider } from "react-native-paper";
import { QuietText } from "../../../../components/QuietText";
import { useFormat } from "../../../../hooks/useFormat";
import { darkTheme, space } from "../../../../theme";
import { outingOf, placeOf, stressedPrice, type Offer } from "../../pitch";
import { useServerTraits } from "../../useCatalogue";
import { StressedPrice } from "./StressedPrice";
import { VesselFacts } from "./VesselFacts";

/** The place, the cabins and the installment, on the dark ground that Luxury has in Explore. */
export function LuxuryOpening({ offer }: { offer: Offer }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const price = stressedPrice(offer, useServerTraits().takesCards, { t, format });

    return (
        <ThemeProvider theme={darkTheme}>
            <View style={styles.band}>
                <View style={styles.centred}>
                    <Text variant="headlineSmall">{placeOf(offer.vessel)}</Text>
                    <QuietText>{outingOf(offer.itinerary, format)}</QuietText>
                </View>
                <VesselFacts vessel={offer.vessel} withCabins />
                {price && (
                    <View style={styles.centred}>
                        <StressedPrice price={price} isFrom={offer.isFrom} />
                    </View>
                )}
            </View>
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    band: { gap: space.lg, padding: space.lg, backgroundColor: darkTheme.colors.background },
    centred: { alignItems: "center" },
});
