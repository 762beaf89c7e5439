import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface SentOrder {
    /** Its Idempotency-Key. */
    key: string;
    /** By the device's clock. */
    sentAt: number;
}

/** By vessel, the order that has had no answer, and so may have made a booking. */
export const unansweredOrdersSlice = createSlice({
    name: "unansweredOrders",
    initialState: {} as Record<string, SentOrder>,
    reducers: {
        orderSent(state, { payload: { vesselId, ...order } }: PayloadAction<SentOrder & { vesselId: string }>): void {
            state[vesselId] = order;
        },
        orderAnswered(state, { payload }: PayloadAction<{ vesselId: string }>): void {
            delete state[payload.vesselId];
        },
    },
    selectors: { selectUnansweredOrder: (state, vesselId: string): SentOrder | undefined => state[vesselId] },
});

export const { orderAnswered, orderSent } = unansweredOrdersSlice.actions;
export const { selectUnansweredOrder } = unansweredOrdersSlice.selectors;
