import { describeDuration, getCaptureTime } from "../../../rules/dates.js";
import { describeCoordinates } from "../../../rules/geo.js";

export const DAY_STATUS_TONES = { open: "brand", closed: "success", autoClosed: "warning" };
export const CAPTURE_LABELS = { checkIn: "Check-in", checkOut: "Check-out" };

export const describeTime = timestamp => (timestamp ? getCaptureTime(timestamp) : "—");

export const describeHours = minuteCount =>
    minuteCount === null ? "—" : describeDuration(minuteCount);

export const describeLocation = capture => capture.address ?? describeCoordinates(capture);

/** Returns the check-in or check-out of `day` with unprefixed field names, or null. */
export const getCapture = (day, type) =>
    day[`${type}At`]
        ? {
              type,
              at: day[`${type}At`],
              lat: day[`${type}Lat`],
              lng: day[`${type}Lng`],
              accuracy: day[`${type}Accuracy`],
              address: day[`${type}Address`],
              photoKey: day[`${type}PhotoKey`],
              photoUploaded: Boolean(day[`${type}PhotoUploaded`]),
          }
        : null;

export const listCaptures = day =>
    Object.keys(CAPTURE_LABELS).flatMap(type => getCapture(day, type) ?? []);
