import type { Language, Role, VesselStatus } from "@boat-rental/core";
import type { Generated } from "kysely";

export interface UsersTable {
    id: Generated<string>;
    name: string;
    email: string | null;
    emailConfirmed: Generated<boolean>;
    pendingEmail: string | null;
    phone: string | null;
    cpf: string | null;
    passwordHash: string | null;
    roles: Generated<Role[]>;
    language: Generated<Language>;
    languageChosen: Generated<boolean>;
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
    emailVerified: Generated<boolean>;
    name: string | null;
}

export interface MailedCodesTable {
    userId: string;
    purpose: "email" | "proof";
    address: string;
    codeHash: string;
    tries: number;
    expiresAt: Date;
}

export interface KnownDevicesTable {
    userId: string;
    tokenHash: string;
    seenAt: Date;
}

export interface ErasedSessionsTable {
    tokenHash: string;
    expiresAt: Date;
}

export interface PausedVesselsTable {
    vesselId: string;
    status: VesselStatus;
}

export interface NotedReversalsTable {
    refundId: string;
    staffId: string;
    notedAt: Date;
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
    mailedCodes: MailedCodesTable;
    knownDevices: KnownDevicesTable;
    erasedSessions: ErasedSessionsTable;
    pausedVessels: PausedVesselsTable;
    notedReversals: NotedReversalsTable;
    mailOutbox: MailOutboxTable;
}
