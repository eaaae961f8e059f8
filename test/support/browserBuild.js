import { rmSync } from "node:fs";
import { mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileURLToPath } from "node:url";

const CONFIG_PATH = fileURLToPath(new URL("../../vite.config.js", import.meta.url));

let buildPromise;

const buildApp = async () => {
    const outputDirectory = await mkdtemp(path.join(tmpdir(), "shelftrail-build-"));
    process.once("exit", () => rmSync(outputDirectory, { recursive: true, force: true }));
    // Imported on demand: a test process that inherits a build does not need Vite.
    const { build } = await import("vite");
    await build({ configFile: CONFIG_PATH, logLevel: "error", build: { outDir: outputDirectory } });
    return outputDirectory;
};

/** Returns APP_BUILD_DIR if set; otherwise makes one production build for this process. */
export const getBuildDirectory = async () => {
    buildPromise ??= process.env.APP_BUILD_DIR ?? buildApp();
    return buildPromise;
};
