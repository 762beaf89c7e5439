import type { Occasion } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Screen } from "../../components/Screen";
import type { Routes } from "../../navigation/types";

export type ExploreParams = {
    VesselDetail: { vesselId: string; itineraryId?: string; date?: string; partySize?: number; occasion?: Occasion };
};

export function ExploreTab(): ReactElement {
    const { t } = useTranslation();
    return <Screen title={t("tabs.explore")}>{null}</Screen>;
}

export const exploreRoutes: Routes<ExploreParams> = {
    VesselDetail: { component: ExploreTab, path: "boats/:vesselId", parse: { partySize: Number } },
};
