import { LANGUAGES, MAX_NAME_LENGTH, MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, ROLES } from "@boat-rental/core";
import { z } from "zod";
import { Cpf, Email, Instant, Mobile, textLine } from "./fields";

export const User = z
    .object({
        id: z.string(),
        name: z.string(),
        email: z.string(),
        phone: z.string(),
        cpf: z.string(),
        roles: z.array(z.enum(ROLES)),
        language: z.enum(LANGUAGES),
        hasPassword: z.boolean(),
        createdAt: Instant,
        deletionRequestedAt: Instant.nullable(),
    })
    .meta({ id: "User" });
export type User = z.infer<typeof User>;

export const SignedIn = z.object({ token: z.string(), user: User }).meta({ id: "SignedIn" });
export type SignedIn = z.infer<typeof SignedIn>;

export const NewPassword = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

export const PersonalData = z.object({ name: textLine(MAX_NAME_LENGTH), cpf: Cpf, phone: Mobile });

export const Registration = PersonalData.extend({
    email: Email,
    password: NewPassword,
    language: z.enum(LANGUAGES).optional(),
});
export type Registration = z.infer<typeof Registration>;

export const Credentials = z.object({ email: Email, password: z.string().min(1).max(MAX_PASSWORD_LENGTH) });
export type Credentials = z.infer<typeof Credentials>;
