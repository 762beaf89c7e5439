import type { Language, Role } from "@boat-rental/core";
import type { Generated } from "kysely";

export interface UsersTable {
    id: Generated<string>;
    name: string;
    email: string | null;
    emailConfirmed: Generated<boolean>;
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

export interface BankDetailsTable {
    userId: string;
    holderName: string;
    bankName: string;
    branch: string;
    accountNumber: string;
    pixKey: string | null;
}

export interface RecoveryLinksTable {
    mailId: string;
    tokenHash: string;
    userId: string;
    expiresAt: Date;
}

export interface IdentitiesTable {
    issuer: string;
    subject: string;
    userId: string;
}

export interface SocialAttemptsTable {
    secretHash: string;
    state: string | null;
    nonce: string;
    codeVerifier: string;
    client: "phone" | "web";
    purpose: "sign_in" | "confirm";
    expiresAt: Date;
    codeHash: string | null;
    issuer: string | null;
    subject: string | null;
    email: string | null;
    name: string | null;
}

export interface MailOutboxTable {
    id: Generated<string>;
    userId: string | null;
    language: Language | null;
    kind: string;
    params: object;
    tries: Generated<number>;
    queuedAt: Date;
    sendAt: Date;
}

export interface AccountTables {
    users: UsersTable;
    sessions: SessionsTable;
    bankDetails: BankDetailsTable;
    recoveryLinks: RecoveryLinksTable;
    identities: IdentitiesTable;
    socialAttempts: SocialAttemptsTable;
    mailOutbox: MailOutboxTable;
}
