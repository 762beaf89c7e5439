const { basename, join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const ICON_FILES = /\/MaterialCommunityIcons\.(json|ttf)$/;

function lighterOnTheWeb(name) {
    // The build script names a folder that holds only the icons in use.
    if (process.env.WEB_ICONS && ICON_FILES.test(name)) return join(process.env.WEB_ICONS, basename(name));
    // Its compiled form requires the whole of react-native-web; its source imports only what it uses.
    return name === "@shopify/flash-list" ? `${name}/src` : name;
}

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = (context, name, platform) =>
    context.resolveRequest(context, platform === "web" && !context.dev ? lighterOnTheWeb(name) : name, platform);

module.exports = config;
