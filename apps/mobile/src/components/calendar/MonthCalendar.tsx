import { addDays } from "@boat-rental/core";
import { createContext, useContext, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet, View } from "react-native";
// The package's index would bundle its agenda, timeline and list views as well.
import Calendar from "react-native-calendars/src/calendar";
import { Text } from "react-native-paper";
import { useFormat } from "../../hooks/useFormat";
import { space, useAppTheme } from "../../theme";
import { IconButton } from "../IconButton";
import { QuietText } from "../QuietText";
import { CalendarDay, type DayLook } from "./CalendarDay";

export interface MonthCalendarProps {
    /** `YYYY-MM`. */
    month: string;
    onMonthChange: (month: string) => void;
    /** The arrows stop at these dates' months. */
    firstDate: string;
    lastDate: string;
    lookOf: (date: string) => DayLook;
    onDayPress: (date: string) => void;
    loading?: boolean;
}

export const monthOf = (date: string): string => date.slice(0, 7);
const monthAfter = (month: string): string => monthOf(addDays(`${month}-01`, 31));
const monthBefore = (month: string): string => monthOf(addDays(`${month}-01`, -1));

export function datesOfMonth(month: string): { from: string; to: string } {
    return { from: `${month}-01`, to: addDays(`${monthAfter(month)}-01`, -1) };
}

const DaysContext = createContext<Pick<MonthCalendarProps, "lookOf" | "onDayPress"> | null>(null);

function GridDay({ date }: { date?: { dateString: string } }): ReactElement | null {
    const days = useContext(DaysContext);
    if (!days || !date) return null;
    return <CalendarDay {...days.lookOf(date.dateString)} date={date.dateString} onPress={days.onDayPress} />;
}

function WeekdayNames(): ReactElement {
    const { t } = useTranslation();
    return (
        <View aria-hidden style={styles.row}>
            {t("dates.weekdays", { returnObjects: true }).map((name) => (
                <QuietText key={name} variant="bodySmall" style={styles.weekday}>
                    {name.slice(0, 3)}
                </QuietText>
            ))}
        </View>
    );
}

const GRID_THEME = { calendarBackground: "transparent", weekVerticalMargin: 1 };

export function MonthCalendar(props: MonthCalendarProps): ReactElement {
    const { month, onMonthChange, firstDate, lastDate, loading } = props;
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const format = useFormat();

    return (
        <View style={styles.calendar}>
            <View style={styles.row}>
                <IconButton
                    icon="chevron-left"
                    label={t("calendar.previousMonth")}
                    disabled={month <= monthOf(firstDate)}
                    onPress={() => onMonthChange(monthBefore(month))}
                />
                <View style={styles.title}>
                    <Text variant="titleMedium" aria-live="polite">
                        {format.date(`${month}-01`, "month")}
                    </Text>
                    {loading && <ActivityIndicator color={colors.primary} aria-label={t("common.loading")} />}
                </View>
                <IconButton
                    icon="chevron-right"
                    label={t("calendar.nextMonth")}
                    disabled={month >= monthOf(lastDate)}
                    onPress={() => onMonthChange(monthAfter(month))}
                />
            </View>
            <DaysContext value={props}>
                <Calendar
                    key={month}
                    current={`${month}-15`}
                    hideExtraDays
                    customHeader={WeekdayNames}
                    dayComponent={GridDay}
                    theme={GRID_THEME}
                    style={styles.grid}
                />
            </DaysContext>
        </View>
    );
}

const styles = StyleSheet.create({
    // Reaches into the gutter, so that seven days of 44 points fit a 320-point phone.
    calendar: { marginHorizontal: -10, gap: space.xs },
    row: { flexDirection: "row", alignItems: "center", paddingBottom: space.xs },
    title: { flex: 1, flexDirection: "row", justifyContent: "center", gap: space.sm },
    weekday: { flex: 1, textAlign: "center" },
    grid: { paddingLeft: 0, paddingRight: 0 },
});
