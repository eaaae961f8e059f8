import { getWorldSize, isInViewport, toScreenPoint } from "./camera.js";
import { getScreenDistance } from "./markerLayout.js";

const MIN_ARROWED_LEG_LENGTH = 56;
const ARROW_SIZE = 6;

export const toPathData = points =>
    points.map(({ x, y }, index) => `${index ? "L" : "M"}${x.toFixed(1)} ${y.toFixed(1)}`).join("");

const createArrow = (start, end) => {
    const scale = ARROW_SIZE / getScreenDistance(start, end);
    const forward = { x: (end.x - start.x) * scale, y: (end.y - start.y) * scale };
    const middle = { x: (start.x + end.x) / 2, y: (start.y + end.y) / 2 };
    const corners = [
        { x: middle.x + forward.x, y: middle.y + forward.y },
        { x: middle.x - forward.x - forward.y, y: middle.y - forward.y + forward.x },
        { x: middle.x - forward.x + forward.y, y: middle.y - forward.y - forward.x },
    ];
    return `${toPathData(corners)}Z`;
};

/** Each leg takes the shorter way around the world. */
export const getRoutePoints = (positions, view) => {
    const worldSize = getWorldSize(view.camera.zoom);
    let previousX = null;
    return positions.map(position => {
        const { x, y } = toScreenPoint(position, view);
        previousX = x + worldSize * Math.round(((previousX ?? x) - x) / worldSize);
        return { x: previousX, y };
    });
};

/** Returns path data with an arrowhead in the middle of each visible leg that has room for one. */
export const getArrowPathData = (points, size) =>
    points
        .slice(1)
        .map((end, index) => [points[index], end])
        .filter(leg => leg.some(point => isInViewport(point, size)))
        .filter(leg => getScreenDistance(...leg) >= MIN_ARROWED_LEG_LENGTH)
        .map(leg => createArrow(...leg))
        .join("");
