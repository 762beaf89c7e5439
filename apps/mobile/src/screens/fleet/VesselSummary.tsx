import type { FleetVessel } from "@boat-rental/api";
import { sizedPhoto, type VesselStatus } from "@boat-rental/core";
import { Image } from "expo-image";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Icon } from "../../components/Icon";
import { Notice } from "../../components/Notice";
import { QuietText } from "../../components/QuietText";
import { StatusLabel } from "../../components/StatusLabel";
import { radius, useAppTheme, type Tone } from "../../theme";
import { layout } from "./layout";

const TONES: Record<VesselStatus, Tone> = {
    draft: "neutral",
    pending_review: "waiting",
    approved: "paid",
    rejected: "error",
    suspended: "error",
};

export function VesselStatusLabel({
    status,
    awaitsReview,
}: {
    status: VesselStatus;
    awaitsReview?: boolean;
}): ReactElement {
    const { t } = useTranslation();
    const label = t(status === "suspended" && awaitsReview ? "myVessels.suspendedToReview" : `vesselStatus.${status}`);
    return <StatusLabel tone={TONES[status]} label={label} />;
}

/** Why staff last rejected or suspended the vessel, if they did. */
export function StaffReason({ reason }: { reason: string | null }): ReactElement | null {
    const { t } = useTranslation();
    return reason ? (
        <Notice tone="waiting" icon="message-text-outline" title={t("myVessels.reason")} text={reason} />
    ) : null;
}

export function Thumbnail({ uri }: { uri?: string | null }): ReactElement {
    const { colors } = useAppTheme();
    return (
        <View style={[styles.thumbnail, { backgroundColor: colors.surfaceVariant }]}>
            {uri ? (
                <Image
                    source={sizedPhoto(uri, "thumb")}
                    recyclingKey={uri}
                    accessibilityLabel=""
                    style={StyleSheet.absoluteFill}
                />
            ) : (
                <Icon name="sail-boat" size={28} />
            )}
        </View>
    );
}

interface VesselSummaryProps {
    vessel: Pick<FleetVessel, "name" | "city" | "photoUrl">;
    /** Its status. */
    children: ReactNode;
}

export function VesselSummary({ vessel, children }: VesselSummaryProps): ReactElement {
    return (
        <View style={layout.row}>
            <Thumbnail uri={vessel.photoUrl} />
            <View style={[layout.fill, layout.lines]}>
                <Text variant="titleLarge">{vessel.name}</Text>
                {vessel.city ? <QuietText>{vessel.city}</QuietText> : null}
                {children}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    thumbnail: {
        width: 84,
        height: 56,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.control,
        overflow: "hidden",
    },
});
