/** How every failed call reads, whether the server refused it or never answered. */
export interface ApiError {
    /** The HTTP status, or null without an answer. */
    status: number | null;
    /** The server's stable code, or `offline`, `unreachable`, `timeout` or `unexpected`. */
    code: string;
    /** A field's name to the code of what is wrong with it. */
    fields?: Record<string, string>;
    /** The amount that now applies, when a price or refund changed. */
    amountCents?: number;
    /** The share that would now be refunded. */
    percent?: number;
    /** The booking that stands in the way. */
    bookingId?: string;
    /** How long to wait, after too many tries. */
    retryAfterSeconds?: number;
}

/** Narrows whatever a query, a mutation or `unwrap()` gave as its error. */
export function toApiError(error: unknown): ApiError {
    const isApiError = typeof error === "object" && error !== null && "status" in error && "code" in error;
    return isApiError ? (error as ApiError) : { status: null, code: "unexpected" };
}

/** Whether asking again could end differently. */
export function mayPass(error: unknown): boolean {
    const { status } = toApiError(error);
    return status === null || status >= 500 || status === 429;
}
