import { GEOFENCE_RADIUS_METERS, MAX_CLOCK_SKEW_MS } from "./limits.js";

/** Label and explanation of each flag, by the code that the API returns in `flags`. */
export const FLAGS = {
    offSite: {
        label: "Off-site",
        explanation: `Recorded more than ${GEOFENCE_RADIUS_METERS} m from the outlet.`,
    },
    noFix: { label: "No location", explanation: "The phone had no GPS position at the time." },
    mockedLocation: {
        label: "Mocked location",
        explanation: "The position came from an app on the phone, not from GPS.",
    },
    clockSkew: {
        label: "Wrong phone clock",
        explanation: "The phone's clock did not match the server's, so the times may be wrong.",
    },
    misdatedCheckIn: {
        label: "Wrong date",
        explanation:
            "A check-in dated this day was made on an earlier one. A check-in on the real day replaces it.",
    },
    dayMismatch: {
        label: "Other day",
        explanation: "The visit's date is not the date of its attendance day.",
    },
    visitAfterCheckOut: {
        label: "Visit after the end",
        explanation: "A visit began after this day had ended, so its time is not in the hours.",
    },
    captureAfterCorrection: {
        label: "Arrived after correction",
        explanation:
            "The phone's own time arrived after it was corrected. The correction counts, so check it again.",
    },
    photosPending: {
        label: "Photos to come",
        explanation: "At least one photo has not reached the server yet.",
    },
    conflictingCheckIn: {
        label: "Second check-in",
        explanation: "Another check-in arrived for this day. The first one counts.",
    },
    conflictingCheckOut: {
        label: "Second check-out",
        explanation: "Another check-out arrived for this day. The first one counts.",
    },
    checkOutBeforeCheckIn: {
        label: "Ends before it starts",
        explanation: "The check-out time is before the check-in time, so no hours are counted.",
    },
    lateCheckOut: {
        label: "Ended after 23:59",
        explanation: "The check-out came after the day had closed, so no hours are counted.",
    },
};

export const isClockSkewed = (clientTimeMs, serverTimeMs) =>
    Math.abs(clientTimeMs - serverTimeMs) > MAX_CLOCK_SKEW_MS;
