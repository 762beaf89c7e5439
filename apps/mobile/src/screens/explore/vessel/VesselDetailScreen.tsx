import { toApiError, useGetVesselQuery } from "@boat-rental/api";
import { selectSaved, useAppSelector } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { QueryPlaceholder } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import { StaleNotice } from "../../../components/StaleNotice";
import type { RouteProps } from "../../../navigation/types";
import { VesselPage } from "./VesselPage";

/** Unlisted since, or named by a damaged link. */
const GONE_STATUSES: unknown[] = [404, 422];

export function VesselDetailScreen({ route, navigation }: RouteProps<"VesselDetail">): ReactElement {
    const { t } = useTranslation();
    const { vesselId } = route.params;
    const query = useGetVesselQuery({ id: vesselId });
    const saved = useAppSelector((state) => selectSaved(state).vessels.find(({ id }) => id === vesselId));
    const vessel = query.currentData ?? saved;
    const isGone = query.isError && GONE_STATUSES.includes(toApiError(query.error).status);

    if (vessel && !isGone) {
        return (
            <VesselPage vessel={vessel} params={route.params} navigation={navigation}>
                <StaleNotice error={query.error} onRetry={query.refetch} />
            </VesselPage>
        );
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
