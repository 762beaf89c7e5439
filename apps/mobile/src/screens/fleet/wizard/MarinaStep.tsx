import { useListMarinasQuery } from "@boat-rental/api";
import { marinaMatches } from "@boat-rental/core";
import { readCoordinates } from "@boat-rental/core/coordinates";
import { useState, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FormChoice } from "../../../components/form/Choice";
import { FormTextField, TextField } from "../../../components/form/TextField";
import { Notice } from "../../../components/Notice";
import { QueryView } from "../../../components/QueryView";
import type { StepProps } from "./steps";

const MOST_SHOWN = 30;

function ListedMarinas({ control }: StepProps): ReactElement {
    const { t } = useTranslation();
    const [search, setSearch] = useState("");
    const chosenId = useWatch({ control, name: "marinaId" });
    const query = useListMarinasQuery();

    return (
        <>
            <TextField label={t("wizard.marina.search")} value={search} onChangeText={setSearch} inputMode="search" />
            <QueryView query={query}>
                {({ items }) => {
                    const matches = items.filter((marina) => marinaMatches(marina, search));
                    const shown = matches.slice(0, MOST_SHOWN);
                    const chosenElsewhere = items.filter((marina) => marina.id === chosenId && !shown.includes(marina));
                    return (
                        <FormChoice
                            hideLabel
                            look="cards"
                            control={control}
                            name="marinaId"
                            label={t("wizard.marina.title")}
                            hint={t("wizard.marina.notListed")}
                            options={[...chosenElsewhere, ...shown].map(({ id, name, city, state }) => ({
                                value: id,
                                label: name,
                                detail: `${city}, ${state}`,
                            }))}
                        />
                    );
                }}
            </QueryView>
        </>
    );
}

function NewMarina({ control, marina }: StepProps): ReactElement {
    const { t } = useTranslation();
    const position = readCoordinates(useWatch({ control, name: "newMarina.coordinates" }));
    return (
        <>
            {(["name", "address", "city"] as const).map((field) => (
                <FormTextField
                    key={field}
                    control={control}
                    name={`newMarina.${field}`}
                    label={t(`wizard.marina.${field}`)}
                    autoCapitalize="words"
                />
            ))}
            <FormTextField
                control={control}
                name="newMarina.state"
                label={t("wizard.marina.state")}
                autoCapitalize="characters"
                autoCorrect={false}
            />
            {marina?.listed && (
                <Notice text={t("wizard.marina.known", { name: marina.name, address: marina.address })} />
            )}
            <FormTextField
                control={control}
                name="newMarina.coordinates"
                label={t("wizard.marina.coordinates")}
                hint={
                    position
                        ? t("wizard.marina.coordinatesEcho", { north: position.lat, east: position.lng })
                        : t("wizard.marina.coordinatesHint")
                }
                autoCapitalize="characters"
                autoCorrect={false}
            />
        </>
    );
}

export function MarinaStep(props: StepProps): ReactElement {
    const { t } = useTranslation();
    const source = useWatch({ control: props.control, name: "marinaSource" });
    return (
        <>
            <FormChoice
                hideLabel
                control={props.control}
                name="marinaSource"
                label={t("wizard.marina.source")}
                options={(["listed", "new"] as const).map((value) => ({ value, label: t(`wizard.marina.${value}`) }))}
            />
            {source === "new" ? <NewMarina {...props} /> : <ListedMarinas {...props} />}
        </>
    );
}
