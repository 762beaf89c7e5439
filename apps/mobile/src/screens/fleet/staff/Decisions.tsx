import {
    useReinstateVesselMutation,
    useReviewVesselMutation,
    useSuspendVesselMutation,
    type VesselFile,
} from "@boat-rental/api";
import { MAX_PARAGRAPH_LENGTH, STAFF_DECISIONS, type StaffDecision } from "@boat-rental/core";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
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
    const isOpen = (decision: StaffDecision): boolean => STAFF_DECISIONS[decision].from.includes(vessel.status);

    const decide = async (decision: StaffDecision, reason?: string): Promise<void> => {
        setError(null);
        const { id } = vessel;
        const body = { reason, expectedRevision: vessel.revision };
        if (decision === "approve" || decision === "reject") await review({ id, body: { ...body, decision } }).unwrap();
        else await (decision === "suspend" ? suspend : reinstate)({ id, body }).unwrap();
        notify(t(`review.${decision}.done`));
        // After a suspension, the confirmed bookings remain to be settled from this screen.
        if (decision !== "suspend") navigation.dispatch(StackActions.popTo("ReviewQueue"));
    };

    return (
        <>
            <ErrorNotice error={error} />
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
                    text={t(`review.${explaining}.text`)}
                    label={t("review.reason")}
                    maxLength={MAX_PARAGRAPH_LENGTH}
                    send={(reason) => decide(explaining, reason)}
                    onClose={() => setExplaining(null)}
                />
            )}
        </>
    );
}
