import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { useFormat } from "../../hooks/useFormat";
import { pressedLook, space, TOUCH_TARGET, useAppTheme } from "../../theme";
import { Icon } from "../Icon";
import { IconButton } from "../IconButton";
import { QuietText } from "../QuietText";
import { CalendarDay, type DayLook } from "./CalendarDay";
import { MonthJump } from "./MonthJump";
import { monthAfter, monthBefore, monthOf, monthsBetween, weeksOf } from "./months";

export interface MonthCalendarProps {
    /** `YYYY-MM`. */
    month: string;
    onMonthChange: (month: string) => void;
    /** The calendar has these dates' months, and those between. */
    firstDate: string;
    lastDate: string;
    lookOf: (date: string) => DayLook;
    onDayPress: (date: string) => void;
    loading?: boolean;
}

function MonthGrid({ month, lookOf, onDayPress }: MonthCalendarProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    return (
        <View>
            <View aria-hidden style={[styles.row, styles.weekdays]}>
                {t("dates.weekdays", { returnObjects: true }).map((name) => (
                    <QuietText key={name} variant="bodySmall" style={[styles.column, styles.weekday]}>
                        {name.slice(0, 3)}
                    </QuietText>
                ))}
            </View>
            {weeksOf(month).map((week) => (
                <View key={week[0]} style={styles.row}>
                    {week.map((date) => (
                        <View key={date} style={styles.column}>
                            {monthOf(date) === month && (
                                <CalendarDay
                                    {...lookOf(date)}
                                    date={date}
                                    name={format.date(date, "long")}
                                    onPress={onDayPress}
                                />
                            )}
                        </View>
                    ))}
                </View>
            ))}
        </View>
    );
}

/** One month's days. Its title opens all the months, so that any of them is two taps away. */
export function MonthCalendar(props: MonthCalendarProps): ReactElement {
    const { month, onMonthChange, firstDate, lastDate, loading } = props;
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const title = useFormat().date(`${month}-01`, "month");
    const [jumping, setJumping] = useState(false);

    const goTo = (other: string): void => {
        setJumping(false);
        onMonthChange(other);
    };

    return (
        <View style={styles.calendar}>
            <View style={styles.row}>
                <IconButton
                    icon="chevron-left"
                    label={t("calendar.previousMonth")}
                    disabled={month <= monthOf(firstDate)}
                    onPress={() => goTo(monthBefore(month))}
                />
                <Pressable
                    role="button"
                    aria-label={t("calendar.chooseMonth", { month: title })}
                    aria-expanded={jumping}
                    onPress={() => setJumping(!jumping)}
                    style={({ pressed }) => [styles.title, pressed && pressedLook]}
                >
                    <Text variant="titleMedium" aria-live="polite" style={{ color: colors.primary }}>
                        {title}
                    </Text>
                    {loading ? (
                        <ActivityIndicator color={colors.primary} aria-label={t("common.loading")} />
                    ) : (
                        <Icon name={jumping ? "menu-up" : "menu-down"} color={colors.primary} />
                    )}
                </Pressable>
                <IconButton
                    icon="chevron-right"
                    label={t("calendar.nextMonth")}
                    disabled={month >= monthOf(lastDate)}
                    onPress={() => goTo(monthAfter(month))}
                />
            </View>
            {jumping ? (
                <MonthJump months={monthsBetween(firstDate, lastDate)} shown={month} onPick={goTo} />
            ) : (
                <MonthGrid {...props} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    // Reaches into the gutter, so that seven days of 44 points fit a 320-point phone.
    calendar: { marginHorizontal: -10, gap: space.xs },
    row: { flexDirection: "row" },
    column: { flex: 1 },
    title: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: space.xs,
    },
    weekdays: { paddingBottom: space.xs },
    weekday: { textAlign: "center" },
});
