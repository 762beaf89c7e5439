import type { Booking } from "@boat-rental/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";
import { Panel } from "../../../components/Panel";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { useShare } from "../../../hooks/useShare";
import type { RouteProps } from "../../../navigation/types";
import { space } from "../../../theme";
import { HoldCountdown } from "../parts/HoldCountdown";
import { TripLoader } from "../parts/TripLoader";
import { useReturnToTrip } from "../useReturnToTrip";
import { LinkSheet } from "./LinkSheet";
import { ShareList } from "./ShareList";
import { useGroupMessages } from "./useGroupMessages";

function GroupLinks({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const { copy, share } = useShare();
    const { invite, personal } = useGroupMessages(booking);
    const [showsQr, setShowsQr] = useState(false);
    const [done, setDone] = useState(false);
    useReturnToTrip(booking.id, done || booking.status !== "pending_payment");

    const footer = (
        <>
            <Button kind="main" icon="share-variant" label={t("groupLinks.send")} onPress={() => share(invite.text)} />
            <Button kind="text" label={t("groupLinks.follow")} onPress={() => setDone(true)} />
        </>
    );

    return (
        <Screen title={t("groupLinks.title")} footer={footer}>
            <HoldCountdown holdUntil={booking.holdUntil} />
            <Section title={invite.title} hint={t("groupLinks.groupHint")}>
                <Panel>
                    <Text selectable variant="bodyMedium" numberOfLines={1}>
                        {invite.link}
                    </Text>
                    <View style={styles.buttons}>
                        <Button
                            kind="tonal"
                            icon="content-copy"
                            label={t("groupLinks.copyLink")}
                            onPress={() => copy(invite.link)}
                            style={styles.button}
                        />
                        <Button
                            kind="tonal"
                            icon="qrcode"
                            label={t("groupLinks.qr")}
                            onPress={() => setShowsQr(true)}
                            style={styles.button}
                        />
                    </View>
                </Panel>
            </Section>
            <Section title={t("groupLinks.individual")}>
                <ShareList
                    booking={booking}
                    renderActions={(one, name) => (
                        <>
                            <IconButton
                                filled
                                icon="content-copy"
                                label={t("groupLinks.copyOf", { name })}
                                onPress={() => copy(one.linkUrl)}
                            />
                            <IconButton
                                filled
                                icon="share-variant"
                                label={t("groupLinks.shareOf", { name })}
                                onPress={() => share(personal(one).text)}
                            />
                        </>
                    )}
                />
            </Section>
            {showsQr && <LinkSheet message={invite} onDismiss={() => setShowsQr(false)} />}
        </Screen>
    );
}

export function GroupLinksScreen({ route }: RouteProps<"GroupLinks">): ReactElement {
    const { t } = useTranslation();
    return (
        <TripLoader bookingId={route.params.bookingId} title={t("groupLinks.title")}>
            {(booking) => <GroupLinks booking={booking} />}
        </TripLoader>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    button: { flexGrow: 1 },
});
