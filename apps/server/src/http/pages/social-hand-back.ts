import { createHash } from "node:crypto";
import { SOCIAL_RETURN_CHANNEL, SOCIAL_RETURN_URL } from "@boat-rental/core";
import type { FastifyReply } from "fastify";
import type { HandBack } from "../../application/accounts/social-attempts";
import { sendPage, words } from "./html";

const SCRIPT = `new BroadcastChannel("${SOCIAL_RETURN_CHANNEL}").postMessage({ ...document.currentScript.dataset }); close();`;
const SCRIPT_HASH = createHash("sha256").update(SCRIPT).digest("base64");

const HEADERS = {
    "cache-control": "no-store",
    "referrer-policy": "no-referrer",
    "content-security-policy": `default-src 'self'; img-src 'self' data:; script-src 'self' 'sha256-${SCRIPT_HASH}'; frame-ancestors 'none'`,
};

/** Passes the result to the phone app at its fixed address, or to the web app's window of the same origin. */
export function replyWithHandBack(reply: FastifyReply, handBack: HandBack | null): FastifyReply {
    reply.headers(HEADERS);
    if (!handBack) return sendPage(reply.code(410), "social-hand-back", { title: words.t("social.pageExpired") });
    const { client, result } = handBack;
    if (client === "phone") return reply.redirect(`${SOCIAL_RETURN_URL}?${new URLSearchParams(result)}`);
    return sendPage(reply, "social-hand-back", { title: words.t("social.pageDone"), result, script: SCRIPT });
}
