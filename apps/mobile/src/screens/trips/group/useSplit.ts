import { toApiError, useSplitBookingMutation, type Booking } from "@boat-rental/api";
import { useNotify } from "../../../components/SnackbarHost";
import { useErrorText } from "../../../hooks/useErrorText";
import { useOpenNewTrip } from "../useOpenNewTrip";

/** Makes the links and opens them. */
export function useSplit(): (booking: Booking, labels: string[]) => Promise<void> {
    const [splitBooking] = useSplitBookingMutation();
    const { proceed } = useOpenNewTrip();
    const notify = useNotify();
    const errorText = useErrorText();

    return async (booking, labels) => {
        const { data, error } = await splitBooking({
            id: booking.id,
            body: { shares: labels.map((label) => ({ label })) },
        });
        // An earlier try whose answer was lost did make the links, and the names were edited since.
        if (toApiError(error).code === "shares_already_made") notify(errorText(error));
        else if (error) throw error;
        proceed(data ?? booking);
    };
}
