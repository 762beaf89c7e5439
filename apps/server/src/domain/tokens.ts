import { createHash, randomBytes } from "node:crypto";
import { nanoid } from "nanoid";

/** 132 random bits, safe in a URL. */
export function newLinkToken(): string {
    return nanoid(22);
}

/** 256 random bits, for secrets that are stored only as their hash. */
export function newSecretToken(): string {
    return randomBytes(32).toString("base64url");
}

export function hashToken(token: string): string {
    return createHash("sha256").update(token).digest("base64url");
}
