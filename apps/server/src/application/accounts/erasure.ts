import { sql } from "kysely";
import type { Work } from "../transaction";
import { endSessions } from "./sessions";
import { updateUser, type UserRecord } from "./users";

const PRIVATE_TABLES = ["bankDetails", "identities", "recoveryLinks", "mailOutbox"] as const;

/** Bookings keep their amounts, dates and payment references, and lose every text that the person typed. */
async function scrubBookings({ db }: Work, userId: string): Promise<void> {
    const rented = sql`select id from bookings where renter_id = ${userId}`;
    const hosted = sql`select b.id from bookings b join vessels v on v.id = b.vessel_id where v.owner_id = ${userId}`;
    await sql`select from bookings where id in (${rented} union ${hosted}) order by id for update`.execute(db);

    await sql`update bookings set idempotency_key = null where renter_id = ${userId}`.execute(db);
    await sql`update shares set label = '' where booking_id in (${rented})`.execute(db);
    await sql`update payments set payer_name = null where booking_id in (${rented})`.execute(db);
    await sql`update bookings set itinerary_title = '' where id in (${hosted})`.execute(db);
}

/** Leaves only the user's id, for the books to point at. Runs with the account and its vessels locked. */
export async function erasePerson(work: Work, { id: userId, email }: UserRecord): Promise<void> {
    await scrubBookings(work, userId);
    await sql`
        delete from social_attempts
        where email = ${email} or (issuer, subject) in (select issuer, subject from identities where user_id = ${userId})`.execute(
        work.db
    );
    for (const table of PRIVATE_TABLES) await work.db.deleteFrom(table).where("userId", "=", userId).execute();
    await endSessions(work, userId);
    await updateUser(work, userId, {
        name: "",
        email: null,
        phone: null,
        cpf: null,
        passwordHash: null,
        roles: [],
        anonymisedAt: new Date(work.now()),
    });
}
