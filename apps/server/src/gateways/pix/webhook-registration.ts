import { setTimeout as sleep } from "node:timers/promises";
import { MINUTE_MS } from "@boat-rental/core";
import type { Logger } from "pino";
import type { PixGateway } from "./pix-gateway";

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 5 * MINUTE_MS;

/** A bank that is down must not keep the server from starting: until this succeeds, polling finds the payments. */
export async function registerUntilAccepted(gateway: PixGateway, webhookUrl: string, log: Logger): Promise<void> {
    for (let waitMs = FIRST_WAIT_MS; ; waitMs = Math.min(waitMs * 2, LONGEST_WAIT_MS)) {
        try {
            await gateway.registerWebhook(webhookUrl);
            return log.info("the bank accepted the callback address");
        } catch (error) {
            log.warn({ err: error, retryInMs: waitMs }, "could not register the callback address");
            await sleep(waitMs, undefined, { ref: false });
        }
    }
}
