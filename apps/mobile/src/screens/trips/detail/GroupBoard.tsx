import type { Booking } from "@boat-rental/api";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { QuietText } from "../../../components/QuietText";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { LinkSheet } from "../group/LinkSheet";
import { ShareList } from "../group/ShareList";
import { useGroupMessages } from "../group/useGroupMessages";
import { ShareProgress } from "../parts/ShareProgress";
import { useOpenPage } from "../payment/useOpenPage";
import { amountLeft, friendsToPay } from "../progress";
import { useTakesPayments } from "../useTrip";

/** Who has paid, live, with what the organiser can do about those who have not. */
export function GroupBoard({ booking }: { booking: Booking }): ReactElement {
    const { t } = useTranslation();
    const { money } = useFormat();
    const navigation = useNavigation();
    const { personal } = useGroupMessages(booking);
    const [resendId, setResendId] = useState<string | null>(null);
    const friends = useTakesPayments(booking) ? friendsToPay(booking) : [];
    const resent = friends.find(({ id }) => id === resendId);
    const openPage = useOpenPage();
    const params = { bookingId: booking.id };

    return (
        <View style={styles.board}>
            <ShareProgress booking={booking} />
            <ShareList
                booking={booking}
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
            {friends.length > 0 && (
                <>
                    <Button
                        icon="link-variant"
                        label={t("board.links")}
                        onPress={() => navigation.navigate("GroupLinks", params)}
                    />
                    <Button
                        kind="tonal"
                        label={t("board.payRest", { amount: money(amountLeft(booking)) })}
                        onPress={() => openPage(booking.paymentUrl)}
                    />
                    <QuietText>{t("board.payRestHint")}</QuietText>
                </>
            )}
            {resent && <LinkSheet message={personal(resent)} onDismiss={() => setResendId(null)} />}
        </View>
    );
}

const styles = StyleSheet.create({ board: { gap: space.sm }, resend: { paddingHorizontal: 0, maxWidth: "40%" } });
