import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { radius, space } from "../../../theme";
import { dotted } from "../pitch";
import { useTripPlan } from "../vessel/useTripPlan";
import { VesselPicture } from "../VesselPicture";
import { awaitedBookingLink } from "./boat-link";

function AwaitedBoat({ link }: { link: URL }): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    const { itineraryId, date } = Object.fromEntries(link.searchParams);
    const { plan } = useTripPlan(link.pathname.split("/").at(-2) ?? "", { itineraryId, date });
    if (!plan) return null;

    return (
        <View style={styles.row}>
            <VesselPicture url={plan.vessel.coverUrl} shape="thumb" style={styles.picture} />
            <View style={styles.words}>
                <Text variant="titleLarge">{dotted(plan.vessel.name, plan.date && format.date(plan.date))}</Text>
                <QuietText>{t("vessel.awaited")}</QuietText>
            </View>
        </View>
    );
}

/** Shows someone who pressed Book on a public page that their boat is still there, while they sign in or up. */
export function AwaitedBooking(): ReactElement | null {
    const [link] = useState(awaitedBookingLink);
    return link ? <AwaitedBoat link={new URL(link, location.origin)} /> : null;
}

const styles = StyleSheet.create({
    row: { flexDirection: "row", alignItems: "center", gap: space.md },
    picture: { width: 96, borderRadius: radius.control },
    words: { flex: 1 },
});
