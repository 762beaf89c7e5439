import {
    MAX_ITINERARIES,
    OCCASIONS,
    quote,
    readDurationHours,
    readItineraryPrice,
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
import { useFormat } from "../../../hooks/useFormat";
import { BLANK_ITINERARY } from "./draft-form";
import type { StepProps } from "./steps";

/** Each figure is echoed as it was understood. */
function ItineraryFields({ control, index }: Pick<StepProps, "control"> & { index: number }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const path = `itineraries.${index}` as const;
    const typed = useWatch({ control, name: path }) ?? BLANK_ITINERARY;
    const hours = readDurationHours(typed.durationHours);
    const times = readStartTimes(typed.startTimes);
    const cents = readItineraryPrice(typed.price);
    const amounts = cents && { price: format.money(cents), total: format.money(quote(cents).totalCents) };

    return (
        <>
            <FormTextField control={control} name={`${path}.title`} label={t("wizard.itineraries.name")} />
            <FormTextField
                control={control}
                name={`${path}.price`}
                label={t("wizard.itineraries.price")}
                hint={amounts ? t("wizard.itineraries.priceEcho", amounts) : t("wizard.itineraries.priceHint")}
                inputMode="decimal"
            />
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
                hint={
                    times
                        ? `${format.list(times)}, ${t("common.brasiliaTime")}`
                        : t("wizard.itineraries.startTimesHint")
                }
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
        </>
    );
}

export function ItinerariesStep({ control }: StepProps): ReactElement {
    const { t } = useTranslation();
    const { fields, append, remove } = useFieldArray({ control, name: "itineraries" });
    const [removing, setRemoving] = useState<number | null>(null);
    const nameOf = (index: number): string => t("wizard.itineraries.numbered", { number: index + 1 });

    return (
        <>
            {fields.map(({ id }, index) => (
                <Panel key={id} role="group" aria-label={nameOf(index)}>
                    <Text variant="titleMedium">{nameOf(index)}</Text>
                    <ItineraryFields control={control} index={index} />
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
