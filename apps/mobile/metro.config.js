const { mkdirSync, readdirSync, readFileSync, writeFileSync } = require("node:fs");
const { dirname, join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const ALL_GLYPHS = "vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
const GLYPHS_IN_USE = join(__dirname, "dist/icon-glyphs.json");

/** The names of 7,000 icons weigh 50 KB compressed. This keeps those that the source spells out in quotes. */
function writeGlyphsInUse() {
    const source = join(__dirname, "src");
    const quoted = new Set(
        readdirSync(source, { recursive: true })
            .filter((file) => /\.tsx?$/.test(file))
            .flatMap((file) => readFileSync(join(source, file), "utf8").match(/(?<=")[a-z0-9-]+(?=")/g) ?? [])
    );
    const glyphs = Object.entries(require(`@expo/vector-icons/build/${ALL_GLYPHS}`));
    mkdirSync(dirname(GLYPHS_IN_USE), { recursive: true });
    writeFileSync(GLYPHS_IN_USE, JSON.stringify(Object.fromEntries(glyphs.filter(([name]) => quoted.has(name)))));
}

writeGlyphsInUse();

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) => {
    if (platform === "web" && !context.dev) {
        if (name.endsWith(ALL_GLYPHS)) return { type: "sourceFile", filePath: GLYPHS_IN_USE };
        // Its compiled form requires the whole of react-native-web; its source imports only what it uses.
        if (name === "@shopify/flash-list") return context.resolveRequest(context, `${name}/src`, platform);
    }
    return context.resolveRequest(context, name, platform);
};

module.exports = config;
