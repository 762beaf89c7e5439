import { isSamePayer, type PaymentRecord } from "@boat-rental/core/ledger";
import { parse, serialize } from "cookie";
import type { FastifyReply, FastifyRequest } from "fastify";
import { LINK_TOKEN, newLinkToken } from "../../domain/tokens";

/** Who is looking at a link, as far as can be told without an account. */
export type Viewer = Pick<PaymentRecord, "payerKey" | "payerName">;

const COOKIE = "payer";
const COOKIE_SECONDS = 30 * 24 * 60 * 60;

export function payerKeyOf({ headers }: FastifyRequest): string | null {
    const key = parse(headers.cookie ?? "")[COOKIE];
    return key && LINK_TOKEN.test(key) ? key : null;
}

/** Gives the browser a key before it opens an attempt, so that two friends on one link each get their own. */
export function markBrowser(reply: FastifyReply): void {
    if (payerKeyOf(reply.request)) return;
    const options = { path: "/", httpOnly: true, sameSite: "lax", maxAge: COOKIE_SECONDS } as const;
    reply.header("set-cookie", serialize(COOKIE, newLinkToken(), options));
}

/** An attempt that says nothing of its payer may be anyone's. */
export function isOwn(attempt: PaymentRecord, viewer: Viewer): boolean {
    const isKnown = ({ payerKey, payerName }: Viewer): boolean => Boolean(payerKey ?? payerName);
    return !isKnown(attempt) || (isKnown(viewer) && isSamePayer(attempt, viewer));
}
