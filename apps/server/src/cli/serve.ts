import { z } from "zod";
import { PixGateway } from "../gateways/pix/pix-gateway";
import { registerUntilAccepted } from "../gateways/pix/webhook-registration";
import { accountGatewaysFrom } from "./account-gateways";
import { assemble } from "./assemble";
import { createLog } from "./logging";
import { paymentsFrom } from "./payment-settings";
import { runServer } from "./run-server";
import { DatabaseUrl, Host, logLevel, MetricsAddress, origin, readSettings, readTogether } from "./settings";
import { connectToPostgres, prepareDatabase } from "./storage";

const PROXY_HINT = "give the addresses or ranges of your HTTPS proxy, with commas between, or loopback";
const ProxyAddress = z.union([z.literal("loopback"), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

/** Trusting everyone would let any caller choose the address that its requests are counted under. */
function isProxy(entry: string): boolean {
    return ProxyAddress.safeParse(entry).success && !entry.endsWith("/0");
}

const ServeSettings = z.object({
    DATABASE_URL: DatabaseUrl,
    PUBLIC_URL: origin(/^https$/, "give the site's https address with no path, such as https://barcos.example.com"),
    TRUSTED_PROXIES: z
        .string(PROXY_HINT)
        .transform((list) => list.split(/[\s,]+/).filter(Boolean))
        .refine((entries) => entries.length > 0 && entries.every(isProxy), PROXY_HINT),
    HOST: Host,
    LOG_LEVEL: logLevel("info"),
});

export async function runServe(port: number): Promise<void> {
    const { settings, metricsAt, chosenPayments, accountGateways } = readTogether({
        settings: () => readSettings(ServeSettings, process.env),
        metricsAt: () => readSettings(MetricsAddress, process.env),
        chosenPayments: () => paymentsFrom(process.env),
        accountGateways: () => accountGatewaysFrom(process.env, null),
    });
    const payments = chosenPayments === "sandbox" ? chosenPayments : await chosenPayments();
    const publicUrl = settings.PUBLIC_URL;
    const log = createLog(settings.LOG_LEVEL);
    const storage = await connectToPostgres(settings.DATABASE_URL, log);
    await prepareDatabase(storage, payments === "sandbox" ? "sandbox" : "real");

    const guards = { rateLimits: true, trustedProxies: settings.TRUSTED_PROXIES };
    const server = await assemble({ storage, log, publicUrl, payments, guards, metricsAt, ...accountGateways });
    await runServer(server, { host: settings.HOST, port });

    const { gateways } = server.context;
    log.info({ publicUrl, gateways: gateways.map(({ name }) => name) }, "ready");
    const pix = gateways.find((gateway) => gateway instanceof PixGateway);
    if (pix) void registerUntilAccepted(pix, `${publicUrl}/callbacks/${pix.name}`, log);
}
