import { G, Path } from "react-native-svg";
import { mapColors, mapSizes } from "../../Config/mapTheme.js";
import { colors } from "../../Config/theme.js";
import { getScreenDistance } from "./layout/markerLayout.js";
import { getArrowPathData, getRoutePoints, toPathData } from "./layout/routeLayout.js";

/** Draws the route, and a leader line from each displaced marker to its true position. */
const RouteLayer = ({ route, placements, view }) => {
    const points = getRoutePoints(route, view);
    const lineData = points.length > 1 ? toPathData(points) : "";
    const leaderData = placements
        .filter(({ anchor, point }) => getScreenDistance(anchor, point) > 0)
        .map(({ anchor, point }) => toPathData([anchor, point]))
        .join("");
    const paths = [
        {
            d: lineData,
            stroke: mapColors.halo,
            strokeWidth: mapSizes.routeWidth + mapSizes.labelHalo,
        },
        { d: lineData, stroke: mapColors.route, strokeWidth: mapSizes.routeWidth },
        { d: getArrowPathData(points, view.size), fill: mapColors.route },
        { d: leaderData, stroke: colors.text, strokeWidth: mapSizes.outline },
    ];

    return (
        <G strokeLinecap="round" strokeLinejoin="round">
            {paths.map((path, index) =>
                path.d ? <Path key={index} fill="none" {...path} /> : null,
            )}
        </G>
    );
};

export default RouteLayer;
