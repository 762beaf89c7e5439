import { HOUR_MS, REVIEW_REMINDER_HOURS } from "@boat-rental/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { queueMail } from "../mail/outbox";
import { inTransaction, type Work } from "../transaction";

const REMINDER_BATCH_SIZE = 20;

async function tellStaff(work: Work, kind: "review_needed" | "review_overdue", vesselId: string): Promise<void> {
    const { rows: staff } = await sql<{ id: string }>`
        select id from users where roles @> '{staff}' and anonymised_at is null`.execute(work.db);
    await queueMail(
        work,
        staff.map(({ id }) => ({ userId: id, kind, params: { vesselId } }))
    );
}

export async function setReminder({ db }: Work, vesselId: string, remindAt: Date | null): Promise<void> {
    await db.updateTable("vesselFilings").set({ remindAt }).where("vesselId", "=", vesselId).execute();
}

/** Puts a vessel at the end of the queue, which takes it out of search. */
export async function requestReview(work: Work, vesselId: string, ownerId: string): Promise<void> {
    const now = work.now();
    await work.db
        .updateTable("vessels")
        .set({ status: "pending_review", submittedAt: new Date(now) })
        .where("id", "=", vesselId)
        .execute();
    await setReminder(work, vesselId, new Date(now + REVIEW_REMINDER_HOURS * HOUR_MS));
    await queueMail(work, [{ userId: ownerId, kind: "vessel_submitted", params: { vesselId } }]);
    await tellStaff(work, "review_needed", vesselId);
}

export function remindReviewers(context: Context): Promise<number> {
    return inTransaction(context, async (work) => {
        const { rows: due } = await sql<{ vesselId: string }>`
            update vessel_filings set remind_at = null where vessel_id = any(array(
                select vessel_id from vessel_filings where remind_at <= ${new Date(work.now())}
                limit ${sql.lit(REMINDER_BATCH_SIZE)} for update skip locked))
            returning vessel_id`.execute(work.db);
        for (const { vesselId } of due) await tellStaff(work, "review_overdue", vesselId);
        return due.length;
    });
}
