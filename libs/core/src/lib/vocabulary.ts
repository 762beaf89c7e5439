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

/** `surplus` is money that never counted. `reversal` is money that the gateway returned without our asking. */
export const REFUND_CAUSES = ["surplus", "expiry", "cancellation", "group_change", "reversal"] as const;
export type RefundCause = (typeof REFUND_CAUSES)[number];

/** Why a payment, or a part of it, never counted. `heard_late` was paid in time, and learned of after the end. */
export const SURPLUS_REASONS = ["overlap", "duplicate", "late", "heard_late", "short", "share_removed"] as const;
export type SurplusReason = (typeof SURPLUS_REASONS)[number];

/** `checking` is a hold past its deadline, which keeps its date until the gateway's answers are in. */
export const TRIP_STAGES = [
    "collecting",
    "checking",
    "confirmed",
    "postponed",
    "completed",
    "cancelled",
    "expired",
] as const;
export type TripStage = (typeof TRIP_STAGES)[number];

/** Where a share, or the renter's own link, stands. */
export const PAY_STAGES = [
    "to_pay",
    "pix_open",
    "card_open",
    "under_review",
    "checking",
    "declined",
    "paid",
    "refunding",
    "refunded",
    "closed",
] as const;
export type PayStage = (typeof PAY_STAGES)[number];

export const PAYOUT_STATUSES = ["due", "paid", "void"] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

export const CANCELLERS = ["renter", "owner", "staff"] as const;
export type Canceller = (typeof CANCELLERS)[number];

/** Why an owner or staff called a trip off. */
export const CALL_OFF_REASONS = ["weather", "breakdown", "no_show", "vessel_suspended", "other"] as const;
export type CallOffReason = (typeof CALL_OFF_REASONS)[number];

/** The reasons that keep the boat in port: the date becomes a block, and the trip may be postponed. */
export const POSTPONE_REASONS = ["weather", "breakdown"] as const;
export type PostponeReason = (typeof POSTPONE_REASONS)[number];

export const ACTOR_ROLES = [...CANCELLERS, "payer", "gateway", "system"] as const;
export type ActorRole = (typeof ACTOR_ROLES)[number];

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
    "reversal",
    "group_changed",
    "share_added",
    "share_removed",
    "share_renamed",
    "party_changed",
    "mode_changed",
    "postponed",
    "rescheduled",
    "vessel_withdrawn",
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

/** Entries that only staff see. */
export const STAFF_ACTIVITY_KINDS = ["payout_paid", "statement_checked"] as const;
export type HistoryKind = ActivityKind | (typeof STAFF_ACTIVITY_KINDS)[number];
