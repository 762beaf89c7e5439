import {
    useReinstateVesselMutation,
    useReviewVesselMutation,
    useSuspendVesselMutation,
    type VesselFile,
} from "@boat-rental/api";
import { MAX_PARAGRAPH_LENGTH, statusAfterDecision, type StaffDecision } from "@boat-rental/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { QuietText } from "../../../components/QuietText";
import { useNotify } from "../../../components/SnackbarHost";
import { layout } from "../layout";
import { TextDialog } from "./TextDialog";

/** The buttons for what staff can do to a vessel in its present status. */
export function Decisions({ vessel }: { vessel: VesselFile }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const notify = useNotify();
    const [review, reviewing] = useReviewVesselMutation();
    const [suspend] = useSuspendVesselMutation();
    const [reinstate, reinstating] = useReinstateVesselMutation();
    const [explaining, setExplaining] = useState<"reject" | "suspend" | null>(null);
    const [error, setError] = useState<unknown>(null);
    const isOpen = (decision: StaffDecision): boolean => statusAfterDecision(vessel, decision) !== null;

    const decide = async (decision: StaffDecision, reason?: string): Promise<void> => {
        setError(null);
        const { id } = vessel;
        const body = { reason, expectedRevision: vessel.revision };
        if (decision === "approve" || decision === "reject") await review({ id, body: { ...body, decision } }).unwrap();
        else await (decision === "suspend" ? suspend : reinstate)({ id, body }).unwrap();
        const isStillToReview = statusAfterDecision(vessel, decision) === "pending_review";
        const leavesTrips = (decision === "suspend" || decision === "reject") && vessel.openTrips.length > 0;
        const done = t(isStillToReview ? "review.reinstate.toReview" : `review.${decision}.done`);
        notify(leavesTrips ? `${done} ${t("review.checkBookings")}` : done);
        // What is left to do is done from this screen.
        if (!isStillToReview && !leavesTrips) navigation.dispatch(StackActions.popTo("ReviewQueue"));
    };

    return (
        <>
            <ErrorNotice error={error} />
            {isOpen("reinstate") && vessel.awaitsReview && <QuietText>{t("review.reinstate.hint")}</QuietText>}
            <View style={layout.spread}>
                {(["suspend", "reject"] as const).filter(isOpen).map((decision) => (
                    <Button
                        key={decision}
                        label={t(`review.${decision}.action`)}
                        onPress={() => setExplaining(decision)}
                        style={layout.grow}
                    />
                ))}
                {(["approve", "reinstate"] as const).filter(isOpen).map((decision) => (
                    <Button
                        key={decision}
                        kind="main"
                        label={t(`review.${decision}.action`)}
                        loading={reviewing.isLoading || reinstating.isLoading}
                        onPress={() => decide(decision).catch(setError)}
                        style={layout.grow}
                    />
                ))}
            </View>
            {explaining && (
                <TextDialog
                    destructive
                    multiline
                    title={t(`review.${explaining}.action`)}
                    text={[t(`review.${explaining}.text`), vessel.openTrips.length > 0 && t("review.bookingsText")]
                        .filter(Boolean)
                        .join(" ")}
                    label={t("review.reason")}
                    maxLength={MAX_PARAGRAPH_LENGTH}
                    send={(reason) => decide(explaining, reason)}
                    onClose={() => setExplaining(null)}
                />
            )}
        </>
    );
}
