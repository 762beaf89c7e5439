import { HOUR_MS, REVIEW_REMINDER_HOURS } from "@boat-rental/core";
import { sql } from "kysely";
import type { Context } from "../context";
import { queueMail } from "../mail/outbox";
import { staffIds } from "../mail/staff";
import { inTransaction, type Work } from "../transaction";
import { updateFiling } from "./filings";
import type { VesselRecord } from "./vessel-file";

type StaffLetter = "review_needed" | "review_overdue" | "review_suspended";

const REMINDER_BATCH_SIZE = 20;

/** All but the vessel's owner, who may not review it. */
async function tellStaff(work: Work, kind: StaffLetter, vesselId: string): Promise<void> {
    const { ownerId } = await work.db
        .selectFrom("vessels")
        .select("ownerId")
        .where("id", "=", vesselId)
        .executeTakeFirstOrThrow();
    const reviewers = (await staffIds(work)).filter((id) => id !== ownerId);
    await queueMail(
        work,
        reviewers.map((userId) => ({ userId, kind, params: { vesselId } }))
    );
}

async function startWaiting(work: Work, vesselId: string, status: "pending_review" | "suspended"): Promise<void> {
    const now = work.now();
    await work.db
        .updateTable("vessels")
        .set({ status, submittedAt: new Date(now) })
        .where("id", "=", vesselId)
        .execute();
    await updateFiling(work, vesselId, {
        remindAt: new Date(now + REVIEW_REMINDER_HOURS * HOUR_MS),
        resumesAs: status === "suspended" ? "pending_review" : null,
    });
}

/** Puts a vessel at the end of the queue, which takes it out of search. */
export function joinQueue(work: Work, vesselId: string): Promise<void> {
    return startWaiting(work, vesselId, "pending_review");
}

export async function requestReview(work: Work, vesselId: string, ownerId: string): Promise<void> {
    await joinQueue(work, vesselId);
    await queueMail(work, [{ userId: ownerId, kind: "vessel_submitted", params: { vesselId } }]);
    await tellStaff(work, "review_needed", vesselId);
}

/** The vessel stays suspended, and joins the queue when staff lift that. A run of saves mails them once. */
export async function requestReviewOfSuspended(work: Work, { id, isRequested }: VesselRecord): Promise<void> {
    await startWaiting(work, id, "suspended");
    if (!isRequested) await tellStaff(work, "review_suspended", id);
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
