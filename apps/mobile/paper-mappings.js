const paper = require("react-native-paper/lib/mappings.json");

// Paper's own list lacks its themes, and a single name that is not listed bundles the whole library.
const themes = {
    MD3LightTheme: { path: "lib/module/styles/themes/v3/LightTheme", name: "MD3LightTheme" },
    MD3DarkTheme: { path: "lib/module/styles/themes/v3/DarkTheme", name: "MD3DarkTheme" },
};

module.exports = { ...paper, mappings: { ...paper.mappings, ...themes } };
