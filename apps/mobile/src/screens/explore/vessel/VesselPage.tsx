import type { Vessel } from "@boat-rental/api";
import { useDeferredValue, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FreeDatesCalendar } from "../../../components/calendar/FreeDatesCalendar";
import { CancellationPolicy } from "../../../components/CancellationPolicy";
import { IconButton } from "../../../components/IconButton";
import { MarinaMap } from "../../../components/map/MarinaMap";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { API_URL } from "../../../config";
import { useFormat } from "../../../hooks/useFormat";
import { useShare } from "../../../hooks/useShare";
import type { RouteProps } from "../../../navigation/types";
import { space } from "../../../theme";
import { DemoNote } from "../DemoNote";
import { Amenities } from "./Amenities";
import { BookBar } from "./BookBar";
import { Gallery } from "./Gallery";
import { Itineraries } from "./Itineraries";
import { PlanFit } from "./PlanFit";
import { useTripPlan } from "./useTripPlan";
import { VesselFacts } from "./VesselFacts";

interface VesselPageProps {
    vessel: Vessel;
    params: RouteProps<"VesselDetail">["route"]["params"];
    navigation: RouteProps<"VesselDetail">["navigation"];
    /** Goes right under the gallery. */
    children: ReactNode;
}

/** The choices live in the route's params, so a reload or a copied address keeps them. */
export function VesselPage({ vessel, params, navigation, children }: VesselPageProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { share } = useShare();
    const plan = useTripPlan(vessel, params);
    const { itinerary, occasion, partySize, date, refusedDate, firstStartOn } = plan;
    const startsAt = date ? firstStartOn(date) : undefined;
    // What lies below the first screenful is drawn right after it, so that the tap is answered sooner.
    const drawsAll = useDeferredValue(true, false);

    const shareVessel = (): void => {
        const url = `${API_URL}/app/boats/${vessel.id}`;
        void share(t("vessel.shareText", { name: vessel.name, city: vessel.marina.city, url }));
    };
    const book = (): void =>
        navigation.navigate("Booking", { vesselId: vessel.id, itineraryId: itinerary?.id, date, partySize, occasion });

    return (
        <Screen
            title={vessel.name}
            layout="edge"
            actions={<IconButton icon="share-variant-outline" label={t("vessel.share")} onPress={shareVessel} />}
            footer={itinerary && <BookBar vessel={vessel} plan={{ ...plan, itinerary }} onBook={book} />}
        >
            <Gallery vessel={vessel} />
            <View style={styles.sections}>
                {children}
                <VesselFacts vessel={vessel}>
                    <PlanFit vessel={vessel} plan={plan} />
                </VesselFacts>
                {itinerary && (
                    <Itineraries
                        vessel={vessel}
                        chosen={itinerary}
                        occasion={occasion}
                        onChoose={(itineraryId) => navigation.setParams({ itineraryId })}
                    />
                )}
                {drawsAll && (
                    <>
                        <Amenities amenities={vessel.amenities} occasion={occasion} />
                        <Section
                            title={t("vessel.dates")}
                            hint={date ? format.date(date, "long") : t("vessel.datesHint")}
                        >
                            <FreeDatesCalendar
                                vesselId={vessel.id}
                                value={date}
                                onChange={(chosen) => navigation.setParams({ date: chosen })}
                                accepts={(free) => firstStartOn(free) !== undefined}
                                openAt={refusedDate}
                            />
                        </Section>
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
                )}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({ sections: { gap: space.xxl, padding: space.lg, paddingBottom: space.xxl } });
