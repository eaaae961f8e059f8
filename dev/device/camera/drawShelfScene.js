import { fillEllipse, fillLabel, fillPath, fillRectangle, SCENE_WIDTH } from "./shapes.js";

const SHELF_COUNT = 5;
const SHELF_HEIGHT = 160;
const RAIL_HEIGHT = 22;
const FACING_GAP = 3;
const SHADE = "rgba(0, 0, 0, 0.16)";
const HIGHLIGHT = "rgba(255, 255, 255, 0.3)";
const LABEL = "#FFF8E7";

// Each pack is drawn with its bottom left corner at the origin.
const drawBox = (context, { name, color, width, height }) => {
    fillRectangle(context, color, [0, -height, width, height], 2);
    fillRectangle(context, SHADE, [width - 6, -height, 6, height]);
    fillEllipse(context, LABEL, [width / 2 - 3, -height * 0.36, width * 0.3, width * 0.24]);
    fillEllipse(context, "#E0A44A", [width / 2 - 3, -height * 0.36, width * 0.19, width * 0.14]);
    fillLabel(context, LABEL, name, [width / 2 - 3, -height * 0.78, 14, width - 12]);
};

const drawBottle = (context, { name, color, width, height }) => {
    fillRectangle(context, color, [width / 2 - 6, -height + 8, 12, 24]);
    fillRectangle(context, "#ECEFF1", [width / 2 - 7, -height, 14, 10], 2);
    fillRectangle(context, color, [0, -height + 24, width, height - 24], [18, 18, 6, 6]);
    fillRectangle(context, HIGHLIGHT, [5, -height + 36, 4, height - 44], 2);
    fillRectangle(context, LABEL, [0, -height * 0.52, width, 30]);
    fillLabel(context, color, name, [width / 2, -height * 0.52 + 16, 11, width - 4]);
};

const drawPouch = (context, { name, color, width, height }) => {
    const outline = `M0 0Q6 ${-height / 2} 0 ${-height}H${width}Q${width - 6} ${-height / 2} ${width} 0Z`;
    fillPath(context, color, outline);
    fillRectangle(context, SHADE, [0, -height, width, 7]);
    fillEllipse(context, LABEL, [width / 2, -height * 0.62, width * 0.38, 15]);
    fillEllipse(context, HIGHLIGHT, [width / 2, -height * 0.24, width * 0.26, 12]);
    fillLabel(context, color, name, [width / 2, -height * 0.61, 12, width * 0.66]);
};

const PRODUCTS = [
    { name: "Tea", color: "#2E7D32", width: 58, height: 84, price: 120, drawPack: drawBox },
    { name: "Mango", color: "#EF8A00", width: 38, height: 120, price: 45, drawPack: drawBottle },
    { name: "Chips", color: "#C62828", width: 68, height: 102, price: 25, drawPack: drawPouch },
    { name: "Milk", color: "#1565C0", width: 52, height: 112, price: 95, drawPack: drawBox },
    { name: "Cola", color: "#4E2A1E", width: 38, height: 124, price: 40, drawPack: drawBottle },
    { name: "Noodles", color: "#D9A000", width: 70, height: 88, price: 30, drawPack: drawPouch },
    { name: "Biscuits", color: "#6A3B9A", width: 72, height: 96, price: 55, drawPack: drawBox },
    { name: "Lime", color: "#5C9E31", width: 38, height: 116, price: 35, drawPack: drawBottle },
    { name: "Rice", color: "#00838F", width: 74, height: 116, price: 160, drawPack: drawPouch },
    { name: "Oats", color: "#BF4B1F", width: 66, height: 118, price: 210, drawPack: drawBox },
    { name: "Water", color: "#3D9BD1", width: 38, height: 122, price: 20, drawPack: drawBottle },
];

/** Draws `facingCount` packs and their price tag, and returns the width used. */
const drawFacings = (context, product, { left, baseline, facingCount }) => {
    const facingWidth = product.width + FACING_GAP;
    for (let facingIndex = 0; facingIndex < facingCount; facingIndex += 1) {
        context.save();
        context.translate(left + facingIndex * facingWidth, baseline);
        product.drawPack(context, product);
        context.restore();
    }
    fillRectangle(context, "#FFE45C", [left + 8, baseline + 4, 46, 15], 2);
    fillLabel(context, "#212121", `${product.price}.00`, [left + 31, baseline + 12, 10, 42]);
    return facingCount * facingWidth;
};

const drawShelf = (context, { top, firstProductIndex }) => {
    const baseline = top + SHELF_HEIGHT - RAIL_HEIGHT;
    const backPanel = context.createLinearGradient(0, top, 0, baseline);
    backPanel.addColorStop(0, "#4A453F");
    backPanel.addColorStop(1, "#B5ADA1");
    fillRectangle(context, backPanel, [0, top, SCENE_WIDTH, SHELF_HEIGHT]);
    fillRectangle(context, "#E6E3DD", [0, baseline, SCENE_WIDTH, RAIL_HEIGHT]);

    let left = -14;
    for (let productIndex = firstProductIndex; left < SCENE_WIDTH; productIndex += 1) {
        const product = PRODUCTS[productIndex % PRODUCTS.length];
        const facingCount = 2 + (productIndex % 3);
        const gapWidth = productIndex % 7 === 0 ? 52 : 8;
        left += drawFacings(context, product, { left, baseline, facingCount }) + gapWidth;
    }
};

/** Each `sceneIndex` gives a different arrangement of products. */
export const drawShelfScene = (context, sceneIndex) => {
    for (let shelfIndex = 0; shelfIndex < SHELF_COUNT; shelfIndex += 1) {
        drawShelf(context, {
            top: shelfIndex * SHELF_HEIGHT,
            firstProductIndex: sceneIndex * 5 + shelfIndex * 4,
        });
    }
};
