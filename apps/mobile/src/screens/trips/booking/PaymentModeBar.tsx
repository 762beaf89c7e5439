import {
    evenPlan,
    MAX_SHARES,
    maxShares,
    MIN_SHARES,
    PAYMENT_MODES,
    type Occasion,
    type PaymentMethod,
    type PaymentMode,
} from "@boat-rental/core";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { QuietText } from "../../../components/QuietText";
import { useErrorText } from "../../../hooks/useErrorText";
import { useFormat } from "../../../hooks/useFormat";
import { pressedLook, radius, space, tabular, TOUCH_TARGET, useAppTheme } from "../../../theme";
import { InstallmentsSheet } from "../payment/InstallmentsSheet";
import { useTripWords } from "../useTripWords";
import { SUGGESTED_MODE } from "./payment-modes";
import type { Picks, Plan } from "./plan";

interface ModeTileProps {
    label: string;
    cost: string;
    /** Its label has spaces to wrap at, so it gives way on a narrow phone. */
    shrinks: boolean;
    selected: boolean;
    disabled: boolean;
    onPress: () => void;
}

function ModeTile({ label, cost, shrinks, selected, disabled, onPress }: ModeTileProps): ReactElement {
    const { colors } = useAppTheme();
    const idleInk = disabled ? colors.onSurfaceVariant : colors.onSurface;
    const ink = { color: selected ? colors.onPrimary : idleInk };
    return (
        <Pressable
            role="radio"
            aria-checked={selected}
            disabled={disabled}
            onPress={() => onPress()}
            style={({ pressed }) => [
                styles.tile,
                { borderColor: colors.outline, flexShrink: shrinks ? 1 : 0 },
                selected && { backgroundColor: colors.primary, borderColor: colors.primary },
                disabled && { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
                pressed && pressedLook,
            ]}
        >
            <Text variant="labelLarge" maxFontSizeMultiplier={1.3} style={[styles.centred, ink]}>
                {label}
            </Text>
            <Text variant="bodySmall" maxFontSizeMultiplier={1.3} style={[styles.centred, tabular, ink]}>
                {cost}
            </Text>
        </Pressable>
    );
}

interface PaymentModeBarProps {
    plan: Plan;
    totalCents: number;
    occasion: Occasion | undefined;
    methods: readonly PaymentMethod[];
    onPick: (edit: Partial<Picks>) => void;
}

/** Sits above Book, so that the button never acts on a choice that is out of view. */
export function PaymentModeBar({ plan, totalCents, occasion, methods, onPick }: PaymentModeBarProps): ReactElement {
    const { t } = useTranslation();
    const { money } = useFormat();
    const words = useTripWords();
    const errorText = useErrorText();
    const [counting, setCounting] = useState(false);
    const { paymentMode, partySize, installments, refusals } = plan;
    const payers = Math.max(MIN_SHARES, maxShares(partySize));
    const each = evenPlan(totalCents, payers).eachCents;
    const [first, second] = methods.map((method) => t(`paymentMethod.${method}`));

    const costs: Record<PaymentMode, string> = {
        full: money(totalCents, "short"),
        installments: words.plan(totalCents, installments),
        group: t("paymentMode.each", { amount: money(each, "short") }),
    };
    const details: Record<PaymentMode, string> = {
        full: t("paymentMode.fullDetail", { methods: second ? t("paymentMethod.either", { first, second }) : first }),
        installments: `${t("paymentMode.installmentsDetail")} ${words.firstInstallment(totalCents, installments)}`,
        group: t(partySize > MAX_SHARES ? "paymentMode.groupCapped" : "paymentMode.groupDetail", {
            count: payers,
            amount: money(each),
        }),
    };
    const isSuggested = occasion && SUGGESTED_MODE[occasion] === paymentMode;
    const suggestion = isSuggested && t("booking.suggested", { occasion: t(`occasion.${occasion}`).toLowerCase() });
    // A reason for refusing Book needs the room.
    const showsDetail = !plan.obstacle || plan.obstacle === "installments";
    const reasons = PAYMENT_MODES.flatMap((mode) =>
        refusals[mode] ? `${t(`paymentMode.${mode}`)}: ${errorText(refusals[mode])}` : []
    );

    return (
        <>
            <View role="radiogroup" aria-label={t("booking.mode")} style={styles.tiles}>
                {PAYMENT_MODES.map((mode) => (
                    <ModeTile
                        key={mode}
                        label={t(`paymentMode.${mode}`)}
                        cost={refusals[mode] ? t("paymentMode.unavailable") : costs[mode]}
                        shrinks={mode === "group"}
                        selected={mode === paymentMode && !refusals[mode]}
                        disabled={refusals[mode] !== null}
                        onPress={() => onPick({ paymentMode: mode })}
                    />
                ))}
            </View>
            {showsDetail && (
                <View style={styles.notes}>
                    <QuietText variant="bodySmall" maxFontSizeMultiplier={1.3} style={styles.words}>
                        {[suggestion, details[paymentMode]].filter(Boolean).join(" ").trim()}
                    </QuietText>
                    {paymentMode === "installments" && (
                        <Button
                            kind="text"
                            label={t("booking.changeInstallments")}
                            onPress={() => setCounting(true)}
                            style={styles.count}
                        />
                    )}
                </View>
            )}
            {reasons.length > 0 && (
                <QuietText variant="bodySmall" maxFontSizeMultiplier={1.3}>
                    {reasons.join("\n")}
                </QuietText>
            )}
            {counting && (
                <InstallmentsSheet
                    totalCents={totalCents}
                    value={installments}
                    onPick={(count) => {
                        onPick({ installments: count });
                        setCounting(false);
                    }}
                    onDismiss={() => setCounting(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: "row", gap: 6 },
    tile: {
        flexGrow: 1,
        maxWidth: "46%",
        minWidth: "22%",
        minHeight: TOUCH_TARGET,
        justifyContent: "center",
        padding: 6,
        borderWidth: 1,
        borderRadius: radius.control,
    },
    centred: { textAlign: "center" },
    notes: { minHeight: 32, flexDirection: "row", alignItems: "center", gap: space.sm },
    words: { flex: 1 },
    count: { maxWidth: "50%", marginVertical: -6, paddingHorizontal: 0 },
});
