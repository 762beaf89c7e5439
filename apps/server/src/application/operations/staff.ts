import { sql } from "kysely";
import type { Database } from "../../database/connection";

/** Answers whether the account exists. Open sessions follow at once, since each request reads the roles. */
export async function setStaffRole(db: Database, email: string, isStaff: boolean): Promise<boolean> {
    const { numUpdatedRows } = await db
        .updateTable("users")
        .set({ roles: sql`array_remove(roles, 'staff') || ${isStaff ? ["staff"] : []}::text[]` })
        .where("email", "=", email)
        .executeTakeFirstOrThrow();
    return numUpdatedRows > 0n;
}
