import { toApiError, useGetVesselQuery, type Vessel } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { QueryPlaceholder, quietRefetch } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import { useErrorText } from "../../../hooks/useErrorText";

export function Unbookable({ title, reason }: { title: string; reason: string }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const errorText = useErrorText();
    return (
        <Screen title={title}>
            <EmptyState title={t("booking.unbookable")} text={errorText(reason)}>
                <Button
                    kind="main"
                    label={t("booking.otherBoats")}
                    onPress={() => navigation.navigate("Tabs", { screen: "Explore" }, { pop: true })}
                />
            </EmptyState>
        </Screen>
    );
}

interface VesselLoaderProps {
    vesselId: string;
    /** Heads the screen until the vessel comes. */
    title: string;
    /** Renders the whole screen. */
    children: (vessel: Vessel) => ReactElement;
}

export function VesselLoader({ vesselId, title, children }: VesselLoaderProps): ReactElement {
    const query = useGetVesselQuery({ id: vesselId }, { refetchOnFocus: true, selectFromResult: quietRefetch });
    const vessel = query.currentData;
    if (toApiError(query.error).status === 404 || vessel?.itineraries.length === 0) {
        return <Unbookable title={title} reason="vessel_unavailable" />;
    }
    if (vessel) return children(vessel);
    return (
        <Screen title={title}>
            <QueryPlaceholder query={query} />
        </Screen>
    );
}
