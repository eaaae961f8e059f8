// Builders of valid request bodies. Each takes overrides for the fields that a test is about.
import { randomUUID } from "node:crypto";
import sharp from "sharp";
import { getAttendanceDayId } from "../../rules/attendance.js";
import { buildTimestamp, getCaptureDate, getCaptureOffset } from "../../rules/dates.js";
import { buildPhotoKey } from "../../rules/photos.js";

export const TEST_POSITION = { lat: 23.78, lng: 90.41 };
const DEFAULT_DATE = "2027-03-31";
const DEFAULT_OFFSET = "+06:00";
const FIX_ACCURACY_METERS = 20;

export const createPhotoKey = (user, type, recordId) =>
    buildPhotoKey({ orgId: user.orgId, type, recordId, photoId: randomUUID() });

/** Returns the fields that close `day` at `checkOutAt`. */
export const buildCheckOut = (user, day, checkOutAt) => ({
    checkOutAt,
    checkOutLat: TEST_POSITION.lat,
    checkOutLng: TEST_POSITION.lng,
    checkOutAccuracy: FIX_ACCURACY_METERS,
    checkOutPhotoKey: createPhotoKey(user, "attendance", day.id),
});

/** The day is open unless `checkOutAt` is given. `checkInAt` defaults to 09:00 on `date`. */
export const buildAttendanceDay = (
    user,
    {
        date = DEFAULT_DATE,
        checkInAt = buildTimestamp(date, "09:00", DEFAULT_OFFSET),
        checkOutAt,
        ...overrides
    } = {},
) => {
    const id = getAttendanceDayId(user.id, getCaptureDate(checkInAt));
    return {
        id,
        date: getCaptureDate(checkInAt),
        checkInAt,
        checkInLat: TEST_POSITION.lat,
        checkInLng: TEST_POSITION.lng,
        checkInAccuracy: FIX_ACCURACY_METERS,
        checkInPhotoKey: createPhotoKey(user, "attendance", id),
        ...(checkOutAt && buildCheckOut(user, { id }, checkOutAt)),
        ...overrides,
    };
};

/** Returns the timestamp of `time` (HH:mm) on the date and at the offset of `day`. */
export const buildDayTimestamp = (day, time) =>
    buildTimestamp(day.date, time, getCaptureOffset(day.checkInAt));

const buildVisitFields = (day, outlet) => ({
    outletId: outlet.id,
    attendanceDayId: day.id,
    lat: outlet.lat ?? TEST_POSITION.lat,
    lng: outlet.lng ?? TEST_POSITION.lng,
    accuracy: FIX_ACCURACY_METERS,
});

/** The audit starts at 10:00 on `day`, at the position of `outlet`, and has no lines. */
export const buildAudit = (day, outlet, overrides = {}) => ({
    id: randomUUID(),
    ...buildVisitFields(day, outlet),
    startedAt: buildDayTimestamp(day, "10:00"),
    submittedAt: overrides.startedAt ?? buildDayTimestamp(day, "10:15"),
    shelfOurFacings: 6,
    shelfTotalFacings: 10,
    shelfCompliant: true,
    rating: 4,
    comment: "",
    placements: [],
    competitors: [],
    stock: [],
    damages: [],
    promos: [],
    photos: [],
    followUp: null,
    ...overrides,
});

export const buildMissedVisit = (user, day, outlet, { id = randomUUID(), ...overrides } = {}) => ({
    id,
    ...buildVisitFields(day, outlet),
    visitedAt: buildDayTimestamp(day, "11:00"),
    reason: "closed",
    note: "",
    photoKey: createPhotoKey(user, "visit", id),
    ...overrides,
});

/** Returns a patterned JPEG. Equal arguments give equal bytes; another `seed` gives other bytes. */
export const createJpeg = ({ seed = 1, width = 64, height = 48 } = {}) => {
    const pixels = Buffer.alloc(width * height * 3).map((_, index) => (index * (seed + 2)) % 251);
    return sharp(pixels, { raw: { width, height, channels: 3 } })
        .jpeg()
        .toBuffer();
};

export const buildPhotoForm = (key, bytes) => {
    const form = new FormData();
    form.append("key", key);
    form.append("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
    return form;
};
