import { useContext } from "react";
import { hasPosition } from "../../../rules/geo.js";
import { MapViewContext } from "./MapViewContext.js";
import SvgMapView from "./SvgMapView.jsx";

const toPlainPosition = point => (hasPosition(point) ? { lat: point.lat, lng: point.lng } : null);

/** The app's map interface; docs/maps.md lists its props. Points without a position are skipped. */
const MapView = ({ markers = [], route = [], pin, fallbackCenter, ...otherProps }) => {
    const Implementation = useContext(MapViewContext) ?? SvgMapView;
    return (
        <Implementation
            markers={markers.filter(hasPosition)}
            route={route.map(toPlainPosition).filter(Boolean)}
            pin={toPlainPosition(pin)}
            fallbackCenter={toPlainPosition(fallbackCenter)}
            {...otherProps}
        />
    );
};

export default MapView;
