import {
    LANGUAGES,
    MAX_NAME_LENGTH,
    MAX_PASSWORD_LENGTH,
    MIN_PASSWORD_LENGTH,
    readAccountEmail,
    readMailedCode,
    MAX_DEVICE_TOKENS,
    ROLES,
} from "@boat-rental/core";
import { z } from "zod";
import { Cpf, Email, Instant, Mobile, textLine, typed } from "./fields";

export const User = z
    .object({
        id: z.string(),
        name: z.string(),
        email: z.string(),
        emailConfirmed: z.boolean(),
        pendingEmail: z.string().nullable().describe("Takes over once its code is typed."),
        suggestedEmail: z.string().nullable().describe("What was probably meant, while an address awaits its code."),
        phone: z.string(),
        cpf: z.string(),
        roles: z.array(z.enum(ROLES)),
        language: z.enum(LANGUAGES),
        languageChosen: z.boolean().describe("False while `language` is only the default."),
        hasPassword: z.boolean(),
        createdAt: Instant,
        deletionRequestedAt: Instant.nullable(),
    })
    .meta({ id: "User" });
export type User = z.infer<typeof User>;

export const SignedIn = z
    .object({
        token: z.string(),
        user: User,
        deviceToken: z.string().describe("Keep it after signing out, and send it among `deviceTokens` the next time."),
    })
    .meta({ id: "SignedIn" });
export type SignedIn = z.infer<typeof SignedIn>;

const NewPassword = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const Registration = z.object({
    name: textLine(MAX_NAME_LENGTH),
    cpf: Cpf,
    phone: Mobile,
    email: Email,
    password: NewPassword,
    language: z.enum(LANGUAGES).optional(),
});
export type Registration = z.infer<typeof Registration>;

const Secret = z.string().min(1).max(100);

export const Credentials = z.object({
    email: typed(readAccountEmail, "invalid_email"),
    password: z.string().min(1).max(MAX_PASSWORD_LENGTH),
    deviceTokens: z
        .array(Secret)
        .max(MAX_DEVICE_TOKENS)
        .optional()
        .describe("From earlier sign-ins. Wrong passwords from elsewhere do not lock this device out."),
});
export type Credentials = z.infer<typeof Credentials>;

export const SocialTicket = z.object({
    secret: Secret.describe("From starting the sign-in. It never leaves the client that did so."),
    code: Secret.describe("Handed back through the browser."),
});
export type SocialTicket = z.infer<typeof SocialTicket>;

export const MailedCode = z.object({ code: typed(readMailedCode, "invalid_code").describe("Six digits.") });

/** The sign-in, given again before a change that a borrowed phone must not be able to make. */
export const Proof = z.object({
    currentPassword: z.string().max(MAX_PASSWORD_LENGTH).optional(),
    social: SocialTicket.optional().describe("In place of the password. Started with the purpose `confirm`."),
    code: MailedCode.shape.code.optional().describe("In place of the password. Mailed by `POST /me/proof-code`."),
});
export type Proof = z.infer<typeof Proof>;

export const ProfileChange = Registration.pick({ name: true, phone: true, language: true }).partial();
export type ProfileChange = z.infer<typeof ProfileChange>;

export const EmailChange = Proof.extend({ email: Email });
export type EmailChange = z.infer<typeof EmailChange>;

export const PasswordChange = Proof.extend({ password: NewPassword });
export type PasswordChange = z.infer<typeof PasswordChange>;

export const PasswordReset = z.object({
    token: Secret,
    password: NewPassword,
    cpf: Cpf.optional().describe("Required when the account's e-mail was never confirmed."),
});
export type PasswordReset = z.infer<typeof PasswordReset>;

export const RecoveryLink = z.object({ email: z.string(), needsCpf: z.boolean() }).meta({ id: "RecoveryLink" });
export type RecoveryLink = z.infer<typeof RecoveryLink>;

export const DeletionWait = z
    .object({
        trips: z.number().describe("The user's own pending or confirmed bookings."),
        vesselBookings: z.number().describe("Pending or confirmed bookings of the user's vessels."),
        refunds: z.number().describe("Refunds still owed, on either kind of booking."),
        payouts: z.number().describe("Payouts due to the user."),
    })
    .meta({ id: "DeletionWait" });
export type DeletionWait = z.infer<typeof DeletionWait>;

export const LeavingUser = z
    .object({ ...User.shape, deleted: z.boolean().describe("Nothing was waiting, so the data is already gone.") })
    .meta({ id: "LeavingUser" });
export type LeavingUser = z.infer<typeof LeavingUser>;

export const DemoAccount = z.object({ role: z.enum(ROLES), email: z.string(), password: z.string() });
export type DemoAccount = z.infer<typeof DemoAccount>;
