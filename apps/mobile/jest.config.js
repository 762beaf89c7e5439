const UNTRANSPILED = [
    ".pnpm",
    "react-native",
    "@react-native",
    "expo",
    "@expo",
    "@react-navigation",
    "standard-navigation",
    "react-redux",
    "@reduxjs",
    "immer",
    "@shopify/flash-list",
];

module.exports = {
    testTimeout: 60_000,
    projects: ["ios", "android"].map((platform) => ({
        preset: `jest-expo/${platform}`,
        displayName: platform,
        roots: ["<rootDir>/src"],
        fakeTimers: { enableGlobally: true },
        setupFilesAfterEnv: ["<rootDir>/src/testing/setup.ts"],
        // The workspace's libraries get their Babel helpers from this package.
        modulePaths: ["<rootDir>/node_modules"],
        transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join("|")}))`, "/@react-native/babel-preset/"],
    })),
};
