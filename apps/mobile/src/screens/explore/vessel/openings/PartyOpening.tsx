import { MAX_SHARES } from "@boat-rental/core";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Stepper } from "../../../../components/form/Stepper";
import { Panel } from "../../../../components/Panel";
import { QuietText } from "../../../../components/QuietText";
import { useFormat } from "../../../../hooks/useFormat";
import { pricePerPerson, type Offer } from "../../pitch";
import { useWishChange } from "../useWishChange";
import { StressedPrice } from "./StressedPrice";

/** The headcount, and what each person then pays. */
export function PartyOpening({ offer, typedSize }: { offer: Offer; typedSize?: number }): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const changeWish = useWishChange();
    const { capacity } = offer.vessel;
    const price = pricePerPerson(offer, { t, format });
    const people = offer.partySize ?? capacity;

    return (
        <Panel>
            <Stepper
                label={t("explore.search.party")}
                min={1}
                max={capacity}
                value={typedSize ?? capacity}
                onChange={(partySize) => changeWish({ partySize })}
            />
            {price && (
                <View>
                    <StressedPrice price={price} isFrom={offer.isFrom} />
                    <QuietText>{t(people > MAX_SHARES ? "vessel.split.capped" : "vessel.split.each")}</QuietText>
                </View>
            )}
        </Panel>
    );
}
