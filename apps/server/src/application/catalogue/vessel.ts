import { sql } from "kysely";
import { notFound } from "../../domain/errors";
import type { FreeDatesQuery } from "../../domain/vessel-queries";
import type { Vessel } from "../../domain/vessels";
import type { Context } from "../context";
import { presentVessel } from "./listings";
import type { CatalogueMirror } from "./mirror";
import { startsWithin, StartWindow } from "./start-times";

export async function readVessel(mirror: CatalogueMirror, id: string): Promise<Vessel> {
    await mirror.catchUp();
    const listing = mirror.index.find(id);
    if (!listing) throw notFound("vessel");
    return presentVessel(mirror.context.publicUrl, listing);
}

/**
 * The range is cut to the bookable window, which bounds the answer. A vessel that has left search still answers
 * while it has a confirmed trip, whose renter may want another date.
 */
export async function listFreeDates({ db, clock }: Context, id: string, query: FreeDatesQuery): Promise<string[]> {
    const now = clock.now();
    const window = StartWindow.at(now);
    const { from = window.firstDate, to = window.lastDate, startTime } = query;
    const { rows } = await sql<{ times: string[]; taken: string[] }>`
        select to_json(array(select unnest(start_times) from itineraries where vessel_id = v.id and active)) as times,
            to_json(array(
                select date from taken_dates where vessel_id = v.id and date between ${from} and ${to}
                and (hold_until is null or hold_until > ${new Date(now)}))) as taken
        from vessels v
        where id = ${id}
            and (status = 'approved' or exists (select from bookings where vessel_id = v.id and status = 'confirmed'))`.execute(
        db
    );
    if (!rows[0]) throw notFound("vessel");

    const startTimes = startTime ? [startTime] : rows[0].times;
    const taken = new Set(rows[0].taken);
    return window.dates.filter(
        (date) => date >= from && date <= to && !taken.has(date) && startsWithin(startTimes, window.hoursOn(date))
    );
}
