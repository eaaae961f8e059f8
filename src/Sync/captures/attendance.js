import { attendanceDaySchema, getAttendanceDayId } from "../../../rules/attendance.js";
import { getCaptureDate, toCaptureTimestamp } from "../../../rules/dates.js";
import { buildPhotoKey, parsePhotoKey } from "../../../rules/photos.js";
import { createRecord, getRecordKey, queueRecord } from "../queue/record.js";
import { createDayRequiredError, parseOrThrow } from "./validation.js";

const CAPTURE_FIELD_SUFFIXES = ["At", "Lat", "Lng", "Accuracy", "Mocked", "PhotoKey"];

/** Returns the fields of one capture of `day`; `prefix` is "checkIn" or "checkOut". */
export const pickCaptureFields = (day, prefix) =>
    Object.fromEntries(
        CAPTURE_FIELD_SUFFIXES.map(suffix => [prefix + suffix, day[prefix + suffix]]),
    );

/** Returns the request body for `day` without its check-out. */
export const getCheckInBody = day =>
    parseOrThrow(attendanceDaySchema, {
        id: day.id,
        date: day.date,
        ...pickCaptureFields(day, "checkIn"),
    });

const toCaptureFields = (prefix, { capturedAt, fix, photoKey }) => ({
    [`${prefix}At`]: capturedAt,
    [`${prefix}Lat`]: fix.lat,
    [`${prefix}Lng`]: fix.lng,
    [`${prefix}Accuracy`]: fix.accuracy,
    [`${prefix}Mocked`]: Boolean(fix.mocked),
    [`${prefix}PhotoKey`]: photoKey,
});

/** Returns true when the server holds all captures of `record` and found their date to be wrong. */
export const isMisdatedRecord = record =>
    record?.state === "submitted" && Boolean(record.serverRow.misdated);

const listPhotoKeys = record => record.photos.map(photo => photo.key);

export const createAttendanceActions = ({
    userId,
    clock,
    recordStore,
    getServerDay,
    hasConfirmedClock,
}) => {
    const isCurrentRecord = record =>
        Boolean(record) && !(isMisdatedRecord(record) && hasConfirmedClock());

    // The photo key is rebuilt, because midnight can pass between making it and the capture.
    const resolveCapture = ({ fix, photoKey, capturedAt = toCaptureTimestamp(clock.getNow()) }) => {
        const date = getCaptureDate(capturedAt);
        const id = getAttendanceDayId(userId, date);
        const dayPhotoKey = buildPhotoKey({ ...parsePhotoKey(photoKey), recordId: id });
        return { id, date, capturedAt, fix, photoKey: dayPhotoKey };
    };

    const startDay = async input => {
        const capture = resolveCapture(input);
        const { id, date, capturedAt, photoKey } = capture;
        const body = getCheckInBody({ id, date, ...toCaptureFields("checkIn", capture) });
        await recordStore.updateRecord(getRecordKey("attendance", id), current => {
            if (isCurrentRecord(current)) {
                return current;
            }
            // The photos of a replaced record may still be queued.
            const record = createRecord("attendance", id, {
                capturedAt,
                photos: current?.photos ?? [],
            });
            return queueRecord(record, body, [...listPhotoKeys(record), photoKey]);
        });
    };

    // The day may have been started on another phone, or before a reinstall.
    const createRecordFromServerDay = ({ id, date }, photos = []) => {
        const day = getServerDay(date);
        if (!day?.checkInAt) {
            throw createDayRequiredError(
                "There is no open day to end. A day closes by itself at 23:59.",
            );
        }
        const body = getCheckInBody(day);
        return createRecord("attendance", id, {
            capturedAt: day.checkInAt,
            body,
            serverRow: body,
            photos,
        });
    };

    const endDay = async input => {
        const capture = resolveCapture(input);
        await recordStore.updateRecord(getRecordKey("attendance", capture.id), current => {
            if (isCurrentRecord(current) && current.body.checkOutAt) {
                return current;
            }
            const record = isCurrentRecord(current)
                ? current
                : createRecordFromServerDay(capture, current?.photos);
            const body = parseOrThrow(attendanceDaySchema, {
                ...record.body,
                ...toCaptureFields("checkOut", capture),
            });
            return queueRecord(record, body, [...listPhotoKeys(record), capture.photoKey]);
        });
    };

    return { startDay, endDay };
};
