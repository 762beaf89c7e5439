import { readEmail } from "@boat-rental/core";
import addressparser from "nodemailer/lib/addressparser";
import { z } from "zod";
import type { Context } from "../application/context";
import type { IdentityProvider } from "../gateways/identity-provider";
import { folderMailer } from "../gateways/mail/folder-mailer";
import { smtpMailer } from "../gateways/mail/smtp-mailer";
import type { Mailer } from "../gateways/mailer";
import { OidcIdentityProvider } from "../gateways/oidc/oidc-identity-provider";
import { readSettings, readTogether } from "./settings";

export type AccountGateways = Pick<Context, "mailer" | "identityProvider">;

function isLoopback(url: string): boolean {
    return ["localhost", "127.0.0.1", "[::1]"].includes(new URL(url).hostname);
}

function isOneAddress(text: string): boolean {
    const [first, second] = addressparser(text, { flatten: true });
    return !second && readEmail(first?.address ?? "") !== null;
}

const SMTP_HINT = "give the mail server, such as smtp://user:password@mail.example.com:587";
const FROM_HINT = "give one sender, such as A Bordo <contato@example.com>";
const ISSUER_HINT = "give the sign-in provider's https address";

const SmtpSettings = z.object({
    SMTP_URL: z.url({ protocol: /^smtps?$/, hostname: /./, error: SMTP_HINT }),
    MAIL_FROM: z.string(FROM_HINT).refine(isOneAddress, FROM_HINT),
});

const OidcSettings = z.object({
    OIDC_ISSUER: z
        .url({ protocol: /^https?$/, abort: true, error: ISSUER_HINT })
        .refine((url) => url.startsWith("https:") || isLoopback(url), ISSUER_HINT),
    OIDC_CLIENT_ID: z.string(),
    OIDC_CLIENT_SECRET: z.string(),
    OIDC_NAME: z.string("give the provider's name, for the sign-in button"),
});

function mailerFrom(env: NodeJS.ProcessEnv, mailFolder: string | null): Mailer {
    if (mailFolder !== null && !env["SMTP_URL"]?.trim()) return folderMailer(mailFolder);
    const { SMTP_URL, MAIL_FROM } = readSettings(SmtpSettings, env);
    return smtpMailer({ url: SMTP_URL, from: MAIL_FROM, requireTls: !isLoopback(SMTP_URL) });
}

function identityProviderFrom(env: NodeJS.ProcessEnv): IdentityProvider | null {
    if (!Object.keys(OidcSettings.shape).some((name) => env[name]?.trim())) return null;
    const settings = readSettings(OidcSettings, env);
    return new OidcIdentityProvider({
        name: settings.OIDC_NAME,
        issuer: settings.OIDC_ISSUER,
        clientId: settings.OIDC_CLIENT_ID,
        clientSecret: settings.OIDC_CLIENT_SECRET,
    });
}

/** Mail goes to `mailFolder` when no SMTP server is set. Production passes null, and so needs one. */
export function accountGatewaysFrom(env: NodeJS.ProcessEnv, mailFolder: string | null): AccountGateways {
    return readTogether({
        mailer: () => mailerFrom(env, mailFolder),
        identityProvider: () => identityProviderFrom(env),
    });
}
