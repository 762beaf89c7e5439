import { attemptsOf, currentShares, paidShareCount } from "@boat-rental/core/ledger";
import type { FastifyReply } from "fastify";
import type { Context } from "../../application/context";
import type { PayLink } from "../../application/payments/links";
import { availableMethods } from "../../application/payments/methods";
import { attemptUrl, payLinkUrl } from "../../domain/links";
import { choiceView, wordPayment, type RefusedForm } from "./choice-view";
import { sendPage, words } from "./html";
import { linkStage, type Focus, type LinkStage } from "./link-stage";
import { isTestMode } from "./page-scope";
import { linkOutcome, receiptEntries } from "./receipt-view";
import { shareName, tripView } from "./trip-view";

const { t, money } = words;

function wordSubject({ booking, share }: PayLink, stage: LinkStage): string {
    if (share) return share.label ? t("pages.subject.share", { name: share.label }) : shareName(share);
    const open = currentShares(booking).length - paidShareCount(booking);
    return stage.name === "receipt" || open === 0
        ? t("pages.subject.whole")
        : t("pages.subject.openShares", { count: open });
}

function pathShowing(token: string, focus: Focus): string {
    if (typeof focus === "object") return attemptUrl("", token, focus.id);
    return payLinkUrl("", token) + (focus === "choose" ? "?trocar" : "");
}

/** The page's script reloads it when this changes. */
function fingerprint(link: PayLink, stage: LinkStage, state: string): string {
    if (stage.name === "choose") return `choose ${stage.owedCents}`;
    if (stage.name !== "receipt") return `${stage.name} ${stage.attempt.id}`;
    const attempts = attemptsOf(link.booking, link.share?.id ?? null);
    const refunds = link.booking.refunds.filter(({ paymentId }) => attempts.some(({ id }) => id === paymentId));
    return [state, link.booking.date, ...[...attempts, ...refunds].map(({ status }) => status)].join(" ");
}

export function sendLinkPage(
    reply: FastifyReply,
    context: Context,
    link: PayLink,
    focus: Focus,
    refused?: RefusedForm
): FastifyReply {
    const { booking, share, token } = link;
    const now = context.clock.now();
    const stage = linkStage(link, focus, now);
    const trip = tripView(booking, context.publicUrl, now);
    const subject = wordSubject(link, stage);
    const path = payLinkUrl("", token);
    const isOrganisers = !share || share.position === 0;
    const asked = stage.name === "choose" ? stage.owedCents : stage.name !== "receipt" && stage.attempt.amountCents;
    const amount = money(asked || (share?.amountCents ?? booking.totalCents));

    const page = {
        trip,
        subject,
        amount,
        path,
        testMode: isTestMode(context),
        ownTripId: isOrganisers ? booking.id : null,
        entries: receiptEntries(link),
        preview: {
            url: payLinkUrl(context.publicUrl, token),
            text: `${subject}: ${amount}`,
        },
        watch: {
            url: pathShowing(token, focus),
            state: fingerprint(link, stage, trip.state),
            seconds: "attempt" in stage ? 3 : 15,
        },
    };

    if (stage.name === "receipt") {
        const outcome = linkOutcome(link, trip);
        return sendPage(reply, "receipt", { ...page, title: outcome.title, outcome });
    }
    if (stage.name === "choose") {
        // Someone who has been here before gets the form first, and the trip below it.
        const isReturning = focus === "choose" || stage.setback !== null;
        const greeting = isOrganisers ? "pages.choice.ownTitle" : "pages.invitation";
        const title = t(stage.setback === "failed" ? "pages.choice.failedTitle" : greeting, {
            organiser: trip.organiser,
        });
        const choice = choiceView(link, stage, availableMethods(context), refused);
        return sendPage(reply, "choice", { ...page, title, choice, isReturning });
    }
    const { attempt } = stage;
    return sendPage(reply, stage.name, {
        ...page,
        title: t(`pages.${stage.name}.title`),
        how: wordPayment(attempt),
        attemptPath: attemptUrl("", token, attempt.id),
        pixCode: attempt.pixCode,
        hostedUrl: attempt.hostedUrl,
    });
}
