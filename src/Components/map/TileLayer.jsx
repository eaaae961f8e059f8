import { G, Path } from "react-native-svg";
import { clamp, TILE_EXTENT } from "../../../rules/mapTiles.js";
import { mapColors } from "../../Config/mapTheme.js";

// The ground overlaps its neighbours slightly, so antialiasing leaves no seam.
const GROUND_PATH_DATA = `M-4-4H${TILE_EXTENT + 4}V${TILE_EXTENT + 4}H-4Z`;
const REFERENCE_ZOOM = 15;
const WIDTH_GROWTH_PER_ZOOM = 1.55;
const WIDTH_SCALE_RANGE = [0.16, 3];
const CASING_WIDTH = 1.4;

/** In painting order. An entry with a `width`, in points at the reference zoom, is a line. */
const PAINT_STEPS = [
    { style: "ground", color: mapColors.water },
    { style: "land", color: mapColors.land },
    { style: "builtUp", color: mapColors.builtUp },
    { style: "green", color: mapColors.green },
    { style: "river", color: mapColors.river, width: 7, minWidth: 2, minZoom: 4 },
    { style: "water", color: mapColors.water },
    { style: "building", color: mapColors.building },
    { style: "border", color: mapColors.border, width: 2, minWidth: 1 },
    { style: "rail", color: mapColors.rail, width: 2.5 },
    { style: "path", color: mapColors.path, width: 1.5, minZoom: 14 },
    { style: "minorRoad", color: mapColors.minorRoadCasing, width: 5, isCasing: true, minZoom: 13 },
    { style: "majorRoad", color: mapColors.majorRoadCasing, width: 9, isCasing: true },
    { style: "minorRoad", color: mapColors.road, width: 5 },
    { style: "majorRoad", color: mapColors.road, width: 9 },
    { style: "highway", color: mapColors.highwayCasing, width: 11, isCasing: true },
    { style: "highway", color: mapColors.highway, width: 11 },
];

const getPaintProps = ({ color, width, minWidth = 0, isCasing }, zoom, tileScale) => {
    if (!width) {
        return { fill: color };
    }
    const widthScale = clamp(
        WIDTH_GROWTH_PER_ZOOM ** (zoom - REFERENCE_ZOOM),
        ...WIDTH_SCALE_RANGE,
    );
    const lineWidth = Math.max(minWidth, width * widthScale);
    return {
        fill: "none",
        stroke: color,
        strokeWidth: (lineWidth + (isCasing ? CASING_WIDTH : 0)) / tileScale,
        strokeLinecap: "round",
        strokeLinejoin: "round",
    };
};

// Tiles overlap at their edges, so each step is painted across all tiles before the next one.
const renderZoomLevel = (placedTiles, zoom) =>
    PAINT_STEPS.flatMap((step, stepIndex) =>
        placedTiles.map(({ key, drawing, left, top, scale }) => {
            const pathData = step.style === "ground" ? GROUND_PATH_DATA : drawing.paths[step.style];
            return pathData && zoom >= (step.minZoom ?? -Infinity) ? (
                <Path
                    key={`${stepIndex}/${key}`}
                    d={pathData}
                    transform={[scale, 0, 0, scale, left, top]}
                    {...getPaintProps(step, zoom, scale)}
                />
            ) : null;
        }),
    );

/** Draws one path per style and tile. Tiles of a higher zoom cover those of a lower one. */
const TileLayer = ({ placedTiles, zoom }) =>
    [...new Set(placedTiles.map(({ tile }) => tile.zoom))]
        .sort((first, second) => first - second)
        .map(tileZoom => (
            <G key={tileZoom}>
                {renderZoomLevel(
                    placedTiles.filter(({ tile }) => tile.zoom === tileZoom),
                    zoom,
                )}
            </G>
        ));

export default TileLayer;
