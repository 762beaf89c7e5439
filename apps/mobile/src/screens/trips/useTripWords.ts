import type { Booking } from "@boat-rental/api";
import { evenPlan } from "@boat-rental/core";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";

export interface TripWords {
    /** "12 × R$ 183,33". */
    plan: (amountCents: number, installments: number) => string;
    /** "1ª de R$ 183,37.", or nothing when all installments are equal. */
    firstInstallment: (amountCents: number, installments: number) => string;
    /** A share's name as the organiser reads it. No share means the organiser's own payment. */
    payer: (booking: Booking, shareId: string | null) => string;
}

export function useTripWords(): TripWords {
    const { t } = useTranslation();
    const { money } = useFormat();
    return {
        plan: (cents, parts) => t("paymentMode.plan", { parts, amount: money(evenPlan(cents, parts).eachCents) }),
        firstInstallment(cents, parts) {
            const { firstCents, eachCents } = evenPlan(cents, parts);
            return firstCents === eachCents ? "" : t("paymentMode.firstInstallment", { amount: money(firstCents) });
        },
        payer({ shares }, shareId) {
            const position = shares.findIndex(({ id }) => id === shareId);
            const name = shares[position]?.label;
            if (position > 0) return name || t("board.unnamed", { number: position + 1 });
            return name ? t("board.namedYou", { name }) : t("board.you");
        },
    };
}
