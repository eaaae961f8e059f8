const HARDWARE_LIBRARIES = [
    "@bam.tech/react-native-image-resizer",
    "@dr.pogodin/react-native-fs",
    "@react-native-async-storage/async-storage",
    "@react-native-community/datetimepicker",
    "@react-native-community/netinfo",
    "@react-native-documents/picker",
    "react-native-geolocation-service",
    "react-native-keychain",
    "react-native-share",
    "react-native-vision-camera",
].map(name => ({ name, message: "Only src/Device imports hardware libraries; call useDevice()." }));

const REACT_LIBRARIES = ["react", "react-native"].map(name => ({
    name,
    message: "This directory is plain JavaScript that also runs in Node.",
}));

const HERMES_MESSAGE = "Hermes does not implement this.";
const UNSUPPORTED_IN_HERMES = [
    { property: "toSorted" },
    { property: "toReversed" },
    { property: "toSpliced" },
    { object: "Object", property: "groupBy" },
    { object: "Map", property: "groupBy" },
    { object: "Array", property: "fromAsync" },
    { object: "AbortSignal", property: "timeout" },
    { object: "AbortSignal", property: "any" },
    { object: "Intl", property: "RelativeTimeFormat" },
    { object: "Intl", property: "ListFormat" },
    { object: "Intl", property: "PluralRules" },
    { object: "Intl", property: "DisplayNames" },
    { object: "Intl", property: "Segmenter" },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

// Files under `target` may not import files under `from`.
const IMPORT_ZONES = [
    { target: ["index.js", "src", "rules", "server"], from: ["dev", "test", "bench", "scripts"] },
    { target: "rules", from: ["src", "server"] },
    { target: "server", from: "src" },
    { target: "src", from: "server" },
    { target: "server/queries", from: "server/routes" },
    {
        target: ["src/Api", "src/Components", "src/Config", "src/Device", "src/Sync", "src/stores"],
        from: ["src/Screens", "src/Routes"],
    },
    { target: ["src/Api", "src/Sync", "src/stores"], from: "src/Components" },
    { target: "src/Sync", from: "src/stores" },
];

module.exports = {
    root: true,
    extends: ["eslint:recommended"],
    plugins: ["import"],
    env: { es2022: true },
    parserOptions: { ecmaVersion: "latest", sourceType: "module", ecmaFeatures: { jsx: true } },
    ignorePatterns: [".cache/", "android/", "ios/", "!.eslintrc.cjs"],
    settings: { "import/ignore": ["node_modules"], "import/extensions": [".js", ".jsx"] },
    rules: {
        curly: "error",
        eqeqeq: "error",
        "prefer-const": "error",
        "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
        "import/named": "error",
        "import/default": "error",
        "import/no-duplicates": "error",
        "import/no-extraneous-dependencies": "error",
        "import/no-unresolved": ["error", { ignore: ["^[^.]", "\\?"] }],
        "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
    },
    overrides: [
        {
            files: ["{server,dev,test,bench,scripts}/**", "./*.config.js", "*.cjs"],
            env: { node: true },
        },
        { files: ["{dev,test,bench,scripts}/**"], env: { browser: true } },
        { files: ["test/native/**"], env: { jest: true } },
        {
            files: ["./index.js", "src/**", "*.jsx"],
            extends: ["@react-native"],
            rules: {
                "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
                "react/react-in-jsx-scope": "off",
                "react/no-unstable-nested-components": ["error", { allowAsProps: true }],
            },
        },
        {
            files: ["{src,rules}/**"],
            rules: {
                "no-restricted-imports": ["error", ...HARDWARE_LIBRARIES],
                "no-restricted-properties": ["error", ...UNSUPPORTED_IN_HERMES],
                "no-restricted-globals": [
                    "error",
                    ...["structuredClone", "TextDecoder", "document", "window", "localStorage"].map(
                        name => ({ name, message: HERMES_MESSAGE }),
                    ),
                    { name: "__DEV__", message: "Development behaviour belongs in dev/." },
                ],
                "no-restricted-syntax": [
                    "error",
                    {
                        selector: "Property[key.name='timeZone']",
                        message: "Intl with a timeZone option can throw in Hermes.",
                    },
                ],
            },
        },
        {
            files: ["src/**/*.jsx"],
            rules: { "react-native/no-color-literals": "error" },
        },
        { files: ["src/Device/**"], rules: { "no-restricted-imports": "off" } },
        {
            files: ["src/Sync/**", "rules/**"],
            rules: {
                "no-restricted-imports": ["error", ...HARDWARE_LIBRARIES, ...REACT_LIBRARIES],
            },
        },
        {
            files: ["server/routes/**"],
            rules: {
                "no-restricted-properties": [
                    "error",
                    { property: "prepare", message: "SQL belongs in server/queries." },
                ],
            },
        },
    ],
};
