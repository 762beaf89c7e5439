import type { Vessel } from "@boat-rental/api";
import type { PaymentMethod } from "@boat-rental/core";
import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View, type ScrollView } from "react-native";
import { Button } from "../../../components/Button";
import { useFreeDays } from "../../../components/calendar/useFreeDays";
import { ErrorNotice } from "../../../components/ErrorNotice";
import { Stepper } from "../../../components/form/Stepper";
import { Notice } from "../../../components/Notice";
import { PriceBar } from "../../../components/PriceBar";
import { Screen } from "../../../components/Screen";
import { useFormat } from "../../../hooks/useFormat";
import type { RootParams } from "../../../navigation/types";
import { BoatSummary } from "../parts/BoatSummary";
import { useOpenNewTrip } from "../useOpenNewTrip";
import { useOrder, type Order } from "../useOrder";
import { BookingTerms } from "./BookingTerms";
import { ItinerarySection } from "./ItinerarySection";
import { OwnBookingNotice, useOwnBooking } from "./OwnBookingNotice";
import { PaymentModeBar } from "./PaymentModeBar";
import type { Picks, Plan } from "./plan";
import { usePlan } from "./usePlan";
import { WhenSection } from "./WhenSection";

interface BookingFormProps {
    vessel: Vessel;
    wish: RootParams["Booking"];
    methods: readonly PaymentMethod[];
}

function orderOf(vesselId: string, plan: Plan): Order {
    const { itineraryId, date, startTime, partySize, paymentMode } = plan;
    const installments = paymentMode === "installments" ? plan.installments : undefined;
    const expectedTotalCents = plan.price?.totalCents;
    return { vesselId, itineraryId, date, startTime, partySize, paymentMode, installments, expectedTotalCents };
}

export function BookingForm({ vessel, wish, methods }: BookingFormProps): ReactElement {
    const { t } = useTranslation();
    const format = useFormat();
    const navigation = useNavigation();
    const [plan, changePlan] = usePlan(vessel, wish, methods);
    const order = useOrder(vessel.id, orderOf(vessel.id, plan), useOpenNewTrip().proceed);
    const [askedForDate, setAskedForDate] = useState(false);
    const scroll = useRef<ScrollView>(null);
    const dateTop = useRef(0);
    const { itineraryId, date, startTime, partySize, paymentMode, price } = plan;
    const { capacity, marina } = vessel;
    const own = useOwnBooking(vessel.id, date);
    const freeDays = useFreeDays(vessel.id).currentData;
    // While an order is undecided, it may be what took the date.
    const isOwnDate = own?.date === date && !order.isUndecided;
    const isTaken = date !== "" && freeDays?.includes(date) === false && !order.isUndecided;
    const obstacle = plan.obstacle ?? (isTaken ? "taken" : undefined);

    const pick = (edit: Partial<Picks>): void => {
        order.clearError();
        changePlan(edit);
    };
    const book = (): void => {
        if (!date) {
            setAskedForDate(true);
            return scroll.current?.scrollTo({ y: dateTop.current });
        }
        if (paymentMode !== "group") return order.run();
        const trip = { vesselId: vessel.id, itineraryId, date, startTime, partySize };
        navigation.navigate("GroupSetup", { ...trip, namesFrom: wish.namesFrom });
    };

    const lacksDate = !date && askedForDate;
    const needsDate = obstacle === "date" || obstacle === "taken";
    useEffect(() => {
        if (needsDate) scroll.current?.scrollTo({ y: dateTop.current });
    }, [needsDate]);

    const facts = { capacity, time: startTime, date: date && format.date(date), mode: t(`paymentMode.${paymentMode}`) };
    const refusal = (): ReactElement => {
        if (isOwnDate) return <OwnBookingNotice booking={own} />;
        if (obstacle) return <Notice tone="error" text={t(`booking.obstacle.${obstacle}`, facts)} />;
        return lacksDate ? (
            <Notice tone="error" text={t("tripErrors.date_required")} />
        ) : (
            <ErrorNotice error={order.error} onRetry={book} />
        );
    };
    const footer = (
        <>
            {price && (
                <PaymentModeBar
                    plan={plan}
                    totalCents={price.totalCents}
                    occasion={wish.occasion}
                    methods={methods}
                    onPick={pick}
                />
            )}
            {refusal()}
            <PriceBar
                price={price ? format.money(price.totalCents) : ""}
                caption={date ? t("booking.caption", facts) : t("booking.captionUndated")}
            >
                <Button
                    kind="main"
                    label={t("booking.book")}
                    disabled={obstacle !== undefined || isOwnDate}
                    loading={order.running}
                    onPress={book}
                />
            </PriceBar>
        </>
    );

    return (
        <Screen title={t("booking.title")} footer={footer} scrollRef={scroll}>
            <BoatSummary photoUrl={vessel.coverUrl} name={vessel.name} lines={[marina.name, marina.city]} />
            {own && !isOwnDate && !order.isUndecided && <OwnBookingNotice booking={own} />}
            <ItinerarySection
                itineraries={vessel.itineraries}
                plan={plan}
                wishedId={wish.itineraryId}
                onPick={(id) => pick({ itineraryId: id })}
            />
            <View onLayout={({ nativeEvent }) => (dateTop.current = nativeEvent.layout.y)}>
                <WhenSection vessel={vessel} plan={plan} needsDate={needsDate} onPick={pick} />
            </View>
            <Stepper
                label={t("booking.partySize")}
                hint={t("booking.capacity", { capacity })}
                min={1}
                max={capacity}
                value={partySize}
                onChange={(size) => pick({ partySize: size })}
                error={partySize > capacity ? t("tripErrors.over_capacity") : undefined}
            />
            <BookingTerms itinerary={plan.itinerary} priceCents={price?.priceCents} startsAt={plan.startsAt} />
        </Screen>
    );
}
