import { currentShares, shareStanding } from "@boat-rental/core/ledger";
import type { FastifyReply } from "fastify";
import type { BookingRecord } from "../../application/bookings/record";
import type { Context } from "../../application/context";
import { groupLinkUrl, payLinkUrl } from "../../domain/links";
import { sendPage, words } from "./html";
import { isTestMode } from "./page-scope";
import { tripOutcome } from "./receipt-view";
import { shareName, tripView } from "./trip-view";

const { t, money } = words;

export function sendGroupPage(
    reply: FastifyReply,
    context: Context,
    booking: BookingRecord,
    token: string
): FastifyReply {
    const now = context.clock.now();
    const trip = tripView(booking, context.publicUrl, now);
    const outcome = trip.state === "collecting" ? null : tripOutcome(booking, trip);
    const shares = currentShares(booking).map((share) => ({
        name: shareName(share),
        amount: money(share.amountCents),
        status: shareStanding(booking, share, now).status,
        path: payLinkUrl("", share.token),
    }));
    return sendPage(reply, "group", {
        trip,
        outcome,
        shares,
        title: outcome?.title ?? t("pages.invitation", { organiser: trip.organiser }),
        testMode: isTestMode(context),
        preview: { url: groupLinkUrl(context.publicUrl, token), text: t("pages.group.preview") },
        watch: { url: groupLinkUrl("", token), state: `${trip.state} ${booking.date} ${shares.length}`, seconds: 10 },
    });
}
