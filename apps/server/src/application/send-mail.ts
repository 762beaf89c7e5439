import { PAYOUT_LETTERS } from "./fleet/payout-writers";
import { ACCOUNT_LETTERS } from "./accounts/letters";
import type { Context } from "./context";
import { BOOKING_LETTERS } from "./mail/booking-letters";
import type { LetterWriters } from "./mail/content";
import { sendDueMail } from "./mail/delivery";
import { FOLLOWER_LETTERS } from "./mail/follower-letters";
import { REMINDER_LETTERS } from "./mail/reminder-letters";
import { VESSEL_LETTERS } from "./mail/vessel-letters";

/** A kind of letter without a writer fails the type check here. */
const WRITERS: LetterWriters = {
    ...ACCOUNT_LETTERS,
    ...BOOKING_LETTERS,
    ...FOLLOWER_LETTERS,
    ...REMINDER_LETTERS,
    ...VESSEL_LETTERS,
    ...PAYOUT_LETTERS,
};

export function sendMail(context: Context): Promise<number> {
    return sendDueMail(context, WRITERS);
}
