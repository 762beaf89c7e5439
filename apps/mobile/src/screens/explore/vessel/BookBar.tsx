import type { Itinerary, Vessel } from "@boat-rental/api";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { PriceBar } from "../../../components/PriceBar";
import { useFormat } from "../../../hooks/useFormat";
import { stressedPrice } from "../pitch";
import { useServerTraits } from "../useCatalogue";
import type { TripPlan } from "./useTripPlan";

interface BookBarProps {
    vessel: Vessel;
    plan: TripPlan & { itinerary: Itinerary };
    onBook: () => void;
}

export function BookBar({ vessel, plan, onBook }: BookBarProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const { takesCards } = useServerTraits();
    const stressed = stressedPrice({ ...plan, vessel, takesCards }, t, format);
    const caption = [
        stressed && `${stressed.amount} ${stressed.terms}`,
        [plan.date && format.date(plan.date), t("vessel.price.withFee")].filter(Boolean).join(" · "),
    ];

    return (
        <PriceBar price={format.money(plan.itinerary.totalCents, "short")} caption={caption.filter(Boolean).join("\n")}>
            <Button kind="main" label={t("vessel.book")} onPress={onBook} />
        </PriceBar>
    );
}
