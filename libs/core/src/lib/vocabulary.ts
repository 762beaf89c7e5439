export const LANGUAGES = ["pt-BR", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ["renter", "owner", "staff"] as const;
export type Role = (typeof ROLES)[number];

export const VESSEL_TYPES = ["speedboat", "yacht", "sailboat", "other"] as const;
export type VesselType = (typeof VESSEL_TYPES)[number];

export const SIZE_BANDS = ["small", "medium", "large"] as const;
export type SizeBand = (typeof SIZE_BANDS)[number];

export const VESSEL_STATUSES = ["draft", "pending_review", "approved", "rejected", "suspended"] as const;
export type VesselStatus = (typeof VESSEL_STATUSES)[number];

export const DOCUMENT_KINDS = ["registration", "insurance", "owner_id"] as const;
export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const OCCASIONS = ["celebration", "leisure", "luxury"] as const;
export type Occasion = (typeof OCCASIONS)[number];

export const AMENITIES = [
    "grill",
    "cooler",
    "sound",
    "toilet",
    "shade",
    "floating_mat",
    "snorkel",
    "suite",
    "air_conditioning",
    "child_life_jackets",
] as const;
export type Amenity = (typeof AMENITIES)[number];

export const PAYMENT_MODES = ["full", "installments", "group"] as const;
export type PaymentMode = (typeof PAYMENT_MODES)[number];

export const PAYMENT_METHODS = ["pix", "card"] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const BOOKING_STATUSES = ["pending_payment", "confirmed", "cancelled", "expired", "completed"] as const;
export type BookingStatus = (typeof BOOKING_STATUSES)[number];

export const SHARE_STATUSES = ["open", "paid", "refunded", "expired"] as const;
export type ShareStatus = (typeof SHARE_STATUSES)[number];

export const PAYMENT_STATUSES = ["pending", "succeeded", "failed", "refunded"] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

/** `manual` is still owed: the gateway could not make the refund, so staff must. */
export const REFUND_STATUSES = ["pending", "succeeded", "manual"] as const;
export type RefundStatus = (typeof REFUND_STATUSES)[number];

/** `surplus` is money that never counted: a duplicate, a late payment or an overlap. */
export const REFUND_CAUSES = ["surplus", "expiry", "cancellation"] as const;
export type RefundCause = (typeof REFUND_CAUSES)[number];

export const PAYOUT_STATUSES = ["due", "paid", "void"] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const CANCELLERS = ["renter", "owner", "staff"] as const;
export type Canceller = (typeof CANCELLERS)[number];

/** Why an owner or staff called a trip off. */
export const CALL_OFF_REASONS = ["weather", "breakdown", "no_show", "vessel_suspended"] as const;
export type CallOffReason = (typeof CALL_OFF_REASONS)[number];

/** Socket.IO events. `booking:updated` covers what the other four do not: a new date, a failed attempt, a refund. */
export const LIVE_EVENTS = [
    "share:paid",
    "booking:confirmed",
    "booking:expired",
    "booking:cancelled",
    "booking:updated",
] as const;
export type LiveEvent = (typeof LIVE_EVENTS)[number];

export interface LiveEventPayload {
    bookingId: string;
    status: BookingStatus;
    shareId?: string;
}

/** The response header that carries the server's clock, in milliseconds since 1970. */
export const SERVER_TIME_HEADER = "server-time";

/** Entries of a booking's history. A `payment` without a share is the whole amount, or the rest of a group's. */
export const ACTIVITY_KINDS = [
    "created",
    "links_created",
    "payment",
    "surplus_payment",
    "confirmed",
    "date_changed",
    "cancelled",
    "expired",
    "completed",
    "refund_returned",
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];
