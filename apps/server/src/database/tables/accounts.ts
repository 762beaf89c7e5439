import type { Language, Role } from "@boat-rental/core";
import type { Generated } from "kysely";

export interface UsersTable {
    id: Generated<string>;
    name: string;
    email: string | null;
    phone: string | null;
    cpf: string | null;
    passwordHash: string | null;
    roles: Generated<Role[]>;
    language: Generated<Language>;
    createdAt: Date;
    deletionRequestedAt: Date | null;
    anonymisedAt: Date | null;
}

export interface SessionsTable {
    tokenHash: string;
    userId: string;
    createdAt: Date;
    expiresAt: Date;
}

export interface MailOutboxTable {
    id: Generated<string>;
    userId: string;
    kind: string;
    params: Record<string, string | number>;
    tries: Generated<number>;
    sendAt: Date;
}

export interface AccountTables {
    users: UsersTable;
    sessions: SessionsTable;
    mailOutbox: MailOutboxTable;
}
