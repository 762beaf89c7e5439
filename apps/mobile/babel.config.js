/** Jest cannot run `import()`. */
function importAsRequire({ template }) {
    return {
        visitor: {
            Import({ parentPath: call }) {
                const [path] = call.node.arguments;
                call.replaceWith(template.expression.ast`Promise.resolve().then(() => require(${path}))`);
            },
        },
    };
}

module.exports = {
    presets: ["babel-preset-expo"],
    env: {
        // Bundles only the Paper components in use.
        production: { plugins: [["react-native-paper/babel", { mappings: require.resolve("./paper-mappings") }]] },
        test: { plugins: [importAsRequire] },
    },
};
