// Packages that ship Flow, TypeScript, JSX or ES modules.
const TRANSFORMED_PACKAGES = [
    "@?react-native",
    "@react-navigation",
    "@shopify/flash-list",
    "@bam.tech",
    "@dr.pogodin",
    "uuid",
];

const createProject = platform => ({
    displayName: platform,
    preset: "@react-native/jest-preset",
    haste: { defaultPlatform: platform, platforms: [platform, "native"] },
    roots: ["<rootDir>/test/native"],
    resolver: "react-native-reanimated/jest/resolver",
    transform: { "\\.[jt]sx?$": "<rootDir>/test/native/transformer.cjs" },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`],
    setupFiles: ["react-native-gesture-handler/jestSetup", "<rootDir>/test/native/setup.js"],
});

export default {
    projects: ["android", "ios"].map(createProject),
    // With a cold cache, the first render also transforms much of React Native.
    testTimeout: 120_000,
};
