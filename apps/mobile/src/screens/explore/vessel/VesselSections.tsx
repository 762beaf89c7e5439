import { instantOf } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { FreeDatesCalendar } from "../../../components/calendar/FreeDatesCalendar";
import { CancellationPolicy } from "../../../components/CancellationPolicy";
import { Inclusions } from "../../../components/Inclusions";
import { InfoRow } from "../../../components/InfoRow";
import { MarinaMap } from "../../../components/map/MarinaMap";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { DemoNote } from "../DemoNote";
import { placeOf } from "../pitch";
import { Amenities } from "./Amenities";
import { Itineraries } from "./Itineraries";
import { DayChange } from "./PlanChanges";
import type { TripPlan } from "./useTripPlan";
import { useWishChange } from "./useWishChange";

/** All of the boat's page that lies under its opening. */
export function VesselSections({ plan }: { plan: TripPlan }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const changeWish = useWishChange();
    const { vessel, itinerary, occasion, date, startTimes } = plan;
    const startsAt = date && startTimes[0] ? instantOf(date, startTimes[0]) : undefined;

    return (
        <>
            <View style={{ gap: space.lg }}>
                {vessel.description ? <Text variant="bodyLarge">{vessel.description}</Text> : null}
                <InfoRow icon="map-marker-outline" title={placeOf(vessel)} detail={vessel.marina.name} />
                <InfoRow
                    icon="ship-wheel"
                    title={t("vessel.skipper", { name: vessel.skipperName })}
                    detail={t("vessel.skipperDetail")}
                />
                <InfoRow icon="shield-check-outline" title={t("vessel.assessed")} detail={t("vessel.assessedDetail")} />
            </View>
            <Itineraries plan={plan} />
            <Inclusions inclusions={itinerary.inclusions} hint={itinerary.title} />
            <Section title={t("vessel.dates")} hint={date ? format.date(date, "long") : t("vessel.datesHint")}>
                <FreeDatesCalendar
                    vesselId={vessel.id}
                    itinerary={itinerary}
                    standInOn={(day) => plan.offerOn(day)?.totalCents}
                    value={date}
                    onChange={(day) => changeWish({ date: day })}
                    message={<DayChange plan={plan} announce />}
                />
            </Section>
            <Amenities amenities={vessel.amenities} occasion={occasion} />
            <Section title={t("vessel.marina")}>
                <MarinaMap marina={vessel.marina} />
            </Section>
            <Section
                title={t("policy.title")}
                hint={startsAt ? t("vessel.policyFor", { when: format.instant(startsAt) }) : undefined}
            >
                <CancellationPolicy startsAt={startsAt} />
            </Section>
            <DemoNote />
        </>
    );
}
