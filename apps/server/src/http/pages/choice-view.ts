import {
    evenPlan,
    FULL_REFUND_HOURS,
    HALF_REFUND_HOURS,
    installmentPlans,
    MAX_NAME_LENGTH,
    methodsOfMode,
    PAYMENT_METHODS,
    type EvenPlan,
    type PaymentMethod,
} from "@boat-rental/core";
import type { PayLink } from "../../application/payments/links";
import type { Refusal } from "../../domain/errors";
import { words } from "./html";
import type { LinkStage } from "./link-stage";

const { t, money } = words;

const POLICY = t("pages.choice.policyText", { days: FULL_REFUND_HOURS / 24, hours: HALF_REFUND_HOURS });

/** A form that was turned down, with what it held. */
export interface RefusedForm {
    refusal: Refusal;
    typed: Partial<Record<"method" | "installments" | "payerName", unknown>>;
}

interface PlanWords {
    each: string;
    /** Set when the first installment differs. */
    first: string | null;
}

export interface ChoiceView {
    methods: { method: PaymentMethod; available: boolean; checked: boolean; note: string }[];
    plans: (PlanWords & { count: number; checked: boolean })[];
    /** Null where the name is not asked. */
    payerName: string | null;
    problem: string | null;
    faultyField: string | undefined;
    isRetry: boolean;
    /** One line on the ways to pay, for those who do not scroll to the form. */
    summary: string;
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
    if (body.fields?.["payerName"]) return t("pages.refused.payerName", { most: MAX_NAME_LENGTH });
    if (body.fields?.["installments"]) return t("pages.refused.installments", { most: mostInstallments });
    if (body.fields?.["method"]) return t("pages.refused.method");
    return t(status === 429 ? "pages.refused.tooMany" : "pages.refused.unavailable");
}

export function choiceView(
    { booking, share }: PayLink,
    { owedCents, last, setback }: Extract<LinkStage, { name: "choose" }>,
    onOffer: PaymentMethod[],
    refused?: RefusedForm
): ChoiceView {
    const plans = booking.paymentMode === "full" ? [] : installmentPlans(owedCents);
    const most = Math.max(1, plans.length);
    const allowed = methodsOfMode(booking.paymentMode);
    const usable = allowed.filter((method) => onOffer.includes(method));

    const { method: wanted, installments, payerName } = refused?.typed ?? { ...last, payerName: "" };
    const chosen = usable.find((method) => method === wanted) ?? usable[0];
    const count = Math.min(most, Math.max(1, Math.trunc(Number(installments)) || booking.installments));

    function note(method: PaymentMethod): string {
        if (!usable.includes(method)) return t(`pages.choice.unavailable.${method}`);
        if (method === "pix") return t("pages.choice.pixNote");
        return most > 1 ? t("pages.choice.cardNote", { most }) : t("pages.choice.cardOnceNote");
    }

    return {
        methods: PAYMENT_METHODS.filter((method) => allowed.includes(method)).map((method) => ({
            method,
            available: usable.includes(method),
            checked: method === chosen,
            note: note(method),
        })),
        plans:
            most > 1 && usable.includes("card")
                ? plans.map((plan) => ({ ...wordPlan(plan), count: plan.count, checked: plan.count === count }))
                : [],
        payerName: share || payerName ? String(payerName ?? "") : null,
        problem: refused
            ? wordRefusal(refused.refusal, most)
            : setback && t(`pages.setback.${setback === "failed" && last ? last.method : "outdated"}`),
        faultyField: Object.keys(refused?.refusal.body.fields ?? {}).at(-1),
        isRetry: setback === "failed",
        summary: usable
            .map((method) =>
                t(`pages.choice.summary.${method === "card" && most > 1 ? "installments" : method}`, { most })
            )
            .join(" · "),
        policy: POLICY,
    };
}
