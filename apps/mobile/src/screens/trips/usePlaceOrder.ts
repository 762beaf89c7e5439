import {
    generatedApi,
    toApiError,
    useCreateBookingMutation,
    type Booking,
    type CreateBookingApiArg,
} from "@boat-rental/api";
import { useAppDispatch } from "@boat-rental/redux";
import { randomUUID } from "expo-crypto";
import { useState } from "react";

export type Order = CreateBookingApiArg["body"];

/** Holds the date. The same order from the same screen carries the same key, so it can only ever book once. */
export function usePlaceOrder(): (order: Order) => Promise<Booking> {
    const dispatch = useAppDispatch();
    const [createBooking] = useCreateBookingMutation();
    const [visit] = useState(randomUUID);

    return async (order) => {
        const { vesselId, itineraryId, date, startTime, partySize, paymentMode, installments } = order;
        const key = [visit, itineraryId, date, startTime, partySize, paymentMode, installments].join("_");
        try {
            return await createBooking({ "idempotency-key": key, body: order }).unwrap();
        } catch (error) {
            // A refusal often means that the boat's price, times or capacity changed since it was shown.
            const { status } = toApiError(error);
            if (status === 409 || status === 422) {
                const fresh = { subscribe: false, forceRefetch: true };
                await dispatch(generatedApi.endpoints.getVessel.initiate({ id: vesselId }, fresh));
            }
            throw error;
        }
    };
}
