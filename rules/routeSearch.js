// A path is an array of indexes into the symmetric matrix `distances`. Its first and last nodes
// are fixed; the functions here reorder the nodes between them.

const MAX_SEGMENT_LENGTH = 3;
const MAX_PASS_COUNT = 8;
// Smaller gains are floating-point noise, on which two moves could undo each other.
const MIN_GAIN = 1e-6;

const listInnerNodes = distances => distances.map((_, node) => node).slice(1, -1);

const getPathLength = (path, distances) =>
    path.slice(1).reduce((length, node, index) => length + distances[path[index]][node], 0);

const findMinimum = (items, getCost) => {
    const costs = items.map(getCost);
    return items[costs.indexOf(Math.min(...costs))];
};

const buildNearestNeighborPath = distances => {
    const path = [0];
    let remainingNodes = listInnerNodes(distances);
    while (remainingNodes.length > 0) {
        const row = distances[path[path.length - 1]];
        const nearestNode = findMinimum(remainingNodes, node => row[node]);
        path.push(nearestNode);
        remainingNodes = remainingNodes.filter(node => node !== nearestNode);
    }
    return [...path, distances.length - 1];
};

/** Returns the cheapest `{index, cost, isReversed}` at which a segment can enter `path`. */
const findBestInsertion = (path, segment, distances) => {
    const headRow = distances[segment[0]];
    const tailRow = distances[segment[segment.length - 1]];
    let best = { cost: Infinity };
    for (let index = 1; index < path.length; index++) {
        const previous = path[index - 1];
        const next = path[index];
        const forwardLength = headRow[previous] + tailRow[next];
        const reversedLength = tailRow[previous] + headRow[next];
        const isReversed = reversedLength < forwardLength;
        const cost = (isReversed ? reversedLength : forwardLength) - distances[previous][next];
        if (cost < best.cost) {
            best = { index, cost, isReversed };
        }
    }
    return best;
};

const buildInsertionPath = (nodes, distances) => {
    const path = [0, distances.length - 1];
    for (const node of nodes) {
        path.splice(findBestInsertion(path, [node], distances).index, 0, node);
    }
    return path;
};

/** 2-opt: reverses each section of `path` whose reversal shortens it. Returns whether any did. */
const reverseSections = (path, distances) => {
    let hasImproved = false;
    for (let start = 1; start < path.length - 2; start++) {
        const previousRow = distances[path[start - 1]];
        for (let end = start + 1; end < path.length - 1; end++) {
            const nextRow = distances[path[end + 1]];
            const currentLength = previousRow[path[start]] + nextRow[path[end]];
            const reversedLength = previousRow[path[end]] + nextRow[path[start]];
            if (currentLength - reversedLength > MIN_GAIN) {
                path.splice(start, 0, ...path.splice(start, end - start + 1).reverse());
                hasImproved = true;
            }
        }
    }
    return hasImproved;
};

/** Or-opt: moves each short segment of `path` to its cheapest index. Returns whether any moved. */
const relocateSegments = (path, distances) => {
    let hasImproved = false;
    for (let segmentLength = 1; segmentLength <= MAX_SEGMENT_LENGTH; segmentLength++) {
        for (let start = 1; start + segmentLength < path.length; start++) {
            const segment = path.splice(start, segmentLength);
            const currentCost =
                distances[path[start - 1]][segment[0]] +
                distances[segment[segmentLength - 1]][path[start]] -
                distances[path[start - 1]][path[start]];
            const { index, cost, isReversed } = findBestInsertion(path, segment, distances);
            path.splice(index, 0, ...(isReversed ? segment.reverse() : segment));
            hasImproved ||= currentCost - cost > MIN_GAIN;
        }
    }
    return hasImproved;
};

const improvePath = (path, distances) => {
    for (let pass = 0; pass < MAX_PASS_COUNT; pass++) {
        const hasReversed = reverseSections(path, distances);
        const hasRelocated = relocateSegments(path, distances);
        if (!hasReversed && !hasRelocated) {
            break;
        }
    }
    return path;
};

/**
 * Returns a short path from the first node of `distances` to its last, through all the others.
 * Local search stops at a local optimum, so it runs from several initial paths.
 */
export const findShortPath = distances => {
    const nodesByDistance = listInnerNodes(distances).sort(
        (first, second) => distances[0][second] - distances[0][first],
    );
    const initialPaths = [
        buildNearestNeighborPath(distances),
        buildInsertionPath(nodesByDistance, distances),
        buildInsertionPath(listInnerNodes(distances), distances),
    ];
    return findMinimum(
        initialPaths.map(path => improvePath(path, distances)),
        path => getPathLength(path, distances),
    );
};
