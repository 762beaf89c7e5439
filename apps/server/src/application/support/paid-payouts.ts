import { sql } from "kysely";
import { pageOf, type Page, type PageKey } from "../../domain/paging";
import type { PaidPayout } from "../../domain/staff-tasks";
import type { Context } from "../context";
import { keyOf, pageAfter } from "../keyset";

export async function listPaidPayouts({ db }: Context, cursor?: PageKey): Promise<Page<PaidPayout>> {
    const { rows } = await sql<Omit<PaidPayout, "paidAt"> & PageKey>`
        select b.id, p.paid_at as at, p.amount_cents, p.reference, b.code, b.date, v.name as vessel_name, u.name as owner_name
        from (
            select booking_id, owner_id, amount_cents, paid_at, reference from payouts
            where status = 'paid' ${pageAfter(cursor, ["paid_at", "booking_id"], "desc")}
        ) p
        join bookings b on b.id = p.booking_id join vessels v on v.id = b.vessel_id join users u on u.id = p.owner_id
        order by p.paid_at desc, b.id desc`.execute(db);
    return pageOf(rows, keyOf, (row) => ({ ...row, paidAt: row.at.toISOString() }));
}
