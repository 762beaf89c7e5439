import { attemptsOf, canSwitchMode, paidOnShare, sharesFor } from "@boat-rental/core/ledger";
import type { FastifyReply } from "fastify";
import { canFollow } from "../../application/bookings/followers";
import type { Context } from "../../application/context";
import type { PayLink } from "../../application/payments/links";
import { availableMethods } from "../../application/payments/methods";
import { attemptUrl, calendarUrl, groupLinkUrl, payLinkUrl, receiptUrl } from "../../domain/links";
import { billOfLink, billOfShares, severalPath, wordShares } from "./bill";
import { choiceView, wordPayment } from "./choice-view";
import { sendPage, words } from "./html";
import { inclusionLines } from "./inclusions-view";
import { linkStage, type Focus, type LinkStage } from "./link-stage";
import { noticesOf } from "./notices";
import { isTestMode, type RefusedForm } from "./page-scope";
import { rebookingOf } from "./rebooking-view";
import { linkOutcome, receiptEntries } from "./receipt-view";
import { tripView } from "./trip-view";
import { markBrowser, payerKeyOf } from "./viewer";

const { t, money } = words;

function pathShowing(token: string, focus: Focus): string {
    if (typeof focus === "object") return attemptUrl("", token, focus.id);
    return payLinkUrl("", token) + (focus === "choose" ? "?trocar" : "");
}

/** The page's script reloads it when this changes. */
function fingerprint({ booking, share }: PayLink, stage: LinkStage, state: string, askedCents: number): string {
    if (stage.name === "choose") return `choose ${askedCents} ${booking.paymentMode}`;
    if (stage.name !== "receipt") return `${stage.name} ${stage.attempt.id}`;
    const attempts = attemptsOf(booking, share?.id ?? null);
    const refunds = booking.refunds.filter(({ paymentId }) => attempts.some(({ id }) => id === paymentId));
    const facts = [state, booking.date, share?.amountCents, Boolean(share?.removedAt), Boolean(booking.rebookedAs)];
    return [...facts, ...[...attempts, ...refunds].map(({ status }) => status)].join(" ");
}

/** The forms of the page that were just sent. */
interface Sent {
    refused?: RefusedForm;
    followForm?: { email?: string; problem?: string; isSaved?: boolean };
}

export async function sendLinkPage(
    reply: FastifyReply,
    context: Context,
    link: PayLink,
    focus: Focus,
    { refused, followForm = {} }: Sent = {}
): Promise<FastifyReply> {
    const { booking, share, token } = link;
    const now = context.clock.now();
    const viewer = typeof focus === "object" ? focus : { payerKey: payerKeyOf(reply.request), payerName: null };
    const stage = linkStage(link, focus, viewer, now);
    const trip = tripView(booking, share, context.publicUrl, now);
    const isOrganisers = !share || share.position === 0;

    // An attempt for several shares is shown, and tried again, for all of them.
    const shown =
        "attempt" in stage ? stage.attempt : stage.name === "choose" && stage.setback ? stage.last : undefined;
    const several = shown && shown.shareIds.length > 1 ? shown.shareIds : null;
    const bill = (several && billOfShares(booking, several, now)) ?? billOfLink(link, now);
    const subject = several && "attempt" in stage ? wordShares(sharesFor(booking, several)) : bill.subject;
    const askedCents = "attempt" in stage ? stage.attempt.amountCents : bill.owedCents;
    const amount = money(askedCents || (share?.amountCents ?? booking.totalCents));

    const path = payLinkUrl("", token);
    const page = {
        trip,
        subject,
        amount,
        path,
        testMode: isTestMode(context),
        ownTripId: isOrganisers ? booking.id : null,
        groupPath: share && trip.deadline && booking.groupToken && groupLinkUrl("", booking.groupToken),
        notices: noticesOf(booking, share),
        entries: receiptEntries(link),
        receiptPath: receiptUrl("", token),
        calendarPath: calendarUrl("", token),
        preview: { url: payLinkUrl(context.publicUrl, token), text: `${subject}: ${amount}` },
        watch: {
            url: pathShowing(token, focus),
            state: fingerprint(link, stage, trip.state, askedCents),
            seconds: "attempt" in stage ? 3 : 15,
        },
    };

    if (stage.name === "receipt") {
        const outcome = linkOutcome(link, trip, viewer);
        return sendPage(reply, "receipt", {
            ...page,
            title: outcome.title,
            outcome,
            inclusions: trip.boarding ? inclusionLines(booking.inclusions) : [],
            rebooking: await rebookingOf(context, booking, share ?? "renter"),
            followForm: share && canFollow(booking, share) && !isOrganisers ? followForm : null,
        });
    }
    if (stage.name === "choose") {
        markBrowser(reply);
        const onOffer = availableMethods(context);
        const isRetry = stage.setback === "failed";
        const isTopUp = share !== null && paidOnShare(booking, share.id) > 0;
        const greeting = isTopUp
            ? "pages.choice.topUpTitle"
            : isOrganisers
              ? "pages.choice.ownTitle"
              : "pages.invitation";
        return sendPage(reply, "choice", {
            ...page,
            title: t(isRetry ? "pages.choice.failedTitle" : greeting, { organiser: trip.organiser }),
            choice: choiceView(booking, bill, stage, { onOffer, asksName: share !== null, refused }),
            offersPix:
                isRetry &&
                booking.paymentMode === "installments" &&
                onOffer.includes("pix") &&
                canSwitchMode(booking, now),
            // With something to read above it, the form goes before the trip to stay in view.
            isReturning: focus === "choose" || stage.setback !== null || page.notices.length > 0,
        });
    }
    const { attempt } = stage;
    return sendPage(reply, stage.name, {
        ...page,
        title: t(`pages.${stage.name}.title`),
        how: wordPayment(attempt),
        attemptPath: attemptUrl("", token, attempt.id),
        otherMethodPath: several ? severalPath(booking, several) : pathShowing(token, "choose"),
        pixCode: attempt.pixCode,
        hostedUrl: attempt.hostedUrl,
    });
}
