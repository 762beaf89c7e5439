import type { FleetVessel } from "@boat-rental/api";
import { fleetApi, NEW_VESSEL, selectDraft, useAppSelector } from "@boat-rental/redux";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { PagedList } from "../../../components/PagedList";
import { Panel } from "../../../components/Panel";
import { QuietText } from "../../../components/QuietText";
import { Screen } from "../../../components/Screen";
import type { RouteProps } from "../../../navigation/types";
import { UnconfirmedEmailNotice } from "../../account/UnconfirmedEmailNotice";
import { layout } from "../layout";
import { PayoutsButton } from "../PayoutsButton";
import { StaffReason, VesselStatusLabel, VesselSummary } from "../VesselSummary";
import { photosOf } from "../wizard/draft-form";

function OwnVessel({ vessel }: { vessel: FleetVessel }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { id: vesselId, status } = vessel;
    const hasUnsentChanges = useAppSelector((state) => selectDraft(state, vesselId)?.isTouched);

    return (
        <Panel role="group" aria-label={vessel.name}>
            <VesselSummary vessel={vessel}>
                <VesselStatusLabel status={status} awaitsReview={vessel.awaitsReview} />
            </VesselSummary>
            {status === "pending_review" ? (
                <QuietText>{t("myVessels.pending")}</QuietText>
            ) : (
                <StaffReason reason={vessel.rejectReason} />
            )}
            {hasUnsentChanges && <QuietText>{t("myVessels.unsent")}</QuietText>}
            <View style={layout.spread}>
                <Button
                    label={t(status === "rejected" ? "myVessels.mend" : "myVessels.edit")}
                    onPress={() => navigation.navigate("VesselWizard", { vesselId })}
                    style={layout.grow}
                />
                <Button
                    kind="tonal"
                    label={t("vesselBookings.title")}
                    onPress={() => navigation.navigate("VesselBookings", { vesselId })}
                    style={layout.grow}
                />
            </View>
        </Panel>
    );
}

export function MyVesselsScreen({ navigation }: RouteProps<"MyVessels">): ReactElement {
    const { t } = useTranslation();
    const query = fleetApi.useMyVesselPagesInfiniteQuery();
    const draft = useAppSelector((state) => selectDraft(state, NEW_VESSEL));

    const draftPanel = draft?.isTouched ? (
        <Panel>
            <VesselSummary
                vessel={{
                    name: draft.values.name || t("myVessels.unnamed"),
                    city: "",
                    photoUrl: photosOf(draft.files)[0]?.upload?.url ?? null,
                }}
            >
                <VesselStatusLabel status="draft" />
            </VesselSummary>
        </Panel>
    ) : null;

    return (
        <Screen
            title={t("myVessels.title")}
            layout="fixed"
            actions={<PayoutsButton />}
            footer={
                <Button
                    kind="main"
                    label={t(draftPanel ? "myVessels.continueDraft" : "myVessels.add")}
                    onPress={() => navigation.navigate("VesselWizard")}
                />
            }
        >
            <PagedList
                query={query}
                header={
                    <>
                        <UnconfirmedEmailNotice />
                        {draftPanel}
                    </>
                }
                empty={draftPanel ? null : <EmptyState title={t("myVessels.empty")} text={t("myVessels.emptyText")} />}
            >
                {(vessel: FleetVessel) => <OwnVessel vessel={vessel} />}
            </PagedList>
        </Screen>
    );
}
