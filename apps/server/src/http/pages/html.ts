import { createHash } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";
import { Eta } from "eta";
import type { FastifyReply } from "fastify";
import { transform } from "sucrase";
import { WORDING } from "../../application/wording";
import { helpLinks } from "./help-links";

/** The pages speak Portuguese to everyone. */
export const words = WORDING["pt-BR"];

const LIST = new Intl.ListFormat("pt-BR");
export const allOf = (items: string[]): string => LIST.format(items);

const FOLDER = fileURLToPath(new URL("templates", import.meta.url));
const read = (file: string): string => readFileSync(join(FOLDER, file), "utf8");

function asset(type: string, extension: string, text: string): { path: string; type: string; text: string } {
    const hash = createHash("sha256").update(text).digest("hex").slice(0, 10);
    return { path: `/pages/${hash}.${extension}`, type, text };
}

/** Files of their own, so that a browser keeps them and each page has only its words to compress. */
export const ASSETS = {
    style: asset("text/css", "css", ["icons.css", "theme.css", "ticket.css", "controls.css"].map(read).join("")),
    boatStyle: asset("text/css", "css", read("boat-pages.css")),
    script: asset(
        "text/javascript",
        "js",
        transform(read("enhance.ts"), { transforms: ["typescript"], disableESTransforms: true }).code
    ),
    emblem: asset("image/svg+xml", "svg", read("emblem.svg")),
};

const eta = new Eta({ rmWhitespace: true, functionHeader: "const { t } = it;" });
for (const file of readdirSync(FOLDER).filter((name) => name.endsWith(".eta"))) {
    eta.loadTemplate(`@${file.replace(".eta", "")}`, read(file));
}

export function sendPage(reply: FastifyReply, template: string, view: object): FastifyReply {
    const html = eta.render(`@${template}`, { t: words.t, assets: ASSETS, help: helpLinks(reply), ...view });
    return reply.type("text/html; charset=utf-8").send(html);
}
