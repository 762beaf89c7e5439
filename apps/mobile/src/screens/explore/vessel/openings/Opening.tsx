import type { TripWish } from "@boat-rental/core";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { InfoRow } from "../../../../components/InfoRow";
import { useFormat } from "../../../../hooks/useFormat";
import { space, useAppTheme } from "../../../../theme";
import { OCCASION_ICONS } from "../../occasions";
import { reasonToFit, type Offer } from "../../pitch";
import type { TripPlan } from "../useTripPlan";
import { FamilyOpening } from "./FamilyOpening";
import { LuxuryOpening } from "./LuxuryOpening";
import { PartyOpening } from "./PartyOpening";
import { VesselFacts } from "./VesselFacts";

interface OpeningProps {
    offer: Offer;
    plan?: TripPlan;
    wish: TripWish;
    /** Notices, which must be seen without scrolling. */
    children: ReactNode;
}

/** What follows the pictures: the boat told the way the renter's occasion cares about. */
export function Opening({ offer, plan, wish, children }: OpeningProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const format = useFormat();
    const { vessel, occasion, date } = offer;

    return (
        <>
            {occasion === "luxury" && <LuxuryOpening offer={offer} />}
            <View style={styles.opening}>
                {children}
                {occasion !== "luxury" && <VesselFacts vessel={vessel} withCabins={!occasion} />}
                {occasion === "celebration" && <PartyOpening offer={offer} typedSize={wish.partySize} />}
                {occasion === "leisure" && <FamilyOpening offer={offer} plan={plan} />}
                {occasion && (
                    <InfoRow icon={OCCASION_ICONS[occasion]} title={reasonToFit(offer, occasion, { t, format })} />
                )}
                {date && plan?.freeDays && (
                    <InfoRow
                        icon="calendar-check-outline"
                        iconColor={colors.paid}
                        title={t("vessel.dateFree", { date: format.date(date) })}
                    />
                )}
            </View>
        </>
    );
}

const styles = StyleSheet.create({ opening: { gap: space.lg, paddingHorizontal: space.lg, paddingTop: space.lg } });
