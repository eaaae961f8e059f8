import { hasPosition } from "../../../rules/geo.js";
import { CAPTURE_LABELS, describeLocation, describeTime, getCapture } from "./dayText.js";

export const CAPTURE_MARKER_KINDS = { checkIn: "start", checkOut: "end" };

export const getVisitMarkerKind = visit => {
    if (visit.offSite) {
        return "offSite";
    }
    return visit.type === "missed" ? "missed" : "stop";
};

/** The route shows where the rep was. Without a fix, the outlet is the best evidence of that. */
const getVisitPosition = visit =>
    hasPosition(visit)
        ? { lat: visit.lat, lng: visit.lng }
        : { lat: visit.outletLat, lng: visit.outletLng };

const createCaptureMarker = (day, type) => {
    const capture = getCapture(day, type);
    return (
        capture && {
            id: type,
            kind: CAPTURE_MARKER_KINDS[type],
            lat: capture.lat,
            lng: capture.lng,
            label: `${CAPTURE_LABELS[type]} ${describeTime(capture.at)}, ${describeLocation(capture)}`,
        }
    );
};

const createVisitMarker = (visit, index) => ({
    id: visit.id,
    kind: getVisitMarkerKind(visit),
    text: String(index + 1),
    ...getVisitPosition(visit),
    label: [
        `Stop ${index + 1}`,
        visit.outletName,
        describeTime(visit.at),
        visit.offSite && "off-site",
    ]
        .filter(Boolean)
        .join(", "),
});

/** Returns the map markers of `day` that have a position: check-in, visits, check-out. */
export const listRouteMarkers = day =>
    [
        createCaptureMarker(day, "checkIn"),
        ...day.visits.map(createVisitMarker),
        createCaptureMarker(day, "checkOut"),
    ].filter(hasPosition);
