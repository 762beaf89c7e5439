import type { Booking } from "@boat-rental/api";
import type { RefundStatus } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Panel } from "../../../components/Panel";
import { QuietText } from "../../../components/QuietText";
import { Section } from "../../../components/Section";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import type { Tone } from "../../../theme";
import { AmountRow } from "../parts/AmountRow";
import { PriceBreakdown } from "../parts/PriceBreakdown";
import { useTripWords } from "../useTripWords";

const REFUND_TONES: Record<RefundStatus, Tone> = { pending: "waiting", manual: "waiting", succeeded: "paid" };

/** The breakdown, and how the renter paid their own part. */
export function PriceSection({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const { money } = useFormat();
    const { plan } = useTripWords();
    const own = booking.payments.filter(
        ({ countedCents, shareId }) => countedCents > 0 && (shareId === null || shareId === booking.shares[0]?.id)
    );

    return (
        <PriceBreakdown price={booking}>
            {own.map(({ id, amountCents, method, installments }) => (
                <QuietText key={id}>
                    {t("trip.paidWith", {
                        amount: money(amountCents),
                        how: installments > 1 ? plan(amountCents, installments) : t(`paymentMethod.${method}`),
                    })}
                </QuietText>
            ))}
        </PriceBreakdown>
    );
}

export function RefundsSection({ booking }: { booking: Booking }): ReactElement | null {
    const { t } = useTranslation();
    const { payer } = useTripWords();
    if (booking.refunds.length === 0) return null;

    return (
        <Section title={t("trip.refunds")}>
            <Panel role="list" aria-label={t("trip.refunds")}>
                {booking.refunds.map(({ id, paymentId, amountCents, cause, status }) => (
                    <AmountRow
                        key={id}
                        role="listitem"
                        label={payer(
                            booking,
                            booking.payments.find((payment) => payment.id === paymentId)?.shareId ?? null
                        )}
                        detail={t(`refundCause.${cause}`)}
                        cents={amountCents}
                    >
                        <StatusLabel tone={REFUND_TONES[status]} label={t(`refundStatus.${status}`)} />
                    </AmountRow>
                ))}
            </Panel>
        </Section>
    );
}
