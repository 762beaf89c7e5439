import { sql } from "kysely";
import { FILE_TABLES } from "../fleet/uploads";
import type { Work } from "../transaction";
import { ERASED, withoutMentions } from "./mentions";
import type { UserRecord } from "./users";

/**
 * Any text that an owner typed may name them, so it all goes, but for the names on their renters' tickets.
 * The rows stay, since bookings point at them. Runs with the account and its vessels locked.
 */
export async function eraseOwnerData({ db }: Work, owner: UserRecord): Promise<void> {
    const ownerId = owner.id;
    const ofTheirVessels = sql<boolean>`vessel_id in (select id from vessels where owner_id = ${ownerId})`;

    await db
        .updateTable("vessels")
        .set({
            status: "draft",
            name: withoutMentions("name", owner),
            skipperName: ERASED,
            skipperLicense: ERASED,
            description: "",
            contactPhone: null,
            boardingNote: "",
            rejectReason: null,
            photoIds: [],
        })
        .where("ownerId", "=", ownerId)
        .execute();
    await db
        .updateTable("itineraries")
        .set({ title: ERASED, description: "", stops: [], active: false })
        .where(ofTheirVessels)
        .execute();
    for (const table of ["vesselFilings", "pausedVessels"] as const)
        await db.deleteFrom(table).where(ofTheirVessels).execute();
    for (const table of FILE_TABLES) {
        await db.deleteFrom(table).where("ownerId", "=", ownerId).execute();
    }

    // A listed marina is a public place, which other vessels may use.
    const theirMarinas = db.updateTable("marinas").where("createdBy", "=", ownerId);
    await theirMarinas.set({ name: ERASED, address: ERASED, lat: 0, lng: 0 }).where("listed", "=", false).execute();
    await theirMarinas.set({ createdBy: null }).execute();
}
