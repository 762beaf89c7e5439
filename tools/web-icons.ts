import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import subsetFont from "subset-font";
import { filesUnder, NOT_SOURCE } from "./source-files";

const ICON_SET = "apps/mobile/node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons";
const OUTPUT = resolve("apps/mobile/dist/icons");

/**
 * All 7,000 icons weigh 1.3 MB. This writes the font and name list of those that the app's source spells out in quotes,
 * and answers their folder, from which Metro takes them in place of the originals.
 */
export async function writeIconsInUse(): Promise<string> {
    const source = filesUnder("apps/mobile/src", NOT_SOURCE).map((file) => readFileSync(file, "utf8"));
    const quoted = new Set(source.join("\n").match(/(?<=")[a-z0-9-]+(?=")/g));
    const all: Record<string, number> = JSON.parse(
        readFileSync(join(ICON_SET, "glyphmaps/MaterialCommunityIcons.json"), "utf8")
    );
    const used = Object.fromEntries(Object.entries(all).filter(([name]) => quoted.has(name)));
    const font = readFileSync(join(ICON_SET, "Fonts/MaterialCommunityIcons.ttf"));

    mkdirSync(OUTPUT, { recursive: true });
    writeFileSync(join(OUTPUT, "MaterialCommunityIcons.json"), JSON.stringify(used));
    writeFileSync(
        join(OUTPUT, "MaterialCommunityIcons.ttf"),
        await subsetFont(font, String.fromCodePoint(...Object.values(used)))
    );
    return OUTPUT;
}
