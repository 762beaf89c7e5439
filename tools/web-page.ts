import { readFileSync, writeFileSync } from "node:fs";
import { join, relative } from "node:path";
import { drawEmblem } from "./app-art/emblem";
import { filesUnder } from "./source-files";

/** Finishes the page that Expo wrote in `folder`. */
export function finishWebPage(folder: string): void {
    const path = join(folder, "index.html");
    const fonts = filesUnder(folder)
        .filter((file) => file.endsWith(".ttf"))
        .map((file) => `<link rel="preload" as="font" crossorigin href="/app/${relative(folder, file)}">`);
    const page = readFileSync(path, "utf8")
        // The first screen needs none of what the later parts share: the app loads it with the first of them.
        .replace(/<script src="([^"]*__common[^"]*)" defer><\/script>/, '<meta name="shared-code" content="$1">')
        .replace("<!-- emblem -->", drawEmblem(1.2, "none"))
        .replace("</head>", `${fonts.join("")}</head>`);
    writeFileSync(path, page);
}
