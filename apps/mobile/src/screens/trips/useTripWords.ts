import type { Booking } from "@boat-rental/api";
import { evenPlan } from "@boat-rental/core";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../hooks/useFormat";

export interface TripWords {
    /** "12 × R$ 183,33". */
    plan: (amountCents: number, installments: number) => string;
    /** "1ª de R$ 183,37.", or nothing when all installments are equal. */
    firstInstallment: (amountCents: number, installments: number) => string;
    /** A share's name as the organiser reads it, also after it was removed. */
    shareName: (booking: Booking, shareId: string | null) => string;
    /** Who made a payment: the name that they gave, or else whose shares it was for. */
    payer: (booking: Booking, paymentId: string | null) => string;
}

export function useTripWords(): TripWords {
    const { t } = useTranslation();
    const { money, list } = useFormat();

    function shareName({ shares, removedShares }: Booking, shareId: string | null): string {
        const share = [...shares, ...removedShares].find(({ id }) => id === shareId);
        if (share && share !== shares[0]) return share.label || t("board.unnamed", { number: share.number });
        return share?.label ? t("board.namedYou", { name: share.label }) : t("board.you");
    }

    return {
        shareName,
        plan: (cents, parts) => t("paymentMode.plan", { parts, amount: money(evenPlan(cents, parts).eachCents) }),
        firstInstallment(cents, parts) {
            const { firstCents, eachCents } = evenPlan(cents, parts);
            return firstCents === eachCents ? "" : t("paymentMode.firstInstallment", { amount: money(firstCents) });
        },
        payer(booking, paymentId) {
            const { payerName, shareIds = [] } = booking.payments.find(({ id }) => id === paymentId) ?? {};
            return payerName || list(shareIds.map((id) => shareName(booking, id))) || t("board.you");
        },
    };
}
