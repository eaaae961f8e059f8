import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { G } from "react-native-svg";
import { mapSizes } from "../../Config/mapTheme.js";
import { sizes } from "../../Config/theme.js";
import LabelLayer from "./LabelLayer.jsx";
import { MAX_BUNDLED_SHAPE_ZOOM, OVERSCAN, toScreenPoint } from "./layout/camera.js";
import { layOutLabels } from "./layout/labelLayout.js";
import { placeTile } from "./layout/tileLayout.js";
import { getSymbolCenter } from "./MapMarker.jsx";
import RouteLayer from "./RouteLayer.jsx";
import TileLayer from "./TileLayer.jsx";

// The controls stand in a grid of touch targets, counted from the top right corner.
const CONTROL_CELLS = [
    { column: 0, row: 0 },
    { column: 0, row: 1 },
    { column: 0, row: 2 },
    { column: 1, row: 0 },
];
const LEGEND_OFFSETS_X = [20, 50, 80, 110];

const listObstacles = ({ placements, pin, view }) => {
    const { width, height } = view.size;
    const pinTip = pin && toScreenPoint(pin, view);
    const overlayPoints = [
        ...CONTROL_CELLS.map(({ column, row }) => ({
            x: width - (column + 0.5) * sizes.touchTarget,
            y: (row + 0.5) * sizes.touchTarget,
        })),
        ...LEGEND_OFFSETS_X.flatMap(x => [x, width - x]).map(x => ({ x, y: height })),
        ...(pinTip ? [{ x: pinTip.x, y: pinTip.y - mapSizes.pinHeight / 2 }] : []),
    ];
    return [
        ...overlayPoints.map(point => ({ ...point, diameter: sizes.touchTarget })),
        ...placements.map(item => ({ ...getSymbolCenter(item), diameter: item.diameter })),
    ];
};

const MapDrawing = ({ view, tiles, route, placements, pin }) => {
    const { camera, size } = view;
    const placedTiles = tiles.map(tile => placeTile(tile, view));
    const shapeTiles = placedTiles.filter(
        ({ isBundled }) => !isBundled || camera.zoom <= MAX_BUNDLED_SHAPE_ZOOM,
    );
    const labels = layOutLabels(placedTiles, view, listObstacles({ placements, pin, view }));

    return (
        <View aria-hidden style={styles.drawing}>
            <Svg width={size.width + 2 * OVERSCAN} height={size.height + 2 * OVERSCAN}>
                <G transform={`translate(${OVERSCAN} ${OVERSCAN})`}>
                    <TileLayer placedTiles={shapeTiles} zoom={camera.zoom} />
                    <RouteLayer route={route} placements={placements} view={view} />
                    <LabelLayer labels={labels} />
                </G>
            </Svg>
        </View>
    );
};

export default memo(MapDrawing);

const styles = StyleSheet.create({
    drawing: { position: "absolute", left: -OVERSCAN, top: -OVERSCAN, pointerEvents: "none" },
});
