import {
    generatedApi,
    toApiError,
    useCreateBookingMutation,
    type Booking,
    type CreateBookingApiArg,
} from "@boat-rental/api";
import { isLive } from "@boat-rental/core";
import { orderAnswered, orderSent, selectUnansweredOrder, useAppDispatch, useAppSelector } from "@boat-rental/redux";
import { randomUUID } from "expo-crypto";
import { useTranslation } from "react-i18next";
import { useNotify } from "../../components/SnackbarHost";
import { useAction, type Action } from "../../hooks/useAction";
import { useOpenNewTrip } from "./useOpenNewTrip";
import { useOrderInquiry } from "./useOrderInquiry";

export type Order = CreateBookingApiArg["body"];

export interface Ordering extends Action<[]> {
    /** An order is under way, or got no answer. */
    isUndecided: boolean;
}

const FRESH = { subscribe: false, forceRefetch: true };
const UNKNOWN = { status: null, code: "order_unknown" };
const NOT_MADE = { status: null, code: "order_not_made" };

/** The order may have reached the server, and nothing says how it ended. */
function isUnanswered(error: unknown): boolean {
    const { status, code } = toApiError(error);
    return status === null ? code !== "offline" : status >= 500;
}

function isAsOrdered(booking: Booking, order: Order): boolean {
    const terms = ["itineraryId", "date", "startTime", "partySize", "paymentMode"] as const;
    return terms.every((term) => booking[term] === order[term]);
}

/**
 * Books `order`, then calls `finish`. An order that gets no answer keeps its Idempotency-Key for whatever is next
 * ordered of that vessel, so the server makes one booking at most, and meanwhile the screen asks what became of it.
 */
export function useOrder(vesselId: string, order: Order, finish: (booking: Booking) => unknown): Ordering {
    const { t } = useTranslation();
    const dispatch = useAppDispatch();
    const notify = useNotify();
    const { show } = useOpenNewTrip();
    const [createBooking] = useCreateBookingMutation();
    const unanswered = useAppSelector((state) => selectUnansweredOrder(state, vesselId));

    async function open(booking: Booking): Promise<void> {
        dispatch(orderAnswered({ vesselId }));
        if (booking.status === "pending_payment" && isAsOrdered(booking, order)) return void (await finish(booking));
        notify(t("booking.alreadyMade"));
        show(booking);
    }

    /** The renter's own booking that stands in the order's way. */
    async function obstacleOf(error: unknown, key: string): Promise<Booking | undefined> {
        const { code, bookingId } = toApiError(error);
        const { findBookingByKey, getBooking } = generatedApi.endpoints;
        if (code === "idempotency_key_reused") return dispatch(findBookingByKey.initiate({ key }, FRESH)).unwrap();
        return bookingId ? dispatch(getBooking.initiate({ id: bookingId }, FRESH)).unwrap() : undefined;
    }

    async function place(key: string): Promise<Booking> {
        dispatch(orderSent({ vesselId, key, sentAt: Date.now() }));
        const { data, error } = await createBooking({ "idempotency-key": key, body: order });
        const booking = data ?? (await obstacleOf(error, key));
        // A hold that ended before anyone heard of it has used the key up.
        if (booking) return isLive(booking.status) ? booking : place(randomUUID());

        const { status } = toApiError(error);
        if (isUnanswered(error) || (unanswered && status === null)) throw UNKNOWN;
        // A refusal of this order says nothing of an earlier one.
        if (!unanswered) dispatch(orderAnswered({ vesselId }));
        // It often means that the boat's price, times or capacity changed since it was shown.
        if (status === 404 || status === 409 || status === 422) {
            await dispatch(generatedApi.endpoints.getVessel.initiate({ id: vesselId }, FRESH));
        }
        throw error;
    }

    const action = useAction(async (found?: Booking) => open(found ?? (await place(unanswered?.key ?? randomUUID()))));
    useOrderInquiry(action.running ? undefined : unanswered, (booking) =>
        booking?.status === "pending_payment" ? action.run(booking) : dispatch(orderAnswered({ vesselId }))
    );

    return {
        ...action,
        run: () => action.run(),
        error: action.error === UNKNOWN && !unanswered ? NOT_MADE : action.error,
        isUndecided: action.running || unanswered !== undefined,
    };
}
