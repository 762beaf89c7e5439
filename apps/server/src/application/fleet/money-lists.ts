import { sql } from "kysely";
import type { DuePayout, DueRefund, Payout } from "../../domain/money-due";
import { pageOf, type Page, type PageKey } from "../../domain/paging";
import type { Context } from "../context";
import { keyOf, pageAfter } from "./keyset";

// Subqueries in place of joins, so that a page is read off its index whatever the planner guesses.
const TRIP = sql.raw(`
    (select date from bookings where id = owed.booking_id),
    (select name from vessels where id = (select vessel_id from bookings where id = owed.booking_id)) as vessel_name`);

export async function listOwnPayouts({ db }: Context, ownerId: string, cursor?: PageKey): Promise<Page<Payout>> {
    const { rows } = await sql<Omit<Payout, "paidAt"> & PageKey & { paidAt: Date | null }>`
        select booking_id as id, due_at as at, amount_cents, status, paid_at, reference, ${TRIP}
        from payouts owed where owner_id = ${ownerId} ${pageAfter(cursor, ["due_at", "booking_id"], "desc")}`.execute(
        db
    );
    return pageOf(rows, keyOf, (row) => ({ ...row, paidAt: row.paidAt?.toISOString() ?? null }));
}

export async function listDuePayouts({ db }: Context, cursor?: PageKey): Promise<Page<DuePayout>> {
    const { rows } = await sql<DuePayout & PageKey>`
        select booking_id as id, due_at as at, amount_cents, ${TRIP},
            (select name from users where id = owner_id) as owner_name,
            (select cpf from users where id = owner_id) as owner_cpf,
            (select to_json(b) from bank_details b where user_id = owner_id) as bank_details
        from payouts owed where status = 'due' ${pageAfter(cursor, ["due_at", "booking_id"], "asc")}`.execute(db);
    return pageOf(rows, keyOf, (row) => row);
}

export async function listDueRefunds({ db }: Context, cursor?: PageKey): Promise<Page<DueRefund>> {
    const { rows } = await sql<DueRefund & PageKey>`
        select id, created_at as at, amount_cents, ${TRIP},
            (select method from payments where id = payment_id),
            (select coalesce(provider_ref, id::text) from payments where id = payment_id) as payment_reference
        from refunds owed where status = 'manual' ${pageAfter(cursor, ["created_at", "id"], "asc")}`.execute(db);
    return pageOf(rows, keyOf, (row) => row);
}
