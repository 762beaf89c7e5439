import { sql } from "kysely";
import type { Work } from "../transaction";

/**
 * Any text that an owner typed may name them, so it all goes. The rows stay, since bookings point at them.
 * Runs with the account and its vessels locked, once they are delisted.
 */
export async function eraseOwnerData({ db }: Work, ownerId: string): Promise<void> {
    const erased = "—";
    const ofTheirVessels = sql<boolean>`vessel_id in (select id from vessels where owner_id = ${ownerId})`;

    await db
        .updateTable("vessels")
        .set({ name: erased, skipperName: erased, skipperLicense: erased, rejectReason: null, photoIds: [] })
        .where("ownerId", "=", ownerId)
        .execute();
    await db
        .updateTable("itineraries")
        .set({ title: erased, description: "", stops: [], active: false })
        .where(ofTheirVessels)
        .execute();
    await db.deleteFrom("vesselFilings").where(ofTheirVessels).execute();
    for (const table of ["unattachedUploads", "photos", "documents"] as const) {
        await db.deleteFrom(table).where("ownerId", "=", ownerId).execute();
    }

    // A listed marina is a public place, which other vessels may use.
    const theirMarinas = db.updateTable("marinas").where("createdBy", "=", ownerId);
    await theirMarinas.set({ name: erased, address: erased, lat: 0, lng: 0 }).where("listed", "=", false).execute();
    await theirMarinas.set({ createdBy: null }).execute();
}
