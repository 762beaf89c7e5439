import type { Generated } from "kysely";

export interface FollowersTable {
    id: Generated<string>;
    bookingId: string;
    shareId: string;
    email: string | null;
    stopToken: string;
    eraseAt: Date;
}

export interface FollowerTables {
    followers: FollowersTable;
}
