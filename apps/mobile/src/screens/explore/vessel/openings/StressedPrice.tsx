import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Text } from "react-native-paper";
import { tabular } from "../../../../theme";
import type { PriceWords } from "../../pitch";

export function StressedPrice({ price, isFrom }: { price: PriceWords; isFrom: boolean }): ReactElement {
    const { t } = useTranslation();
    return (
        <Text variant="bodyMedium" aria-live="polite">
            {isFrom && `${t("vessel.price.from")} `}
            <Text variant="headlineLarge" style={tabular}>
                {price.amount}
            </Text>
            {` ${price.terms}`}
        </Text>
    );
}
