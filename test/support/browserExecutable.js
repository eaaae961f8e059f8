import { existsSync } from "node:fs";
import path from "node:path";

const COMMAND_NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];
const MACOS_PATHS = [
    "/Applications/Chromium.app/Contents/MacOS/Chromium",
    "/Applications/Google Chrome.app/Contents/MacOS/Google Chrome",
];
const WINDOWS_ROOT_VARIABLES = ["LOCALAPPDATA", "PROGRAMFILES", "PROGRAMFILES(X86)"];
const WINDOWS_RELATIVE_PATHS = [
    "Chromium/Application/chrome.exe",
    "Google/Chrome/Application/chrome.exe",
    "Microsoft/Edge/Application/msedge.exe",
];

const joinPaths = (directories, relativePaths) =>
    directories
        .filter(Boolean)
        .flatMap(directory =>
            relativePaths.map(relativePath => path.join(directory, relativePath)),
        );

export const findChromium = () => {
    const { CHROMIUM_PATH, PATH = "" } = process.env;
    if (CHROMIUM_PATH && !existsSync(CHROMIUM_PATH)) {
        throw new Error(`CHROMIUM_PATH is ${CHROMIUM_PATH}, which does not exist.`);
    }
    const windowsRoots = WINDOWS_ROOT_VARIABLES.map(name => process.env[name]);
    const candidatePaths = [
        ...joinPaths(PATH.split(path.delimiter), COMMAND_NAMES),
        ...MACOS_PATHS,
        ...joinPaths(windowsRoots, WINDOWS_RELATIVE_PATHS),
    ];
    const executablePath = CHROMIUM_PATH || candidatePaths.find(existsSync);
    if (!executablePath) {
        throw new Error(
            "Chromium was not found. Install Chromium or Chrome, or set CHROMIUM_PATH.",
        );
    }
    return executablePath;
};
