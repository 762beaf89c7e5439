import { sql, type RawBuilder } from "kysely";
import type { Database } from "../../database/connection";
import type { Payout } from "../../domain/fleet";
import { pageOf, type Page, type PageKey } from "../../domain/paging";
import type { Context } from "../context";
import { keyOf, pageAfter } from "../keyset";

type Row = Omit<Payout, "paidAt"> & PageKey & { paidAt: Date | null };

/** `which` ends the `where` clause over payouts, so that a page is cut from its index before anything is joined. */
async function readPayouts(db: Database, which: RawBuilder<unknown>): Promise<Row[]> {
    const { rows } = await sql<Row>`
        select b.id, p.due_at as at, p.amount_cents, p.status, p.paid_at, p.reference,
            b.date, b.itinerary_title, b.price_cents, b.total_cents, coalesce(b.refund_cents, 0) as refund_cents,
            case when p.status = 'void' then 'returned' when b.status = 'cancelled' then 'cancellation' else 'trip' end
                as origin,
            (select name from vessels where id = b.vessel_id) as vessel_name,
            (select coalesce(sum(amount_cents), 0) from refunds where booking_id = b.id and cause = 'reversal')
                as reversed_cents
        from (select * from payouts where ${which}) p join bookings b on b.id = p.booking_id
        order by p.due_at desc, b.id desc`.execute(db);
    return rows;
}

function present(row: Row): Payout {
    return { ...row, paidAt: row.paidAt?.toISOString() ?? null };
}

export async function listOwnPayouts({ db }: Context, ownerId: string, cursor?: PageKey): Promise<Page<Payout>> {
    const page = pageAfter(cursor, ["due_at", "booking_id"], "desc");
    return pageOf(await readPayouts(db, sql`owner_id = ${ownerId} ${page}`), keyOf, present);
}

export async function findPayout(db: Database, bookingId: string): Promise<Payout | undefined> {
    return (await readPayouts(db, sql`booking_id = ${bookingId}`)).map(present)[0];
}
