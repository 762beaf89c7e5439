// Lighter twins of the fonts and texts, which Metro takes in place of the originals when it builds for the web.
import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
import { join, resolve } from "node:path";
import subsetFont from "subset-font";
import { catalogues, isServerSection } from "../libs/translations/src";
import { filesUnder, NOT_SOURCE } from "./source-files";

const PACKAGES = "apps/mobile/node_modules";
const ICON_SET = `${PACKAGES}/@expo/vector-icons/build/vendor/react-native-vector-icons`;
const LETTERING = "BarlowSemiCondensed_600SemiBold.ttf";
const OUTPUT = resolve("apps/mobile/dist/twins");

const write = (name: string, content: string | Buffer): void => writeFileSync(join(OUTPUT, name), content);

/** All 7,000 icons weigh 1.3 MB. This keeps those that the app's source spells out in quotes. */
async function writeIconsInUse(): Promise<void> {
    const source = filesUnder("apps/mobile/src", NOT_SOURCE).map((file) => readFileSync(file, "utf8"));
    const quoted = new Set(source.join("\n").match(/(?<=")[a-z0-9-]+(?=")/g));
    const all: Record<string, number> = JSON.parse(
        readFileSync(join(ICON_SET, "glyphmaps/MaterialCommunityIcons.json"), "utf8")
    );
    const used = Object.fromEntries(Object.entries(all).filter(([name]) => quoted.has(name)));
    const font = readFileSync(join(ICON_SET, "Fonts/MaterialCommunityIcons.ttf"));
    write("MaterialCommunityIcons.json", JSON.stringify(used));
    write("MaterialCommunityIcons.ttf", await subsetFont(font, String.fromCodePoint(...Object.values(used))));
}

/** Latin-1 and common punctuation. Any other letter comes from the system's face. */
async function writeLatinLettering(): Promise<void> {
    const latin = String.fromCodePoint(...Array.from({ length: 0xe0 }, (_, index) => 0x20 + index));
    const font = readFileSync(`${PACKAGES}/@expo-google-fonts/barlow-semi-condensed/600SemiBold/${LETTERING}`);
    const options = { targetFormat: "sfnt" as const, keepFeatures: ["kern", "tnum"], noHinting: true };
    write(LETTERING, await subsetFont(font, `${latin}–—‘’“”…−`, options));
}

function writeAppTexts(): void {
    for (const [language, { translation }] of Object.entries(catalogues)) {
        const sections = Object.entries(translation).filter(([name]) => !isServerSection(name));
        write(`${language}.json`, JSON.stringify(Object.fromEntries(sections)));
    }
}

/** Answers their folder. */
export async function writeWebTwins(): Promise<string> {
    mkdirSync(OUTPUT, { recursive: true });
    writeAppTexts();
    await Promise.all([writeIconsInUse(), writeLatinLettering()]);
    return OUTPUT;
}
