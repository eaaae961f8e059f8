/** Calls `draw` with the 2D context of a new canvas, and returns the JPEG as an ArrayBuffer. */
export const renderJpeg = async ({ width, height, quality }, draw) => {
    const canvas = Object.assign(document.createElement("canvas"), { width, height });
    draw(canvas.getContext("2d"));
    // toBlob() waits for an idle period, which can take seconds while an animation runs.
    const response = await fetch(canvas.toDataURL("image/jpeg", quality));
    return response.arrayBuffer();
};
