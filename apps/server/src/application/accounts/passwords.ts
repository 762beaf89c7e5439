import { hash, verify } from "@node-rs/argon2";
import { newSecretToken } from "../../domain/tokens";

let decoyHash: Promise<string> | undefined;

export function hashPassword(password: string): Promise<string> {
    // Keyboards differ in how they compose an accented letter.
    return hash(password.normalize("NFKC"));
}

/** Takes as long without a hash as with one, so that timing does not reveal who has an account. */
export async function passwordMatches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
    decoyHash ??= hashPassword(newSecretToken());
    return verify(passwordHash ?? (await decoyHash), password.normalize("NFKC"));
}
