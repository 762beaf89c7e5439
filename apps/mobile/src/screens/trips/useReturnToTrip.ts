import { StackActions, useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

/** Leaves for Booking detail as soon as a screen's job is done, whether here or on the server's word. */
export function useReturnToTrip(bookingId: string, done: boolean): void {
    const navigation = useNavigation();
    const leaves = useIsFocused() && done;
    useEffect(() => {
        if (leaves) navigation.dispatch(StackActions.popTo("BookingDetail", { bookingId }));
    }, [leaves, navigation, bookingId]);
}
