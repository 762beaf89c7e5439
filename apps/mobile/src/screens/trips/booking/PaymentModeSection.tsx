import {
    evenPlan,
    installmentPlans,
    maxShares,
    MIN_SHARES,
    PAYMENT_MODES,
    type Occasion,
    type PaymentMethod,
    type PaymentMode,
} from "@boat-rental/core";
import type { ReactElement } from "react";
import type { UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Choice, type ChoiceOption } from "../../../components/form/Choice";
import { Section } from "../../../components/Section";
import { useErrorText } from "../../../hooks/useErrorText";
import { useFormat } from "../../../hooks/useFormat";
import { useTripWords } from "../useTripWords";
import { SUGGESTED_MODE } from "./payment-modes";
import type { Picks, Plan } from "./useBookingForm";

interface PaymentModeSectionProps {
    form: UseFormReturn<Picks>;
    plan: Plan;
    occasion: Occasion | undefined;
    methods: readonly PaymentMethod[];
}

/** Each mode with what it would cost, or with why it cannot be chosen. */
export function PaymentModeSection({ form, plan, occasion, methods }: PaymentModeSectionProps): ReactElement {
    const { t } = useTranslation();
    const { money } = useFormat();
    const words = useTripWords();
    const errorText = useErrorText();
    const { totalCents } = plan.itinerary;
    const payers = Math.max(MIN_SHARES, maxShares(plan.partySize));
    const [first, second] = methods.map((method) => t(`paymentMethod.${method}`));

    const costs = {
        full: {
            amount: money(totalCents),
            detail: t("paymentMode.fullDetail", {
                methods: second ? t("paymentMethod.either", { first, second }) : first,
            }),
        },
        installments: {
            amount: words.plan(totalCents, plan.installments),
            detail: `${t("paymentMode.installmentsDetail")} ${words.firstInstallment(totalCents, plan.installments)}`,
        },
        group: {
            amount: t("paymentMode.each", { amount: money(evenPlan(totalCents, payers).eachCents) }),
            detail: t("paymentMode.groupDetail", { count: payers }),
        },
    };

    const optionOf = (mode: PaymentMode): ChoiceOption<PaymentMode> => {
        const option = { value: mode, label: t(`paymentMode.${mode}`) };
        const refusal = plan.refusals[mode];
        if (refusal) return { ...option, disabled: true, detail: errorText(refusal) };
        const isSuggested = occasion && SUGGESTED_MODE[occasion] === mode;
        const badge = isSuggested ? t("booking.suggested", { occasion: t(`occasion.${occasion}`).toLowerCase() }) : "";
        return { ...option, ...costs[mode], badge };
    };

    return (
        <Section title={t("booking.mode")}>
            <Choice
                look="cards"
                label={t("booking.mode")}
                hideLabel
                value={plan.paymentMode}
                onChange={(mode) => form.setValue("paymentMode", mode, { shouldValidate: true })}
                options={PAYMENT_MODES.map(optionOf)}
            />
            {plan.paymentMode === "installments" && (
                <Choice
                    label={t("booking.installmentCount")}
                    value={plan.installments}
                    onChange={(count) => form.setValue("installments", count, { shouldValidate: true })}
                    options={installmentPlans(totalCents).map(({ count }) => ({ value: count, label: `${count}×` }))}
                />
            )}
        </Section>
    );
}
