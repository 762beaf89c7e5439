import type { Role } from "@boat-rental/core";

/** Who is making a request. */
export interface Caller {
    userId: string;
    roles: Role[];
    tokenHash: string;
    signedInAt: Date;
    expiresAt: Date;
}
