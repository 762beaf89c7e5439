import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { Text } from "react-native-paper";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { radius, space, useTone, type Tone } from "../theme";
import { Icon, type IconName } from "./Icon";

interface NoticeProps {
    tone?: Tone;
    icon?: IconName;
    title?: string;
    text: string;
    /** Has a screen reader say it when it appears. Errors always do. */
    announce?: boolean;
    style?: StyleProp<ViewStyle>;
    /** Usually a button. */
    children?: ReactNode;
}

export const TONE_ICONS: Record<Tone, IconName> = {
    info: "information-outline",
    paid: "check-circle",
    waiting: "clock-outline",
    error: "alert-circle-outline",
    neutral: "information-outline",
};

/** A tinted message that stays on the screen. */
export function Notice({ tone = "info", icon, title, text, announce, style, children }: NoticeProps): ReactElement {
    const { ink, tint } = useTone(tone);
    const isAlert = announce || tone === "error";
    useAnnouncement(isAlert ? text : undefined);
    return (
        <View
            role={isAlert ? "alert" : undefined}
            aria-live={isAlert ? "polite" : undefined}
            style={[styles.notice, { backgroundColor: tint }, style]}
        >
            <Icon name={icon ?? TONE_ICONS[tone]} color={ink} />
            <View style={styles.body}>
                {title ? (
                    <Text variant="titleSmall" style={{ color: ink }}>
                        {title}
                    </Text>
                ) : null}
                <Text variant="bodyMedium" style={{ color: ink }}>
                    {text}
                </Text>
                {children ? <View style={styles.action}>{children}</View> : null}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    notice: { flexDirection: "row", gap: space.sm, padding: space.md, borderRadius: radius.control },
    body: { flex: 1, gap: space.xs },
    action: { alignItems: "flex-start", marginTop: space.xs },
});
