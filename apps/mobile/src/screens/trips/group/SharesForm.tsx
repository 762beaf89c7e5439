import { evenPlan, MAX_LABEL_LENGTH, MAX_SHARES, maxShares, MIN_SHARES } from "@boat-rental/core";
import type { ReactElement, ReactNode } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { FormStepper } from "../../../components/form/Stepper";
import { FormTextField } from "../../../components/form/TextField";
import { Notice } from "../../../components/Notice";
import { PriceBar } from "../../../components/PriceBar";
import { QuietText } from "../../../components/QuietText";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { useSubmit } from "../../../hooks/useSubmit";
import { useSharesForm } from "./useSharesForm";

interface SharesFormProps {
    totalCents: number;
    partySize: number;
    deadline: number;
    /** The trip is not booked yet, so going back can still enlarge the party. */
    partyMayGrow?: boolean;
    /** Names to start from. */
    labels?: string[];
    onSplit: (shares: { label: string }[]) => Promise<void>;
    /** Says which trip this is. */
    children: ReactNode;
}

export function SharesForm({
    totalCents,
    partySize,
    deadline,
    labels,
    partyMayGrow,
    onSplit,
    children,
}: SharesFormProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const most = maxShares(partySize);
    const form = useSharesForm(partySize, labels);
    const shown = Math.min(most, Math.max(MIN_SHARES, useWatch({ control: form.control, name: "count" })));
    const { firstCents, eachCents } = evenPlan(totalCents, shown);
    const { submit, submitting, error } = useSubmit(form, ({ count, people }) => onSplit(people.slice(0, count)));

    const footer = (
        <>
            <ErrorNotice error={error} onRetry={submit} />
            <PriceBar
                price={format.money(eachCents)}
                caption={t("groupSetup.perShare", { total: format.money(totalCents) })}
            >
                <Button
                    kind="main"
                    label={t("groupSetup.create")}
                    disabled={Boolean(form.formState.errors.count)}
                    loading={submitting}
                    onPress={submit}
                />
            </PriceBar>
        </>
    );

    return (
        <Screen title={t("groupSetup.title")} footer={footer}>
            {children}
            <FormStepper
                control={form.control}
                name="count"
                label={t("groupSetup.count")}
                hint={t("groupSetup.countHint", { most })}
                min={MIN_SHARES}
                max={most}
            />
            {partyMayGrow && shown === partySize && partySize < MAX_SHARES && (
                <QuietText>{t("groupSetup.moreShares", { partySize })}</QuietText>
            )}
            <Notice
                icon="timer-sand"
                title={t("groupSetup.deadlineTitle", { when: format.instant(deadline) })}
                text={t("groupSetup.deadlineText")}
            />
            <Section title={t("groupSetup.names")} hint={t("groupSetup.namesHint")}>
                {Array.from({ length: shown }, (_, index) => (
                    <FormTextField
                        key={index}
                        control={form.control}
                        name={`people.${index}.label`}
                        label={
                            index === 0
                                ? t("groupSetup.yours", { amount: format.money(firstCents) })
                                : t("groupSetup.theirs", { number: index + 1, amount: format.money(eachCents) })
                        }
                        maxLength={MAX_LABEL_LENGTH}
                        autoCapitalize="words"
                        autoComplete="off"
                        autoCorrect={false}
                        enterKeyHint={index + 1 < shown ? "next" : "done"}
                        onSubmitEditing={() => index + 1 < shown && form.setFocus(`people.${index + 1}.label`)}
                    />
                ))}
            </Section>
        </Screen>
    );
}
