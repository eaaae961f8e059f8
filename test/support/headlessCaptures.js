// What the screens do to the data layer of a headless phone. Each resolves once the capture is stored.
import { randomUUID } from "node:crypto";
import { getAttendanceDayId } from "../../rules/attendance.js";
import { toLocalDate } from "../../rules/dates.js";
import { getPhotoFileName } from "../../rules/photos.js";
import { mergeFollowUps } from "../../src/Sync/views/followUps.js";
import { createJpeg, createPhotoKey, TEST_POSITION } from "./records.js";

export const TEST_JPEG = await createJpeg();
const TEST_FIX = { ...TEST_POSITION, accuracy: 20, mocked: false };

export const getPhoneDate = phone => toLocalDate(new Date(phone.hardware.nowMs));

export const getPhoneDayId = phone =>
    getAttendanceDayId(phone.getSession().user.id, getPhoneDate(phone));

/** Stores a photo file as the camera does, and returns its key. */
export const capturePhoto = (phone, type, recordId, bytes = TEST_JPEG) => {
    const key = createPhotoKey(phone.getSession().user, type, recordId);
    phone.hardware.files.set(getPhotoFileName(key), bytes);
    return key;
};

const createAttendanceCapture =
    actionName =>
    async (phone, photoKey = capturePhoto(phone, "attendance", getPhoneDayId(phone))) => {
        await phone.getWorkspace().attendance[actionName]({ fix: TEST_FIX, photoKey });
        return photoKey;
    };

export const captureCheckIn = createAttendanceCapture("startDay");
export const captureCheckOut = createAttendanceCapture("endDay");

export const getAuditActions = phone => phone.getWorkspace().audits.actions;

export const createDraft = (phone, outlet) =>
    getAuditActions(phone).createDraft({ outlet, form: {} });

export const submitDraft = (phone, draft, { photoKeys = [], form = {}, ...fields } = {}) =>
    getAuditActions(phone).submitAudit(draft, {
        form,
        audit: {
            ...TEST_FIX,
            shelfOurFacings: 6,
            shelfTotalFacings: 10,
            shelfCompliant: true,
            photos: photoKeys.map(key => ({ step: 1, key })),
            ...fields,
        },
    });

/** Creates and submits an audit of `outlet`. Resolves with its `id` and `photoKeys`. */
export const captureAudit = async (
    phone,
    outlet,
    { photoCount = 0, photoBytes, ...fields } = {},
) => {
    const draft = createDraft(phone, outlet);
    const photoKeys = Array.from({ length: photoCount }, () =>
        capturePhoto(phone, "audit", draft.id, photoBytes),
    );
    await submitDraft(phone, draft, { photoKeys, ...fields });
    return { id: draft.id, photoKeys };
};

export const captureMissedVisit = async (
    phone,
    outlet,
    { id = randomUUID(), photoKey = capturePhoto(phone, "visit", id), note } = {},
) => {
    const visit = { id, outlet, reason: "closed", note, fix: TEST_FIX, photoKey };
    await phone.getWorkspace().visits.submitMissedVisit(visit);
    return visit;
};

export const listFollowUps = phone =>
    mergeFollowUps({
        serverFollowUps: phone.getWorkspace().serverFollowUps.store.getState(),
        records: phone.getRecords(),
        user: phone.getSession().user,
        today: getPhoneDate(phone),
    });
