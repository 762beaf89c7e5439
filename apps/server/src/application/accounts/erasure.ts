import { sql } from "kysely";
import type { Work } from "../transaction";
import { eraseOwnerData } from "./erase-owner";
import { ERASED, withoutMentions } from "./mentions";
import { endErasedSessions } from "./sessions";
import { updateUser, type UserRecord } from "./users";

const PRIVATE_TABLES = [
    "bankDetails",
    "identities",
    "knownDevices",
    "mailedCodes",
    "recoveryLinks",
    "mailOutbox",
] as const;

/** Bookings keep their amounts, dates and payment references, and lose every text that the person typed. */
async function scrubBookings({ db }: Work, user: UserRecord): Promise<void> {
    const rented = sql`select id from bookings where renter_id = ${user.id}`;
    const hosted = sql`select b.id from bookings b join vessels v on v.id = b.vessel_id where v.owner_id = ${user.id}`;
    const statements = [
        sql`select from bookings where id in (${rented} union ${hosted}) order by id for update`,
        sql`update bookings set idempotency_key = null where id in (${rented})`,
        sql`update bookings set cancel_note = null where id in (${rented} union ${hosted}) and cancel_note is not null`,
        sql`update shares set label = '' where booking_id in (${rented})`,
        sql`delete from followers where booking_id in (${rented}) or email = ${user.email}`,
        sql`update payments set payer_name = null, payer_key = null where booking_id in (${rented})`,
        sql`update bookings set itinerary_title = ${withoutMentions("itinerary_title", user)} where id in (${hosted})`,
        // The sandbox gateway keeps its books in this database, and they quote the vessel's name.
        sql`update sandbox_charges set description = ${ERASED}
            where payment_id in (select id from payments where booking_id in (${hosted}))`,
        // Staff type these references, and may have named whom they paid. So may the gateway's last word.
        sql`update payouts set reference = ${withoutMentions("reference", user)} where owner_id = ${user.id}`,
        sql`update refunds set manual_reference = ${withoutMentions("manual_reference", user)}, last_word = null
            where booking_id in (${rented})`,
    ];
    for (const statement of statements) await statement.execute(db);
}

/** Leaves only the user's id, for the books to point at. Runs with the account and its vessels locked. */
export async function erasePerson(work: Work, user: UserRecord): Promise<void> {
    const { id: userId, email } = user;
    await scrubBookings(work, user);
    await eraseOwnerData(work, user);
    await sql`
        delete from social_attempts
        where email = ${email} or (issuer, subject) in (select issuer, subject from identities where user_id = ${userId})`.execute(
        work.db
    );
    for (const table of PRIVATE_TABLES) await work.db.deleteFrom(table).where("userId", "=", userId).execute();
    await endErasedSessions(work, userId);
    await updateUser(work, userId, {
        name: ERASED,
        email: null,
        pendingEmail: null,
        phone: null,
        cpf: null,
        passwordHash: null,
        roles: [],
        anonymisedAt: new Date(work.now()),
    });
}
