import {
    evenPlan,
    FULL_REFUND_HOURS,
    HALF_REFUND_HOURS,
    installmentPlans,
    MAX_NAME_LENGTH,
    maxCardInstallments,
    methodsOfMode,
    POSTPONE_DAYS,
    type EvenPlan,
    type PaymentMethod,
} from "@boat-rental/core";
import type { BookingRecord } from "../../application/bookings/record";
import type { Refusal } from "../../domain/errors";
import type { Bill } from "./bill";
import { words } from "./html";
import { inclusionLines, type InclusionLine } from "./inclusions-view";
import type { ChoiceStage } from "./link-stage";
import type { RefusedForm } from "./page-scope";

const { t, money } = words;

const POLICY = t("pages.choice.policyText", {
    days: FULL_REFUND_HOURS / 24,
    hours: HALF_REFUND_HOURS,
    postponeDays: POSTPONE_DAYS,
});

interface PlanWords {
    each: string;
    /** Set when the first installment differs. */
    first: string | null;
}

export interface ChoiceView extends Bill {
    methods: { method: PaymentMethod; available: boolean; checked: boolean; note: string }[];
    plans: (PlanWords & { count: number; checked: boolean })[];
    /** Null where the name is not asked. */
    payerName: string | null;
    problem: string | null;
    isNameAtFault: boolean;
    isRetry: boolean;
    /** There is no card gateway, and the payer may want installments. */
    suggestsSpreadingPix: boolean;
    inclusions: InclusionLine[];
    policy: string;
}

function wordPlan({ count, eachCents, firstCents }: EvenPlan): PlanWords {
    return {
        each: `${count} × ${money(eachCents)}`,
        first: firstCents === eachCents ? null : t("pages.choice.firstInstallment", { amount: money(firstCents) }),
    };
}

/** "Pix", "Cartão à vista" or "Cartão em 12 × R$ 183,33 (1ª de R$ 183,37)". */
export function wordPayment(payment: { method: PaymentMethod; amountCents: number; installments: number }): string {
    if (payment.method === "pix") return t("pages.method.pix");
    if (payment.installments === 1) return t("pages.cardAtOnce");
    const { each, first } = wordPlan(evenPlan(payment.amountCents, payment.installments));
    return t("pages.cardInInstallments", { plan: first ? `${each} (${first})` : each });
}

function wordRefusal({ status, body }: Refusal, mostInstallments: number): string {
    if (body.code === "amount_changed") return t("pages.refused.amountChanged");
    if (body.code === "unknown_share") return t("pages.refused.groupChanged");
    if (body.code === "mode_locked") return t("pages.refused.modeLocked");
    if (body.fields?.["payerName"]) return t("pages.refused.payerName", { most: MAX_NAME_LENGTH });
    if (body.fields?.["installments"]) return t("pages.refused.installments", { most: mostInstallments });
    if (body.fields?.["method"]) return t("pages.refused.method");
    return t(status === 429 ? "pages.refused.tooMany" : "pages.refused.unavailable");
}

export function choiceView(
    booking: BookingRecord,
    bill: Bill,
    { last, setback }: ChoiceStage,
    { onOffer, asksName, refused }: { onOffer: PaymentMethod[]; asksName: boolean; refused?: RefusedForm }
): ChoiceView {
    const { owedCents } = bill;
    const most = maxCardInstallments(booking.paymentMode, owedCents);
    const allowed = methodsOfMode(booking.paymentMode);
    const usable = allowed.filter((method) => onOffer.includes(method));

    const { method: wanted, installments, payerName } = refused?.typed ?? { ...last };
    const chosen = usable.find((method) => method === wanted) ?? usable[0];
    const count = Math.min(most, Math.max(1, Math.trunc(Number(installments)) || booking.installments));

    function note(method: PaymentMethod): string {
        if (!usable.includes(method)) return t(`pages.choice.unavailable.${method}`);
        if (method === "pix") return t("pages.choice.pixNote");
        return most > 1 ? t("pages.choice.cardNote", { most }) : t("pages.choice.cardOnceNote");
    }

    function wordSetback(): string | null {
        if (setback !== "failed") return setback && t(`pages.setback.${setback}`);
        return t(
            last?.method === "pix"
                ? "pages.setback.pix"
                : onOffer.includes("pix")
                  ? "pages.setback.cardOrPix"
                  : "pages.setback.card"
        );
    }

    return {
        ...bill,
        methods: allowed.map((method) => ({
            method,
            available: usable.includes(method),
            checked: method === chosen,
            note: note(method),
        })),
        plans:
            most > 1 && usable.includes("card")
                ? installmentPlans(owedCents).map((plan) => ({
                      ...wordPlan(plan),
                      count: plan.count,
                      checked: plan.count === count,
                  }))
                : [],
        payerName: asksName || payerName ? String(payerName ?? "") : null,
        problem: refused ? wordRefusal(refused.refusal, most) : wordSetback(),
        isNameAtFault: Boolean(refused?.refusal.body.fields?.["payerName"]),
        isRetry: setback === "failed",
        suggestsSpreadingPix: !onOffer.includes("card") && usable.includes("pix"),
        inclusions: inclusionLines(booking.inclusions),
        policy: POLICY,
    };
}
