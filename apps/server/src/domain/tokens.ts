import { createHash, randomBytes } from "node:crypto";
import { nanoid } from "nanoid";

const LINK_TOKEN_LENGTH = 22;
export const LINK_TOKEN_PATTERN = `[\\w-]{${LINK_TOKEN_LENGTH}}`;
export const LINK_TOKEN = new RegExp(`^${LINK_TOKEN_PATTERN}$`);

/** 132 random bits, safe in a URL. */
export function newLinkToken(): string {
    return nanoid(LINK_TOKEN_LENGTH);
}

/** 256 random bits, for secrets that are stored only as their hash. */
export function newSecretToken(): string {
    return randomBytes(32).toString("base64url");
}

export function hashToken(token: string): string {
    return createHash("sha256").update(token).digest("base64url");
}
