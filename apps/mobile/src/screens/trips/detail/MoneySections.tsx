import type { Booking, Refund } from "@boat-rental/api";
import type { RefundStatus } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { Panel } from "../../../components/Panel";
import { QuietText } from "../../../components/QuietText";
import { Section } from "../../../components/Section";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import type { Tone } from "../../../theme";
import { AmountRow } from "../parts/AmountRow";
import { PriceBreakdown } from "../parts/PriceBreakdown";
import { useOpenPage } from "../payment/useOpenPage";
import { useTripWords } from "../useTripWords";

const REFUND_TONES: Record<RefundStatus, Tone> = { pending: "waiting", manual: "waiting", succeeded: "paid" };

/** The breakdown, and how the renter paid their own part. */
export function PriceSection({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const { money } = useFormat();
    const { plan } = useTripWords();
    const openPage = useOpenPage();
    const { receiptUrl } = booking;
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
            {receiptUrl && (
                <Button icon="receipt-text-outline" label={t("trip.receipt")} onPress={() => openPage(receiptUrl)} />
            )}
        </PriceBreakdown>
    );
}

function RefundRow({ booking, refund }: { booking: Booking; refund: Refund }): ReactElement {
    const { t } = useTranslation();
    const { payer, shareName } = useTripWords();
    const { paymentId, shareId, cause, status } = refund;
    const name = payer(booking, paymentId);
    const share = shareId && shareName(booking, shareId);
    const reason = cause === "surplus" && booking.payments.find(({ id }) => id === paymentId)?.surplusReason;
    const details = [
        reason ? t(`surplusReason.${reason}`) : t(`refundCause.${cause}`),
        share && share !== name && t("activity.covering", { names: share }),
    ];

    return (
        <AmountRow role="listitem" label={name} detail={details.filter(Boolean).join(" · ")} cents={refund.amountCents}>
            <StatusLabel tone={REFUND_TONES[status]} label={t(`refundStatus.${status}`)} />
        </AmountRow>
    );
}

export function RefundsSection({ booking }: { booking: Booking }): ReactElement | null {
    const { t } = useTranslation();
    if (booking.refunds.length === 0) return null;

    return (
        <Section title={t("trip.refunds")}>
            <Panel role="list" aria-label={t("trip.refunds")}>
                {booking.refunds.map((refund) => (
                    <RefundRow key={refund.id} booking={booking} refund={refund} />
                ))}
            </Panel>
        </Section>
    );
}
