import { addDays, dateParts } from "@boat-rental/core";

/** Months are `YYYY-MM`. */
export const monthOf = (date: string): string => date.slice(0, 7);
export const monthAfter = (month: string): string => monthOf(addDays(`${month}-01`, 31));
export const monthBefore = (month: string): string => monthOf(addDays(`${month}-01`, -1));

export function monthsBetween(firstDate: string, lastDate: string): string[] {
    const months: string[] = [];
    for (let month = monthOf(firstDate); month <= monthOf(lastDate); month = monthAfter(month)) months.push(month);
    return months;
}

/** The month's weeks from Sunday to Saturday, so with a few days of its neighbours. */
export function weeksOf(month: string): string[][] {
    const first = `${month}-01`;
    const weeks: string[][] = [];
    for (
        let sunday = addDays(first, -dateParts(first).weekday);
        monthOf(sunday) <= month;
        sunday = addDays(sunday, 7)
    ) {
        weeks.push(Array.from({ length: 7 }, (_, day) => addDays(sunday, day)));
    }
    return weeks;
}
