import { groupRefusal, methodsOfMode, type Occasion, type PaymentMethod, type PaymentMode } from "@boat-rental/core";

export const SUGGESTED_MODE: Record<Occasion, PaymentMode> = {
    celebration: "group",
    leisure: "full",
    luxury: "installments",
};

/** For each mode, the code of why it cannot be chosen. */
export type ModeRefusals = Record<PaymentMode, string | null>;

interface Circumstances {
    /** Unknown until a date is chosen. */
    startsAt: number | undefined;
    partySize: number;
    methods: readonly PaymentMethod[];
    now: number;
}

export function modeRefusals({ startsAt = Infinity, partySize, methods, now }: Circumstances): ModeRefusals {
    const isPayable = (mode: PaymentMode): boolean => methodsOfMode(mode).some((method) => methods.includes(method));
    return {
        full: isPayable("full") ? null : "method_unavailable",
        installments: isPayable("installments") ? null : "card_unavailable",
        group: isPayable("group") ? groupRefusal(startsAt, partySize, now) : "method_unavailable",
    };
}

/** The occasion's own mode where it is allowed, or else paying in full. */
export function suggestedMode(occasion: Occasion | undefined, refusals: ModeRefusals): PaymentMode {
    const mode = occasion && SUGGESTED_MODE[occasion];
    return mode && !refusals[mode] ? mode : "full";
}
