import { movesOf, tripStage, type ShareRecord } from "@boat-rental/core/ledger";
import type { FastifyReply } from "fastify";
import ical from "ical-generator";
import type { BookingRecord } from "../../application/bookings/record";
import type { Context } from "../../application/context";
import { boardingLines } from "../../application/trip-words";
import { notFound } from "../../domain/errors";
import { words } from "./html";

/** The event keeps its id when the trip moves, so a calendar that takes the new file moves it too. */
export function sendCalendarFile(
    reply: FastifyReply,
    { clock, publicUrl }: Context,
    { booking, share }: { booking: BookingRecord; share?: ShareRecord | null },
    url: string
): FastifyReply {
    const now = clock.now();
    const stage = tripStage(booking, now);
    if ((stage !== "confirmed" && stage !== "completed") || share?.removedAt) throw notFound("confirmed trip");

    const { marina, code } = booking;
    const calendar = ical({ prodId: { company: "A Bordo", product: "boat-rental", language: "PT" } });
    calendar.createEvent({
        id: `${code}@${new URL(publicUrl).hostname}`,
        sequence: movesOf(booking).length,
        stamp: new Date(now),
        start: new Date(booking.startsAt),
        end: new Date(booking.endsAt),
        summary: words.t("pages.calendar.summary", { vessel: booking.vesselName }),
        location: {
            title: `${marina.name}, ${marina.address}, ${marina.city}`,
            geo: { lat: marina.lat, lon: marina.lng },
        },
        description: [
            booking.itineraryTitle,
            words.t("pages.ticket.code", { code }),
            ...boardingLines(booking, words, now),
            url,
        ].join("\n\n"),
        url,
    });
    return reply
        .type("text/calendar; charset=utf-8")
        .header("content-disposition", `attachment; filename="passeio-${code}.ics"`)
        .send(`${calendar.toString()}\r\n`);
}
