import { useGetVesselFileQuery } from "@boat-rental/api";
import { draftOpened, NEW_VESSEL, selectDraft, useAppDispatch, useAppSelector } from "@boat-rental/redux";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QueryPlaceholder } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import type { RouteProps } from "../../../navigation/types";
import { openDraft } from "./open-draft";
import { Wizard } from "./Wizard";

/** Opens the stored draft, or starts one. Each later reading of the vessel is merged into it. */
export function VesselWizardScreen({ route }: RouteProps<"VesselWizard">): ReactElement {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const vesselId = route.params?.vesselId;
    const draftId = vesselId ?? NEW_VESSEL;
    const query = useGetVesselFileQuery(vesselId ? { id: vesselId } : skipToken);
    const vessel = query.currentData;
    const draft = useAppSelector((state) => selectDraft(state, draftId));
    const isLoaded = !vesselId || vessel !== undefined;

    useEffect(() => {
        if (!isLoaded) return;
        dispatch((_, getState) =>
            dispatch(draftOpened({ draftId, draft: openDraft(selectDraft(getState(), draftId), vessel) }))
        );
    }, [dispatch, draftId, isLoaded, vessel]);

    const title = t(vesselId ? "wizard.editTitle" : "myVessels.add");
    if (draft?.base && isLoaded)
        return <Wizard key={draft.key} title={title} draftId={draftId} draft={draft} vessel={vessel} />;
    return (
        <Screen title={title}>
            <QueryPlaceholder query={query} />
        </Screen>
    );
}
