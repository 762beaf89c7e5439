import { AMENITIES, MAX_CABINS, MAX_CAPACITY, readLengthFt, VESSEL_STYLES, VESSEL_TYPES } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { AMENITY_ICONS } from "../../../components/amenity-icons";
import { FormChoice } from "../../../components/form/Choice";
import { FormStepper } from "../../../components/form/Stepper";
import { FormTextField } from "../../../components/form/TextField";
import { useFormat } from "../../../hooks/useFormat";
import { FormOptionalChoice } from "./FormOptionalChoice";
import type { StepProps } from "./steps";

export function DetailsStep({ control }: StepProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const feet = readLengthFt(useWatch({ control, name: "lengthFt" }));

    return (
        <>
            <FormTextField control={control} name="name" label={t("wizard.details.name")} autoCapitalize="words" />
            <FormChoice
                control={control}
                name="type"
                label={t("wizard.details.type")}
                options={VESSEL_TYPES.map((value) => ({ value, label: t(`vesselType.${value}`) }))}
            />
            <FormOptionalChoice
                control={control}
                name="style"
                label={t("wizard.details.style")}
                options={VESSEL_STYLES.map((value) => ({ value, label: t(`vesselStyle.${value}`) }))}
            />
            <FormTextField
                control={control}
                name="lengthFt"
                label={t("wizard.details.length")}
                hint={feet ? t("vessel.feet", { length: format.decimal(feet) }) : t("wizard.details.lengthHint")}
                inputMode="decimal"
            />
            <FormStepper
                control={control}
                name="capacity"
                label={t("wizard.details.capacity")}
                hint={t("wizard.details.capacityHint")}
                min={1}
                max={MAX_CAPACITY}
            />
            <FormStepper
                control={control}
                name="cabins"
                label={t("wizard.details.cabins")}
                hint={t("wizard.details.cabinsHint")}
                min={0}
                max={MAX_CABINS}
            />
            <FormChoice
                multiple
                control={control}
                name="amenities"
                label={t("wizard.details.amenities")}
                options={AMENITIES.map((value) => ({
                    value,
                    label: t(`amenity.${value}`),
                    icon: AMENITY_ICONS[value],
                }))}
            />
            <FormTextField
                multiline
                control={control}
                name="description"
                label={t("wizard.details.description")}
                hint={t("wizard.details.descriptionHint")}
            />
        </>
    );
}
