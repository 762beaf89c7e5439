import type { Vessel } from "@boat-rental/api";
import type { PropsWithChildren, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { InfoRow } from "../../../components/InfoRow";
import { Panel } from "../../../components/Panel";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { space, useAppTheme } from "../../../theme";

export function VesselFacts({ vessel, children }: PropsWithChildren<{ vessel: Vessel }>): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const format = useFormat();
    const { marina } = vessel;
    const facts = [
        [t("vessel.facts.type"), t(`vesselType.${vessel.type}`)],
        [t("vessel.facts.length"), t("vessel.feet", { length: format.decimal(vessel.lengthFt) })],
        [t("vessel.facts.capacity"), String(vessel.capacity)],
    ];

    return (
        <View style={{ gap: space.lg }}>
            <Panel style={styles.facts}>
                {facts.map(([label, value], index) => (
                    <View
                        key={label}
                        style={[styles.fact, index > 0 && { borderStartWidth: 1, borderColor: colors.outlineVariant }]}
                    >
                        <Text variant="titleLarge">{value}</Text>
                        <QuietText variant="bodySmall">{label}</QuietText>
                    </View>
                ))}
            </Panel>
            {children}
            <InfoRow icon="map-marker-outline" title={`${marina.city}, ${marina.state}`} detail={marina.name} />
            <InfoRow
                icon="ship-wheel"
                title={t("vessel.skipper", { name: vessel.skipperName })}
                detail={t("vessel.skipperDetail")}
            />
            <InfoRow icon="shield-check-outline" title={t("vessel.assessed")} detail={t("vessel.assessedDetail")} />
        </View>
    );
}

const styles = StyleSheet.create({
    facts: { flexDirection: "row", flexWrap: "wrap", columnGap: 0, paddingHorizontal: 0, paddingVertical: space.md },
    fact: { flexGrow: 1, alignItems: "center", paddingHorizontal: space.xs },
});
