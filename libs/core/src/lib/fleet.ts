import { HOUR_MS, isClockTime } from "./calendar";
import { MAX_PRICE_CENTS, MIN_PRICE_CENTS } from "./pricing";
import { cityKey, readDecimal, readPrice, tidyText, withoutInvisibles } from "./typed-input";
import { DOCUMENT_KINDS, type DocumentKind, type Occasion, type VesselStatus } from "./vocabulary";

export const MAX_PHOTOS = 15;
export const MAX_FILE_BYTES = 15 * 1024 * 1024;
export const MAX_PICTURE_PIXELS = 100_000_000;
/** Pictures are shrunk to this many pixels on their longer side. */
export const PICTURE_SIDE = 2048;

export const MAX_TITLE_LENGTH = 80;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_PARAGRAPH_LENGTH = 1000;
export const MAX_CAPACITY = 300;
export const MAX_ITINERARIES = 10;
export const MAX_START_TIMES = 12;
export const MAX_STOPS = 12;
export const REVIEW_REMINDER_HOURS = 20;

const STATES = "AC AL AM AP BA CE DF ES GO MA MG MS MT PA PB PE PI PR RJ RN RO RR RS SC SE SP TO".split(" ");

// As in typed-input.ts, each reader returns the clean form of what was typed, or null.

function within(value: number | null, least: number, most: number): number | null {
    return value !== null && value >= least && value <= most ? value : null;
}

export function readItineraryPrice(typed: string): number | null {
    return within(readPrice(typed), MIN_PRICE_CENTS, MAX_PRICE_CENTS);
}

export function readLengthFt(typed: string): number | null {
    return within(readDecimal(withoutInvisibles(typed).replace(/(p[ée]s|ft|')$/i, "")), 10, 400);
}

/** "4", "4,5", "4h30" or "4:30", as hours. */
export function readDurationHours(typed: string): number | null {
    const text = withoutInvisibles(typed).replace(/\s/g, "").toLowerCase();
    const [, hours, minutes] = /^(\d{1,2})[h:]([0-5]\d)(?:min)?$/.exec(text) ?? [];
    return within(hours ? Number(hours) + Number(minutes) / 60 : readDecimal(text.replace(/h(oras?)?$/, "")), 0.5, 24);
}

/** A list such as "9h, 14:30", as `HH:mm` in order. */
export function readStartTimes(typed: string): string[] | null {
    const words = withoutInvisibles(typed)
        .split(/[\s,;]+/)
        .filter((word) => !/^(e|and|)$/i.test(word));
    const times = words.map((word) => {
        const [, hours, minutes = "00"] = /^(\d{1,2})(?:[h:](\d{2}))?h?$/i.exec(word) ?? [];
        return hours ? `${hours.padStart(2, "0")}:${minutes}` : "";
    });
    const isValid = times.length > 0 && times.length <= MAX_START_TIMES && times.every(isClockTime);
    return isValid ? [...new Set(times)].sort() : null;
}

export function readState(typed: string): string | null {
    const state = withoutInvisibles(typed).toUpperCase();
    return STATES.includes(state) ? state : null;
}

interface MarinaName {
    name: string;
    city: string;
    state: string;
}

/** The same name in the same city and state, whatever the case and accents. */
export function isSameMarina(one: MarinaName, other: MarinaName): boolean {
    return (["name", "city", "state"] as const).every((part) => cityKey(one[part]) === cityKey(other[part]));
}

/** What staff vouch for when they approve a vessel. */
interface ReviewedFacts {
    capacity: number;
    skipperLicense: string;
    itineraries: readonly { id?: string | null; occasions: readonly Occasion[] }[];
}

interface Edit extends ReviewedFacts {
    documentIds: Record<DocumentKind, string>;
    /** Whether it names a marina that is not public yet. */
    addsMarina: boolean;
}

export function savingAsksForReview(
    vessel: ReviewedFacts & { status: VesselStatus; documents: readonly { kind: DocumentKind; id: string }[] },
    edit: Edit
): boolean {
    // A vessel that is waiting keeps its place in the queue.
    if (vessel.status === "pending_review") return false;
    if (vessel.status === "draft" || vessel.status === "rejected") return true;

    const keepsDocument = (kind: DocumentKind): boolean =>
        vessel.documents.some((old) => old.kind === kind && old.id === edit.documentIds[kind]);
    const wasLuxury = (id?: string | null): boolean =>
        vessel.itineraries.some((old) => old.id === id && old.occasions.includes("luxury"));
    return (
        edit.addsMarina ||
        edit.capacity !== vessel.capacity ||
        tidyText(edit.skipperLicense) !== vessel.skipperLicense ||
        !DOCUMENT_KINDS.every(keepsDocument) ||
        edit.itineraries.some(({ id, occasions }) => occasions.includes("luxury") && !wasLuxury(id))
    );
}

export const STAFF_DECISIONS = ["approve", "reject", "suspend", "reinstate"] as const;
export type StaffDecision = (typeof STAFF_DECISIONS)[number];

/** What a vessel's history lists. Its log also holds who blocked and freed each date. */
export const VESSEL_EVENTS = ["submit", "edit", ...STAFF_DECISIONS] as const;
export type VesselEvent = (typeof VESSEL_EVENTS)[number];

/** The status that a decision leads to, or null where it is not open. Lifting a suspension approves nothing. */
export function statusAfterDecision(
    { status, awaitsReview }: { status: VesselStatus; awaitsReview: boolean },
    decision: StaffDecision
): Exclude<VesselStatus, "draft"> | null {
    switch (decision) {
        case "approve":
            return status === "pending_review" ? "approved" : null;
        case "reject":
            return status === "pending_review" ? "rejected" : null;
        case "suspend":
            return status === "pending_review" || status === "approved" ? "suspended" : null;
        case "reinstate":
            if (status !== "suspended") return null;
            return awaitsReview ? "pending_review" : "approved";
    }
}

/** From a rejection or suspension until the next approval, which alone clears the reason. Resubmitting does not end it. */
export function isWithdrawn({ status, rejectReason }: { status: VesselStatus; rejectReason: string | null }): boolean {
    return status === "suspended" || status === "rejected" || (status !== "approved" && rejectReason !== null);
}

export function isReviewOverdue(submittedAt: number, now: number): boolean {
    return now - submittedAt > REVIEW_REMINDER_HOURS * HOUR_MS;
}

/** Whether its name, city or state holds every typed word, whatever the case and accents. */
export function marinaMatches({ name, city, state }: MarinaName, typed: string): boolean {
    const text = cityKey(`${name} ${city} ${state}`);
    return cityKey(typed)
        .split(/[\s,/-]+/)
        .every((word) => text.includes(word));
}
