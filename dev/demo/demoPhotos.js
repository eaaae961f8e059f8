import { createCanvas, Path2D } from "@napi-rs/canvas";
import { writePhotoFiles } from "../../server/media/photoFiles.js";
import { drawSelfieScene } from "../device/camera/drawSelfieScene.js";
import { drawShelfScene } from "../device/camera/drawShelfScene.js";
import { SCENE_HEIGHT, SCENE_WIDTH } from "../device/camera/shapes.js";
import { createList } from "./generateTerritory.js";

const SCENE_COUNT = 6;

// The scenes are written for a browser, where Path2D is a global.
globalThis.Path2D = Path2D;

/** Writes a few photos that all generated records share; returns their content hashes. */
export const writeDemoPhotos = async (mediaStore, orgId) => {
    const writeScenes = drawScene =>
        Promise.all(
            createList(SCENE_COUNT, async sceneIndex => {
                const canvas = createCanvas(SCENE_WIDTH, SCENE_HEIGHT);
                drawScene(canvas.getContext("2d"), sceneIndex);
                return writePhotoFiles(mediaStore, { orgId, bytes: await canvas.encode("jpeg") });
            }),
        );
    return {
        selfies: await writeScenes(drawSelfieScene),
        shelves: await writeScenes(drawShelfScene),
    };
};
