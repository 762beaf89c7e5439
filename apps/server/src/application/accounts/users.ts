import type { Insertable, Selectable, Updateable } from "kysely";
import { violatedConstraint } from "../../database/connection";
import type { UsersTable } from "../../database/tables/accounts";
import { conflict, unauthenticated } from "../../domain/errors";
import type { Credentials, Registration, SignedIn, User } from "../../domain/users";
import { lockAccount } from "../locks";
import type { Context } from "../context";
import { inTransaction, type Work } from "../transaction";
import { hashPassword, passwordMatches } from "./passwords";
import { startSession } from "./sessions";

export type UserRecord = Selectable<UsersTable>;

export function presentUser(user: UserRecord): User {
    return {
        id: user.id,
        name: user.name,
        email: user.email ?? "",
        phone: user.phone ?? "",
        cpf: user.cpf ?? "",
        roles: user.roles,
        language: user.language,
        hasPassword: user.passwordHash !== null,
        createdAt: user.createdAt.toISOString(),
        deletionRequestedAt: user.deletionRequestedAt?.toISOString() ?? null,
    };
}

function refuseTakenIdentity(error: unknown): never {
    switch (violatedConstraint(error)) {
        case "users_email_unique":
            throw conflict("email_taken", "This e-mail already has an account.", { fields: { email: "email_taken" } });
        case "users_cpf_unique":
            throw conflict("cpf_taken", "This CPF already has an account.", { fields: { cpf: "cpf_taken" } });
        default:
            throw error;
    }
}

export async function hasAccount({ db }: Work, email: string): Promise<boolean> {
    return (await db.selectFrom("users").select("id").where("email", "=", email).executeTakeFirst()) !== undefined;
}

/** Every change to an account starts here. One that was deleted in the meantime counts as signed out. */
export async function lockUser(work: Work, userId: string): Promise<UserRecord> {
    await lockAccount(work, userId);
    const user = await work.db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirstOrThrow();
    if (user.anonymisedAt) throw unauthenticated();
    return user;
}

export function updateUser(work: Work, userId: string, change: Updateable<UsersTable>): Promise<UserRecord> {
    return work.db
        .updateTable("users")
        .set(change)
        .where("id", "=", userId)
        .returningAll()
        .executeTakeFirstOrThrow()
        .catch(refuseTakenIdentity);
}

export function createUser(work: Work, user: Omit<Insertable<UsersTable>, "createdAt">): Promise<UserRecord> {
    return work.db
        .insertInto("users")
        .values({ ...user, createdAt: new Date(work.now()) })
        .returningAll()
        .executeTakeFirstOrThrow()
        .catch(refuseTakenIdentity);
}

export async function signIn(work: Work, user: UserRecord): Promise<SignedIn> {
    return { token: await startSession(work, user.id), user: presentUser(user) };
}

export async function register(context: Context, { password, ...profile }: Registration): Promise<SignedIn> {
    const passwordHash = await hashPassword(password);
    return inTransaction(context, async (work) => signIn(work, await createUser(work, { ...profile, passwordHash })));
}

export async function logIn(context: Context, { email, password }: Credentials): Promise<SignedIn> {
    const wrongCredentials = unauthenticated("wrong_credentials", "The e-mail or password is wrong.");
    const found = await context.db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
    if (!(await passwordMatches(found?.passwordHash, password)) || !found) throw wrongCredentials;

    return inTransaction(context, async (work) => {
        const user = await lockUser(work, found.id);
        // A reset while the old password was being checked must end this session too.
        if (user.passwordHash !== found.passwordHash) throw wrongCredentials;
        return signIn(work, user);
    });
}

export async function readUser({ db }: Context, userId: string): Promise<User> {
    return presentUser(await db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirstOrThrow());
}
