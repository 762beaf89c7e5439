import { hasStarted, HOUR_MS } from "@boat-rental/core";
import { currentShares, lackingCents, movesOf, shareStanding, tripStage } from "@boat-rental/core/ledger";
import { groupLinkUrl } from "../../domain/links";
import { shareName } from "../trip-words";
import { forTheDay, tripValues } from "./booking-letters";
import type { Content, Draft, LetterWriters } from "./content";

export const DEADLINE_WARNING_HOURS = [24, 3] as const;

declare module "./outbox" {
    interface LetterParams {
        deadline_near: { bookingId: string; hours: number };
        /** `moves` counts the changes of date so far, since each one brings a reminder of its own. */
        trip_near: { bookingId: string; moves: number };
    }
}

async function aboutDeadline({ context, params, words, readBooking }: Draft<"deadline_near">): Promise<Content | null> {
    const { t, money } = words;
    const now = context.clock.now();
    const booking = await readBooking(params.bookingId);
    const leftMs = booking.holdUntil - now;
    const isOvertaken = DEADLINE_WARNING_HOURS.some((hours) => hours < params.hours && leftMs <= hours * HOUR_MS);
    if (tripStage(booking, now) !== "collecting" || isOvertaken) return null;

    const missing = currentShares(booking).flatMap((share) => {
        const { stage, owedCents } = shareStanding(booking, share, now);
        const values = { name: shareName(share, words), amount: money(owedCents) };
        return owedCents > 0
            ? t(`mail.deadline_near.${stage === "under_review" ? "inReview" : "missing"}`, values)
            : [];
    });
    const values = {
        ...tripValues(booking, words),
        lacking: money(lackingCents(booking, [])),
        deadline: words.instant(booking.holdUntil),
    };
    return {
        subject: t("mail.deadline_near.subject", values),
        paragraphs: [
            t("mail.deadline_near.body", values),
            missing.join("\n"),
            booking.groupToken &&
                t("mail.deadline_near.remind", { url: groupLinkUrl(context.publicUrl, booking.groupToken) }),
            t("mail.deadline_near.choices"),
        ],
        path: `trips/${booking.id}`,
    };
}

async function aboutTrip({ context, params, words, readBooking }: Draft<"trip_near">): Promise<Content | null> {
    const now = context.clock.now();
    const booking = await readBooking(params.bookingId);
    const stillHolds = tripStage(booking, now) === "confirmed" && movesOf(booking).length === params.moves;
    if (!stillHolds || hasStarted(booking, now)) return null;
    const values = tripValues(booking, words);
    return {
        subject: words.t("mail.trip_near.subject", values),
        paragraphs: [
            words.t(booking.vesselWithdrawn ? "mail.booking_vessel_withdrawn.renter" : "mail.trip_near.body", values),
            words.t("mail.trip", values),
            ...forTheDay(context, booking, booking.payToken, words),
        ],
        path: `trips/${booking.id}`,
    };
}

export const REMINDER_LETTERS: LetterWriters<"deadline_near" | "trip_near"> = {
    deadline_near: aboutDeadline,
    trip_near: aboutTrip,
};
