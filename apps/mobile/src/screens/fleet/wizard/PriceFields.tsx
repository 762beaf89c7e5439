import { MAX_SEASONS, quote, readItineraryPrice, type DateRange } from "@boat-rental/core";
import type { SeasonValues, VesselValues } from "@boat-rental/redux";
import { useState, type ReactElement } from "react";
import { useFieldArray, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button";
import { FormChoice } from "../../../components/form/Choice";
import { FieldMessage } from "../../../components/form/FieldMessage";
import { FormTextField } from "../../../components/form/TextField";
import { useField, type FieldBinding } from "../../../components/form/useField";
import { IconButton } from "../../../components/IconButton";
import { useFormat } from "../../../hooks/useFormat";
import { layout } from "../layout";
import { SeasonSheet } from "./SeasonSheet";
import type { StepProps } from "./steps";

export interface ItineraryProps extends Pick<StepProps, "control"> {
    path: `itineraries.${number}`;
}

/** Echoes the amount as it was understood. */
function PriceField({ hint, ...field }: FieldBinding<VesselValues> & { label: string; hint?: string }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const cents = readItineraryPrice(String(useWatch({ control: field.control, name: field.name }) ?? ""));
    const amounts = cents && { price: format.money(cents), total: format.money(quote(cents).totalCents) };
    return (
        <FormTextField
            {...field}
            hint={amounts ? t("wizard.itineraries.priceEcho", amounts) : hint}
            inputMode="decimal"
        />
    );
}

interface SeasonFieldsProps extends Pick<StepProps, "control"> {
    path: `itineraries.${number}.seasons.${number}`;
    range: DateRange;
    onChangeDates: () => void;
    onRemove: () => void;
}

function SeasonFields({ control, path, range, onChangeDates, onRemove }: SeasonFieldsProps): ReactElement {
    const { t } = useTranslation();
    const dates = useFormat().dateRange(range.from, range.to);
    const { error } = useField({ control, name: `${path}.from` });
    return (
        <View role="group" aria-label={dates} style={layout.lines}>
            <View style={layout.row}>
                <Button
                    kind="tonal"
                    icon="calendar-blank-outline"
                    label={dates}
                    onPress={onChangeDates}
                    style={layout.fill}
                />
                <IconButton icon="close" label={t("wizard.seasons.remove", { dates })} onPress={onRemove} />
            </View>
            <FieldMessage error={error} />
            <PriceField control={control} name={`${path}.price`} label={t("wizard.seasons.price")} />
        </View>
    );
}

function Seasons({ control, path }: ItineraryProps): ReactElement {
    const { t } = useTranslation();
    const name = `${path}.seasons` as const;
    const { fields, append, remove, update } = useFieldArray({ control, name });
    const typed: SeasonValues[] = useWatch({ control, name }) ?? [];
    // The place after the last is a new season's.
    const [picking, setPicking] = useState<number | null>(null);

    const setDates = (index: number, range: DateRange): void => {
        const season = { ...range, price: typed[index]?.price ?? "" };
        if (index < fields.length) update(index, season);
        else append(season, { shouldFocus: false });
        setPicking(null);
    };

    return (
        <>
            {fields.map(({ id, from, to }, index) => (
                <SeasonFields
                    key={id}
                    control={control}
                    path={`${name}.${index}`}
                    range={{ from, to }}
                    onChangeDates={() => setPicking(index)}
                    onRemove={() => remove(index)}
                />
            ))}
            {fields.length < MAX_SEASONS && (
                <View style={layout.lines}>
                    <Button icon="plus" label={t("wizard.seasons.add")} onPress={() => setPicking(fields.length)} />
                    <FieldMessage hint={t("wizard.seasons.hint")} />
                </View>
            )}
            {picking !== null && (
                <SeasonSheet
                    season={fields[picking]}
                    others={fields.filter((_, index) => index !== picking)}
                    onPick={(range) => setDates(picking, range)}
                    onDismiss={() => setPicking(null)}
                />
            )}
        </>
    );
}

/** When an itinerary runs, and what it costs through the year. */
export function PriceFields({ control, path }: ItineraryProps): ReactElement {
    const { t } = useTranslation();
    const runs = useWatch({ control, name: `${path}.runs` });
    return (
        <>
            <FormChoice
                control={control}
                name={`${path}.runs`}
                label={t("wizard.itineraries.runs")}
                options={(["all_year", "in_seasons"] as const).map((value) => ({
                    value,
                    label: t(`wizard.itineraries.${value}`),
                }))}
            />
            {runs === "all_year" && (
                <>
                    <PriceField
                        control={control}
                        name={`${path}.price`}
                        label={t("wizard.itineraries.price")}
                        hint={t("wizard.itineraries.priceHint")}
                    />
                    <PriceField
                        control={control}
                        name={`${path}.weekendPrice`}
                        label={t("wizard.itineraries.weekendPrice")}
                        hint={t("wizard.itineraries.weekendPriceHint")}
                    />
                </>
            )}
            <Seasons control={control} path={path} />
        </>
    );
}
