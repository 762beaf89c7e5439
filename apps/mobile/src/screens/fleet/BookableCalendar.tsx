import { bookableWindow, dateOf } from "@boat-rental/core";
import { useState, type ReactElement } from "react";
import { MonthCalendar, type MonthCalendarProps } from "../../components/calendar/MonthCalendar";
import { monthOf } from "../../components/calendar/months";
import { useServerNow } from "../../hooks/useServerNow";

interface BookableCalendarProps extends Pick<MonthCalendarProps, "lookOf" | "onDayPress" | "loading"> {
    openAt?: string;
}

/** The days from today to the last that can be booked. */
export function BookableCalendar({ openAt = "", lookOf, ...calendar }: BookableCalendarProps): ReactElement {
    const now = useServerNow();
    const today = dateOf(now);
    const { lastDate } = bookableWindow(now);
    const [month, setMonth] = useState(monthOf(openAt > today && openAt <= lastDate ? openAt : today));
    return (
        <MonthCalendar
            {...calendar}
            month={month}
            onMonthChange={setMonth}
            firstDate={today}
            lastDate={lastDate}
            lookOf={(date) => (date < today || date > lastDate ? { disabled: true } : lookOf(date))}
        />
    );
}
