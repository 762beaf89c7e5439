import { HOUR_MS, STUCK_REFUND_HOURS } from "@boat-rental/core";
import { sql, type RawBuilder } from "kysely";
import type { PageKey } from "../../domain/paging";
import type { StaffTask } from "../../domain/staff-tasks";
import type { Context } from "../context";
import { pageAfter } from "../keyset";

export type TaskKind = StaffTask["kind"];

/** `id` is the refund's, the booking's or the vessel's. Only a review has no booking. */
export interface TaskKey extends PageKey {
    kind: TaskKind;
    bookingId: string | null;
}

/** No task is stored: each is a row in a state that needs staff, and goes when that state does. */
function sources(now: number): Record<TaskKind, RawBuilder<unknown>> {
    const refunds = sql`select id, created_at as at, booking_id from refunds`;
    return {
        payout: sql`select booking_id as id, due_at as at, booking_id from payouts where status = 'due'`,
        refund: sql`${refunds} where status = 'manual'`,
        stuck_refund: sql`${refunds} where status = 'pending' and created_at <= ${new Date(now - STUCK_REFUND_HOURS * HOUR_MS)}`,
        reversal: sql`${refunds} where cause = 'reversal' and not exists (select from noted_reversals where refund_id = id)`,
        // The vessels of which `isWithdrawn` holds.
        stranded_trip: sql`
            select b.id, coalesce(v.reviewed_at, b.created_at) as at, b.id as booking_id
            from vessels v join bookings b on b.vessel_id = v.id and b.status = 'confirmed'
            where v.status <> 'approved' and (v.status in ('suspended', 'rejected') or v.reject_reason is not null)`,
        review: sql`select id, submitted_at as at, null::uuid as booking_id from vessels where status = 'pending_review'`,
    };
}

/** One more than a page, oldest first. */
export async function findTasks(
    { db, clock }: Context,
    kinds: readonly TaskKind[],
    cursor?: PageKey
): Promise<TaskKey[]> {
    const rowsOf = sources(clock.now());
    const pages = kinds.map(
        (kind) => sql`(
            select ${sql.lit(kind)} as kind, id, at, booking_id from (${rowsOf[kind]}) task
            where true ${pageAfter(cursor, ["at", "id"], "asc")})`
    );
    const all = sql.join(pages, sql` union all `);
    const { rows } =
        await sql<TaskKey>`select kind, id, at, booking_id from (${all}) tasks ${pageAfter(undefined, ["at", "id"], "asc")}`.execute(
            db
        );
    return rows;
}
