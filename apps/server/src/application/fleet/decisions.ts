import { STAFF_DECISIONS, type StaffDecision } from "@boat-rental/core";
import { sql } from "kysely";
import { conflict, forbidden, invalid } from "../../domain/errors";
import type { VesselFile } from "../../domain/fleet";
import type { DecisionRequest } from "../../domain/fleet-requests";
import type { Caller } from "../caller";
import { cancelLockedBooking } from "../bookings/cancel";
import { IS_UNPAID, lockBookings } from "../bookings/record";
import type { Context } from "../context";
import { queueMail } from "../mail/outbox";
import { inTransaction, type Work } from "../transaction";
import { setReminder } from "./review-requests";
import { loadLockedVessel, readVesselFile } from "./vessel-file";

const MAIL_KINDS = {
    approve: "vessel_approved",
    reject: "vessel_rejected",
    suspend: "vessel_suspended",
    reinstate: "vessel_approved",
} as const;

async function cancelUnpaidBookings(work: Work, vesselId: string): Promise<void> {
    for (const booking of await lockBookings(work, sql`b.vessel_id = ${vesselId} and ${IS_UNPAID}`)) {
        await cancelLockedBooking(work, booking, { by: "staff", reason: "vessel_suspended" });
    }
}

export async function decideOnVessel(
    context: Context,
    staff: Caller,
    vesselId: string,
    decision: StaffDecision,
    { reason, expectedRevision }: DecisionRequest
): Promise<VesselFile> {
    const { from, to: status } = STAFF_DECISIONS[decision];
    const approves = status === "approved";
    if (!approves && !reason) throw invalid("reason", "required", "Tell the owner why.");

    await inTransaction(context, async (work) => {
        const vessel = await loadLockedVessel(work, vesselId);
        if (vessel.ownerId === staff.userId) throw forbidden("own_vessel", "Staff cannot review their own vessel.");
        if (!from.includes(vessel.status)) throw conflict("already_decided", `This vessel is ${vessel.status}.`);
        if (decision !== "suspend" && (expectedRevision ?? vessel.revision) !== vessel.revision) {
            throw conflict("vessel_changed", "The owner has changed this vessel. Look at it again.");
        }

        if (approves && !vessel.marina.listed) {
            await work.db.updateTable("marinas").set({ listed: true }).where("id", "=", vessel.marinaId).execute();
        }
        await work.db
            .updateTable("vessels")
            .set({ status, rejectReason: approves ? null : reason, reviewedAt: new Date(work.now()) })
            .where("id", "=", vesselId)
            .execute();
        await setReminder(work, vesselId, null);
        if (decision === "suspend") await cancelUnpaidBookings(work, vesselId);
        await queueMail(work, [{ userId: vessel.ownerId, kind: MAIL_KINDS[decision], params: { vesselId } }]);
    });
    return readVesselFile(context, staff, vesselId);
}
