import type { Itinerary, Vessel } from "@boat-rental/api";
import { instantOf, isCalendarDate, maxInstallments, type PaymentMethod, type PaymentMode } from "@boat-rental/core";
import { yupResolver } from "@hookform/resolvers/yup";
import { useEffect } from "react";
import { useForm, useWatch, type UseFormReturn } from "react-hook-form";
import { mixed, number, object, string } from "yup";
import { openTimesOn } from "../../../components/calendar/open-times";
import { useServerNow } from "../../../hooks/useServerNow";
import type { TripParams } from "../routes";
import { modeInForce, modeRefusals, type ModeRefusals } from "./payment-modes";

/** What the renter has picked. An empty value leaves the choice to the plan. */
export interface Picks {
    itineraryId: string;
    date: string;
    startTime: string;
    partySize: number;
    paymentMode: PaymentMode | null;
    installments: number | null;
}

/** The picks made consistent: a pick that another has ruled out gives way to the nearest that is allowed. */
export interface Plan {
    itinerary: Itinerary;
    date: string;
    startTime: string;
    startsAt: number | undefined;
    /** The itinerary's start times that can still be booked on the date. */
    openTimes: string[];
    partySize: number;
    paymentMode: PaymentMode;
    refusals: ModeRefusals;
    installments: number;
}

const schema = object({
    itineraryId: string().defined(),
    date: string().required("date_required"),
    startTime: string().defined(),
    partySize: number()
        .defined()
        .min(1, "party_required")
        .test("capacity", "over_capacity", (size, { options }) => size <= options.context?.capacity),
    paymentMode: mixed<PaymentMode>().nullable().defined(),
    installments: number().nullable().defined(),
});

const DEFAULT_PARTY = 2;

export function useBookingForm(
    vessel: Vessel,
    firstItinerary: Itinerary,
    wish: TripParams["Booking"],
    methods: readonly PaymentMethod[]
): { form: UseFormReturn<Picks>; plan: Plan } {
    const now = useServerNow();
    const { capacity, itineraries } = vessel;
    const form = useForm<Picks>({
        resolver: yupResolver(schema),
        context: { capacity },
        mode: "onChange",
        defaultValues: {
            itineraryId: wish.itineraryId ?? "",
            date: wish.date && isCalendarDate(wish.date) ? wish.date : "",
            startTime: "",
            partySize: wish.partySize || Math.min(DEFAULT_PARTY, capacity),
            paymentMode: wish.namesFrom ? "group" : null,
            installments: null,
        },
    });
    // A party carried over from Explore may already be too large.
    useEffect(() => void form.trigger("partySize"), [form]);

    const picks = useWatch({ control: form.control }) as Picks;
    const { date, partySize } = picks;
    const itinerary =
        itineraries.find(({ id }) => id === picks.itineraryId) ??
        itineraries.find(({ occasions }) => wish.occasion && occasions.includes(wish.occasion)) ??
        firstItinerary;
    const openTimes = openTimesOn(itinerary, date, now);
    const startTime =
        openTimes.find((time) => time === picks.startTime) ?? openTimes[0] ?? itinerary.startTimes[0] ?? "";
    const startsAt = date ? instantOf(date, startTime) : undefined;
    const refusals = modeRefusals({ startsAt, partySize, methods, now });
    const paymentMode = modeInForce(picks.paymentMode, wish.occasion, refusals);
    const installments = Math.min(picks.installments ?? Infinity, maxInstallments(itinerary.totalCents));

    return {
        form,
        plan: { itinerary, date, startTime, startsAt, openTimes, partySize, paymentMode, refusals, installments },
    };
}
