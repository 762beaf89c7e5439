import type { StaffBooking } from "@boat-rental/api";
import { fleetApi } from "@boat-rental/redux";
import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "../../../components/Button";
import { EmptyState } from "../../../components/EmptyState";
import { TextField } from "../../../components/form/TextField";
import { PagedList } from "../../../components/PagedList";
import { Screen } from "../../../components/Screen";
import { space } from "../../../theme";
import { BookingSummary } from "./BookingSummary";
import { LinkCard } from "./parts";

function Results({ q }: { q: string }): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const query = fleetApi.useStaffBookingPagesInfiniteQuery(q);
    const empty = <EmptyState icon="magnify" title={t("bookingSearch.none")} text={t("bookingSearch.noneText")} />;
    return (
        <PagedList query={query} empty={empty}>
            {(booking: StaffBooking) => (
                <LinkCard onPress={() => navigation.navigate("StaffBooking", { bookingId: booking.id })}>
                    <BookingSummary booking={booking} />
                </LinkCard>
            )}
        </PagedList>
    );
}

/** What is sought stays out of the screen's params, which would put a CPF in the browser's history. */
export function BookingSearchScreen(): ReactElement {
    const { t } = useTranslation();
    const [typed, setTyped] = useState("");
    const [sought, setSought] = useState({ q: "", turn: 0 });
    const search = (): void => setSought({ q: typed.trim(), turn: sought.turn + 1 });

    return (
        <Screen title={t("bookingSearch.title")} layout="fixed">
            <View style={styles.form}>
                <TextField
                    label={t("bookingSearch.label")}
                    value={typed}
                    onChangeText={setTyped}
                    onSubmitEditing={search}
                    inputMode="search"
                    autoCapitalize="none"
                    autoCorrect={false}
                />
                <Button kind="main" label={t("bookingSearch.search")} onPress={search} />
            </View>
            {sought.q !== "" && <Results key={sought.turn} q={sought.q} />}
        </Screen>
    );
}

const styles = StyleSheet.create({ form: { gap: space.md, padding: space.lg } });
