import { readFileSync } from "node:fs";
import { validateHeaderName, validateHeaderValue } from "node:http";
import { createSecureContext, type SecureContext, type SecureContextOptions } from "node:tls";
import { z } from "zod";
import { systemClock, type Clock } from "../domain/clock";
import type { PaymentGateway } from "../gateways/payment-gateway";
import { BankClient } from "../gateways/pix/bank-client";
import { PixGateway } from "../gateways/pix/pix-gateway";
import { loadGatewayModule } from "./gateway-module";
import { failsWith, OperatorError } from "./operator-error";
import { readSettings } from "./settings";

function fileOf(content: string): z.ZodType<Buffer, string> {
    return z.string(`give the path of ${content}, in PEM format`).transform((path, context) => {
        try {
            return readFileSync(path);
        } catch {
            context.addIssue({ code: "custom", message: `cannot read ${path}` });
            return z.NEVER;
        }
    });
}

function areHeaders(pairs: Record<string, string>): boolean {
    try {
        for (const [name, value] of Object.entries(pairs)) {
            validateHeaderName(name);
            validateHeaderValue(name, value);
        }
        return true;
    } catch {
        return false;
    }
}

const PAIRS_HINT = "give name=value, with & between several, as in an address's query";
const Pairs = z
    .string()
    .regex(/^[^=&\s]+=[^&]+(&[^=&\s]+=[^&]+)*$/, PAIRS_HINT)
    .transform((text) => Object.fromEntries(new URLSearchParams(text)));

const KEY_HINT = "give the Pix key that receives the payments";
const PixSettings = z.object({
    PIX_API_URL: z.url({ protocol: /^https$/, error: "give the https address of the bank's Pix API" }),
    PIX_TOKEN_URL: z.url({ protocol: /^https$/, error: "give the https address of the bank's OAuth2 tokens" }),
    PIX_CLIENT_ID: z.string("give the OAuth2 client id"),
    PIX_CLIENT_SECRET: z.string().optional(),
    PIX_TOKEN_FORMAT: z.enum(["form", "json"], "give form or json").default("form"),
    PIX_EXTRA_HEADERS: Pairs.refine(areHeaders, "give names and values that a header may have").default({}),
    PIX_EXTRA_QUERY: Pairs.default({}),
    PIX_KEY: z.string(KEY_HINT).max(77, KEY_HINT),
    PIX_TLS_CERT_FILE: fileOf("the client certificate"),
    PIX_TLS_KEY_FILE: fileOf("the client certificate's private key"),
    PIX_TLS_KEY_PASSPHRASE: z.string().optional(),
    PIX_TLS_CA_FILE: fileOf("the bank's certificate authority").optional(),
    PIX_MERCHANT_NAME: z.string().default("A Bordo"),
    PIX_MERCHANT_CITY: z.string().default("Brasilia"),
});

const SandboxSetting = z.object({ SANDBOX_PAYMENTS: z.stringbool("give true or false").default(false) });

function identityFrom(files: SecureContextOptions): SecureContext {
    try {
        return createSecureContext(files);
    } catch (error) {
        return failsWith("PIX_TLS_CERT_FILE and PIX_TLS_KEY_FILE are not a certificate and its key")(error);
    }
}

export function pixGatewayFrom(env: NodeJS.ProcessEnv, clock: Clock = systemClock): PixGateway {
    const settings = readSettings(PixSettings, env);
    const bank = new BankClient({
        apiUrl: settings.PIX_API_URL,
        tokenUrl: settings.PIX_TOKEN_URL,
        clientId: settings.PIX_CLIENT_ID,
        clientSecret: settings.PIX_CLIENT_SECRET,
        tokenFormat: settings.PIX_TOKEN_FORMAT,
        extraHeaders: settings.PIX_EXTRA_HEADERS,
        extraQuery: settings.PIX_EXTRA_QUERY,
        identity: identityFrom({
            cert: settings.PIX_TLS_CERT_FILE,
            key: settings.PIX_TLS_KEY_FILE,
            passphrase: settings.PIX_TLS_KEY_PASSPHRASE,
            ca: settings.PIX_TLS_CA_FILE,
        }),
        clock,
    });
    const receiver = {
        key: settings.PIX_KEY,
        merchantName: settings.PIX_MERCHANT_NAME,
        merchantCity: settings.PIX_MERCHANT_CITY,
    };
    return new PixGateway(bank, receiver, clock);
}

/** Settings are checked at once, and the operator's module is loaded when this is called. */
type RealGateways = () => Promise<PaymentGateway[]>;

/** Null when none is set. Pix is on once any of its settings is given, and then it needs them all. */
export function realGatewaysFrom(env: NodeJS.ProcessEnv): RealGateways | null {
    const wantsPix = Object.keys(PixSettings.shape).some((name) => env[name]?.trim());
    const bank = wantsPix ? [pixGatewayFrom(env)] : [];
    const modulePath = env["GATEWAY_MODULE"]?.trim();
    if (!wantsPix && !modulePath) return null;
    // A payment goes to the first gateway that takes its method, so the bank keeps Pix.
    return async () => (modulePath ? [...bank, await loadGatewayModule(modulePath, env)] : bank);
}

/** A test card must never buy a real trip, so the sandbox runs only when asked for, and only alone. */
export function paymentsFrom(env: NodeJS.ProcessEnv): RealGateways | "sandbox" {
    const { SANDBOX_PAYMENTS } = readSettings(SandboxSetting, env);
    const gateways = realGatewaysFrom(env);
    if (SANDBOX_PAYMENTS && gateways) {
        throw new OperatorError(
            "SANDBOX_PAYMENTS cannot be on beside a real gateway. Remove it, or the PIX_ settings and GATEWAY_MODULE."
        );
    }
    if (SANDBOX_PAYMENTS) return "sandbox";
    if (gateways) return gateways;
    const needed = Object.entries(PixSettings.shape).filter(([, setting]) => !setting.safeParse(undefined).success);
    throw new OperatorError(
        `No payment gateway is set. For Pix, set ${needed.map(([name]) => name).join(", ")}. ` +
            "For a gateway of your own, set GATEWAY_MODULE. For a trial in which no money moves, set SANDBOX_PAYMENTS=true."
    );
}
