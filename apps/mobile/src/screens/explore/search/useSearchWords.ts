import type { SearchFilters } from "@boat-rental/redux";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import { useMarinas } from "../useCatalogue";
import type { Question } from "../useFilters";
import { nameOfMustHave, requiredBy } from "./must-haves";

/** What is not set has no words. */
type SearchWords = Record<Question, string | undefined> & {
    /** What the Filters sheet has set. */
    boat: string[];
};

export function useSearchWords(): (filters: SearchFilters) => SearchWords {
    const { t } = useTranslation();
    const format = useFormat();
    const marinas = useMarinas().currentData ?? [];

    const placeOf = ({ city, state, marinaId }: SearchFilters): string | undefined => {
        if (marinaId) return marinas.find(({ id }) => id === marinaId)?.name ?? t("explore.search.oneMarina");
        const hasNamesake = state && marinas.some((marina) => marina.city === city && marina.state !== state);
        return hasNamesake ? `${city}, ${state}` : city;
    };

    return (filters) => {
        const { date, dateTo, pastMidnight, partySize, type, sizeBand } = filters;
        return {
            place: placeOf(filters),
            date: date && (pastMidnight ? t("period.reveillon") : format.dateRange(date, dateTo ?? date)),
            party: partySize ? t("common.people", { count: partySize }) : undefined,
            boat: [
                ...(type ? [t(`vesselType.${type}`)] : []),
                ...(sizeBand ? [t(`explore.sizeName.${sizeBand}`)] : []),
                ...requiredBy(filters).map((mustHave) => nameOfMustHave(mustHave, t)),
            ],
        };
    };
}
