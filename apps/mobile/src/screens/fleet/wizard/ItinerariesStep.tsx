import {
    INCLUSION_ITEMS,
    INCLUSION_TERMS,
    MAX_ITINERARIES,
    OCCASIONS,
    readDurationHours,
    readStartTimes,
} from "@boat-rental/core";
import { useState, type ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { ConfirmDialog } from "../../../components/ConfirmDialog";
import { FormChoice } from "../../../components/form/Choice";
import { FormTextField } from "../../../components/form/TextField";
import { Panel } from "../../../components/Panel";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { useStartTimes } from "../useStartTimes";
import { BLANK_ITINERARY } from "./draft-form";
import { FormOptionalChoice } from "./FormOptionalChoice";
import { PriceFields, type ItineraryProps } from "./PriceFields";
import type { StepProps } from "./steps";

/** Each figure is echoed as it was understood. */
function ItineraryFields({ control, path, marina }: ItineraryProps & Pick<StepProps, "marina">): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const wordTimes = useStartTimes(marina);
    const typed = useWatch({ control, name: path }) ?? BLANK_ITINERARY;
    const hours = readDurationHours(typed.durationHours);
    const times = readStartTimes(typed.startTimes);

    return (
        <>
            <FormTextField control={control} name={`${path}.title`} label={t("wizard.itineraries.name")} />
            <PriceFields control={control} path={path} />
            <FormTextField
                control={control}
                name={`${path}.durationHours`}
                label={t("wizard.itineraries.duration")}
                hint={hours ? format.hours(hours) : t("wizard.itineraries.durationHint")}
                keyboardType="numbers-and-punctuation"
            />
            <FormTextField
                control={control}
                name={`${path}.startTimes`}
                label={t("wizard.itineraries.startTimes")}
                hint={times ? wordTimes(times) : t("wizard.itineraries.startTimesHint")}
                keyboardType="numbers-and-punctuation"
            />
            <FormChoice
                multiple
                control={control}
                name={`${path}.occasions`}
                label={t("wizard.itineraries.occasions")}
                options={OCCASIONS.map((value) => ({ value, label: t(`occasion.${value}`) }))}
            />
            <FormTextField multiline control={control} name={`${path}.stops`} label={t("wizard.itineraries.stops")} />
            <FormTextField
                multiline
                control={control}
                name={`${path}.description`}
                label={t("wizard.itineraries.description")}
            />
            <Section title={t("inclusion.title")} hint={t("wizard.inclusions.hint")}>
                {INCLUSION_ITEMS.map((item) => (
                    <FormOptionalChoice
                        key={item}
                        control={control}
                        name={`${path}.inclusions.${item}`}
                        label={t(`inclusion.item.${item}`)}
                        options={INCLUSION_TERMS.map((value) => ({ value, label: t(`wizard.inclusions.${value}`) }))}
                    />
                ))}
            </Section>
        </>
    );
}

export function ItinerariesStep({ control, marina }: StepProps): ReactElement {
    const { t } = useTranslation();
    const { fields, append, remove } = useFieldArray({ control, name: "itineraries" });
    const [removing, setRemoving] = useState<number | null>(null);
    const nameOf = (index: number): string => t("wizard.itineraries.numbered", { number: index + 1 });

    return (
        <>
            {fields.map(({ id }, index) => (
                <Panel key={id} role="group" aria-label={nameOf(index)}>
                    <Text variant="titleLarge">{nameOf(index)}</Text>
                    <ItineraryFields control={control} path={`itineraries.${index}`} marina={marina} />
                    {fields.length > 1 && (
                        <Button kind="text" label={t("wizard.itineraries.remove")} onPress={() => setRemoving(index)} />
                    )}
                </Panel>
            ))}
            {fields.length < MAX_ITINERARIES && (
                <Button icon="plus" label={t("wizard.itineraries.add")} onPress={() => append(BLANK_ITINERARY)} />
            )}
            {removing !== null && (
                <ConfirmDialog
                    visible
                    destructive
                    title={nameOf(removing)}
                    text={t("wizard.itineraries.removeText")}
                    confirmLabel={t("wizard.itineraries.remove")}
                    onConfirm={() => {
                        remove(removing);
                        setRemoving(null);
                    }}
                    onDismiss={() => setRemoving(null)}
                />
            )}
        </>
    );
}
