export const getPointDistance = (first, second) =>
    Math.sqrt((first.x - second.x) ** 2 + (first.y - second.y) ** 2);

const interpolatePoint = (start, end, fraction) => ({
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
});

const getSegmentDistance = (point, start, end) => {
    const deltaX = end.x - start.x;
    const deltaY = end.y - start.y;
    const squaredLength = deltaX ** 2 + deltaY ** 2;
    const dotProduct = (point.x - start.x) * deltaX + (point.y - start.y) * deltaY;
    const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
    return getPointDistance(point, interpolatePoint(start, end, fraction));
};

export const getLineDistance = (point, line) => {
    let distance = Infinity;
    for (let index = 1; index < line.length; index += 1) {
        distance = Math.min(distance, getSegmentDistance(point, line[index - 1], line[index]));
    }
    return distance;
};

/** Splits `line` into [start, end] chords that stay within `tolerance` of it (Douglas-Peucker). */
export const splitIntoChords = (line, tolerance) => {
    const chord = [line[0], line.at(-1)];
    const distances = line.map(point => getSegmentDistance(point, ...chord));
    const maxDistance = distances.reduce((first, second) => Math.max(first, second));
    if (maxDistance <= tolerance) {
        return [chord];
    }
    const splitIndex = distances.indexOf(maxDistance);
    return [
        ...splitIntoChords(line.slice(0, splitIndex + 1), tolerance),
        ...splitIntoChords(line.slice(splitIndex), tolerance),
    ];
};

const getPathSpan = points =>
    points.reduce((span, point) => Math.max(span, getPointDistance(points[0], point)), 0);

/**
 * Encodes lines or rings of integer points as relative SVG path data. Points closer than
 * `minStep` to the previous one are dropped, and so are shapes smaller than `minSpan`.
 */
export const encodePathData = (shapes, { minStep, minSpan = 1 }) =>
    shapes
        .filter(points => getPathSpan(points) >= minSpan)
        .map(([firstPoint, ...otherPoints]) => {
            const steps = [];
            let previousPoint = firstPoint;
            for (const point of otherPoints) {
                const isLast = point === otherPoints.at(-1);
                if (isLast || getPointDistance(previousPoint, point) >= minStep) {
                    steps.push(point.x - previousPoint.x, point.y - previousPoint.y);
                    previousPoint = point;
                }
            }
            return `M${firstPoint.x} ${firstPoint.y}l${steps.join(" ")}`.replaceAll(" -", "-");
        })
        .join("");
