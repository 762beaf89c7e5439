import type { StaffBooking } from "@boat-rental/api";
import { formatCpf, formatMobile } from "@boat-rental/core";
import type { ComponentProps, ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../../components/QuietText";
import { Section } from "../../../components/Section";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import { tabular, type Tone } from "../../../theme";
import { layout } from "../layout";
import { Facts } from "./parts";

type SectionProps = { booking: StaffBooking };

const TONES = {
    pending: "waiting",
    under_review: "waiting",
    manual: "waiting",
    due: "waiting",
    succeeded: "paid",
    paid: "paid",
    failed: "error",
    refunded: "neutral",
    void: "neutral",
} satisfies Record<string, Tone>;

interface EntryProps extends ComponentProps<typeof Facts> {
    amountCents: number;
    status: keyof typeof TONES;
    label: string;
}

function Entry({ amountCents, status, label, lines }: EntryProps): ReactElement {
    const format = useFormat();
    return (
        <View style={layout.lines}>
            <View style={layout.spread}>
                <Text variant="titleMedium" style={tabular}>
                    {format.money(amountCents)}
                </Text>
                <StatusLabel tone={TONES[status]} label={label} />
            </View>
            <Facts lines={lines} />
        </View>
    );
}

export function Attempts({ booking }: SectionProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Section
            title={t("staffBooking.attempts")}
            hint={t("staffBooking.deadline", { when: format.instant(booking.holdUntil) })}
        >
            {booking.payments.length === 0 && <QuietText>{t("staffBooking.noAttempts")}</QuietText>}
            {booking.payments.map(
                ({ id, amountCents, method, installments, payerName, paidAt, surplusReason, ...payment }) => {
                    const status = payment.status === "pending" && payment.processing ? "under_review" : payment.status;
                    const lines = [
                        [t(`staffBooking.method.${method}`, { installments }), payerName].filter(Boolean).join(" · "),
                        t(paidAt ? "staffBooking.paidAt" : "staffBooking.openedAt", {
                            when: format.instant(paidAt ?? payment.createdAt),
                        }),
                        surplusReason && t(`staffBooking.surplus.${surplusReason}`),
                        t("staffBooking.reference", { reference: payment.reference }),
                        paidAt && t("staffBooking.onReceipt", { reference: payment.receiptNumber }),
                    ];
                    return (
                        <Entry
                            key={id}
                            amountCents={amountCents}
                            status={status}
                            label={t(`staffBooking.paymentStatus.${status}`)}
                            lines={lines}
                        />
                    );
                }
            )}
        </Section>
    );
}

export function Refunds({ booking: { refunds, payments } }: SectionProps): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    if (refunds.length === 0) return null;
    return (
        <Section title={t("staffBooking.refunds")}>
            {refunds.map(({ id, amountCents, status, lastWord, manualReference, notedBy, ...refund }) => {
                const payment = payments.find((candidate) => candidate.id === refund.paymentId);
                const lines = [
                    `${t(`refundCause.${refund.cause}`)} · ${format.instant(refund.createdAt)}`,
                    t("staffBooking.ofPayment", { payment: payment?.payerName ?? payment?.reference }),
                    status !== "succeeded" && lastWord && t("staffBooking.lastWord", { words: lastWord }),
                    manualReference && t("staffBooking.reference", { reference: manualReference }),
                    notedBy && t("staffBooking.notedBy", { name: notedBy }),
                ];
                return (
                    <Entry
                        key={id}
                        amountCents={amountCents}
                        status={status}
                        label={t(`staffBooking.refundStatus.${status}`)}
                        lines={lines}
                    />
                );
            })}
        </Section>
    );
}

export function Payout({ booking: { payout } }: SectionProps): ReactElement | null {
    const { t } = useTranslation();
    if (!payout) return null;
    const { reference } = payout;
    return (
        <Section title={t("staffTasks.kind.payout")}>
            <Entry
                {...payout}
                label={t(`staffBooking.payoutStatus.${payout.status}`)}
                lines={[reference && t("staffBooking.reference", { reference })]}
            />
        </Section>
    );
}

export function Party({ booking, side }: SectionProps & { side: "renter" | "owner" }): ReactElement {
    const { t } = useTranslation();
    const person = booking[side];
    const lines = person
        ? [
              person.name,
              person.emailConfirmed ? person.email : t("staffBooking.unconfirmed", { email: person.email }),
              `${formatMobile(person.phone)} · CPF ${formatCpf(person.cpf)}`,
          ]
        : [t("staffBooking.erased")];
    return (
        <Section title={t(`staffBooking.actor.${side}`)}>
            <Facts lines={lines} />
        </Section>
    );
}

export function History({ booking }: SectionProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <Section title={t("staffBooking.history")}>
            {booking.history.map(
                ({ kind, at, by, actorName, amountCents, date, previousDate, count, previousCount }, position) => {
                    const what = [
                        t(`staffBooking.activity.${kind}`),
                        amountCents && format.money(amountCents),
                        [previousDate, date].flatMap((day) => (day ? format.date(day) : [])).join(" → "),
                        [previousCount, count].filter(Boolean).join(" → "),
                        kind === "cancelled" && booking.cancelReason && t(`callOffReason.${booking.cancelReason}`),
                        kind === "cancelled" && booking.cancelNote,
                    ];
                    const role = t(`staffBooking.actor.${by}`);
                    return (
                        <View key={position}>
                            <Text variant="bodyLarge">{what.filter(Boolean).join(" · ")}</Text>
                            <QuietText>{`${actorName ? `${actorName} (${role})` : role} · ${format.instant(at)}`}</QuietText>
                        </View>
                    );
                }
            )}
        </Section>
    );
}
