import { usePreviewCancellationQuery, type Booking, type CancellationPreview } from "@boat-rental/api";
import { useState } from "react";
import type { QueryState } from "../../../components/QueryView";

interface RefundOffer extends QueryState<CancellationPreview> {
    /** Shows the amount that applies now. */
    renew: () => Promise<void>;
}

/** The first fresh preview stays on screen until it is renewed, so that the amount never changes under the finger. */
export function useRefundOffer({ id, cancelRefusal }: Booking): RefundOffer {
    const { currentData, error, isFetching, refetch } = usePreviewCancellationQuery(
        { id },
        { skip: cancelRefusal !== null }
    );
    const [held, setHeld] = useState<CancellationPreview>();
    const [renewing, setRenewing] = useState(false);
    if (!held && currentData && !isFetching) setHeld(currentData);

    return {
        currentData: held ?? currentData,
        error,
        isFetching: renewing || (!held && isFetching),
        refetch,
        async renew() {
            setRenewing(true);
            setHeld((await refetch()).data);
            setRenewing(false);
        },
    };
}
