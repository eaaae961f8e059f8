// A made-up town: Voronoi districts divided by main roads, each with its own uneven street grid.
import {
    cutPolygon,
    getDirection,
    getDotProduct,
    getLength,
    getNoise,
    getNormal,
    listEdges,
    movePoint,
    sampleSegment,
    subtractPoints,
} from "./planGeometry.js";
import { getMainRoadName, getStreetName, NEIGHBOURHOOD_NAMES } from "./planNames.js";

const GOLDEN_ANGLE_DEGREES = 137.508;
const DISTRICT_SPACING_METERS = 680;
// Sites beyond the named districts close the outer cells and stay countryside.
const SITE_COUNT = 70;
const PLAN_RADIUS_METERS = 16_000;
const MIN_STREET_LENGTH_METERS = 110;

const createSites = () =>
    Array.from({ length: SITE_COUNT }, (_, index) => {
        const radius = DISTRICT_SPACING_METERS * Math.sqrt(index) * (0.92 + 0.16 * getNoise(index));
        const angle = index * GOLDEN_ANGLE_DEGREES + 12 * getNoise(index, 1);
        return movePoint([0, 0], getDirection(angle), radius);
    });

const createCell = (site, sites) =>
    sites
        .filter(otherSite => otherSite !== site)
        .reduce(
            (cell, otherSite) => {
                const normal = subtractPoints(otherSite, site);
                const midpoint = movePoint(site, normal, 0.5);
                return cutPolygon(cell, normal, getDotProduct(normal, midpoint)).remainder;
            },
            [45, 135, 225, 315].map(angle =>
                movePoint([0, 0], getDirection(angle), PLAN_RADIUS_METERS),
            ),
        );

const measureExtent = (polygon, axis) => {
    const offsets = polygon.map(point => getDotProduct(axis, point));
    const start = Math.min(...offsets);
    return { axis, start, length: Math.max(...offsets) - start };
};

/** Cuts `polygon` across its longer axis until the blocks are small; each cut is a street. */
const subdivideBlock = (polygon, { axes, maxBlockLength }) => {
    const [extent] = axes
        .map(axis => measureExtent(polygon, axis))
        .sort((first, second) => second.length - first.length);
    const noiseKeys = [Math.round(extent.start), Math.round(extent.length)];
    const isPark = extent.length < 480 && getNoise(...noiseKeys, 1) < 0.03;
    if (isPark || extent.length < maxBlockLength) {
        return { segments: [], blocks: [{ polygon, isPark }] };
    }
    const offset = extent.start + extent.length * (0.38 + 0.24 * getNoise(...noiseKeys));
    const lowerHalf = cutPolygon(polygon, extent.axis, offset);
    const upperHalf = cutPolygon(polygon, subtractPoints([0, 0], extent.axis), -offset);
    const halves = [lowerHalf, upperHalf].map(({ remainder }) =>
        subdivideBlock(remainder, { axes, maxBlockLength }),
    );
    return {
        segments: [lowerHalf.cutLine, ...halves.flatMap(half => half.segments)],
        blocks: halves.flatMap(half => half.blocks),
    };
};

const createDistricts = () => {
    const sites = createSites();
    return NEIGHBOURHOOD_NAMES.map((name, index) => {
        const center = sites[index];
        const polygon = createCell(center, sites);
        const direction = getDirection(90 * getNoise(index, 2));
        const layout = {
            axes: [direction, getNormal(direction)],
            maxBlockLength: 210 + getLength(center) / 28,
        };
        return { name, center, polygon, ...subdivideBlock(polygon, layout) };
    });
};

const listMainRoads = districts => {
    // Neighbouring districts share an edge, which the rounded midpoint identifies.
    const edgesByMidpoint = new Map(
        districts
            .flatMap(district => listEdges(district.polygon))
            .map(edge => [
                movePoint(...edge, 1)
                    .map(Math.round)
                    .join(),
                edge,
            ]),
    );
    return [...edgesByMidpoint.values()].map((segment, index) => ({
        name: getMainRoadName(index),
        segment,
    }));
};

const listStreets = districts =>
    districts
        .flatMap(({ name, segments }) =>
            segments.map(segment => ({ segment, neighbourhood: name })),
        )
        .map((street, index) => {
            const isAlley = getLength(subtractPoints(...street.segment)) < MIN_STREET_LENGTH_METERS;
            return { ...street, name: isAlley ? null : getStreetName(index) };
        });

/** Returns a line across the whole plan that swings `amplitude` metres to either side. */
const createWindingLine = ({ angle, offset, amplitude, wavelength }) => {
    const direction = getDirection(angle);
    const ends = [-1, 1].map(sign => movePoint([0, 0], direction, sign * PLAN_RADIUS_METERS));
    return sampleSegment(ends, 40).map(point => {
        const phase = (2 * Math.PI * getDotProduct(direction, point)) / wavelength;
        const swing = amplitude * (Math.sin(phase) + 0.3 * Math.sin(3.7 * phase));
        return movePoint(point, getNormal(direction), offset + swing);
    });
};

const createIrregularOval = (center, radius) =>
    Array.from({ length: 72 }, (_, index) => {
        const phase = (index / 72) * 2 * Math.PI + radius;
        const scale = 1 + 0.2 * Math.sin(2 * phase) + 0.09 * Math.sin(5 * phase);
        return movePoint(center, getDirection(index * 5), radius * scale);
    });

export const createStreetPlan = () => {
    const districts = createDistricts();
    return {
        districts,
        mainRoads: listMainRoads(districts),
        streets: listStreets(districts),
        highway: createWindingLine({ angle: -14, offset: 900, amplitude: 260, wavelength: 9000 }),
        railway: createWindingLine({ angle: 8, offset: -1500, amplitude: 200, wavelength: 14_000 }),
        river: createWindingLine({ angle: 104, offset: 1150, amplitude: 240, wavelength: 2700 }),
        lake: createIrregularOval([900, -6900], 2100),
        forests: [
            createIrregularOval([-1200, 6100], 1500),
            createIrregularOval([6000, -2600], 1100),
        ],
    };
};
