import { addDays } from "@boat-rental/core";
import { notFound } from "../../domain/errors";
import type { FreeDatesQuery } from "../../domain/vessel-queries";
import type { Vessel } from "../../domain/vessels";
import type { CatalogueMirror } from "./mirror";
import { startsWithin, StartWindow } from "./start-times";

export async function readVessel(mirror: CatalogueMirror, id: string): Promise<Vessel> {
    await mirror.catchUp();
    const listing = mirror.listing(id);
    if (!listing) throw notFound("vessel");
    return listing;
}

/** The range is cut to the bookable window, which bounds the answer. */
export async function listFreeDates(mirror: CatalogueMirror, id: string, query: FreeDatesQuery): Promise<string[]> {
    const { db, clock } = mirror.context;
    const { itineraries } = await readVessel(mirror, id);
    const startTimes = query.startTime ? [query.startTime] : itineraries.flatMap((trip) => trip.startTimes);
    const now = clock.now();
    const window = StartWindow.at(now);
    const from = query.from && query.from > window.firstDate ? query.from : window.firstDate;
    const to = query.to && query.to < window.lastDate ? query.to : window.lastDate;

    const rows = await db
        .selectFrom("takenDates")
        .select("date")
        .where("vesselId", "=", id)
        .where((row) => row.between("date", from, to))
        .where((row) => row("holdUntil", "is", null).or("holdUntil", ">", new Date(now)))
        .execute();
    const taken = new Set(rows.map((row) => row.date));

    const dates: string[] = [];
    for (let date = from; date <= to; date = addDays(date, 1)) {
        const hours = window.hoursOn(date);
        if (hours && startsWithin(startTimes, hours) && !taken.has(date)) dates.push(date);
    }
    return dates;
}
