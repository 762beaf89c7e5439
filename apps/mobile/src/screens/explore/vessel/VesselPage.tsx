import { boatPageUrl, type TripWish } from "@boat-rental/core";
import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "../../../components/IconButton";
import { QueryPlaceholder, type QueryState } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import { StaleNotice } from "../../../components/StaleNotice";
import { API_URL } from "../../../config";
import { useShare } from "../../../hooks/useShare";
import { space } from "../../../theme";
import { experienceOf } from "../experiences";
import type { Offer } from "../pitch";
import { SaveButton } from "../saved/SaveButton";
import { BookBar } from "./BookBar";
import { Gallery } from "./Gallery";
import { Opening } from "./openings/Opening";
import { PlanChanges } from "./PlanChanges";
import type { TripPlan } from "./useTripPlan";
import { VesselSections } from "./VesselSections";

interface VesselPageProps {
    offer: Offer;
    /** The same offer, once the whole vessel has come. */
    plan?: TripPlan;
    wish: TripWish;
    query: QueryState<unknown>;
    /** Opened from its card, whose picture the device therefore has. */
    wasListed: boolean;
}

export function VesselPage({ offer, plan, wish, query, wasListed }: VesselPageProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { share } = useShare();
    const { vessel, itinerary, date, occasion, partySize } = offer;
    const choice = { itineraryId: itinerary.id, date, partySize, occasion };
    // What lies below the first screenful is drawn right after it, so that the tap is answered sooner.
    const drawsAll = useDeferredValue(plan !== undefined, false);

    const shareVessel = (): void => {
        const url = boatPageUrl(API_URL, vessel.id, choice);
        void share(t("vessel.shareText", { name: vessel.name, city: vessel.marina.city, url }));
    };

    return (
        <Screen
            title={vessel.name}
            layout="edge"
            actions={
                <>
                    <SaveButton vessel={vessel} itineraryId={itinerary.id} t={t} />
                    <IconButton icon="share-variant-outline" label={t("vessel.share")} onPress={shareVessel} />
                </>
            }
            footer={
                <BookBar
                    offer={offer}
                    plan={plan}
                    onBook={() => navigation.navigate("Booking", { vesselId: vessel.id, ...choice })}
                />
            }
        >
            <Gallery
                name={vessel.name}
                urls={plan?.vessel.photoUrls ?? (vessel.coverUrl ? [vessel.coverUrl] : [])}
                cachedShape={wasListed ? experienceOf(occasion).shape : undefined}
                isGrand={occasion === "luxury"}
            />
            <Opening offer={offer} plan={plan} wish={wish}>
                {plan && <StaleNotice error={query.error} onRetry={query.refetch} />}
                {plan && <PlanChanges plan={plan} />}
            </Opening>
            <View style={styles.sections}>
                {plan && drawsAll ? <VesselSections plan={plan} /> : <QueryPlaceholder query={query} />}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({ sections: { gap: space.xxl, padding: space.lg, paddingBottom: space.xxl } });
