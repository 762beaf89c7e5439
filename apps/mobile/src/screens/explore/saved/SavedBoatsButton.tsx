import { selectShortlist, useAppSelector } from "@boat-rental/redux";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { IconButton } from "../../../components/IconButton";

export function SavedBoatsButton(): ReactElement {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const count = useAppSelector((state) => selectShortlist(state).length);
    const open = (): void => navigation.navigate("SavedBoats");

    return count === 0 ? (
        <IconButton icon="heart-outline" label={t("savedBoats.title")} onPress={open} />
    ) : (
        <Button
            kind="text"
            icon="heart"
            label={String(count)}
            accessibilityLabel={`${t("savedBoats.title")}: ${count}`}
            onPress={open}
            style={{ paddingHorizontal: 10, gap: 4 }}
        />
    );
}
