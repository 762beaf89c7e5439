import { hasLapsed } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "../../../components/Icon";
import { StatusLabel } from "../../../components/StatusLabel";
import { useFormat } from "../../../hooks/useFormat";
import { useServerNow } from "../../../hooks/useServerNow";
import { radius, space, tabular, useTone } from "../../../theme";

interface HoldProps {
    holdUntil: string;
}

function useTimeLeft(holdUntil: string): { lapsed: boolean; words: string } {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useServerNow(1000);
    const deadline = Date.parse(holdUntil);
    const lapsed = hasLapsed(deadline, now);
    return { lapsed, words: lapsed ? t("hold.over") : t("hold.left", { time: format.span(deadline - now) }) };
}

export function HoldLabel({ holdUntil }: HoldProps): ReactElement {
    return <StatusLabel tone="waiting" label={useTimeLeft(holdUntil).words} />;
}

export function HoldCountdown({ holdUntil }: HoldProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { ink, tint } = useTone("waiting");
    const { lapsed, words } = useTimeLeft(holdUntil);

    return (
        <View style={[styles.box, { backgroundColor: tint }]}>
            <Icon name="timer-sand" size={26} color={ink} />
            <View style={styles.words}>
                <Text role="timer" variant="titleLarge" style={[tabular, { color: ink }]}>
                    {words}
                </Text>
                <Text variant="bodyMedium" style={{ color: ink }}>
                    {lapsed ? t("hold.checking") : t("hold.until", { when: format.instant(holdUntil) })}
                </Text>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    box: { flexDirection: "row", gap: space.sm, padding: space.md, borderRadius: radius.control },
    words: { flex: 1 },
});
