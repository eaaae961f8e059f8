const { createTransformer } = require("babel-jest");

// Imports load on first use, as they do in a Metro bundle, so unused modules are never transformed.
module.exports = createTransformer({
    presets: [["module:@react-native/babel-preset", { lazyImportExportTransform: () => true }]],
});
