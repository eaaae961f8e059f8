import { useLayoutEffect, useMemo, useState } from "react";
import { useSharedValue } from "react-native-reanimated";
import { isTileCovered, listTilesAround, wrapTile } from "../../../rules/mapTiles.js";
import {
    fitCamera,
    isInViewport,
    REGION_ZOOM,
    STREET_ZOOM,
    toScreenPoint,
} from "./layout/camera.js";

/** Without streets, a single point is shown among the towns around it. */
const getPointZoom = (position, coverage) => {
    if (!position || coverage === undefined) {
        return STREET_ZOOM;
    }
    const [tile] = coverage ? listTilesAround(position, 0, coverage.maxZoom) : [];
    return tile && isTileCovered(wrapTile(tile), coverage) ? STREET_ZOOM : REGION_ZOOM;
};

/**
 * Fits `positions` until the user moves the map, and again when they change and none is in view.
 * `view` is what React draws; `liveCamera` runs ahead of it during a gesture.
 */
export const useMapCamera = ({ positions, size, coverage }) => {
    const [userCamera, setUserCamera] = useState(null);
    const [previousPositions, setPreviousPositions] = useState(positions);
    const view = useMemo(
        () => ({
            camera: userCamera ?? fitCamera(positions, size, getPointZoom(positions[0], coverage)),
            size,
        }),
        [coverage, positions, size, userCamera],
    );

    if (positions !== previousPositions) {
        setPreviousPositions(positions);
        const isHidden = position => !isInViewport(toScreenPoint(position, view), size);
        if (positions.length > 0 && positions.every(isHidden)) {
            setUserCamera(null);
        }
    }

    const liveCamera = useSharedValue(view.camera);
    const fittedCamera = userCamera ? null : view.camera;
    useLayoutEffect(() => {
        if (fittedCamera) {
            liveCamera.set(fittedCamera);
        }
    }, [fittedCamera, liveCamera]);

    return {
        view,
        liveCamera,
        isMoved: userCamera !== null,
        commitCamera: setUserCamera,
        moveCamera: camera => {
            liveCamera.set(camera);
            setUserCamera(camera);
        },
        resetCamera: () => setUserCamera(null),
    };
};
