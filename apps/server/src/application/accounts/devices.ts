import { sql } from "kysely";
import { hashToken, newSecretToken } from "../../domain/tokens";
import type { Context } from "../context";
import type { Work } from "../transaction";

// A device's token opens nothing. It only gives the device a count of wrong passwords of its own.

const MAX_KNOWN_DEVICES = 10;

/** The one among `tokens` that this account was given, if any. */
export async function findKnownDevice({ db }: Context, email: string, tokens: string[]): Promise<string | undefined> {
    if (tokens.length === 0) return undefined;
    const known = await db
        .selectFrom("knownDevices")
        .innerJoin("users", "users.id", "knownDevices.userId")
        .select("tokenHash")
        .where("email", "=", email)
        .execute();
    return tokens.find((token) => known.some(({ tokenHash }) => tokenHash === hashToken(token)));
}

/** Answers the device's token. The devices not seen for longest make room for it. */
export async function rememberDevice(work: Work, userId: string, token: string = newSecretToken()): Promise<string> {
    const tokenHash = hashToken(token);
    await sql`
        with forgotten as (
            delete from known_devices where user_id = ${userId} and token_hash in (
                select token_hash from known_devices where user_id = ${userId} and token_hash <> ${tokenHash}
                order by seen_at desc offset ${sql.lit(MAX_KNOWN_DEVICES - 1)}))
        insert into known_devices (user_id, token_hash, seen_at) values (${userId}, ${tokenHash}, ${new Date(work.now())})
        on conflict (user_id, token_hash) do update set seen_at = excluded.seen_at`.execute(work.db);
    return token;
}

export async function forgetDevices({ db }: Work, userId: string): Promise<void> {
    await db.deleteFrom("knownDevices").where("userId", "=", userId).execute();
}
