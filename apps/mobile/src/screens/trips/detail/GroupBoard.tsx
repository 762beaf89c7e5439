import type { Booking } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { ButtonRow } from "../../../components/ButtonRow";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { LinkSheet } from "../group/LinkSheet";
import { ShareList } from "../group/ShareList";
import { useGroupMessages } from "../group/useGroupMessages";
import { ShareProgress } from "../parts/ShareProgress";
import { useOpenPage } from "../payment/useOpenPage";
import { friendsToPay, openShares } from "../progress";
import { useIsCollecting } from "../useTrip";

/** Who has not paid, what the organiser can do about it, and then who has. */
export function GroupBoard({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const { money } = useFormat();
    const navigation = useNavigation();
    const openPage = useOpenPage();
    const { personal } = useGroupMessages(booking);
    const [resendId, setResendId] = useState<string | null>(null);
    const friends = useIsCollecting(booking) ? friendsToPay(booking) : [];
    const resent = friends.find(({ id }) => id === resendId);
    const { standing, groupUrl } = booking;
    const unpaid = openShares(booking);
    const params = { bookingId: booking.id };

    return (
        <View style={styles.board}>
            <ShareProgress booking={booking} />
            <ButtonRow>
                {standing.can.editParty && (
                    <Button
                        icon="account-edit-outline"
                        label={t("groupEdit.title")}
                        onPress={() => navigation.navigate("EditGroup", params)}
                    />
                )}
                <Button
                    icon="link-variant"
                    label={t("board.links")}
                    onPress={() => navigation.navigate("GroupLinks", params)}
                />
            </ButtonRow>
            <ShareList
                booking={booking}
                shares={unpaid}
                renderActions={(share, name) =>
                    friends.includes(share) && (
                        <Button
                            kind="text"
                            label={t("board.resend")}
                            accessibilityLabel={t("board.resendTo", { name })}
                            onPress={() => setResendId(share.id)}
                            style={styles.resend}
                        />
                    )
                }
            />
            {friends.length > 0 && standing.can.pay && (
                <>
                    <ButtonRow>
                        {groupUrl && unpaid.length > 2 && (
                            <Button kind="tonal" label={t("board.paySeveral")} onPress={() => openPage(groupUrl)} />
                        )}
                        <Button
                            kind="tonal"
                            label={t("board.payRest", { amount: money(standing.owedCents) })}
                            onPress={() => openPage(standing.attemptUrl ?? booking.paymentUrl)}
                        />
                    </ButtonRow>
                    <QuietText variant="bodySmall">{t("board.payRestHint")}</QuietText>
                </>
            )}
            <ShareList booking={booking} shares={booking.shares.filter((share) => !unpaid.includes(share))} />
            {resent && <LinkSheet message={personal(resent)} onDismiss={() => setResendId(null)} />}
        </View>
    );
}

const styles = StyleSheet.create({ board: { gap: space.md }, resend: { paddingHorizontal: 0, maxWidth: "40%" } });
