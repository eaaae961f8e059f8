// Checks as much of the phone builds as needs no Android SDK or Xcode.
import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, "..");
const PLATFORMS = ["android", "ios"];
const FORBIDDEN_SOURCE_PATTERN =
    /^(dev|test|bench|scripts|server|node_modules\/(react-native-web|react-dom))\//;
const HERMES_COMPILERS = {
    "darwin-arm64": "osx-bin/hermesc",
    "darwin-x64": "osx-bin/hermesc",
    "linux-x64": "linux64-bin/hermesc",
    "win32-x64": "win64-bin/hermesc.exe",
};

const resolvePackagePath = (...segments) =>
    path.join(PROJECT_DIRECTORY, "node_modules", ...segments);

const readJson = filePath => JSON.parse(readFileSync(filePath, "utf8"));

const describeFileSize = filePath => `${(statSync(filePath).size / 1e6).toFixed(1)} MB`;

const runCommand = (command, commandArguments) =>
    promisify(execFile)(command, commandArguments, { cwd: PROJECT_DIRECTORY });

const runReactNativeCli = cliArguments =>
    runCommand(process.execPath, [resolvePackagePath("react-native/cli.js"), ...cliArguments]);

const hasNativeCode = packageName =>
    existsSync(resolvePackagePath(packageName, "android")) ||
    readdirSync(resolvePackagePath(packageName)).some(fileName => fileName.endsWith(".podspec"));

const checkAutolinking = async () => {
    const { dependencies } = readJson(path.join(PROJECT_DIRECTORY, "package.json"));
    const libraryNames = Object.keys(dependencies).filter(
        name => name !== "react-native" && hasNativeCode(name),
    );
    const config = JSON.parse((await runReactNativeCli(["config"])).stdout);
    for (const platform of PLATFORMS) {
        assert.ok(config.project[platform], `The ${platform} project was not found`);
        const unlinkedNames = libraryNames.filter(
            name => !config.dependencies[name]?.platforms[platform],
        );
        assert.deepEqual(
            unlinkedNames,
            [],
            `Not linked on ${platform}: ${unlinkedNames.join(", ")}`,
        );
        console.log(`${platform}: autolinking finds all ${libraryNames.length} native libraries`);
    }
};

const checkBundle = async (platform, bundlePath) => {
    const sourceMapPath = `${bundlePath}.map`;
    await runReactNativeCli([
        "bundle",
        "--entry-file=index.js",
        "--dev=false",
        // As in a real release build: Hermes does not need minified input.
        "--minify=false",
        `--platform=${platform}`,
        `--bundle-output=${bundlePath}`,
        `--sourcemap-output=${sourceMapPath}`,
    ]);
    const sourcePaths = readJson(sourceMapPath).sources.map(source =>
        path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, "/"),
    );
    assert.ok(
        sourcePaths.includes("src/Device/index.js"),
        `The ${platform} bundle lacks src/Device`,
    );
    const forbiddenPaths = sourcePaths.filter(sourcePath =>
        FORBIDDEN_SOURCE_PATTERN.test(sourcePath),
    );
    assert.deepEqual(
        forbiddenPaths,
        [],
        `The ${platform} bundle contains ${forbiddenPaths.join(", ")}`,
    );
    console.log(
        `${platform}: Metro bundles ${sourcePaths.length} modules, none from dev/ or test/`,
    );
};

const checkBytecode = async (platform, bundlePath) => {
    const host = `${process.platform}-${process.arch}`;
    if (!HERMES_COMPILERS[host]) {
        console.warn(`${platform}: Hermes check SKIPPED, since hermesc has no ${host} build`);
        return;
    }
    const bytecodePath = `${bundlePath}.hbc`;
    const compilerPath = resolvePackagePath("hermes-compiler/hermesc", HERMES_COMPILERS[host]);
    await runCommand(compilerPath, ["-O", "-w", "-emit-binary", "-out", bytecodePath, bundlePath]);
    console.log(`${platform}: Hermes compiles the bundle to ${describeFileSize(bytecodePath)}`);
};

const outputDirectory = mkdtempSync(path.join(tmpdir(), "shelftrail-native-"));
try {
    await checkAutolinking();
    for (const platform of PLATFORMS) {
        const bundlePath = path.join(outputDirectory, `${platform}.js`);
        await checkBundle(platform, bundlePath);
        await checkBytecode(platform, bundlePath);
    }
} catch (error) {
    console.error(error.message);
    process.exitCode = 1;
} finally {
    rmSync(outputDirectory, { recursive: true });
}
