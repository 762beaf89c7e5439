import { conflict, notFound } from "../../domain/errors";
import type { Database } from "../../database/connection";
import type { Caller } from "../caller";
import { lockAccount } from "../locks";
import type { Work } from "../transaction";

export function isOwnerOrStaff(caller: Caller, ownerId: string): boolean {
    return caller.userId === ownerId || caller.roles.includes("staff");
}

/** Someone else's vessel is as good as missing. */
export async function requireVessel(
    db: Database,
    caller: Caller,
    vesselId: string,
    who: "owner" | "owner or staff"
): Promise<void> {
    const vessel = await db.selectFrom("vessels").select("ownerId").where("id", "=", vesselId).executeTakeFirst();
    const allowed =
        vessel && (who === "owner" ? vessel.ownerId === caller.userId : isOwnerOrStaff(caller, vessel.ownerId));
    if (!allowed) throw notFound("vessel");
}

/** Guards an owner's uploads and vessels, and keeps anything new from outliving their deletion. */
export async function lockStayingOwner(work: Work, ownerId: string): Promise<void> {
    await lockAccount(work, ownerId);
    const { deletionRequestedAt } = await work.db
        .selectFrom("users")
        .select("deletionRequestedAt")
        .where("id", "=", ownerId)
        .executeTakeFirstOrThrow();
    if (deletionRequestedAt) {
        throw conflict("owner_leaving", "An account that is being deleted cannot add or change a vessel.");
    }
}
