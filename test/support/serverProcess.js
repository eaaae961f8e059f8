import { execFile, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

const getScriptPath = name => fileURLToPath(new URL(`../../server/${name}`, import.meta.url));

/** Runs server/`name` to completion with only the given `environment`. */
export const runServerScript = (name, { args = [], environment }) =>
    new Promise(resolve => {
        const child = execFile(
            process.execPath,
            [getScriptPath(name), ...args],
            { env: { PORT: "0", ...environment } },
            (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
        );
    });

/** Starts server/main.js on a loopback port. `stop(signal)` resolves with the exit code. */
export const startServerProcess = async environment => {
    const child = spawn(process.execPath, [getScriptPath("main.js")], {
        env: { HOST: "127.0.0.1", PORT: "0", ...environment },
        stdio: ["ignore", "pipe", "inherit"],
    });
    const exitCode = once(child, "close").then(([code]) => code);
    const logLines = [];

    const url = await new Promise((resolve, reject) => {
        createInterface({ input: child.stdout }).on("line", line => {
            const entry = JSON.parse(line);
            logLines.push(entry);
            if (entry.msg === "listening") {
                resolve(entry.url);
            }
        });
        exitCode.then(code => reject(new Error(`The server exited with code ${code}.`)));
    });

    const stop = (signal = "SIGTERM") => {
        child.kill(signal);
        return exitCode;
    };
    return { url, pid: child.pid, logLines, stop };
};
