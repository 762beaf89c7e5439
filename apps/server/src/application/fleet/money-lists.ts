import { sql } from "kysely";
import type { MoneyDue } from "../../domain/money-due";
import { pageOf, type Page, type PageKey } from "../../domain/paging";
import type { Context } from "../context";
import { keyOf, pageAfter } from "./keyset";

// Subqueries in place of joins, so that a page is read off its index whatever the planner guesses.
const TRIP = sql.raw(`
    (select date from bookings where id = owed.booking_id),
    (select name from vessels where id = (select vessel_id from bookings where id = owed.booking_id)) as vessel_name`);

/** Payouts and by-hand refunds together, oldest first. */
export async function listMoneyDue({ db }: Context, cursor?: PageKey): Promise<Page<MoneyDue>> {
    const { rows } = await sql<MoneyDue & PageKey>`
        select kind, id, at, amount_cents, ${TRIP},
            (select name from users where id = owner_id) as owner_name,
            (select cpf from users where id = owner_id) as owner_cpf,
            (select to_json(b) from bank_details b where user_id = owner_id) as bank_details,
            (select method from payments where id = payment_id),
            (select coalesce(provider_ref, id::text) from payments where id = payment_id) as payment_reference
        from (
            (select 'payout' as kind, booking_id as id, due_at as at, booking_id, amount_cents, owner_id,
                    null::uuid as payment_id
                from payouts where status = 'due' ${pageAfter(cursor, ["due_at", "booking_id"], "asc")})
            union all
            (select 'refund', id, created_at, booking_id, amount_cents, null, payment_id
                from refunds where status = 'manual' ${pageAfter(cursor, ["created_at", "id"], "asc")})
            ${pageAfter(undefined, ["at", "id"], "asc")}
        ) owed order by at, id`.execute(db);
    return pageOf(rows, keyOf, (row) => row);
}
