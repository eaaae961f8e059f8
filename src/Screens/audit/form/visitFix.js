import { evaluateGeofence } from "../../../../rules/geo.js";

/** A draft finished later, elsewhere, must not record that later position as the visit's. */
export const VISIT_FIX_WINDOW_MS = 30 * 60_000;

const isOffSite = (fix, outlet) => evaluateGeofence(fix, outlet).offSite === true;

/** True while the visit is recent and has no fix, or only one taken on the way to the outlet. */
export const isFixNeeded = ({ storedFix, outlet, startedAt, now }) =>
    Math.abs(now.getTime() - Date.parse(startedAt)) <= VISIT_FIX_WINDOW_MS &&
    (storedFix === null || isOffSite(storedFix, outlet));

/** The first fix stands, except that a fix at the outlet replaces an off-site one. */
export const shouldStoreFix = (fix, visit) =>
    isFixNeeded(visit) && (visit.storedFix === null || !isOffSite(fix, visit.outlet));
