import { isSameMarina, OPEN_STATUSES, savingAsksForReview } from "@boat-rental/core";
import { sql, type Insertable } from "kysely";
import type { VesselsTable } from "../../database/tables/catalogue";
import { conflict, notFound } from "../../domain/errors";
import type { VesselFile } from "../../domain/fleet";
import type { VesselForm } from "../../domain/fleet-requests";
import type { Caller } from "../caller";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { lockStayingOwner } from "./access";
import { recordActivity } from "./activity";
import { attachFiles } from "./attachments";
import { updateFiling } from "./filings";
import { saveItineraries } from "./itineraries";
import { chooseMarina, dropUnlistedMarina } from "./marina-choice";
import { requestReview, requestReviewOfSuspended } from "./review-requests";
import { loadLockedVessel, readVesselFile, type VesselRecord } from "./vessel-file";

/** With the limits on uploads, this bounds what one account can store. */
export const MAX_VESSELS_PER_OWNER = 100;

type Facts = Omit<Insertable<VesselsTable>, "ownerId" | "marinaId" | "status" | "createdAt">;

/** What the form leaves out is undefined here, and so is not written. */
function factsOf(form: VesselForm): Facts {
    const { name, type, style, lengthFt, capacity, cabins, amenities, photoIds } = form;
    const { skipperName, skipperLicense, contactPhone, description, boardingNote } = form;
    return {
        name,
        type,
        style,
        lengthFt,
        capacity,
        cabins,
        amenities,
        photoIds,
        skipperName,
        skipperLicense,
        contactPhone,
        description: description === null ? "" : description,
        boardingNote: boardingNote === null ? "" : boardingNote,
    };
}

async function createVessel(work: Work, ownerId: string, form: VesselForm, key: string | null): Promise<string> {
    const { db } = work;
    const { id: marinaId } = await chooseMarina(work, ownerId, form);
    const { id } = await db
        .insertInto("vessels")
        .values({ ...factsOf(form), ownerId, marinaId, status: "draft", createdAt: new Date(work.now()) })
        .returning("id")
        .executeTakeFirstOrThrow();
    await updateFiling(work, id, { idempotencyKey: key, revision: 1, keyedRevision: 1 });
    await attachFiles(work, { id, ownerId, photoIds: [], documents: [] }, form);
    await saveItineraries(work, id, form.itineraries);
    await sql`update users set roles = roles || '{owner}' where id = ${ownerId} and not roles @> '{owner}'`.execute(db);
    await recordActivity(work, { vesselId: id, kind: "submit", actorId: ownerId });
    await requestReview(work, id, ownerId);
    return id;
}

async function requireRoomForBookedParties({ db }: Work, vesselId: string, capacity: number): Promise<void> {
    const largest = await db
        .selectFrom("bookings")
        .select("partySize")
        .where("vesselId", "=", vesselId)
        .where("status", "in", OPEN_STATUSES)
        .orderBy("partySize", "desc")
        .limit(1)
        .executeTakeFirst();
    if (!largest || largest.partySize <= capacity) return;
    const code = "capacity_below_booking";
    throw conflict(code, `A party of ${largest.partySize} is booked on this boat.`, { fields: { capacity: code } });
}

/** A booking keeps its marina, so whoever moves the boat has to know of each one. */
function requireTripsSeen({ openTrips }: VesselRecord, { seenTripIds }: VesselForm): void {
    if (!seenTripIds || openTrips.every(({ id }) => seenTripIds.includes(id))) return;
    throw conflict("trips_left_behind", "Some booked trips would still leave from the present marina.");
}

/** Answers the new revision. */
async function changeVessel(work: Work, ownerId: string, vesselId: string, form: VesselForm): Promise<number> {
    const vessel = await loadLockedVessel(work, vesselId);
    if (vessel.ownerId !== ownerId) throw notFound("vessel");
    if ((form.expectedRevision ?? vessel.revision) !== vessel.revision) {
        throw conflict("vessel_saved_since", "This vessel has been saved since the form was opened. Read it again.");
    }
    if (form.capacity < vessel.capacity) await requireRoomForBookedParties(work, vesselId, form.capacity);

    await attachFiles(work, vessel, form);
    const marina = await chooseMarina(work, ownerId, form, vessel.marinaId);
    await saveItineraries(work, vesselId, form.itineraries, vessel.itineraries);
    if (!isSameMarina(marina, vessel.marina)) requireTripsSeen(vessel, form);
    await work.db
        .updateTable("vessels")
        .set({ ...factsOf(form), marinaId: marina.id })
        .where("id", "=", vesselId)
        .execute();
    if (marina.id !== vessel.marinaId) await dropUnlistedMarina(work, vessel.marinaId);

    const revision = vessel.revision + 1;
    await updateFiling(work, vesselId, { revision });
    const asksForReview = savingAsksForReview(vessel, { ...form, addsMarina: !marina.listed });
    await recordActivity(work, { vesselId, kind: asksForReview ? "submit" : "edit", actorId: ownerId });
    if (asksForReview) {
        await (vessel.status === "suspended"
            ? requestReviewOfSuspended(work, vessel)
            : requestReview(work, vesselId, ownerId));
    }
    return revision;
}

/** A repeated key saves the form to the vessel that the key made, so what was mended before a Retry is kept. */
export async function submitVessel(
    context: Context,
    caller: Caller,
    form: VesselForm,
    idempotencyKey: string | null
): Promise<VesselFile> {
    const ownerId = caller.userId;
    const vesselId = await inTransaction(context, async (work) => {
        await lockStayingOwner(work, ownerId);
        const owned = await work.db
            .selectFrom("vessels")
            .leftJoin("vesselFilings", "vesselId", "id")
            .select(["id", "idempotencyKey", "keyedRevision"])
            .where("ownerId", "=", ownerId)
            .execute();
        const earlier = idempotencyKey && owned.find((vessel) => vessel.idempotencyKey === idempotencyKey);
        if (earlier) {
            const retried = { ...form, expectedRevision: earlier.keyedRevision };
            const keyedRevision = await changeVessel(work, ownerId, earlier.id, retried);
            await updateFiling(work, earlier.id, { keyedRevision });
            return earlier.id;
        }
        if (owned.length >= MAX_VESSELS_PER_OWNER) {
            throw conflict("too_many_vessels", `An account lists at most ${MAX_VESSELS_PER_OWNER} vessels.`);
        }
        return createVessel(work, ownerId, form, idempotencyKey);
    });
    return readVesselFile(context, caller, vesselId);
}

export async function editVessel(context: Context, caller: Caller, id: string, form: VesselForm): Promise<VesselFile> {
    await inTransaction(context, async (work) => {
        await lockStayingOwner(work, caller.userId);
        await changeVessel(work, caller.userId, id, form);
    });
    return readVesselFile(context, caller, id);
}
