import { installmentPlans } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip } from "../../../components/form/Chip";
import { QuietText } from "../../../components/QuietText";
import { Sheet } from "../../../components/Sheet";
import { space } from "../../../theme";
import { useTripWords } from "../useTripWords";

interface InstallmentsSheetProps {
    totalCents: number;
    value: number | null;
    onPick: (count: number) => void;
    onDismiss: () => void;
}

export function InstallmentsSheet({ totalCents, value, onPick, onDismiss }: InstallmentsSheetProps): ReactElement {
    const { t } = useTranslation();
    const words = useTripWords();
    const title = t("booking.installmentCount");
    return (
        <Sheet visible title={title} onDismiss={onDismiss}>
            <QuietText>{t("paymentMode.installmentsDetail")}</QuietText>
            <View role="radiogroup" aria-label={title} style={styles.grid}>
                {installmentPlans(totalCents).map(({ count }) => (
                    <View key={count} style={styles.cell}>
                        <Chip
                            role="radio"
                            label={words.plan(totalCents, count)}
                            selected={count === value}
                            onPress={() => onPick(count)}
                        />
                    </View>
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
    cell: { flexGrow: 1, flexBasis: "45%" },
});
