import type { TripWish } from "@boat-rental/core";
import { boatDropped, useAppDispatch, type ShortlistedBoat } from "@boat-rental/redux";
import { useNavigation } from "@react-navigation/native";
import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "../../../components/Icon";
import { IconButton } from "../../../components/IconButton";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { pressedLook, radius, space, tabular, TOUCH_TARGET, useAppTheme } from "../../../theme";
import { dotted, outingOf, pricePerPerson } from "../pitch";
import { dayChangeOf } from "../vessel/PlanChanges";
import { useTripPlan, type TripPlan } from "../vessel/useTripPlan";
import { VesselPicture } from "../VesselPicture";

interface SavedBoatRowProps {
    boat: ShortlistedBoat;
    wish: TripWish;
    isTicked: boolean;
    onTick: () => void;
    onGone: (vesselId: string, isGone: boolean) => void;
}

function OfferWords({ plan }: { plan: TripPlan }): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const format = useFormat();
    const { wish, changed, date, vessel, freeDays } = plan;
    const each = plan.partySize && pricePerPerson(plan, { t, format });
    const warning = [
        dayChangeOf(plan, { t, format }),
        changed.includes("partySize") && t("vessel.changed.party", { capacity: vessel.capacity, ...wish }),
    ]
        .filter(Boolean)
        .join(" ");

    return (
        <View>
            <Text variant="bodyMedium">{outingOf(plan.itinerary, format)}</Text>
            <QuietText>
                {plan.isFrom && `${t("vessel.price.from")} `}
                <Text variant="titleLarge" style={tabular}>
                    {format.money(plan.totalCents, "short")}
                </Text>
                {` ${dotted(t("vessel.price.withFee"), each ? `${each.amount} ${each.terms}` : undefined)}`}
            </QuietText>
            {warning ? (
                <Text variant="titleSmall" style={{ color: colors.waiting }}>
                    {warning}
                </Text>
            ) : date && freeDays ? (
                <Text variant="titleSmall" style={{ color: colors.paid }}>
                    {t("vessel.dateFree", { date: format.date(date) })}
                </Text>
            ) : null}
        </View>
    );
}

/** A saved boat at today's price, as the page that is sent will show it. */
export function SavedBoatRow({ boat, wish, isTicked, onTick, onGone }: SavedBoatRowProps): ReactElement {
    const { t } = useTranslation();
    const { colors } = useAppTheme();
    const dispatch = useAppDispatch();
    const navigation = useNavigation();
    const { id, itineraryId } = boat;
    const { plan, isGone } = useTripPlan(id, { ...wish, itineraryId });
    useEffect(() => onGone(id, isGone), [onGone, id, isGone]);
    const { name, coverUrl } = plan?.vessel ?? boat;

    return (
        <View role="listitem" style={[styles.row, { borderColor: colors.outlineVariant }]}>
            <Pressable
                role="checkbox"
                aria-checked={isTicked}
                aria-label={t("savedBoats.include", { name })}
                disabled={isGone}
                onPress={() => onTick()}
                style={({ pressed }) => [styles.tick, (pressed || isGone) && pressedLook]}
            >
                <Icon
                    name={isGone ? "minus-circle-outline" : isTicked ? "checkbox-marked" : "checkbox-blank-outline"}
                    size={24}
                    color={isTicked ? colors.primary : colors.outline}
                />
            </Pressable>
            <Pressable
                role="link"
                onPress={() => navigation.navigate("VesselDetail", { vesselId: id, ...wish, itineraryId })}
                style={({ pressed }) => [styles.boat, pressed && pressedLook]}
            >
                <View style={styles.head}>
                    <VesselPicture url={coverUrl} shape="thumb" style={styles.picture} />
                    <View style={styles.name}>
                        <Text variant="titleLarge">{name}</Text>
                        <QuietText>{boat.place}</QuietText>
                    </View>
                </View>
                {isGone && (
                    <Text variant="titleSmall" style={{ color: colors.error }}>
                        {t("vessel.gone.title")}
                    </Text>
                )}
                {plan && <OfferWords plan={plan} />}
            </Pressable>
            <View style={styles.remove}>
                <IconButton
                    icon="trash-can-outline"
                    label={t("savedBoats.remove", { name })}
                    onPress={() => dispatch(boatDropped(id))}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        paddingVertical: space.md,
        paddingStart: space.xs,
        paddingEnd: space.lg,
        borderTopWidth: 1,
    },
    tick: { width: TOUCH_TARGET, height: 64, alignItems: "center", justifyContent: "center" },
    boat: { flex: 1, gap: space.sm },
    head: { flexDirection: "row", alignItems: "center", gap: space.md, paddingEnd: space.xxl },
    picture: { width: 96, borderRadius: radius.control },
    name: { flex: 1 },
    remove: { position: "absolute", top: space.md + 10, end: space.xs },
});
