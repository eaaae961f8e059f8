import { createStore } from "zustand/vanilla";
import { createSerialRunner } from "../concurrency.js";
import { RECORD_PREFIX } from "./storageKeys.js";

/** Returns the record in `text`, or null when `text` is not a whole record. */
export const parseRecord = text => {
    try {
        const record = JSON.parse(text);
        return record.key && Array.isArray(record.photos) ? record : null;
    } catch {
        return null;
    }
};

const isDraft = record => record?.state === "draft";
const isCaptured = record => Boolean(record) && !isDraft(record);

/**
 * Loads every record in `storage`, and rejects when the read fails. A value that does not parse is
 * counted and left in place. Drafts are published apart from the other records, so that a keystroke
 * in the wizard changes nothing that the other screens subscribe to.
 */
export const openRecordStore = async storage => {
    const texts = await storage.readTexts(await storage.listNames(RECORD_PREFIX));
    const storedRecords = texts.map(parseRecord).filter(Boolean);
    const recordsByKey = new Map(storedRecords.map(record => [record.key, record]));
    const runInOrder = createSerialRunner();
    const store = createStore(() => ({
        drafts: storedRecords.filter(isDraft),
        records: storedRecords.filter(isCaptured),
        unreadableCount: texts.length - storedRecords.length,
    }));

    const listRecords = () => [...recordsByKey.values()];

    const publishChange = changedRecords =>
        store.setState(({ drafts, records }) => ({
            drafts: changedRecords.some(isDraft) ? listRecords().filter(isDraft) : drafts,
            records: changedRecords.some(isCaptured) ? listRecords().filter(isCaptured) : records,
        }));

    /**
     * Replaces the record under `key` with `getNextRecord(current)`; null means no record. Updates
     * run one at a time, and memory changes only after the write, so what a screen shows is stored.
     * Resolves with `{previous, next}`.
     */
    const updateRecord = (key, getNextRecord) =>
        runInOrder(async () => {
            const previous = recordsByKey.get(key) ?? null;
            const next = getNextRecord(previous);
            if (next === previous) {
                return { previous, next };
            }
            if (next) {
                await storage.writeValue(RECORD_PREFIX + key, next);
                recordsByKey.set(key, next);
            } else {
                await storage.removeValues([RECORD_PREFIX + key]);
                recordsByKey.delete(key);
            }
            publishChange([previous, next]);
            return { previous, next };
        });

    return {
        store,
        listRecords,
        updateRecord,
        waitForWrites: () => runInOrder(() => {}),
    };
};
