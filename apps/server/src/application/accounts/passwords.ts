import { hash, verify } from "@node-rs/argon2";
import { invalid } from "../../domain/errors";
import { newSecretToken } from "../../domain/tokens";

let decoyHash: Promise<string> | undefined;

export function hashPassword(password: string): Promise<string> {
    // Keyboards differ in how they compose an accented letter.
    return hash(password.normalize("NFKC"));
}

/** Only a new password is judged, so one that was accepted once still signs in. */
export async function hashNewPassword(password: string): Promise<string> {
    // Loaded on first use, since unpacking the list would slow every start.
    const { isCommonPassword } = await import("./common-passwords");
    if (isCommonPassword(password))
        throw invalid("password", "common_password", "This password is too common. Choose another.");
    return hashPassword(password);
}

/** Takes as long without a hash as with one, so that timing does not reveal who has an account. */
export async function passwordMatches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
    decoyHash ??= hashPassword(newSecretToken());
    return verify(passwordHash ?? (await decoyHash), password.normalize("NFKC"));
}
