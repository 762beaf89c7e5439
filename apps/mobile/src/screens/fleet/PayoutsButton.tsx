import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../components/Button";

export function PayoutsButton(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return <Button kind="text" label={t("payouts.title")} onPress={() => navigation.navigate("MyPayouts")} />;
}
