import { isWithdrawn, OPEN_STATUSES, statusAfterDecision, type StaffDecision } from "@boat-rental/core";
import { conflict, forbidden, invalid } from "../../domain/errors";
import type { VesselFile } from "../../domain/fleet";
import type { DecisionRequest } from "../../domain/fleet-requests";
import type { Caller } from "../caller";
import { withdrawBookings } from "../bookings/call-off";
import type { Context } from "../context";
import { queueMail } from "../mail/outbox";
import { inTransaction, type Work } from "../transaction";
import { recordActivity } from "./activity";
import { updateFiling } from "./filings";
import { listMarina } from "./marina-choice";
import { joinQueue } from "./review-requests";
import { loadLockedVessel, readVesselFile, type VesselRecord } from "./vessel-file";

const MAIL_KINDS = {
    approved: "vessel_approved",
    rejected: "vessel_rejected",
    suspended: "vessel_suspended",
    pending_review: "vessel_reinstated",
} as const;

/** They were promised a full refund while the vessel was withdrawn, so they hear when that ends. */
async function tellRentersOfClearance(work: Work, vesselId: string): Promise<void> {
    const trips = await work.db
        .selectFrom("bookings")
        .select(["id", "renterId"])
        .where("vesselId", "=", vesselId)
        .where("status", "=", "confirmed")
        .execute();
    await queueMail(
        work,
        trips.map(({ id, renterId }) => ({
            userId: renterId,
            kind: "booking_vessel_cleared",
            params: { bookingId: id, audience: "renter" },
        }))
    );
}

async function approve(work: Work, vessel: VesselRecord): Promise<void> {
    const marinaId = await listMarina(work, vessel.marina);
    await work.db
        .updateTable("vessels")
        .set({ status: "approved", marinaId, rejectReason: null, reviewedAt: new Date(work.now()) })
        .where("id", "=", vessel.id)
        .execute();
    await updateFiling(work, vessel.id, { remindAt: null, resumesAs: null });
    if (isWithdrawn(vessel)) await tellRentersOfClearance(work, vessel.id);
}

/** Withdrawing a vessel opens a full refund to its renters, so none of them may decide it. */
async function refuseOwnTrip(work: Work, staff: Caller, vesselId: string): Promise<void> {
    const ownTrip = await work.db
        .selectFrom("bookings")
        .select("id")
        .where("renterId", "=", staff.userId)
        .where("vesselId", "=", vesselId)
        .where("status", "in", OPEN_STATUSES)
        .executeTakeFirst();
    if (ownTrip)
        throw forbidden("own_trip", "Another member of staff has to do this, since you have booked this vessel.");
}

async function withdraw(
    work: Work,
    vessel: VesselRecord,
    status: "rejected" | "suspended",
    rejectReason: string | null
): Promise<void> {
    await work.db
        .updateTable("vessels")
        .set({ status, rejectReason, reviewedAt: new Date(work.now()) })
        .where("id", "=", vessel.id)
        .execute();
    const earlierStatus = vessel.awaitsReview ? "pending_review" : "approved";
    await updateFiling(work, vessel.id, { remindAt: null, resumesAs: status === "suspended" ? earlierStatus : null });
}

export async function decideOnVessel(
    context: Context,
    staff: Caller,
    vesselId: string,
    decision: StaffDecision,
    { reason = null, expectedRevision }: DecisionRequest
): Promise<VesselFile> {
    const needsReason = decision === "reject" || decision === "suspend";
    if (needsReason && !reason) throw invalid("reason", "required", "Tell the owner why.");

    await inTransaction(context, async (work) => {
        const vessel = await loadLockedVessel(work, vesselId);
        if (vessel.ownerId === staff.userId) throw forbidden("own_vessel", "Staff cannot review their own vessel.");
        const status = statusAfterDecision(vessel, decision);
        if (!status) throw conflict("already_decided", `This vessel is ${vessel.status}.`);
        if (decision !== "suspend" && (expectedRevision ?? vessel.revision) !== vessel.revision) {
            throw conflict("vessel_changed", "The owner has changed this vessel. Look at it again.");
        }

        if (status === "approved") await approve(work, vessel);
        else if (status === "pending_review") await joinQueue(work, vesselId);
        else {
            await refuseOwnTrip(work, staff, vesselId);
            await withdraw(work, vessel, status, reason);
            await withdrawBookings(work, vesselId, staff.userId);
        }
        await recordActivity(work, { vesselId, kind: decision, actorId: staff.userId });
        await queueMail(work, [{ userId: vessel.ownerId, kind: MAIL_KINDS[status], params: { vesselId } }]);
    });
    return readVesselFile(context, staff, vesselId);
}
