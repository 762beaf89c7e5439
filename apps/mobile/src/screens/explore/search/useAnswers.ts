import type { SearchFilters } from "@boat-rental/redux";
import { useTranslation } from "react-i18next";
import { useFormat } from "../../../hooks/useFormat";
import type { Question } from "../occasions";
import { useMarinas } from "../useCatalogue";

export type Answers = Record<Question, string | undefined>;

/** Puts a search's place, date and party size into words. One that is not set has none. */
export function useAnswers(): (filters: SearchFilters) => Answers {
    const { t } = useTranslation();
    const format = useFormat();
    const marinas = useMarinas().currentData;

    return ({ city, marinaId, date, partySize }) => ({
        place: marinaId ? (marinas?.find(({ id }) => id === marinaId)?.name ?? t("explore.search.oneMarina")) : city,
        date: date && format.date(date),
        party: partySize ? t("common.people", { count: partySize }) : undefined,
    });
}
