// What a signed-in rep does. Each action starts its work and returns the promise of its save, which
// settles only as the scheduler runs operations. An action that the screens would not offer is skipped.
import { randomUUID } from "node:crypto";
import { isDayOpen } from "../../rules/attendance.js";
import {
    captureCheckIn,
    captureCheckOut,
    captureMissedVisit,
    capturePhoto,
    createDraft,
    getAuditActions,
    getPhoneDate,
    getPhoneDayId,
    listFollowUps,
    submitDraft,
} from "../support/headlessCaptures.js";
import { createJpeg } from "../support/records.js";

const JPEGS = await Promise.all(
    [1, 2, 3, 4, 5].map(seed => createJpeg({ seed, width: 8, height: 8 })),
);
const FOLLOW_UP = { dueDate: "2099-01-01", task: "Bring a poster" };

const takePhoto = ({ phone, random, photoBytes }, type, recordId) => {
    const bytes = random.pickItem(JPEGS);
    const key = capturePhoto(phone, type, recordId, bytes);
    photoBytes.set(key, bytes);
    return key;
};

const getDay = ({ phone }) => phone.getWorkspace().getDay(getPhoneDate(phone));

const trackCapture = ({ ledger, phone }, { type, id, ...version }, save) =>
    ledger.trackCapture({ type, id, userId: phone.getSession().user.id, version }, save);

const recordAttendance = (environment, type, capture) => {
    const id = getPhoneDayId(environment.phone);
    const photoKey = takePhoto(environment, "attendance", id);
    return trackCapture(environment, { type, id, value: photoKey, photoKeys: [photoKey] }, () =>
        capture(environment.phone, photoKey),
    );
};

/** Returns an action that starts the day when there is none, and runs `action` while it is open. */
const requireOpenDay = action => environment => {
    const day = getDay(environment);
    if (!day) {
        return recordAttendance(environment, "checkIn", captureCheckIn);
    }
    return isDayOpen(day, new Date(environment.phone.hardware.nowMs)) ? action(environment) : null;
};

const pickOutlet = ({ phone, reps, random }) =>
    random.pickItem(reps.find(rep => rep.id === phone.getSession().user.id).outlets);

/** Returns a stored draft or failed audit half of the time, otherwise a new draft. */
const openDraft = environment => {
    const { phone, random } = environment;
    const editableAudits = [...phone.getDrafts(), ...phone.getRecords()].flatMap(
        ({ id }) => getAuditActions(phone).findEditableAudit({ auditId: id }) ?? [],
    );
    const isResumed = editableAudits.length > 0 && random.nextBoolean(0.5);
    return isResumed
        ? random.pickItem(editableAudits)
        : createDraft(phone, pickOutlet(environment));
};

const editDraft = environment => {
    const draft = openDraft(environment);
    const addedKeys = environment.random.nextBoolean(0.5)
        ? [takePhoto(environment, "audit", draft.id)]
        : [];
    return {
        draft,
        id: draft.id,
        value: randomUUID(),
        photoKeys: [...draft.photoKeys, ...addedKeys],
    };
};

const saveDraft = environment => {
    const { draft, id, value, photoKeys } = editDraft(environment);
    return trackCapture(environment, { type: "draft", id, value, photoKeys }, () =>
        getAuditActions(environment.phone).saveDraft(draft, { form: { value }, photoKeys }),
    );
};

const submitAudit = environment => {
    const { draft, id, value, photoKeys } = editDraft(environment);
    const stock = environment.products.map(product => ({ productId: product.id, shelfQty: 3 }));
    const fields = { form: { value }, comment: value, photoKeys, stock, followUp: FOLLOW_UP };
    const submission = submitDraft(environment.phone, draft, fields);
    trackCapture(environment, { type: "draft", id, value, photoKeys }, () => submission);
    return trackCapture(environment, { type: "audit", id, value, photoKeys }, () => submission);
};

const submitMissedVisit = environment => {
    const id = randomUUID();
    const photoKey = takePhoto(environment, "visit", id);
    return trackCapture(
        environment,
        { type: "missedVisit", id, value: photoKey, photoKeys: [photoKey] },
        () => captureMissedVisit(environment.phone, pickOutlet(environment), { id, photoKey }),
    );
};

const toggleFollowUp = environment => {
    const { phone, random } = environment;
    const ownFollowUps = listFollowUps(phone).filter(
        ({ userId }) => userId === phone.getSession().user.id,
    );
    if (ownFollowUps.length === 0) {
        return null;
    }
    const followUp = random.pickItem(ownFollowUps);
    const value = !followUp.done;
    return trackCapture(
        environment,
        { type: "followUp", id: followUp.id, value, photoKeys: [] },
        () => phone.getWorkspace().visits.setFollowUpDone(followUp, value),
    );
};

const retryFailedUploads = ({ phone }) =>
    Promise.allSettled(
        phone
            .listUploads()
            .filter(item => item.uploadState === "failed")
            .map(item => phone.getWorkspace().failedUploads.retryUpload(item.key)),
    );

export const USER_ACTIONS = {
    saveDraft: requireOpenDay(saveDraft),
    submitAudit: requireOpenDay(submitAudit),
    submitMissedVisit: requireOpenDay(submitMissedVisit),
    endDay: requireOpenDay(environment =>
        recordAttendance(environment, "checkOut", captureCheckOut),
    ),
    toggleFollowUp,
    retryFailedUploads,
    bringToForeground: ({ phone }) => {
        phone.getWorkspace().refreshAll();
    },
};
