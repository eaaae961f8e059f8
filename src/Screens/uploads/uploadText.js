import { describeTimestamp, getCaptureTime, toCaptureTimestamp } from "../../../rules/dates.js";
import { MISSED_VISIT_REASON_LABELS } from "../../../rules/missedVisit.js";
import { describeCount } from "../../../rules/numbers.js";
import { getRetryDelayMs } from "../../../rules/protocol.js";

const MINUTE_MS = 60_000;
const PHOTO_STEP_LABELS = { 1: "Shelf photo", 5: "Damage photo", 6: "Promotion photo" };
const BLOCKED_MESSAGES = {
    attendance: "Goes after its day has been sent.",
    audit: "Goes after its audit has been sent.",
};
const DELAY_REASONS = {
    offline: "No connection.",
    timeout: "The server took too long to answer.",
};

const DETAIL_BUILDERS = {
    attendance: body => (body.checkOutAt ? "Start and End Day" : "Start Day"),
    audit: () => "Audit",
    missedVisit: body => MISSED_VISIT_REASON_LABELS[body.reason],
    followUp: body => (body.done ? "Follow-up done" : "Follow-up reopened"),
};

export const getUploadTitle = upload => upload.outletName ?? "Attendance";

export const getUploadSubtitle = ({ type, body, capturedAt }) =>
    `${DETAIL_BUILDERS[type](body)} · ${describeTimestamp(capturedAt)}`;

/** Returns a name for photo `key` of `upload`, such as "Shelf photo 2". */
export const getPhotoLabel = ({ type, body }, key) => {
    if (type === "attendance") {
        return key === body.checkInPhotoKey ? "Start Day photo" : "End Day photo";
    }
    if (type === "missedVisit") {
        return "Shop photo";
    }
    const { step } = body.photos.find(photo => photo.key === key);
    const stepKeys = body.photos.filter(photo => photo.step === step).map(photo => photo.key);
    return `${PHOTO_STEP_LABELS[step] ?? "Photo"} ${stepKeys.indexOf(key) + 1}`;
};

const describeRetry = ({ error, failureCount, nextAttemptMs }) => {
    const nextAttempt =
        getRetryDelayMs(failureCount) < MINUTE_MS
            ? "in under a minute"
            : `at ${getCaptureTime(toCaptureTimestamp(new Date(nextAttemptMs)))}`;
    return `${DELAY_REASONS[error.code] ?? error.message} Next try ${nextAttempt}.`;
};

/** Returns why queued `upload` has not been sent yet. */
export const describeWait = ({ isSending, blockingType, nextRetry }) => {
    if (isSending) {
        return "Sending now.";
    }
    if (blockingType) {
        return BLOCKED_MESSAGES[blockingType];
    }
    return nextRetry ? describeRetry(nextRetry) : "Next in line.";
};

/** Names the queued photos of an accepted `upload`, or counts them when there are several. */
export const describeQueuedPhotos = upload => {
    const queuedPhotos = upload.photos.filter(photo => photo.state === "queued");
    const remainder =
        queuedPhotos.length > 2
            ? describeCount(queuedPhotos.length, "photo")
            : queuedPhotos.map(photo => getPhotoLabel(upload, photo.key)).join(" and ");
    return `The record is on the server. Still to send: ${remainder}.`;
};
