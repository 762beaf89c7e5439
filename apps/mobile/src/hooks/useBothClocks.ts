import { marinaTime } from "@boat-rental/core";
import { useTranslation } from "react-i18next";

type Marina = Parameters<typeof marinaTime>[0] & { city: string };

/** Words a Brasília `HH:mm` as "09:00 de Brasília (08:00 em Manaus)". Null where the marina's clock shows the same. */
export function useBothClocks(marina: Marina): (time: string) => string | null {
    const { t } = useTranslation();
    return (time) => {
        const localTime = marinaTime(marina, time);
        return localTime && t("bothClocks", { time, localTime, city: marina.city });
    };
}
