import { useGetCapabilitiesQuery } from "@boat-rental/api";
import type { PaymentMethod } from "@boat-rental/core";
import type { QueryState } from "../../../components/QueryView";

const FRESH_FOR_SECONDS = 300;

/** What this server takes. */
export function usePaymentMethods(): QueryState<readonly PaymentMethod[]> {
    return useGetCapabilitiesQuery(undefined, {
        refetchOnMountOrArgChange: FRESH_FOR_SECONDS,
        selectFromResult: ({ data, error, isFetching }) => ({
            currentData: data?.paymentMethods,
            error,
            isFetching: isFetching && !data,
        }),
    });
}
