import {
    DATE_CHANGE_HOURS,
    MAX_GROUP_CHANGES,
    MAX_NOTICE_MONTHS,
    MIN_NOTICE_HOURS,
    MIN_INSTALLMENT_CENTS,
} from "@boat-rental/core";
import type { Decision, Refused } from "@boat-rental/core/ledger";
import { Refusal } from "../../domain/errors";

type Answer = [status: 409 | 429, message: string] | [status: 422, message: string, field: string];

const OUT_OF_REACH = `A trip starts between ${MIN_NOTICE_HOURS} hours and ${MAX_NOTICE_MONTHS} months from now.`;

const ANSWERS = {
    booking_closed: [409, "This booking is over, or takes no more changes."],
    trip_started: [409, "This trip has already started."],
    not_confirmed: [409, "This is only for a confirmed booking."],
    refund_changed: [409, "The refund has changed."],
    payout_paid: [409, "The owner has been paid, so this trip can no longer be cancelled."],
    vessel_not_suspended: [422, "This vessel is not suspended. Give the true reason.", "reason"],
    already_postponed: [409, "This trip is already postponed."],

    date_change_used: [409, "The free change of date was already used. Cancel and book again."],
    date_change_too_late: [409, `The date can be changed until ${DATE_CHANGE_HOURS} hours before the trip.`],
    date_change_not_offered: [409, "This boat or itinerary is no longer on offer, so it takes no new date."],
    date_change_price_differs: [409, "That date has another price. Pick another, or cancel and book again."],
    same_date: [422, "The trip is already on that date.", "date"],
    too_soon: [422, OUT_OF_REACH, "date"],
    too_far_ahead: [422, OUT_OF_REACH, "date"],
    not_on_that_date: [422, "This itinerary does not run on that date.", "date"],

    not_a_group: [409, "This booking was not made in Group mode."],
    shares_already_made: [409, "This booking is already split into other shares."],
    group_changed: [409, "The group or its payments have changed. Look at it again."],
    group_locked: [409, "Shares are added or removed only before the deadline, and until the trip is confirmed."],
    too_many_group_changes: [409, `Shares can be added or removed ${MAX_GROUP_CHANGES} times.`],
    unknown_share: [409, "One of these shares is not in this group. Look at it again."],
    duplicate_share: [422, "A share is listed twice.", "shares"],
    organiser_share_stays: [422, "The organiser's share cannot be removed.", "shares"],
    more_shares_than_people: [422, "There cannot be more shares than people in the party.", "shares"],
    over_capacity: [422, "The party is larger than this boat takes.", "partySize"],

    mode_locked: [409, "Full and Installments can be switched only before the deadline, while nothing is paid."],
    nothing_to_pay: [409, "This link is already paid, or takes no more payments."],
    card_only: [422, "Installments are paid by card.", "method"],
    too_many_installments: [
        422,
        `Installments are by card, outside Full mode, and of at least R$ ${MIN_INSTALLMENT_CENTS / 100} each.`,
        "installments",
    ],
    too_many_attempts: [429, "Too many attempts on this link. Try again in an hour."],

    not_due: [409, "This is not waiting to be paid."],
    amount_changed: [409, "The amount that is due has changed."],
    check_statement: [409, "The database was restored. Check in the bank's statement that this was not paid already."],
} satisfies Record<string, Answer>;

export type RefusalCode = keyof typeof ANSWERS;

export function refusalFor({ refusal: code, figures }: Refused<RefusalCode>): Refusal {
    const [status, message, field]: Answer = ANSWERS[code];
    return new Refusal(status, { code, message, ...figures, ...(field && { fields: { [field]: code } }) });
}

export function accepted<Made extends Decision>(verdict: Made | Refused<RefusalCode>): Made {
    if ("refusal" in verdict) throw refusalFor(verdict);
    return verdict;
}
