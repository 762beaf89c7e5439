import type { Itinerary, Vessel } from "@boat-rental/api";
import { quote, type PaymentMethod } from "@boat-rental/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollView } from "react-native";
import { Button } from "../../../components/Button";
import { CancellationPolicy } from "../../../components/CancellationPolicy";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { FormStepper } from "../../../components/form/Stepper";
import { PriceBar } from "../../../components/PriceBar";
import { Screen } from "../../../components/Screen";
import { Section } from "../../../components/Section";
import { useFormat } from "../../../hooks/useFormat";
import { useSubmit } from "../../../hooks/useSubmit";
import { BoatSummary } from "../parts/BoatSummary";
import { PriceBreakdown } from "../parts/PriceBreakdown";
import type { TripParams } from "../routes";
import { useOpenNewTrip } from "../useOpenNewTrip";
import { usePlaceOrder } from "../usePlaceOrder";
import { useTripWords } from "../useTripWords";
import { ItinerarySection } from "./ItinerarySection";
import { OwnHoldNotice } from "./OwnHoldNotice";
import { PaymentModeSection } from "./PaymentModeSection";
import { useBookingForm } from "./useBookingForm";
import { WhenSection } from "./WhenSection";

interface BookingFormProps {
    vessel: Vessel;
    firstItinerary: Itinerary;
    wish: TripParams["Booking"];
    methods: readonly PaymentMethod[];
}

export function BookingForm({ vessel, firstItinerary, wish, methods }: BookingFormProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const words = useTripWords();
    const navigation = useNavigation();
    const placeOrder = usePlaceOrder();
    const openNewTrip = useOpenNewTrip();
    const { form, plan } = useBookingForm(vessel, firstItinerary, wish, methods);
    const { itinerary, date, startTime, partySize, paymentMode } = plan;
    const { capacity, marina } = vessel;
    const { errors, submitCount } = form.formState;

    const { submit, submitting, error } = useSubmit(form, async () => {
        const trip = { vesselId: vessel.id, itineraryId: itinerary.id, date, startTime, partySize };
        if (paymentMode === "group") return navigation.navigate("GroupSetup", { ...trip, namesFrom: wish.namesFrom });
        const installments = paymentMode === "installments" ? plan.installments : undefined;
        openNewTrip(await placeOrder({ ...trip, paymentMode, installments, expectedTotalCents: itinerary.totalCents }));
    });

    const scroll = useRef<ScrollView>(null);
    const dateTop = useRef(0);
    const dateError = errors.date?.message;
    useEffect(() => {
        if (dateError && submitCount > 0) scroll.current?.scrollTo({ y: dateTop.current });
    }, [dateError, submitCount]);

    // These picks have no place of their own for a refusal by the server.
    const refusal = errors.itineraryId ?? errors.startTime ?? errors.paymentMode ?? errors.installments;
    const footer = (
        <>
            <ErrorNotice error={error ?? refusal?.message} onRetry={error ? submit : undefined} />
            <PriceBar
                price={format.money(itinerary.totalCents)}
                caption={t(`booking.caption.${paymentMode}`, {
                    plan: words.plan(itinerary.totalCents, plan.installments),
                })}
            >
                <Button
                    kind="main"
                    label={t("booking.book")}
                    disabled={Boolean(errors.partySize ?? plan.refusals[paymentMode])}
                    loading={submitting}
                    onPress={submit}
                />
            </PriceBar>
        </>
    );

    return (
        <Screen title={t("booking.title")} footer={footer} scrollRef={scroll}>
            <BoatSummary photoUrl={vessel.coverUrl} name={vessel.name} lines={[marina.name, marina.city]} />
            <ItinerarySection itineraries={vessel.itineraries} form={form} plan={plan} />
            <View onLayout={({ nativeEvent }) => (dateTop.current = nativeEvent.layout.y)}>
                <WhenSection vesselId={vessel.id} form={form} plan={plan}>
                    {!submitting && <OwnHoldNotice vesselId={vessel.id} />}
                </WhenSection>
            </View>
            <FormStepper
                control={form.control}
                name="partySize"
                label={t("booking.partySize")}
                hint={t("booking.capacity", { capacity })}
                min={1}
                max={capacity}
            />
            <PaymentModeSection form={form} plan={plan} occasion={wish.occasion} methods={methods} />
            <PriceBreakdown price={quote(itinerary.priceCents)} />
            <Section title={t("policy.title")}>
                <CancellationPolicy startsAt={plan.startsAt} />
            </Section>
        </Screen>
    );
}
