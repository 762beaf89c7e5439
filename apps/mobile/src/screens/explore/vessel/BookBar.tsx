import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "../../../components/Button";
import { PriceBar } from "../../../components/PriceBar";
import { useFormat } from "../../../hooks/useFormat";
import { dotted, type Offer } from "../pitch";
import type { TripPlan } from "./useTripPlan";

export function BookBar({ offer, plan, onBook }: { offer: Offer; plan?: TripPlan; onBook: () => void }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const date = offer.date && format.date(offer.date);
    const day = date && plan?.changed.includes("date") ? t("vessel.changed.inBar", { date }) : date;

    return (
        <PriceBar
            price={format.money(offer.totalCents, "short")}
            caption={dotted(offer.isFrom ? t("vessel.price.lowest") : day, t("vessel.price.withFee"))}
        >
            <Button kind="main" label={t("vessel.book")} onPress={onBook} />
        </PriceBar>
    );
}
