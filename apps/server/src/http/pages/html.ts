import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { gzipSync } from "node:zlib";
import { Eta } from "eta";
import type { FastifyReply } from "fastify";
import { WORDING } from "../../application/wording";
import type { App } from "../router";

/** The pages speak Portuguese to everyone. */
export const words = WORDING["pt-BR"];

export const PAGE_ROUTE = { config: { access: "public" }, schema: { hide: true } } as const;

const FOLDER = fileURLToPath(new URL("templates", import.meta.url));
const read = (file: string): string => readFileSync(join(FOLDER, file), "utf8");

interface Asset {
    path: string;
    type: string;
    text: string;
    gzipped: Buffer;
}

function loadAsset(type: string, extension: string, names: string[]): Asset {
    const text = names.map((name) => read(`${name}.${extension}`)).join("");
    const hash = createHash("sha256").update(text).digest("hex").slice(0, 10);
    return { path: `/pages/${hash}.${extension}`, type, text, gzipped: gzipSync(text, { level: 9 }) };
}

const ASSETS = {
    style: loadAsset("text/css", "css", ["icons", "theme", "ticket", "controls"]),
    script: loadAsset("text/javascript", "js", ["enhance"]),
    emblem: loadAsset("image/svg+xml", "svg", ["emblem"]),
};

const eta = new Eta({ rmWhitespace: true, functionHeader: "const { t } = it;" });
for (const file of readdirSync(FOLDER).filter((name) => name.endsWith(".eta"))) {
    eta.loadTemplate(`@${file.replace(".eta", "")}`, read(file));
}

function sendText(reply: FastifyReply, type: string, text: string, gzipped?: Buffer): FastifyReply {
    reply.type(`${type}; charset=utf-8`).header("vary", "accept-encoding");
    if (!/\bgzip\b(?!;\s*q=0(?![.\d]*[1-9]))/.test(reply.request.headers["accept-encoding"] ?? ""))
        return reply.send(text);
    // A page is a few kilobytes, for which a trip to the thread pool costs more than compressing it here.
    return reply.header("content-encoding", "gzip").send(gzipped ?? gzipSync(text, { level: 1 }));
}

export function sendPage(reply: FastifyReply, template: string, view: object): FastifyReply {
    return sendText(reply, "text/html", eta.render(`@${template}`, { t: words.t, assets: ASSETS, ...view }));
}

export function serveAssets(app: App): void {
    for (const { path, type, text, gzipped } of Object.values(ASSETS)) {
        app.get(path, PAGE_ROUTE, (_request, reply) =>
            sendText(reply.header("cache-control", "public, max-age=31536000, immutable"), type, text, gzipped)
        );
    }
}
