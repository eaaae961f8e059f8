import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { fitCamera, STREET_ZOOM, toPosition, toScreenPoint, zoomCamera } from "./layout/camera.js";
import { layOutMarkers } from "./layout/markerLayout.js";
import MapControls from "./MapControls.jsx";
import MapDrawing from "./MapDrawing.jsx";
import MapLegend from "./MapLegend.jsx";
import MapMarker from "./MapMarker.jsx";
import MovablePin from "./MovablePin.jsx";
import MovingLayer from "./MovingLayer.jsx";
import { describeTileStatus } from "./tiles/describeTileStatus.js";
import { useMapTiles } from "./tiles/useMapTiles.js";
import { useStreetCoverage } from "./tiles/useStreetTileStore.js";
import { useMapCamera } from "./useMapCamera.js";
import { useMapGestures } from "./useMapGestures.js";
import { useStableData } from "./useStableData.js";

const BUNDLED_ATTRIBUTION = { text: "Natural Earth · GeoNames", url: "https://www.geonames.org" };
const PIN_DECIMAL_COUNT = 6;

/** The current position moves all the time, so it is fitted only when there is nothing else. */
const listFittedPositions = ({ markers, route, pin, fallbackCenter }) => {
    const candidateLists = [
        pin ? [pin] : [],
        [...markers.filter(marker => marker.kind !== "current"), ...route],
        fallbackCenter ? [fallbackCenter] : [],
    ];
    const positions = candidateLists.find(list => list.length > 0) ?? markers;
    return positions.map(({ lat, lng }) => ({ lat, lng }));
};

const MapCanvas = ({ content, size, isFullScreen, onToggleFullScreen }) => {
    const { accessibilityLabel, onPinMove } = content;
    const markers = useStableData(content.markers);
    const route = useStableData(content.route);
    const pin = useStableData(content.pin);
    const positions = useStableData(listFittedPositions(content));
    const [captionedMarkerId, setCaptionedMarkerId] = useState(null);

    const coverage = useStreetCoverage();
    const { view, liveCamera, isMoved, commitCamera, moveCamera, resetCamera } = useMapCamera({
        positions,
        size,
        coverage,
    });
    const { camera } = view;
    const mapTiles = useMapTiles(view, coverage);
    const placements = useMemo(() => layOutMarkers(markers, view), [markers, view]);
    // Leaving out the current position keeps each new fix from redrawing the streets.
    const fixedPlacements = useStableData(
        placements.filter(placement => placement.markers[0].kind !== "current"),
    );

    const movePin = point => {
        const { lat, lng } = toPosition(point, view);
        const roundDegrees = degrees => Number(degrees.toFixed(PIN_DECIMAL_COUNT));
        commitCamera(camera);
        onPinMove({ lat: roundDegrees(lat), lng: roundDegrees(lng) });
    };

    const pressMarkers = pressedMarkers => {
        if (pressedMarkers.length > 1) {
            const clusterCamera = fitCamera(pressedMarkers, size, STREET_ZOOM);
            moveCamera(
                zoomCamera(clusterCamera, Math.max(0, camera.zoom + 1 - clusterCamera.zoom)),
            );
            return;
        }
        const { id, onPress } = content.markers.find(marker => marker.id === pressedMarkers[0].id);
        setCaptionedMarkerId(onPress || id === captionedMarkerId ? null : id);
        onPress?.();
    };

    const gesture = useMapGestures({
        liveCamera,
        size,
        isFullScreen,
        canTap: Boolean(onPinMove),
        onMoveEnd: commitCamera,
        onTap: movePin,
    });
    const markerCaption = placements
        .flatMap(placement => placement.markers)
        .find(marker => marker.id === captionedMarkerId)?.label;
    const attributions = [
        mapTiles.tiles.some(tile => !tile.isBundled) && coverage?.attribution,
        mapTiles.tiles.some(tile => tile.isBundled) && BUNDLED_ATTRIBUTION,
    ];

    return (
        <>
            <GestureDetector gesture={gesture} touchAction={isFullScreen ? "none" : "pan-y"}>
                <View collapsable={false} style={size}>
                    <View
                        accessible
                        role="img"
                        aria-label={accessibilityLabel}
                        aria-busy={mapTiles.isLoading}
                        style={StyleSheet.absoluteFill}
                    />
                    <MovingLayer
                        key={JSON.stringify(camera)}
                        camera={camera}
                        liveCamera={liveCamera}
                    >
                        <MapDrawing
                            view={view}
                            tiles={mapTiles.tiles}
                            route={route}
                            placements={fixedPlacements}
                            pin={pin}
                        />
                        {placements.map(placement => (
                            <MapMarker
                                key={placement.markers[0].id}
                                placement={placement}
                                onPress={pressMarkers}
                            />
                        ))}
                        {pin && (
                            <MovablePin
                                key={JSON.stringify(pin)}
                                point={toScreenPoint(pin, view)}
                                onDrop={movePin}
                            />
                        )}
                    </MovingLayer>
                </View>
            </GestureDetector>
            <MapLegend
                camera={camera}
                caption={markerCaption ?? describeTileStatus(mapTiles, view)}
                attributions={attributions.filter(Boolean)}
                controlColumnCount={isMoved ? 2 : 1}
            />
            <MapControls
                zoom={camera.zoom}
                isFullScreen={isFullScreen}
                onZoom={zoomChange => moveCamera(zoomCamera(camera, zoomChange))}
                onReset={isMoved ? resetCamera : null}
                onToggleFullScreen={onToggleFullScreen}
            />
        </>
    );
};

export default MapCanvas;
