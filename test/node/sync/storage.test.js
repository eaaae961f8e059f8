import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { getPhotoFileName } from "../../../rules/photos.js";
import {
    createQueryCache,
    MAX_QUERY_COUNT,
    MAX_QUERY_LENGTH,
    MAX_TOTAL_QUERY_LENGTH,
} from "../../../src/Sync/storage/queryCache.js";
import { createScopedStorage } from "../../../src/Sync/storage/scopedStorage.js";
import {
    captureAudit,
    capturePhoto,
    createDraft,
    getAuditActions,
} from "../../support/headlessCaptures.js";
import { START_TIME, startWorkingPhone } from "../../support/headlessFixture.js";
import { createHardware, createMemoryDevice } from "../../support/memoryDevice.js";

const SCOPE = { serverUrl: "https://a.example.test", userId: "user-1" };

const createTestStorage = () => {
    const hardware = createHardware(START_TIME);
    return {
        hardware,
        storage: createMemoryDevice(hardware, async operation => operation()).storage,
    };
};

const startWithDraftPhoto = async t => {
    const { phone, outlet } = await startWorkingPhone(t);
    const draft = createDraft(phone, outlet);
    const photoKey = capturePhoto(phone, "audit", draft.id);
    await getAuditActions(phone).saveDraft(draft, { form: {}, photoKeys: [photoKey] });
    const storageKey = [...phone.hardware.values.keys()].find(key => key.endsWith(draft.id));
    return { phone, storageKey, fileName: getPhotoFileName(photoKey) };
};

test("the same user id on another server shares no stored value", async () => {
    const { storage } = createTestStorage();
    await createScopedStorage(storage, SCOPE).writeValue("record/1", {});

    const otherStorage = createScopedStorage(storage, {
        ...SCOPE,
        serverUrl: "https://b.example.test",
    });

    assert.deepEqual(await otherStorage.listNames(""), []);
});

test("a failed read is an error, not an empty queue", async t => {
    const { phone, fileName } = await startWithDraftPhoto(t);
    phone.hardware.isStorageUnreadable = true;
    await phone.relaunch();
    assert.equal(phone.getSession().status, "unavailable");

    phone.hardware.isStorageUnreadable = false;
    await phone.getActions().restoreSession();
    await phone.waitUntilIdle();

    assert.equal(phone.getDrafts().length, 1);
    assert.ok(phone.hardware.files.has(fileName));
});

test("storage from a newer version is refused untouched", async t => {
    const { phone } = await startWithDraftPhoto(t);
    phone.hardware.values.set("shelftrail/v2/queue", "[]");
    phone.hardware.files.set("cited-by-version-2.jpg", Buffer.alloc(1));
    const takeSnapshot = () =>
        structuredClone([phone.hardware.values, phone.hardware.files, phone.hardware.secret]);
    const expectedSnapshot = takeSnapshot();

    await phone.relaunch();

    assert.equal(phone.getSession().storageError.code, "newerFormat");
    assert.deepEqual(takeSnapshot(), expectedSnapshot);
});

test("a corrupt record is counted, and neither it nor its photo is deleted", async t => {
    const { phone, storageKey, fileName } = await startWithDraftPhoto(t);
    phone.hardware.values.set(storageKey, '{"key":');

    await phone.relaunch();

    assert.equal(phone.getWorkspace().recordStore.store.getState().unreadableCount, 1);
    assert.equal(phone.hardware.values.get(storageKey), '{"key":');
    assert.ok(phone.hardware.files.has(fileName));
});

test("a launch deletes only the photo files that no record references", async t => {
    const { phone, fileName } = await startWithDraftPhoto(t);
    capturePhoto(phone, "audit", randomUUID());
    await phone.signOut();

    await phone.relaunch();

    assert.deepEqual([...phone.hardware.files.keys()], [fileName]);
});

test("a photo taken as soon as the app opens survives the cleanup", async t => {
    const { phone } = await startWithDraftPhoto(t);
    phone.startApp();
    while (phone.getSession().status === "restoring") {
        await Promise.resolve();
    }

    const photoKey = capturePhoto(phone, "audit", randomUUID());
    await phone.waitUntilIdle();

    assert.ok(phone.hardware.files.has(getPhotoFileName(photoKey)));
});

test("uploaded records are deleted from storage on the next day", async t => {
    const { phone, outlet, setClocks } = await startWorkingPhone(t);
    await captureAudit(phone, outlet, { photoCount: 1 });
    await phone.waitUntilIdle();

    setClocks(new Date(2027, 3, 15, 9));
    await phone.relaunch();

    assert.deepEqual(
        [...phone.hardware.values.keys()].filter(key => key.includes("/record/")),
        [],
    );
});

test("the query cache keeps only the most recent responses", async () => {
    const cache = createQueryCache(createScopedStorage(createTestStorage().storage, SCOPE));

    for (let index = 0; index <= MAX_QUERY_COUNT; index += 1) {
        await cache.writeResponse(`query-${index}`, { index });
    }

    assert.equal(await cache.readResponse("query-0"), null);
    assert.deepEqual(await cache.readResponse("query-1"), { index: 1 });
});

test("the query cache stays within its total size", async () => {
    const { hardware, storage } = createTestStorage();
    const cache = createQueryCache(createScopedStorage(storage, SCOPE));

    for (let index = 0; index < 20; index += 1) {
        await cache.writeResponse(`query-${index}`, "x".repeat(MAX_QUERY_LENGTH - 2));
    }

    assert.ok([...hardware.values.values()].join("").length <= MAX_TOTAL_QUERY_LENGTH);
    assert.ok(await cache.readResponse("query-19"));
});
