import { readEmail } from "@boat-rental/core";
import { formatCnpj, isValidCnpj } from "@brazilian-utils/brazilian-utils";
import { parsePhoneNumberFromString } from "libphonenumber-js";
import addressparser from "nodemailer/lib/addressparser";
import { z } from "zod";
import type { Context } from "../application/context";
import { typed } from "../domain/fields";
import type { HelpContact } from "../domain/help-contact";
import type { IdentityProvider } from "../gateways/identity-provider";
import { folderMailer } from "../gateways/mail/folder-mailer";
import { smtpMailer } from "../gateways/mail/smtp-mailer";
import type { Mailer } from "../gateways/mailer";
import { OidcIdentityProvider } from "../gateways/oidc/oidc-identity-provider";
import { readSettings, readTogether } from "./settings";

export type AccountGateways = Pick<Context, "mailer" | "identityProvider" | "helpContact" | "operator">;

function isLoopback(url: string): boolean {
    return ["localhost", "127.0.0.1", "[::1]"].includes(new URL(url).hostname);
}

function onlyAddressIn(text: string): string | null {
    const [first, second] = addressparser(text, { flatten: true });
    return second ? null : readEmail(first?.address ?? "");
}

/** A help desk's number may well be a landline. */
function readPhone(text: string): string | null {
    const phone = parsePhoneNumberFromString(text, "BR");
    return phone?.isValid() ? phone.number : null;
}

const SMTP_HINT = "give the mail server, such as smtp://user:password@mail.example.com:587";
const FROM_HINT = "give one sender, such as A Bordo <contato@example.com>";
const ISSUER_HINT = "give the sign-in provider's https address";

const SmtpSettings = z.object({
    SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: SMTP_HINT }),
    MAIL_FROM: z.string(FROM_HINT).refine(onlyAddressIn, FROM_HINT),
});

const OidcSettings = z.object({
    OIDC_ISSUER: z
        .url({ protocol: /^https?$/, abort: true, error: ISSUER_HINT })
        .refine((url) => url.startsWith("https:") || isLoopback(url), ISSUER_HINT),
    OIDC_CLIENT_ID: z.string(),
    OIDC_CLIENT_SECRET: z.string(),
    OIDC_NAME: z.string("give the provider's name, for the sign-in button"),
});

const PromptSetting = z.object({
    OIDC_PROMPT: z.enum(["login", "select_account"], "give login or select_account").default("login"),
});

const HelpSettings = z.object({
    SUPPORT_EMAIL: typed(readEmail, "give one address, such as ajuda@example.com").optional(),
    SUPPORT_PHONE: typed(readPhone, "give a number with its area code, such as (21) 99876-5432").optional(),
});

/** Only a demo runs without a sender to fall back on. */
const DEMO_HELP_EMAIL = "ajuda@example.com";

function helpContactFrom(env: NodeJS.ProcessEnv): HelpContact {
    const { SUPPORT_EMAIL, SUPPORT_PHONE } = readSettings(HelpSettings, env);
    return {
        email: SUPPORT_EMAIL ?? onlyAddressIn(env["MAIL_FROM"] ?? "") ?? DEMO_HELP_EMAIL,
        phone: SUPPORT_PHONE ?? null,
    };
}

const OperatorSettings = z.object({
    OPERATOR_NAME: z.string().default("A Bordo"),
    OPERATOR_CNPJ: z
        .string()
        .refine((text) => isValidCnpj(text, { version: 2 }), "give a CNPJ with its check digits")
        .optional(),
});

function operatorFrom(env: NodeJS.ProcessEnv): Context["operator"] {
    const { OPERATOR_NAME: name, OPERATOR_CNPJ: cnpj } = readSettings(OperatorSettings, env);
    return { name, cnpj: cnpj ? formatCnpj(cnpj, { version: 2 }) : null };
}

function mailerFrom(env: NodeJS.ProcessEnv, mailFolder: string | null): Mailer {
    if (mailFolder !== null && !env["SMTP_URL"]?.trim()) return folderMailer(mailFolder);
    const { SMTP_URL, MAIL_FROM } = readSettings(SmtpSettings, env);
    return smtpMailer({ url: SMTP_URL, from: MAIL_FROM, requireTls: !isLoopback(SMTP_URL) });
}

function identityProviderFrom(env: NodeJS.ProcessEnv): IdentityProvider | null {
    if (!Object.keys(OidcSettings.shape).some((name) => env[name]?.trim())) return null;
    const settings = readSettings(OidcSettings.extend(PromptSetting.shape), env);
    return new OidcIdentityProvider({
        name: settings.OIDC_NAME,
        issuer: settings.OIDC_ISSUER,
        clientId: settings.OIDC_CLIENT_ID,
        clientSecret: settings.OIDC_CLIENT_SECRET,
        prompt: settings.OIDC_PROMPT,
    });
}

/** Mail goes to `mailFolder` when no SMTP server is set. Production passes null, and so needs one. */
export function accountGatewaysFrom(env: NodeJS.ProcessEnv, mailFolder: string | null): AccountGateways {
    return readTogether({
        mailer: () => mailerFrom(env, mailFolder),
        identityProvider: () => identityProviderFrom(env),
        helpContact: () => helpContactFrom(env),
        operator: () => operatorFrom(env),
    });
}
