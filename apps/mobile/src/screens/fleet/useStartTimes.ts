import { useTranslation } from "react-i18next";
import { useBothClocks } from "../../hooks/useBothClocks";
import { useFormat } from "../../hooks/useFormat";

const IN_BRASILIA = { city: "Brasília", state: "DF", lat: -15.8, lng: -47.9 };

/** Words for start times: on both clocks, once the marina is known to have its own. */
export function useStartTimes(marina: Parameters<typeof useBothClocks>[0] | null): (times: string[]) => string {
    const { t } = useTranslation();
    const format = useFormat();
    const onBothClocks = useBothClocks(marina ?? IN_BRASILIA);
    return (times) =>
        format.list(times.flatMap((time) => onBothClocks(time) ?? [])) ||
        `${format.list(times)}, ${t("common.brasiliaTime")}`;
}
