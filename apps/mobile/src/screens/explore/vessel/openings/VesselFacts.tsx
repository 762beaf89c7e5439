import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../../../components/QuietText";
import { useFormat } from "../../../../hooks/useFormat";
import { space, useAppTheme } from "../../../../theme";
import { kindOf, type BoatFacts } from "../../pitch";

/** The boat's measures in a row. What it has no word or number for is left out. */
export function VesselFacts({ vessel, withCabins }: { vessel: BoatFacts; withCabins?: boolean }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const format = useFormat();
    const facts = [
        [t("vessel.facts.cabins"), withCabins && vessel.cabins],
        [t("vessel.facts.type"), kindOf(vessel, t)],
        [t("vessel.facts.length"), t("vessel.feet", { length: format.decimal(vessel.lengthFt) })],
        [t("vessel.facts.capacity"), vessel.capacity],
    ] as const;

    return (
        <View style={styles.facts}>
            {facts
                .filter(([, value]) => value)
                .map(([label, value], index) => (
                    <View
                        key={label}
                        style={[styles.fact, index > 0 && { borderStartWidth: 1, borderColor: colors.outlineVariant }]}
                    >
                        <Text variant="titleLarge">{value}</Text>
                        <QuietText variant="bodySmall">{label}</QuietText>
                    </View>
                ))}
        </View>
    );
}

const styles = StyleSheet.create({
    facts: { flexDirection: "row", flexWrap: "wrap", rowGap: space.md },
    fact: { flexGrow: 1, alignItems: "center", paddingHorizontal: space.xs },
});
