import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FormTextField } from "../../../components/form/TextField";
import type { StepProps } from "./steps";

export function SkipperStep({ control }: StepProps): ReactElement {
    const { t } = useTranslation();
    return (
        <>
            <FormTextField
                control={control}
                name="skipperName"
                label={t("wizard.skipper.name")}
                autoCapitalize="words"
            />
            <FormTextField
                control={control}
                name="skipperLicense"
                label={t("wizard.skipper.license")}
                autoCapitalize="characters"
                autoCorrect={false}
            />
            <FormTextField
                control={control}
                name="contactPhone"
                label={t("wizard.skipper.phone")}
                hint={t("wizard.skipper.phoneHint")}
                inputMode="tel"
            />
            <FormTextField
                multiline
                control={control}
                name="boardingNote"
                label={t("wizard.skipper.note")}
                hint={t("wizard.skipper.noteHint")}
            />
        </>
    );
}
