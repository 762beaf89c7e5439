import type { TripWish } from "@boat-rental/core";
import { useNavigation } from "@react-navigation/native";
import type { RouteProps } from "../../../navigation/types";

export type VesselNavigation = RouteProps<"VesselDetail">["navigation"];

/** Changes part of what the renter asks of the boat on show. */
export function useWishChange(): (change: TripWish) => void {
    const navigation = useNavigation<VesselNavigation>();
    return (change) => navigation.setParams(change);
}
