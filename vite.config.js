import { fileURLToPath } from "node:url";
import { defineConfig } from "vite";

const resolvePath = relativePath => fileURLToPath(new URL(relativePath, import.meta.url));

// Drawing and navigation libraries ship their browser builds as .web.js files.
const extensions = [".web.js", ".mjs", ".js", ".jsx", ".json"];

export default defineConfig(({ mode }) => ({
    root: resolvePath("dev"),
    cacheDir: resolvePath(".cache/vite"),
    define: { global: "globalThis", __DEV__: mode !== "production" },
    resolve: { alias: { "react-native": "react-native-web" }, extensions },
    optimizeDeps: {
        include: ["react/jsx-runtime", "react/jsx-dev-runtime"],
        rolldownOptions: { resolve: { extensions }, moduleTypes: { ".js": "jsx" } },
    },
    build: {
        reportCompressedSize: false,
        rolldownOptions: {
            input: resolvePath("dev/app/index.html"),
            moduleTypes: { ".js": "jsx" },
            // Unmangled names keep the stack traces of failed screen tests readable.
            output: { minify: { mangle: false } },
        },
    },
}));
