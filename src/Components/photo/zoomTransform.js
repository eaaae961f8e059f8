// A transform is {x, y, scale}: the offset of the image's centre from the viewport's centre, and
// its scale relative to the size that fits the viewport. These functions run on the UI thread.
export const FITTED_TRANSFORM = { x: 0, y: 0, scale: 1 };
export const MAX_SCALE = 6;

const clampOffset = (offset, imageLength, viewportLength) => {
    "worklet";
    const maxOffset = (imageLength - viewportLength) / 2;
    return maxOffset > 0 ? Math.min(maxOffset, Math.max(-maxOffset, offset)) : 0;
};

/** Centres the image on an axis where it fits, and otherwise leaves no gap at either edge. */
export const clampTransform = ({ x, y, scale }, imageSize, viewportSize) => {
    "worklet";
    const fitRatio = Math.min(
        viewportSize.width / imageSize.width,
        viewportSize.height / imageSize.height,
    );
    return {
        x: clampOffset(x, imageSize.width * fitRatio * scale, viewportSize.width),
        y: clampOffset(y, imageSize.height * fitRatio * scale, viewportSize.height),
        scale,
    };
};

/** Multiplies the scale by `scaleChange` about `focalPoint`, given in viewport coordinates. */
export const scaleTransform = (transform, scaleChange, focalPoint, viewportSize) => {
    "worklet";
    const scale = Math.min(MAX_SCALE, Math.max(1, transform.scale * scaleChange));
    const ratio = scale / transform.scale;
    const focalX = focalPoint.x - viewportSize.width / 2;
    const focalY = focalPoint.y - viewportSize.height / 2;
    return {
        x: focalX + (transform.x - focalX) * ratio,
        y: focalY + (transform.y - focalY) * ratio,
        scale,
    };
};
