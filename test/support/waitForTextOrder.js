import { waitUntil } from "./waitUntil.js";

/** Waits until `texts` appear from top to bottom. A recycled list's DOM order can differ. */
export const waitForTextOrder = (phone, texts) =>
    waitUntil(async () => {
        const boxes = await Promise.all(texts.map(text => phone.getByText(text).boundingBox()));
        return boxes.every((box, index) => box && (index === 0 || box.y > boxes[index - 1].y));
    });
