import { emailToConfirm } from "@boat-rental/core";
import { suggestEmail } from "@boat-rental/core/email-suggestion";
import type { Insertable, Selectable, Updateable } from "kysely";
import type { Database } from "../../database/connection";
import { violatedConstraint } from "../../database/errors";
import type { UsersTable } from "../../database/tables/accounts";
import { conflict } from "../../domain/errors";
import type { User } from "../../domain/users";
import type { Context } from "../context";
import { lockAccount } from "../locks";
import type { Work } from "../transaction";
import { accountDeleted } from "./sessions";

const COLUMNS = [
    "id",
    "name",
    "email",
    "emailConfirmed",
    "pendingEmail",
    "phone",
    "cpf",
    "passwordHash",
    "roles",
    "language",
    "languageChosen",
    "createdAt",
    "deletionRequestedAt",
    "anonymisedAt",
] as const;

export type UserRecord = Pick<Selectable<UsersTable>, (typeof COLUMNS)[number]>;

export function presentUser(user: UserRecord): User {
    return {
        id: user.id,
        name: user.name,
        email: user.email ?? "",
        emailConfirmed: user.emailConfirmed,
        pendingEmail: user.pendingEmail,
        suggestedEmail: suggestEmail(emailToConfirm(user) ?? ""),
        phone: user.phone ?? "",
        cpf: user.cpf ?? "",
        roles: user.roles,
        language: user.language,
        languageChosen: user.languageChosen,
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

export async function hasAccount(work: Work, email: string): Promise<boolean> {
    return (await findUser(work, "email", email)) !== undefined;
}

/** Every change to an account starts here. One that was deleted in the meantime counts as signed out. */
export async function lockUser(work: Work, userId: string): Promise<UserRecord> {
    await lockAccount(work, userId);
    return loadUser(work, userId);
}

export function updateUser(work: Work, userId: string, change: Updateable<UsersTable>): Promise<UserRecord> {
    return work.db
        .updateTable("users")
        .set(change)
        .where("id", "=", userId)
        .returning(COLUMNS)
        .executeTakeFirstOrThrow()
        .catch(refuseTakenIdentity);
}

export type NewUser = Omit<Insertable<UsersTable>, "createdAt"> & { emailConfirmed: boolean };

export function createUser(work: Work, user: NewUser): Promise<UserRecord> {
    return work.db
        .insertInto("users")
        .values({ ...user, languageChosen: user.language !== undefined, createdAt: new Date(work.now()) })
        .returning(COLUMNS)
        .executeTakeFirstOrThrow()
        .catch(refuseTakenIdentity);
}

export function findUser({ db }: { db: Database }, by: "id" | "email", value: string): Promise<UserRecord | undefined> {
    return db.selectFrom("users").select(COLUMNS).where(by, "=", value).executeTakeFirst();
}

export async function loadUser(source: { db: Database }, userId: string): Promise<UserRecord> {
    const user = await findUser(source, "id", userId);
    if (!user || user.anonymisedAt) throw accountDeleted();
    return user;
}

export async function readUser(context: Context, userId: string): Promise<User> {
    return presentUser(await loadUser(context, userId));
}
