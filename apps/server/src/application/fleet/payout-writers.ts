import type { Content, Draft, LetterWriters } from "../mail/content";
import type { PayoutMailKind } from "../mail/payout-letters";
import { findPayout } from "./own-payouts";

async function lacksBankDetails({ context: { db }, params }: Draft<PayoutMailKind>): Promise<boolean> {
    const details = await db
        .selectFrom("payouts")
        .innerJoin("bankDetails", "bankDetails.userId", "payouts.ownerId")
        .select("bankDetails.userId")
        .where("bookingId", "=", params.bookingId)
        .executeTakeFirst();
    return !details;
}

async function aboutPayout(draft: Draft<PayoutMailKind>): Promise<Content | null> {
    const { kind, words } = draft;
    const { t, money } = words;
    const payout = await findPayout(draft.context.db, draft.params.bookingId);
    if (!payout || kind !== `payout_${payout.status}`) return null;

    const values = {
        vessel: payout.vesselName,
        itinerary: payout.itineraryTitle,
        date: words.date(payout.date, "long"),
        reference: payout.reference ?? "",
        amount: money(payout.amountCents),
        price: money(payout.priceCents),
        total: money(payout.totalCents),
        refund: money(payout.refundCents),
        reversed: money(payout.reversedCents),
    };
    return {
        subject: t(`payoutMail.${payout.status}.subject`, values),
        paragraphs: [
            t(`payoutMail.${payout.status}.body`, values),
            t(`payouts.origin.${payout.origin}`, values),
            payout.reversedCents > 0 ? t("payouts.reversed", values) : null,
            payout.status === "due" && (await lacksBankDetails(draft)) ? t("payoutMail.noBankDetails") : null,
        ],
        path: "my-payouts",
    };
}

export const PAYOUT_LETTERS: LetterWriters<PayoutMailKind> = {
    payout_due: aboutPayout,
    payout_paid: aboutPayout,
    payout_void: aboutPayout,
};
