import type { Booking } from "@boat-rental/api";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { IconButton } from "../../../components/IconButton";
import { Panel } from "../../../components/Panel";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { useShare } from "../../../hooks/useShare";
import { HoldCountdown } from "../parts/HoldCountdown";
import { tripScreen } from "../trip-screen";
import { TripStanding } from "../parts/TripStanding";
import { useReturnToTrip } from "../useReturnToTrip";
import { LinkSheet } from "./LinkSheet";
import { ShareList } from "./ShareList";
import { useGroupMessages } from "./useGroupMessages";

function GroupLinks({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const { copy, share } = useShare();
    const { news, personal } = useGroupMessages(booking);
    const [showsQr, setShowsQr] = useState(false);
    const [done, setDone] = useState(false);
    useReturnToTrip(booking.id, done);
    const isCollecting = booking.standing.stage === "collecting";

    const footer = (
        <>
            <Button kind="main" icon="share-variant" label={t("groupLinks.send")} onPress={() => share(news.text)} />
            {isCollecting && <Button kind="text" label={t("groupLinks.follow")} onPress={() => setDone(true)} />}
        </>
    );

    return (
        <Screen title={t("groupLinks.title")} footer={footer}>
            {isCollecting ? <HoldCountdown holdUntil={booking.holdUntil} /> : <TripStanding booking={booking} />}
            <Section title={news.title} hint={t(isCollecting ? "groupLinks.groupHint" : "groupLinks.newsHint")}>
                <Panel>
                    <Text selectable variant="bodyMedium" numberOfLines={1}>
                        {news.link}
                    </Text>
                    <ButtonRow>
                        <Button
                            kind="tonal"
                            icon="content-copy"
                            label={t("groupLinks.copyLink")}
                            onPress={() => copy(news.link)}
                        />
                        <Button
                            kind="tonal"
                            icon="qrcode"
                            label={t("groupLinks.qr")}
                            onPress={() => setShowsQr(true)}
                        />
                    </ButtonRow>
                </Panel>
            </Section>
            <Section title={t("groupLinks.individual")}>
                <ShareList
                    booking={booking}
                    shares={booking.shares}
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
            {showsQr && <LinkSheet message={news} onDismiss={() => setShowsQr(false)} />}
        </Screen>
    );
}

export const GroupLinksScreen = tripScreen("groupLinks.title", GroupLinks);
