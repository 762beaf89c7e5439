import { priceOn, quote, type Tariff } from "@boat-rental/core";
import { sql } from "kysely";
import { notFound } from "../../domain/errors";
import type { FreeDatesQuery } from "../../domain/vessel-queries";
import type { FreeDates } from "../../domain/vessels";
import type { Context } from "../context";
import { TARIFF_FIELDS } from "./listings";
import { startsWithin, StartWindow } from "./start-times";

interface Row {
    itineraries: (Tariff & { startTimes: string[] })[];
    taken: string[];
}

/**
 * The range is cut to the bookable window, which bounds the answer. A vessel that has left search still answers
 * while it has a confirmed trip, whose renter may want another date.
 */
export async function listFreeDates({ db, clock }: Context, id: string, query: FreeDatesQuery): Promise<FreeDates> {
    const now = clock.now();
    const window = StartWindow.at(now);
    const { from = window.firstDate, to = window.lastDate, itineraryId, startTime } = query;
    const { rows } = await sql<Row>`
        select to_json(array(
                select json_build_object('startTimes', start_times, ${TARIFF_FIELDS}) from itineraries
                where vessel_id = v.id and ${itineraryId ? sql`id = ${itineraryId}` : sql`active`})) as itineraries,
            to_json(array(
                select date from taken_dates where vessel_id = v.id and date between ${from} and ${to}
                and (hold_until is null or hold_until > ${new Date(now)}))) as taken
        from vessels v
        where id = ${id}
            and (status = 'approved' or exists (select from bookings where vessel_id = v.id and status = 'confirmed'))`.execute(
        db.withoutPlugins()
    );
    if (!rows[0]) throw notFound("vessel");

    const { itineraries, taken } = rows[0];
    const spokenFor = new Set(taken);
    const days: NonNullable<FreeDates["days"]> = [];
    for (const date of window.dates) {
        if (date < from || date > to || spokenFor.has(date)) continue;
        for (const itinerary of itineraries) {
            const price = priceOn(itinerary, date);
            const startTimes = startTime ? [startTime] : itinerary.startTimes;
            if (price === null || !startsWithin(startTimes, window.hoursOn(date))) continue;
            days.push({ date, totalCents: quote(price).totalCents });
            break;
        }
    }
    return { dates: days.map(({ date }) => date), days: itineraryId ? days : undefined };
}
