import { canBePaid } from "@boat-rental/core";
import { currentShares, shareNumber, shareStanding, standingOf, type ShareRecord } from "@boat-rental/core/ledger";
import type { FastifyReply } from "fastify";
import type { BookingRecord } from "../../application/bookings/record";
import type { Context } from "../../application/context";
import { availableMethods } from "../../application/payments/methods";
import { shareName } from "../../application/trip-words";
import { groupLinkUrl, payLinkUrl } from "../../domain/links";
import { billOfShares, severalPath } from "./bill";
import { choiceView } from "./choice-view";
import { sendPage, words } from "./html";
import { inclusionLines } from "./inclusions-view";
import { noticesOf } from "./notices";
import { isTestMode, type RefusedForm } from "./page-scope";
import { rebookingOf } from "./rebooking-view";
import { tripOutcome } from "./receipt-view";
import { tripView } from "./trip-view";
import { markBrowser } from "./viewer";

const { t, money } = words;

export interface GroupLink {
    token: string;
    booking: BookingRecord;
}

function shareRow(booking: BookingRecord, share: ShareRecord, now: number) {
    const { stage, owedCents, paidCents } = shareStanding(booking, share, now);
    const amount = money(owedCents || share.amountCents);
    return {
        number: shareNumber(share),
        name: shareName(share, words),
        amount: share.removedAt
            ? t("pages.group.left")
            : owedCents > 0 && paidCents > 0
              ? t("pages.group.lacks", { amount })
              : amount,
        stage,
        isPayable: canBePaid({ owedCents, stage }),
        path: payLinkUrl("", share.token),
    };
}

function wordRefunds(booking: BookingRecord, now: number): string | null {
    const { receivedCents, returnedCents, returningCents } = standingOf(booking, now);
    if (returnedCents + returningCents === 0) return null;
    const amounts = {
        received: money(receivedCents),
        returned: money(returnedCents),
        returning: money(returningCents),
    };
    return t(returningCents > 0 ? "pages.group.returning" : "pages.group.returned", amounts);
}

export async function sendGroupPage(
    reply: FastifyReply,
    context: Context,
    { booking, token }: GroupLink,
    problem?: string
): Promise<FastifyReply> {
    const now = context.clock.now();
    const trip = tripView(booking, null, context.publicUrl, now);
    const outcome = trip.state === "collecting" ? null : tripOutcome(booking, trip);
    const shares = currentShares(booking).map((share) => shareRow(booking, share, now));
    const refunded = booking.shares.filter(({ removedAt }) => removedAt).map((share) => shareRow(booking, share, now));
    const path = groupLinkUrl("", token);
    const rebooking = await rebookingOf(context, booking, "group");
    const state = [trip.state, booking.date, booking.shares.length, shares.length, Boolean(rebooking)].join(" ");
    return sendPage(reply, "group", {
        trip,
        outcome,
        path,
        problem,
        rebooking,
        shares: [...shares, ...refunded.filter(({ stage }) => stage !== "closed")],
        payable: shares.filter(({ isPayable }) => isPayable),
        refunds: wordRefunds(booking, now),
        notices: noticesOf(booking, null),
        inclusions: inclusionLines(booking.inclusions),
        calendarPath: `${path}/trip.ics`,
        title: outcome?.title ?? t("pages.invitation", { organiser: trip.organiser }),
        testMode: isTestMode(context),
        preview: {
            url: groupLinkUrl(context.publicUrl, token),
            text: t(outcome ? "pages.group.previewLater" : "pages.group.preview"),
        },
        watch: { url: path, state, seconds: 10 },
    });
}

/** The form for several shares at once or, when none of them is owed any more, the group as it is now. */
export async function sendSeveralPage(
    reply: FastifyReply,
    context: Context,
    link: GroupLink,
    shareIds: string[],
    refused?: RefusedForm
): Promise<FastifyReply> {
    const { booking, token } = link;
    const now = context.clock.now();
    const bill = billOfShares(booking, shareIds, now);
    if (!bill)
        return sendGroupPage(
            reply,
            context,
            link,
            t(shareIds.length === 0 ? "pages.group.noneTicked" : "pages.group.noneOwed")
        );

    markBrowser(reply);
    const stage = { name: "choose", last: undefined, setback: null } as const;
    return sendPage(reply, "choice", {
        title: t("pages.group.severalTitle", { count: bill.shareIds.length }),
        trip: tripView(booking, null, context.publicUrl, now),
        subject: bill.subject,
        amount: money(bill.owedCents),
        choice: choiceView(booking, bill, stage, { onOffer: availableMethods(context), asksName: true, refused }),
        isReturning: true,
        groupPath: groupLinkUrl("", token),
        testMode: isTestMode(context),
        watch: { url: severalPath(booking, bill.shareIds), state: `choose ${bill.owedCents}`, seconds: 15 },
    });
}
