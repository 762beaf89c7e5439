import { savingAsksForReview } from "@boat-rental/core";
import { sql } from "kysely";
import { conflict, notFound } from "../../domain/errors";
import type { VesselFile } from "../../domain/fleet";
import type { VesselForm } from "../../domain/fleet-requests";
import type { Caller } from "../caller";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { lockStayingOwner } from "./access";
import { attachFiles } from "./attachments";
import { saveItineraries } from "./itineraries";
import { chooseMarina, dropUnlistedMarina } from "./marina-choice";
import { requestReview } from "./review-requests";
import { loadLockedVessel, readVesselFile } from "./vessel-file";

/** With the limits on uploads, this bounds what one account can store. */
export const MAX_VESSELS_PER_OWNER = 100;

type Facts = Omit<VesselForm, "documentIds" | "marinaId" | "newMarina" | "itineraries">;

function factsOf({
    name,
    type,
    lengthFt,
    capacity,
    amenities,
    photoIds,
    skipperName,
    skipperLicense,
}: VesselForm): Facts {
    return { name, type, lengthFt, capacity, amenities, photoIds, skipperName, skipperLicense };
}

async function createVessel(work: Work, ownerId: string, form: VesselForm, key: string | null): Promise<string> {
    const { db } = work;
    const marinaId = await chooseMarina(work, ownerId, form);
    const { id } = await db
        .insertInto("vessels")
        .values({ ...factsOf(form), ownerId, marinaId, status: "draft", createdAt: new Date(work.now()) })
        .returning("id")
        .executeTakeFirstOrThrow();
    await db.insertInto("vesselFilings").values({ vesselId: id, idempotencyKey: key, revision: 1 }).execute();
    await attachFiles(work, { id, ownerId, photoIds: [], documents: [] }, form);
    await saveItineraries(work, id, form.itineraries);
    await sql`update users set roles = roles || '{owner}' where id = ${ownerId} and not roles @> '{owner}'`.execute(db);
    await requestReview(work, id, ownerId);
    return id;
}

async function requireRoomForBookedParties({ db }: Work, vesselId: string, capacity: number): Promise<void> {
    const largest = await db
        .selectFrom("bookings")
        .select("partySize")
        .where("vesselId", "=", vesselId)
        .where("status", "in", ["pending_payment", "confirmed"])
        .orderBy("partySize", "desc")
        .limit(1)
        .executeTakeFirst();
    if (!largest || largest.partySize <= capacity) return;
    const code = "capacity_below_booking";
    throw conflict(code, `A party of ${largest.partySize} is booked on this boat.`, { fields: { capacity: code } });
}

async function changeVessel(work: Work, ownerId: string, vesselId: string, form: VesselForm): Promise<void> {
    const vessel = await loadLockedVessel(work, vesselId);
    if (vessel.ownerId !== ownerId) throw notFound("vessel");
    if (form.capacity < vessel.capacity) await requireRoomForBookedParties(work, vesselId, form.capacity);

    await attachFiles(work, vessel, form);
    const marinaId = await chooseMarina(work, ownerId, form, vessel.marinaId);
    await work.db
        .updateTable("vessels")
        .set({ ...factsOf(form), marinaId })
        .where("id", "=", vesselId)
        .execute();
    if (marinaId !== vessel.marinaId) await dropUnlistedMarina(work, vessel.marinaId);
    const itineraryIds = vessel.itineraries.map((itinerary) => itinerary.id);
    await saveItineraries(work, vesselId, form.itineraries, itineraryIds);

    const revision = vessel.revision + 1;
    await work.db
        .insertInto("vesselFilings")
        .values({ vesselId, revision })
        .onConflict((taken) => taken.column("vesselId").doUpdateSet({ revision }))
        .execute();
    if (savingAsksForReview(vessel, form)) await requestReview(work, vesselId, ownerId);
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
            .select(["id", "idempotencyKey"])
            .where("ownerId", "=", ownerId)
            .execute();
        const earlier = idempotencyKey && owned.find((vessel) => vessel.idempotencyKey === idempotencyKey);
        if (earlier) {
            await changeVessel(work, ownerId, earlier.id, form);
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
