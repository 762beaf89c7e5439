import type { VesselFile } from "@boat-rental/api";
import { savingAsksForReview } from "@boat-rental/core";
import { draftClosed, useAppDispatch, type VesselDraft } from "@boat-rental/redux";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useState, type ComponentType, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Choice } from "../../../components/form/Choice";
import { FieldMessage } from "../../../components/form/FieldMessage";
import { IconButton } from "../../../components/IconButton";
import { QuietText } from "../../../components/QuietText";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { useNotify } from "../../../components/SnackbarHost";
import { useErrorText } from "../../../hooks/useErrorText";
import { layout } from "../layout";
import { StaffReason } from "../VesselSummary";
import { DetailsStep } from "./DetailsStep";
import { DocumentsStep } from "./DocumentsStep";
import { formOf } from "./draft-form";
import { ItinerariesStep } from "./ItinerariesStep";
import { MarinaStep } from "./MarinaStep";
import { MoveDialog } from "./MoveDialog";
import { OvertakenNotice } from "./OvertakenNotice";
import { PhotosStep } from "./PhotosStep";
import { SkipperStep } from "./SkipperStep";
import { STEPS, type Step, type StepProps } from "./steps";
import { useChosenMarina } from "./useChosenMarina";
import { useWizard } from "./useWizard";

const VIEWS: Record<Step["name"], ComponentType<StepProps>> = {
    details: DetailsStep,
    photos: PhotosStep,
    documents: DocumentsStep,
    marina: MarinaStep,
    itineraries: ItinerariesStep,
    skipper: SkipperStep,
};

interface WizardProps {
    title: string;
    draftId: string;
    draft: VesselDraft;
    /** Left out for a new vessel, whose steps come in order. An edit goes straight to any step. */
    vessel?: VesselFile;
}

export function Wizard({ title, draftId, draft, vessel }: WizardProps): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const dispatch = useAppDispatch();
    const notify = useNotify();
    const errorText = useErrorText();
    const [discarding, setDiscarding] = useState(false);

    const close = (): void => {
        navigation.dispatch(StackActions.popTo("MyVessels"));
        dispatch(draftClosed({ draftId }));
    };
    const wizard = useWizard(draftId, draft, ({ awaitsReview }) => {
        notify(t(awaitsReview ? "wizard.submitted" : "wizard.saved"));
        close();
    });

    const { name } = wizard.step;
    const StepView = VIEWS[name];
    const marina = useChosenMarina(draft.values, vessel);
    const addsMarina = draft.values.marinaSource === "new" && !marina?.listed;
    const goesToReview = !vessel || savingAsksForReview(vessel, { ...formOf(draft.values, draft.files), addsMarina });
    const leavesSearch = goesToReview && vessel?.status === "approved" ? t("wizard.leavesSearch") : undefined;
    const canSave = vessel !== undefined || draft.step === STEPS.length - 1;
    const saveLabel = t(goesToReview ? "wizard.submit" : "wizard.save");

    const footer = (
        <>
            <FieldMessage
                error={wizard.hindrance && errorText(wizard.hindrance)}
                hint={vessel?.status === "suspended" ? t("wizard.staysSuspended") : leavesSearch}
            />
            <ErrorNotice error={wizard.saveError} onRetry={wizard.save} />
            <View style={layout.spread}>
                {!vessel && draft.step > 0 && (
                    <Button label={t("wizard.previous")} onPress={() => wizard.goTo(draft.step - 1)} />
                )}
                <Button
                    kind="main"
                    label={canSave ? saveLabel : t("wizard.next")}
                    loading={wizard.saving}
                    onPress={canSave ? wizard.save : wizard.next}
                    style={layout.grow}
                />
            </View>
        </>
    );
    const discard = (
        <IconButton icon="delete-outline" label={t("wizard.discard")} onPress={() => setDiscarding(true)} />
    );

    return (
        // The key starts each step at the top.
        <Screen key={vessel ? undefined : name} title={title} actions={draft.isTouched && discard} footer={footer}>
            <OvertakenNotice draft={draft} />
            <StaffReason reason={vessel?.rejectReason ?? null} />
            {vessel ? (
                <Choice
                    hideLabel
                    label={t("wizard.parts")}
                    options={STEPS.map((step, value) => ({ value, label: t(`wizard.${step.name}.title`) }))}
                    value={draft.step}
                    onChange={wizard.goTo}
                />
            ) : (
                <QuietText>{t("wizard.progress", { step: draft.step + 1, steps: STEPS.length })}</QuietText>
            )}
            <Section title={t(`wizard.${name}.title`)} hint={t(`wizard.${name}.hint`)}>
                <View style={layout.stack}>
                    <StepView control={wizard.control} draftId={draftId} files={draft.files} marina={marina} />
                </View>
            </Section>
            {vessel && wizard.move && <MoveDialog vessel={vessel} {...wizard.move} />}
            <ConfirmDialog
                visible={discarding}
                destructive
                title={t("wizard.discard")}
                text={t("wizard.discardText")}
                confirmLabel={t("wizard.discard")}
                dismissLabel={t("common.discard.keep")}
                onConfirm={close}
                onDismiss={() => setDiscarding(false)}
            />
        </Screen>
    );
}
