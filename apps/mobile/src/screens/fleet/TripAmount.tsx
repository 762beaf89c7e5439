import type { Payout } from "@boat-rental/api";
import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { Text } from "react-native-paper";
import { QuietText } from "../../components/QuietText";
import { useFormat } from "../../hooks/useFormat";
import { tabular } from "../../theme";
import { layout } from "./layout";

interface TripAmountProps {
    owed: Pick<Payout, "amountCents" | "vesselName" | "date">;
    /** A label beside the amount. */
    children: ReactNode;
}

/** Money that is owed or was paid, and the trip that it is for. */
export function TripAmount({ owed, children }: TripAmountProps): ReactElement {
    const format = useFormat();
    return (
        <View style={layout.lines}>
            <View style={layout.spread}>
                <Text variant="titleLarge" style={tabular}>
                    {format.money(owed.amountCents)}
                </Text>
                {children}
            </View>
            <QuietText>{`${owed.vesselName} · ${format.date(owed.date, "medium")}`}</QuietText>
        </View>
    );
}
