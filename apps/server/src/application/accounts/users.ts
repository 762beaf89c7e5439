import type { Selectable } from "kysely";
import { violatedConstraint } from "../../database/connection";
import type { UsersTable } from "../../database/tables/accounts";
import { conflict, unauthenticated } from "../../domain/errors";
import type { Credentials, Registration, SignedIn, User } from "../../domain/users";
import type { Context } from "../context";
import { inTransaction } from "../transaction";
import { hashPassword, passwordMatches } from "./passwords";
import { startSession } from "./sessions";

export function presentUser(user: Selectable<UsersTable>): User {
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

export function refuseTakenIdentity(error: unknown): never {
    switch (violatedConstraint(error)) {
        case "users_email_unique":
            throw conflict("email_taken", "This e-mail already has an account.", { fields: { email: "email_taken" } });
        case "users_cpf_unique":
            throw conflict("cpf_taken", "This CPF already has an account.", { fields: { cpf: "cpf_taken" } });
        default:
            throw error;
    }
}

export async function register(context: Context, { password, ...profile }: Registration): Promise<SignedIn> {
    const passwordHash = await hashPassword(password);
    return inTransaction(context, async (work) => {
        const user = await work.db
            .insertInto("users")
            .values({ ...profile, passwordHash, createdAt: new Date(work.now()) })
            .returningAll()
            .executeTakeFirstOrThrow()
            .catch(refuseTakenIdentity);
        return { token: await startSession(work, user.id), user: presentUser(user) };
    });
}

export async function logIn(context: Context, { email, password }: Credentials): Promise<SignedIn> {
    const user = await context.db.selectFrom("users").selectAll().where("email", "=", email).executeTakeFirst();
    if (!(await passwordMatches(user?.passwordHash, password)) || !user) {
        throw unauthenticated("wrong_credentials", "The e-mail or password is wrong.");
    }
    return { token: await inTransaction(context, (work) => startSession(work, user.id)), user: presentUser(user) };
}

export async function readUser({ db }: Context, userId: string): Promise<User> {
    return presentUser(await db.selectFrom("users").selectAll().where("id", "=", userId).executeTakeFirstOrThrow());
}
