import { isWeekendOrHoliday } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Chip } from "../../../../components/form/Chip";
import { Icon } from "../../../../components/Icon";
import { Panel } from "../../../../components/Panel";
import { useFormat } from "../../../../hooks/useFormat";
import { space, useAppTheme } from "../../../../theme";
import { ChipRow } from "../../leads/ChipRow";
import type { Offer } from "../../pitch";
import { FAMILY_MUST_HAVES, meets, nameOfMustHave } from "../../search/must-haves";
import type { TripPlan } from "../useTripPlan";
import { useWishChange } from "../useWishChange";

const DAYS_SUGGESTED = 8;

function FreeWeekends({ plan }: { plan?: TripPlan }): ReactElement | null {
    const { t } = useTranslation();
    const format = useFormat();
    const changeWish = useWishChange();

    const days: { date: string; totalCents: number }[] = [];
    for (const date of plan?.freeDays ?? []) {
        if (days.length === DAYS_SUGGESTED) break;
        const offer = isWeekendOrHoliday(date) ? plan?.offerOn(date) : undefined;
        if (offer && offer.itinerary === plan?.itinerary) days.push({ date, totalCents: offer.totalCents });
    }
    if (days.length === 0) return null;

    return (
        <View role="group" aria-label={t("vessel.freeWeekends")} style={styles.weekends}>
            <Text variant="labelLarge" style={styles.title}>
                {t("vessel.freeWeekends")}
            </Text>
            <ChipRow>
                {days.map(({ date, totalCents }) => (
                    <Chip
                        role="checkbox"
                        key={date}
                        label={format.date(date)}
                        caption={format.money(totalCents, "short")}
                        selected={date === plan?.date}
                        onPress={() => changeWish({ date: date === plan?.date ? undefined : date })}
                    />
                ))}
            </ChipRow>
        </View>
    );
}

/** What the boat has and lacks of a family's must-haves, and its next free weekends. */
export function FamilyOpening({ offer: { vessel, itinerary }, plan }: { offer: Offer; plan?: TripPlan }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const answered = FAMILY_MUST_HAVES.filter((one) => one !== "fuel" || itinerary.inclusions.fuel);

    return (
        <>
            <Panel role="list" aria-label={t("vessel.forFamily")} style={styles.list}>
                {answered.map((mustHave) => {
                    const has = meets(mustHave, vessel.amenities, itinerary.inclusions);
                    const name = nameOfMustHave(mustHave, t);
                    return (
                        <View key={mustHave} role="listitem" style={styles.item}>
                            <Icon
                                name={has ? "check-circle" : "close-circle-outline"}
                                color={has ? colors.paid : colors.onSurfaceVariant}
                            />
                            <Text
                                variant={has ? "titleSmall" : "bodyMedium"}
                                style={[styles.name, !has && { color: colors.onSurfaceVariant }]}
                            >
                                {has ? name : t("vessel.lacks", { name: name.toLowerCase() })}
                            </Text>
                        </View>
                    );
                })}
            </Panel>
            <FreeWeekends plan={plan} />
        </>
    );
}

const styles = StyleSheet.create({
    list: { flexDirection: "row", flexWrap: "wrap", columnGap: 0, padding: space.md },
    item: { width: "50%", flexDirection: "row", gap: space.sm },
    name: { flex: 1 },
    weekends: { gap: space.sm, marginHorizontal: -space.lg },
    title: { paddingHorizontal: space.lg },
});
