import { knownOccasion } from "@boat-rental/core";
import { selectListedCard, useAppSelector } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { QueryPlaceholder } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import type { RouteProps } from "../../../navigation/types";
import { offerOfCard } from "../pitch";
import { useTripPlan } from "./useTripPlan";
import { VesselPage } from "./VesselPage";

/** The choices live in the route's params, so a reload or a copied address keeps them. */
export function VesselDetailScreen({ route, navigation }: RouteProps<"VesselDetail">): ReactElement {
    const { t } = useTranslation();
    const { vesselId, ...wish } = route.params;
    const { query, plan, isGone } = useTripPlan(vesselId, wish);
    // The card that was tapped has all that the first screenful shows, so the tap waits for no request.
    const card = useAppSelector((state) => selectListedCard(state, vesselId));
    const isSameOffer = card && card.itinerary.id === wish.itineraryId && card.date === wish.date;
    const offer =
        plan ?? (isSameOffer && offerOfCard(card, { partySize: wish.partySize, occasion: knownOccasion(wish) }));

    if (offer && !isGone) {
        return <VesselPage offer={offer} plan={plan} query={query} wish={wish} wasListed={Boolean(card)} />;
    }
    return (
        <Screen title={t("vessel.title")}>
            {isGone ? (
                <EmptyState title={t("vessel.gone.title")}>
                    <Button
                        kind="main"
                        label={t("vessel.gone.action")}
                        onPress={() => navigation.popTo("Tabs", { screen: "Explore" })}
                    />
                </EmptyState>
            ) : (
                <QueryPlaceholder query={query} />
            )}
        </Screen>
    );
}
