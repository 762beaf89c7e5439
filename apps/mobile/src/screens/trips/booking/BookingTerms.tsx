import type { Itinerary } from "@boat-rental/api";
import { quote } from "@boat-rental/core";
import { memo, useDeferredValue, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CancellationPolicy } from "../../../components/CancellationPolicy";
import { Inclusions } from "../../../components/Inclusions";
import { Section } from "../../../components/Section";
import { PriceBreakdown } from "../parts/PriceBreakdown";

interface BookingTermsProps {
    itinerary: Itinerary | undefined;
    priceCents: number | undefined;
    startsAt: number | undefined;
}

/** What the renter agrees to. It starts below the fold, so the screen opens without waiting for it. */
export const BookingTerms = memo(function BookingTerms(props: BookingTermsProps): ReactElement | null {
    const { t } = useTranslation();
    const { itinerary, priceCents, startsAt } = props;
    if (!useDeferredValue(true, false)) return null;

    return (
        <>
            {itinerary && <Inclusions inclusions={itinerary.inclusions} />}
            {priceCents !== undefined && <PriceBreakdown price={quote(priceCents)} />}
            <Section title={t("policy.title")}>
                <CancellationPolicy startsAt={startsAt} />
            </Section>
        </>
    );
});
