// A camera is {x, y, zoom}: the world point at the centre of the viewport and a fractional zoom.
// Functions marked "worklet" also run on the UI thread during a gesture.
import { describeInteger } from "../../../../rules/numbers.js";
import {
    getWorldWidthMeters,
    projectPosition,
    unprojectPoint,
} from "../../../../rules/mapTiles.js";

export const MIN_ZOOM = -1;
export const MAX_ZOOM = 18;
export const STREET_ZOOM = 16;
export const REGION_ZOOM = 8;
/** Bundled coasts are accurate to a few kilometres, so closer in they could put a shop at sea. */
export const MAX_BUNDLED_SHAPE_ZOOM = 10;
/** The map is drawn this far past each edge of the viewport, so a drag reveals no gap. */
export const OVERSCAN = 120;

const TILE_SIZE = 512;
const WORLD_CAMERA = { x: 0.53, y: 0.46, zoom: 0 };
// Keeps fitted markers clear of the controls, the caption and the scale bar.
const FIT_PADDING = { left: 26, right: 62, top: 46, bottom: 42 };
const MAX_SCALE_BAR_WIDTH = 90;

export const getWorldSize = zoom => {
    "worklet";
    return TILE_SIZE * 2 ** zoom;
};

export const panCamera = (camera, changeX, changeY) => {
    "worklet";
    const worldSize = getWorldSize(camera.zoom);
    const y = Math.min(1, Math.max(0, camera.y - changeY / worldSize));
    return { x: camera.x - changeX / worldSize, y, zoom: camera.zoom };
};

/** Zooms about a focus given as an offset from the centre of the viewport. */
export const zoomCamera = (camera, zoomChange, focusX = 0, focusY = 0) => {
    "worklet";
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + zoomChange));
    const shift = 1 / getWorldSize(camera.zoom) - 1 / getWorldSize(zoom);
    return { x: camera.x + focusX * shift, y: camera.y + focusY * shift, zoom };
};

/** Returns where `position` appears in the viewport, on the copy of the world nearest the camera. */
export const toScreenPoint = (position, { camera, size }) => {
    const point = projectPosition(position);
    const offsetX = point.x - camera.x;
    const worldSize = getWorldSize(camera.zoom);
    return {
        x: size.width / 2 + (offsetX - Math.round(offsetX)) * worldSize,
        y: size.height / 2 + (point.y - camera.y) * worldSize,
    };
};

export const toPosition = (screenPoint, { camera, size }) =>
    unprojectPoint(
        panCamera(camera, size.width / 2 - screenPoint.x, size.height / 2 - screenPoint.y),
    );

export const isInViewport = ({ x, y }, size, margin = 0) =>
    x >= -margin && y >= -margin && x <= size.width + margin && y <= size.height + margin;

/** Returns the box of world points that is drawn, overscan included. */
export const getDrawnBox = ({ camera, size }) => {
    const halfWidth = (size.width / 2 + OVERSCAN) / getWorldSize(camera.zoom);
    const halfHeight = (size.height / 2 + OVERSCAN) / getWorldSize(camera.zoom);
    return {
        left: camera.x - halfWidth,
        right: camera.x + halfWidth,
        top: camera.y - halfHeight,
        bottom: camera.y + halfHeight,
    };
};

/** The narrowest range leaves out the widest gap, which need not be at the antimeridian. */
const getHorizontalRange = points => {
    const values = points.map(point => point.x).sort((first, second) => first - second);
    let range = { left: values[0], right: values[values.length - 1] };
    for (let index = 1; index < values.length; index += 1) {
        if (values[index - 1] + 1 - values[index] < range.right - range.left) {
            range = { left: values[index], right: values[index - 1] + 1 };
        }
    }
    return range;
};

/** `pointZoom` applies when all `positions` coincide, so that there is no extent to fit. */
export const fitCamera = (positions, size, pointZoom) => {
    if (positions.length === 0) {
        return WORLD_CAMERA;
    }
    const points = positions.map(projectPosition);
    const { left, right } = getHorizontalRange(points);
    const top = points.reduce((value, point) => Math.min(value, point.y), 1);
    const bottom = points.reduce((value, point) => Math.max(value, point.y), 0);
    const center = { x: (left + right) / 2, y: (top + bottom) / 2 };
    if (left === right && top === bottom) {
        return { ...center, zoom: pointZoom };
    }
    const width = Math.max(1, size.width - FIT_PADDING.left - FIT_PADDING.right);
    const height = Math.max(1, size.height - FIT_PADDING.top - FIT_PADDING.bottom);
    const worldSize = Math.min(width / (right - left), height / (bottom - top));
    const zoom = Math.min(STREET_ZOOM, Math.log2(worldSize / TILE_SIZE));
    return panCamera(
        { ...center, zoom },
        (FIT_PADDING.left - FIT_PADDING.right) / 2,
        (FIT_PADDING.top - FIT_PADDING.bottom) / 2,
    );
};

/** Returns the longest round distance that fits the scale bar, as `{text, width}`. */
export const getScaleBar = camera => {
    const metersPerPoint =
        getWorldWidthMeters(unprojectPoint(camera).lat) / getWorldSize(camera.zoom);
    const maxMeters = metersPerPoint * MAX_SCALE_BAR_WIDTH;
    const magnitude = 10 ** Math.floor(Math.log10(maxMeters));
    const meters = magnitude * ([5, 2].find(factor => factor * magnitude <= maxMeters) ?? 1);
    const text = meters < 1000 ? `${meters} m` : `${describeInteger(meters / 1000)} km`;
    return { text, width: meters / metersPerPoint };
};
