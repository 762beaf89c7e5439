import { useGetVesselFileQuery } from "@boat-rental/api";
import { STAFF_DECISIONS, statusAfterDecision } from "@boat-rental/core";
import { selectUser, useAppSelector } from "@boat-rental/redux";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { Notice } from "../../../components/Notice";
import { QueryView } from "../../../components/QueryView";
import { Screen } from "../../../components/Screen";
import type { RouteProps } from "../../../navigation/types";
import { layout } from "../layout";
import { StaffReason } from "../VesselSummary";
import { Decisions } from "./Decisions";
import { ReviewStatus } from "./ReviewStatus";
import { VesselFileView } from "./VesselFileView";

export function VesselReviewScreen({ route, navigation }: RouteProps<"VesselReview">): ReactElement {
    const { t } = useTranslation();
    const { vesselId } = route.params;
    const query = useGetVesselFileQuery({ id: vesselId }, { refetchOnReconnect: false });
    const userId = useAppSelector(selectUser)?.id;
    const shown = query.currentData;
    const isOwn = shown?.owner.id === userId;
    const isDecidable = shown && !isOwn && STAFF_DECISIONS.some((decision) => statusAfterDecision(shown, decision));

    return (
        <Screen title={shown?.name ?? t("review.title")} footer={isDecidable && <Decisions vessel={shown} />}>
            <QueryView query={query}>
                {(vessel) => (
                    <>
                        <View style={layout.spread}>
                            <View>
                                <ReviewStatus {...vessel} />
                            </View>
                            <Button
                                kind="text"
                                label={t("vesselBookings.bookings")}
                                onPress={() => navigation.navigate("VesselBookings", { vesselId })}
                            />
                        </View>
                        {isOwn && <Notice text={t("fleetErrors.own_vessel")} />}
                        <StaffReason reason={vessel.rejectReason} />
                        <VesselFileView vessel={vessel} />
                    </>
                )}
            </QueryView>
        </Screen>
    );
}
