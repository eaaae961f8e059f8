// Usage: node test/screens/run.js [--test-name-pattern=PATTERN] [file...]
import { spawn } from "node:child_process";
import { once } from "node:events";
import { readdirSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import { getBuildDirectory } from "../support/browserBuild.js";
import { findChromium } from "../support/browserExecutable.js";

const MAX_CONCURRENCY = 6;

const listTestFiles = () =>
    readdirSync(import.meta.dirname)
        .filter(fileName => fileName.endsWith(".test.js"))
        .map(fileName => path.join(import.meta.dirname, fileName));

const commandArguments = process.argv.slice(2);
const runnerOptions = commandArguments.filter(argument => argument.startsWith("--"));
const namedFiles = commandArguments.filter(argument => !argument.startsWith("--"));

const environment = {
    ...process.env,
    CHROMIUM_PATH: findChromium(),
    APP_BUILD_DIR: await getBuildDirectory(),
};
const runner = spawn(
    process.execPath,
    [
        "--test",
        "--test-reporter=spec",
        `--test-concurrency=${Math.min(availableParallelism(), MAX_CONCURRENCY)}`,
        ...runnerOptions,
        ...(namedFiles.length > 0 ? namedFiles : listTestFiles()),
    ],
    { env: environment, stdio: "inherit" },
);
for (const signal of ["SIGINT", "SIGTERM"]) {
    process.on(signal, () => runner.kill(signal));
}
const [exitCode] = await once(runner, "exit");
process.exitCode = exitCode ?? 1;
