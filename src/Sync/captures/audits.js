// A draft and its audit are one record, so Submit is a single write: no interruption can leave both
// of them, or neither.
import { v4 as createUuid } from "uuid";
import { createStore } from "zustand/vanilla";
import { isDayOpen } from "../../../rules/attendance.js";
import { auditSchema } from "../../../rules/audit.js";
import { toCaptureTimestamp, toLocalDate } from "../../../rules/dates.js";
import { createRecord, findRecord, getRecordKey, queueRecord } from "../queue/record.js";
import { deleteReleasedPhotos } from "../storage/photoCleanup.js";
import { createDayRequiredError, parseOrThrow } from "./validation.js";

const isEditable = record => Boolean(record.draft) && ["draft", "failed"].includes(record.state);

const toEditableAudit = record => ({
    id: record.id,
    outletId: record.outletId,
    outletName: record.outletName,
    attendanceDayId: record.attendanceDayId,
    startedAt: record.capturedAt,
    form: record.draft.form,
    photoKeys: record.draft.photoKeys,
    status: record.state,
    error: record.error,
});

const createAuditRecord = ({ id, outletId, outletName, attendanceDayId, startedAt }) =>
    createRecord("audit", id, { outletId, outletName, attendanceDayId, capturedAt: startedAt });

/** Maps the product and campaign ids in `audit` to names, which outlive a deletion in Setup. */
const collectLineNames = ({ placements = [], stock = [], damages = [], promos = [] }) =>
    Object.fromEntries([
        ...[...placements, ...stock, ...damages].map(line => [line.productId, line.productName]),
        ...promos.map(line => [line.campaignId, line.campaignName]),
    ]);

export const createAuditCaptures = ({ clock, photos, recordStore, getDay }) => {
    const saveErrors = createStore(() => ({}));
    const pendingSaves = new Map();
    const deletedIds = new Set();

    const findAudit = id => findRecord(recordStore.listRecords(), "audit", id);

    const updateAudit = (id, getNextRecord) =>
        recordStore.updateRecord(findAudit(id)?.key ?? getRecordKey("audit", id), getNextRecord);

    const editAudit = (draft, getNextRecord) =>
        updateAudit(draft.id, current => {
            const isClosed = current ? !isEditable(current) : deletedIds.has(draft.id);
            return isClosed ? current : getNextRecord(current ?? createAuditRecord(draft));
        });

    const findEditableAudit = ({ auditId, outletId }) => {
        const record = auditId
            ? findAudit(auditId)
            : recordStore.store.getState().drafts.find(draft => draft.outletId === outletId);
        return record && isEditable(record) ? toEditableAudit(record) : null;
    };

    const createDraft = ({ outlet, form }) => {
        const now = clock.getNow();
        const day = getDay(toLocalDate(now));
        if (!isDayOpen(day, now)) {
            throw createDayRequiredError();
        }
        const record = createAuditRecord({
            id: createUuid(),
            outletId: outlet.id,
            outletName: outlet.name,
            attendanceDayId: day.id,
            startedAt: toCaptureTimestamp(now),
        });
        return toEditableAudit({ ...record, draft: { form, photoKeys: [] } });
    };

    const writePendingSave = async (draft, pendingSave) => {
        await recordStore.waitForWrites();
        pendingSaves.delete(draft.id);
        const error = await editAudit(draft, record => ({
            ...record,
            draft: pendingSave.content,
        })).then(
            () => null,
            writeError => writeError,
        );
        saveErrors.setState({ [draft.id]: error });
        return error === null;
    };

    /** Changes made while a write is in progress are stored together by the next write. */
    const saveDraft = (draft, { form, photoKeys }) => {
        const pendingSave = pendingSaves.get(draft.id) ?? {};
        pendingSaves.set(draft.id, pendingSave);
        pendingSave.content = { form, photoKeys, isEdited: true };
        pendingSave.result ??= writePendingSave(draft, pendingSave);
        return pendingSave.result;
    };

    const waitForSaves = () => Promise.all([...pendingSaves.values()].map(save => save.result));

    const submitAudit = async (draft, { form, audit }) => {
        const { id, outletId, attendanceDayId, startedAt } = draft;
        const submittedAt = toCaptureTimestamp(clock.getNow());
        const body = parseOrThrow(auditSchema, {
            ...audit,
            id,
            outletId,
            attendanceDayId,
            startedAt,
            submittedAt,
        });
        const photoKeys = body.photos.map(photo => photo.key);
        await waitForSaves();
        await editAudit(draft, record => ({
            ...queueRecord(record, body, photoKeys),
            lineNames: collectLineNames(audit),
            draft: { form, photoKeys, isEdited: false },
        }));
    };

    const deleteDraft = async auditId => {
        await waitForSaves();
        deletedIds.add(auditId);
        const change = await updateAudit(auditId, current =>
            current?.state === "draft" ? null : current,
        );
        await deleteReleasedPhotos(photos, change);
    };

    return {
        saveErrors,
        waitForSaves,
        actions: { findEditableAudit, createDraft, saveDraft, submitAudit, deleteDraft },
    };
};
