import { GEOFENCE_RADIUS_METERS, MAX_FIX_ACCURACY_METERS, MAX_FIX_AGE_MS } from "./limits.js";

export const EARTH_RADIUS_METERS = 6_371_000;

export const toRadians = degrees => (degrees * Math.PI) / 180;

/** 0,0 is what receivers and spreadsheets report when they have no position. */
export const hasPosition = point =>
    Number.isFinite(point?.lat) &&
    Number.isFinite(point?.lng) &&
    !(point.lat === 0 && point.lng === 0);

/** Returns the haversine distance, or null when `from` or `to` has no position. */
export const getDistanceMeters = (from, to) => {
    if (!hasPosition(from) || !hasPosition(to)) {
        return null;
    }
    const haversine =
        Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
        Math.cos(toRadians(from.lat)) *
            Math.cos(toRadians(to.lat)) *
            Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
    return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
};

export const describeDistance = meters => {
    if (meters === null) {
        return "—";
    }
    const wholeMeters = Math.round(meters);
    return wholeMeters < 1000 ? `${wholeMeters} m` : `${(meters / 1000).toFixed(1)} km`;
};

export const describeCoordinates = ({ lat, lng }) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

/** Returns `{distanceM, offSite}`, both null when `fix` or `outlet` has no position. */
export const evaluateGeofence = (fix, outlet) => {
    const meters = getDistanceMeters(fix, outlet);
    if (meters === null) {
        return { distanceM: null, offSite: null };
    }
    const distanceM = Math.round(meters);
    return { distanceM, offSite: distanceM > GEOFENCE_RADIUS_METERS };
};

/**
 * A receiver stamps positions with satellite time, so on a phone with a wrong clock every position
 * looks stale. A timestamp later than `previousPosition` from the same watch also proves it live.
 */
export const isFreshPosition = (position, { now, previousPosition }) =>
    Math.abs(now.getTime() - position.timestamp) <= MAX_FIX_AGE_MS ||
    (Boolean(previousPosition) && position.timestamp > previousPosition.timestamp);

export const isUsableFix = (position, { now, previousPosition }) =>
    hasPosition(position) &&
    // iOS reports a negative accuracy for an invalid position.
    Number.isFinite(position.accuracy) &&
    position.accuracy >= 0 &&
    position.accuracy <= MAX_FIX_ACCURACY_METERS &&
    isFreshPosition(position, { now, previousPosition });
