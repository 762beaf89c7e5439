import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

/** By vessel, the Idempotency-Key of an order that got no answer, and so may have made a booking. */
export const unansweredOrdersSlice = createSlice({
    name: "unansweredOrders",
    initialState: {} as Record<string, string>,
    reducers: {
        orderUnanswered(state, { payload }: PayloadAction<{ vesselId: string; key: string }>): void {
            state[payload.vesselId] = payload.key;
        },
        orderAnswered(state, { payload }: PayloadAction<{ vesselId: string }>): void {
            delete state[payload.vesselId];
        },
    },
    selectors: { selectUnansweredKey: (state, vesselId: string): string | undefined => state[vesselId] },
});

export const { orderAnswered, orderUnanswered } = unansweredOrdersSlice.actions;
export const { selectUnansweredKey } = unansweredOrdersSlice.selectors;
