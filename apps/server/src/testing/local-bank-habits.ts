import { HOUR_MS } from "@boat-rental/core";

/** Ways in which real banks are reported to differ from the standard. */
export interface BankHabits {
    /** Errors are `{ nome, mensagem }`, and an absent charge or refund is a 400. */
    namesErrors?: boolean;
    wantsJsonForToken?: boolean;
    /** Registering a callback address needs this header to be "true". */
    webhookHeader?: string;
    /** Every call needs this in its query. */
    applicationKey?: { name: string; value: string };
    /** The client's id comes in the token's body, and in a header of every call. */
    hasNoSecret?: boolean;
    /** How far ahead of the true time the bank's times read. */
    clockErrorMs?: number;
}

/** Each kind of bank, with the settings that an operator gives for it. */
export const BANK_KINDS = {
    "follows the standard": { habits: {}, settings: {} },
    "names its errors, wants JSON and a webhook header": {
        habits: { namesErrors: true, wantsJsonForToken: true, webhookHeader: "x-skip-mtls-checking" },
        settings: { PIX_TOKEN_FORMAT: "json", PIX_EXTRA_HEADERS: "x-skip-mtls-checking=true" },
    },
    "wants an application key": {
        habits: { applicationKey: { name: "gw-dev-app-key", value: "the-application-key" } },
        settings: { PIX_EXTRA_QUERY: "gw-dev-app-key=the-application-key" },
    },
    "has no client secret": { habits: { hasNoSecret: true }, settings: { PIX_CLIENT_SECRET: "" } },
    "labels Brasília time as UTC": { habits: { clockErrorMs: -3 * HOUR_MS }, settings: {} },
    "has a fast clock": { habits: { clockErrorMs: 45_000 }, settings: {} },
} satisfies Record<string, { habits: BankHabits; settings: Record<string, string> }>;

export type BankKind = keyof typeof BANK_KINDS;
