import { groupRefusal, type Occasion, type PaymentMethod, type PaymentMode } from "@boat-rental/core";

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
    const unpayable = methods.length === 0 ? "method_unavailable" : null;
    return {
        full: unpayable,
        installments: methods.includes("card") ? null : "card_unavailable",
        group: unpayable ?? groupRefusal(startsAt, partySize, now),
    };
}

/** The occasion's own mode where it is allowed, or else paying in full. */
export function suggestedMode(occasion: Occasion | undefined, refusals: ModeRefusals): PaymentMode {
    const mode = occasion && SUGGESTED_MODE[occasion];
    return mode && !refusals[mode] ? mode : "full";
}
