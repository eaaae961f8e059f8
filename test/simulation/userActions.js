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

const recordAttendance = (world, type, capture) => {
    const id = getPhoneDayId(world.phone);
    const photoKey = takePhoto(world, "attendance", id);
    return trackCapture(world, { type, id, value: photoKey, photoKeys: [photoKey] }, () =>
        capture(world.phone, photoKey),
    );
};

/** Returns an action that starts the day when there is none, and runs `action` while it is open. */
const requireOpenDay = action => world => {
    const day = getDay(world);
    if (!day) {
        return recordAttendance(world, "checkIn", captureCheckIn);
    }
    return isDayOpen(day, new Date(world.phone.hardware.nowMs)) ? action(world) : null;
};

const pickOutlet = ({ phone, reps, random }) =>
    random.pickItem(reps.find(rep => rep.id === phone.getSession().user.id).outlets);

/** Returns a stored draft or failed audit half of the time, otherwise a new draft. */
const openDraft = world => {
    const { phone, random } = world;
    const editableAudits = [...phone.getDrafts(), ...phone.getRecords()].flatMap(
        ({ id }) => getAuditActions(phone).findEditableAudit({ auditId: id }) ?? [],
    );
    const isResumed = editableAudits.length > 0 && random.nextBoolean(0.5);
    return isResumed ? random.pickItem(editableAudits) : createDraft(phone, pickOutlet(world));
};

const editDraft = world => {
    const draft = openDraft(world);
    const addedKeys = world.random.nextBoolean(0.5) ? [takePhoto(world, "audit", draft.id)] : [];
    return {
        draft,
        id: draft.id,
        value: randomUUID(),
        photoKeys: [...draft.photoKeys, ...addedKeys],
    };
};

const saveDraft = world => {
    const { draft, id, value, photoKeys } = editDraft(world);
    return trackCapture(world, { type: "draft", id, value, photoKeys }, () =>
        getAuditActions(world.phone).saveDraft(draft, { form: { value }, photoKeys }),
    );
};

const submitAudit = world => {
    const { draft, id, value, photoKeys } = editDraft(world);
    const stock = world.products.map(product => ({ productId: product.id, shelfQty: 3 }));
    const fields = { form: { value }, comment: value, photoKeys, stock, followUp: FOLLOW_UP };
    const submission = submitDraft(world.phone, draft, fields);
    trackCapture(world, { type: "draft", id, value, photoKeys }, () => submission);
    return trackCapture(world, { type: "audit", id, value, photoKeys }, () => submission);
};

const submitMissedVisit = world => {
    const id = randomUUID();
    const photoKey = takePhoto(world, "visit", id);
    return trackCapture(
        world,
        { type: "missedVisit", id, value: photoKey, photoKeys: [photoKey] },
        () => captureMissedVisit(world.phone, pickOutlet(world), { id, photoKey }),
    );
};

const toggleFollowUp = world => {
    const { phone, random } = world;
    const ownFollowUps = listFollowUps(phone).filter(
        ({ userId }) => userId === phone.getSession().user.id,
    );
    if (ownFollowUps.length === 0) {
        return null;
    }
    const followUp = random.pickItem(ownFollowUps);
    const value = !followUp.done;
    return trackCapture(world, { type: "followUp", id: followUp.id, value, photoKeys: [] }, () =>
        phone.getWorkspace().visits.setFollowUpDone(followUp, value),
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
    endDay: requireOpenDay(world => recordAttendance(world, "checkOut", captureCheckOut)),
    toggleFollowUp,
    retryFailedUploads,
    bringToForeground: ({ phone }) => {
        phone.getWorkspace().refreshAll();
    },
};
