import { drawShelfScene } from "./drawShelfScene.js";
import { fillEllipse, fillPath, fillRectangle, SCENE_HEIGHT, SCENE_WIDTH } from "./shapes.js";

const SKIN = "#C68B5F";
const SKIN_SHADE = "#AE744B";
const HAIR = "#241A16";
const SHIRTS = ["#1F6FB8", "#B8431F", "#2E7D5B", "#7A3FA8", "#B8861F"];
const WHITE = "#FAFAFA";

const drawTorso = (context, shirtColor) => {
    fillPath(context, shirtColor, "M40 800Q50 610 230 565H370Q550 610 560 800Z");
    fillPath(context, SKIN_SHADE, "M248 470H352V570L300 640L248 570Z");
    fillPath(context, WHITE, "M246 545L300 640L252 664L208 574Z M354 545L300 640L348 664L392 574Z");
};

const drawHead = context => {
    fillEllipse(context, SKIN_SHADE, [184, 372, 18, 32]);
    fillEllipse(context, SKIN_SHADE, [416, 372, 18, 32]);
    fillEllipse(context, SKIN, [300, 362, 116, 152]);
    fillPath(
        context,
        HAIR,
        "M180 355Q150 185 295 178Q450 172 420 355Q404 300 378 272Q300 298 222 268Q194 305 180 355Z",
    );
};

const drawFace = context => {
    for (const centerX of [255, 345]) {
        fillRectangle(context, HAIR, [centerX - 24, 326, 48, 8], 4);
        fillEllipse(context, WHITE, [centerX, 360, 18, 10]);
        fillEllipse(context, HAIR, [centerX, 360, 9, 10]);
    }
    fillPath(context, SKIN_SHADE, "M300 366L320 418Q300 430 280 418Z");
    fillPath(context, "#8C4338", "M256 446Q300 456 344 446Q300 500 256 446Z");
    fillPath(context, WHITE, "M266 451Q300 458 334 451Q300 476 266 451Z");
};

export const drawSelfieScene = (context, sceneIndex) => {
    drawShelfScene(context, sceneIndex);
    fillRectangle(context, "rgba(245, 240, 230, 0.6)", [0, 0, SCENE_WIDTH, SCENE_HEIGHT]);
    if (sceneIndex % 2 === 1) {
        fillRectangle(context, HAIR, [150, 170, 300, 440], 140);
    }
    drawTorso(context, SHIRTS[sceneIndex % SHIRTS.length]);
    drawHead(context);
    drawFace(context);
};
