import { files } from "../files.js";
import { renderJpeg } from "../renderJpeg.js";
import { getSettings } from "../settings.js";
import { drawSelfieScene } from "./drawSelfieScene.js";
import { drawShelfScene } from "./drawShelfScene.js";
import { SCENE_WIDTH } from "./shapes.js";

// Larger than the stored size, so that every photo goes through the resizer.
const CAPTURE_FORMAT = { width: 1440, height: 1920, quality: 0.9 };
const SCENES = { front: drawSelfieScene, back: drawShelfScene };

let captureCount = 0;

export const drawScene = (context, facing) => {
    const scale = context.canvas.width / SCENE_WIDTH;
    context.setTransform(scale, 0, 0, scale, 0, 0);
    SCENES[facing](context, captureCount);
};

/** Writes the current scene to a temporary JPEG file and returns its path. */
export const captureScene = async facing => {
    const jpeg = await renderJpeg(CAPTURE_FORMAT, context => drawScene(context, facing));
    captureCount += 1;
    const path = `/cache/${crypto.randomUUID()}.jpg`;
    const byteCount = getSettings().isPhotoDamaged ? jpeg.byteLength / 2 : jpeg.byteLength;
    await files.writeFile(path, jpeg.slice(0, byteCount));
    return path;
};
