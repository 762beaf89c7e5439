import { getHolidays } from "@brazilian-utils/brazilian-utils/get-holidays";
import { addDays, dateParts } from "./calendar";

/** Calendar dates, both included. */
export interface DateRange {
    from: string;
    to: string;
}

export const PERIOD_NAMES = [
    "this_weekend",
    "next_weekend",
    "carnival",
    "easter",
    "tiradentes",
    "labour_day",
    "corpus_christi",
    "independence",
    "aparecida",
    "all_souls",
    "republic",
    "black_consciousness",
    "christmas",
    "reveillon",
] as const;
export type PeriodName = (typeof PERIOD_NAMES)[number];

/** Days that people ask for by name. */
export interface Period extends DateRange {
    name: PeriodName;
}

const SUNDAY = 0;
const MONDAY = 1;
const FRIDAY = 5;
const SATURDAY = 6;

/** By the library's names. `around` is the days before and after that belong to the holiday. */
const NAMED_HOLIDAYS: Record<string, { name: PeriodName; around?: [before: number, after: number] }> = {
    "Carnaval (terça-feira)": { name: "carnival", around: [3, 0] },
    Páscoa: { name: "easter", around: [2, 0] },
    Tiradentes: { name: "tiradentes" },
    "Dia do trabalhador": { name: "labour_day" },
    "Corpus Christi": { name: "corpus_christi", around: [0, 3] },
    "Independência do Brasil": { name: "independence" },
    "Nossa Senhora Aparecida": { name: "aparecida" },
    Finados: { name: "all_souls" },
    "Proclamação da República": { name: "republic" },
    "Dia da Consciência Negra": { name: "black_consciousness" },
    Natal: { name: "christmas" },
};

/** The library's dates are midnights in the device's own zone. */
function holidaysOf(year: number): { name: string; date: string; isNational: boolean }[] {
    return getHolidays(year).map(({ name, date, type }) => ({
        name,
        date: new Date(Date.UTC(year, date.getMonth(), date.getDate())).toISOString().slice(0, 10),
        isNational: type === "national",
    }));
}

const MAX_REMEMBERED_DAYS = 5000;
/** A search asks about the same few days for every vessel that it prices. */
const daysOff = new Map<string, boolean>();

/** Carnaval, Corpus Christi and 31 December are days off by custom, but not national holidays. */
export function isWeekendOrHoliday(date: string): boolean {
    let isOff = daysOff.get(date);
    if (isOff === undefined) {
        const { year, weekday } = dateParts(date);
        isOff =
            weekday === SATURDAY ||
            weekday === SUNDAY ||
            holidaysOf(year).some((holiday) => holiday.isNational && holiday.date === date);
        if (daysOff.size >= MAX_REMEMBERED_DAYS) daysOff.clear();
        daysOff.set(date, isOff);
    }
    return isOff;
}

/** A holiday on a Friday or a Monday makes a long weekend. */
function longWeekendAround(date: string): [before: number, after: number] {
    const { weekday } = dateParts(date);
    return [weekday === MONDAY ? 2 : 0, weekday === FRIDAY ? 2 : 0];
}

function periodsOf(year: number): Period[] {
    const periods = holidaysOf(year).flatMap(({ name, date }) => {
        const known = NAMED_HOLIDAYS[name];
        if (!known) return [];
        const [before, after] = known.around ?? longWeekendAround(date);
        return { name: known.name, from: addDays(date, -before), to: addDays(date, after) };
    });
    return [...periods, { name: "reveillon", from: `${year}-12-31`, to: `${year}-12-31` }];
}

/** This weekend, the next, then each holiday once, soonest first. One that has begun starts at `today`. */
export function comingPeriods(today: string): Period[] {
    const { year, weekday } = dateParts(today);
    const sunday = addDays(today, (7 - weekday) % 7);
    const periods: Period[] = [
        { name: "this_weekend", from: addDays(sunday, -1), to: sunday },
        { name: "next_weekend", from: addDays(sunday, 6), to: addDays(sunday, 7) },
    ];
    for (const holiday of [...periodsOf(year), ...periodsOf(year + 1)]) {
        if (holiday.to >= today && !periods.some(({ name }) => name === holiday.name)) periods.push(holiday);
    }
    return periods.map((period) => (period.from < today ? { ...period, from: today } : period));
}
