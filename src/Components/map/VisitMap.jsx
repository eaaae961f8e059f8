import MapView from "./MapView.jsx";

/** Shows where an audit or a missed visit was recorded, beside its outlet. */
const VisitMap = ({ visit }) => (
    <MapView
        accessibilityLabel={`Map of ${visit.outletName} and where this visit was recorded`}
        markers={[
            {
                id: "outlet",
                kind: "outlet",
                lat: visit.outletLat,
                lng: visit.outletLng,
                label: visit.outletName,
            },
            {
                id: "visit",
                kind: visit.offSite ? "offSite" : "visited",
                lat: visit.lat,
                lng: visit.lng,
                label: visit.offSite ? "Recorded here, off-site" : "Recorded here",
            },
        ]}
    />
);

export default VisitMap;
