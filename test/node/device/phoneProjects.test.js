import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { APP_LINK_PREFIX, JOIN_LINK_PATH } from "../../../rules/joinLink.js";
import { fonts } from "../../../src/Config/theme.js";

const resolvePath = relativePath => path.resolve(import.meta.dirname, "../../..", relativePath);
const readText = relativePath => readFileSync(resolvePath(relativePath), "utf8");
const listMatches = (text, pattern) => [...text.matchAll(pattern)].map(match => match[1]);

const androidManifest = readText("android/app/src/main/AndroidManifest.xml");
const infoPlist = readText("ios/Shelftrail/Info.plist");
const xcodeProject = readText("ios/Shelftrail.xcodeproj/project.pbxproj");

test("Android requests only the permissions that the app uses, libraries included", () => {
    const libraryManifests = Object.keys(JSON.parse(readText("package.json")).dependencies)
        .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
        .filter(manifestPath => existsSync(resolvePath(manifestPath)))
        .map(readText);
    const declaredNames = listMatches(
        [androidManifest, ...libraryManifests].join(),
        /android\.permission\.(\w+)/g,
    );
    const removedNames = listMatches(androidManifest, /permission\.(\w+)" tools:node="remove"/g);

    assert.deepEqual(
        new Set(declaredNames.filter(name => !removedNames.includes(name))),
        new Set([
            "ACCESS_COARSE_LOCATION",
            "ACCESS_FINE_LOCATION",
            "ACCESS_NETWORK_STATE",
            "CAMERA",
            "INTERNET",
        ]),
    );
});

test("iOS requests only the camera and foreground location", () => {
    assert.deepEqual(listMatches(infoPlist, /NS(\w+)UsageDescription/g), [
        "Camera",
        "LocationWhenInUse",
    ]);
});

test("both projects register the join link", () => {
    const scheme = APP_LINK_PREFIX.replace("://", "");
    assert.ok(
        androidManifest.includes(`android:scheme="${scheme}" android:host="${JOIN_LINK_PATH}"`),
    );
    assert.ok(infoPlist.includes(`<string>${scheme}</string>`));
});

for (const family of Object.values(fonts)) {
    test(`both projects bundle the font ${family}`, () => {
        assert.ok(existsSync(resolvePath(`android/app/src/main/assets/fonts/${family}.ttf`)));
        assert.ok(infoPlist.includes(`<string>${family}.ttf</string>`));
        assert.ok(xcodeProject.includes(`${family}.ttf in Resources`));
    });
}
