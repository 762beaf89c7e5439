import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { QuietText } from "../../components/QuietText";
import { useServerTraits } from "./useCatalogue";

export function DemoNote(): ReactElement | null {
    const { t } = useTranslation();
    return useServerTraits().isDemo ? <QuietText variant="bodySmall">{t("explore.demo")}</QuietText> : null;
}
