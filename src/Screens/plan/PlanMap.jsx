import { hasPosition } from "../../../rules/geo.js";
import { describeCount } from "../../../rules/numbers.js";
import { MAX_ROUTED_STOP_COUNT } from "../../../rules/routeOrder.js";
import { AppText } from "../../Components/index.js";
import MapView from "../../Components/map/MapView.jsx";

const VISIT_MARKER_KINDS = { audit: "visited", missed: "missed" };

const PlanMap = ({ plan: { stops, origin, nextStop }, onOpenOutlet }) => {
    const stopMarkers = stops
        .slice(0, MAX_ROUTED_STOP_COUNT)
        .filter(stop => hasPosition(stop.outlet))
        .map(({ id, number, outlet, visit }) => ({
            id,
            kind: visit ? VISIT_MARKER_KINDS[visit.type] : "stop",
            lat: outlet.lat,
            lng: outlet.lng,
            text: String(number),
            label: `Stop ${number}: ${outlet.name}`,
            selected: id === nextStop?.id,
            onPress: () => onOpenOutlet(id),
        }));

    if (stopMarkers.length === 0) {
        return null;
    }
    const markers = origin
        ? [{ id: "start", kind: "start", label: "Check-in", ...origin }, ...stopMarkers]
        : stopMarkers;

    return (
        <>
            <MapView
                accessibilityLabel={`Map of ${describeCount(stopMarkers.length, "stop")} in travel order`}
                markers={markers}
                route={markers}
                height={280}
            />
            {stops.length > MAX_ROUTED_STOP_COUNT && (
                <AppText variant="caption" color="textSecondary">
                    {`The route covers the first ${MAX_ROUTED_STOP_COUNT} stops. The others follow by distance.`}
                </AppText>
            )}
        </>
    );
};

export default PlanMap;
