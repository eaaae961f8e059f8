// Draws the app icon and the launch logo for both phone projects.
import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";
import sharp from "sharp";
import { buildIconSvg, buildSvg, MARK } from "../src/Config/logo.js";

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, "..");
const ANDROID_RESOURCES = "android/app/src/main/res";
const IOS_ASSETS = "ios/Shelftrail/Images.xcassets";
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

const LEGACY_ICON_DP = 48;
const ADAPTIVE_ICON_DP = 108;
const LAUNCH_LOGO_POINTS = 128;
const APP_STORE_ICON_PIXELS = 1024;
// Launchers crop an adaptive icon to its central 66 dp.
const ADAPTIVE_ICON_PADDING = 20;

const renderPng = (svg, sizePixels) => sharp(Buffer.from(svg)).resize(sizePixels).png();

const writeOutput = async (relativePath, content) => {
    const outputPath = path.join(PROJECT_DIRECTORY, relativePath);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, content);
    console.log(relativePath);
};

const roundedIcon = buildIconSvg(15);
await writeOutput("assets/images/icon.svg", roundedIcon);

for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
    await writeOutput(
        `${directory}/ic_launcher.png`,
        renderPng(roundedIcon, LEGACY_ICON_DP * scale),
    );
    await writeOutput(
        `${directory}/ic_launcher_foreground.png`,
        renderPng(buildSvg(MARK, ADAPTIVE_ICON_PADDING), ADAPTIVE_ICON_DP * scale),
    );
}

// The App Store rejects an icon that has an alpha channel.
await writeOutput(
    `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`,
    renderPng(buildIconSvg(0), APP_STORE_ICON_PIXELS).removeAlpha(),
);
for (const scale of IOS_SCALES) {
    await writeOutput(
        `${IOS_ASSETS}/LaunchLogo.imageset/LaunchLogo@${scale}x.png`,
        renderPng(buildSvg(MARK), LAUNCH_LOGO_POINTS * scale),
    );
}
