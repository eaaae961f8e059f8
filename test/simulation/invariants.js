import assert from "node:assert/strict";
import { getPhotoFileName } from "../../rules/photos.js";

const readCaptureKeys = type => day => [
    day[`${type}PhotoKey`],
    ...day.conflicts.filter(conflict => conflict.type === type).map(conflict => conflict.photoKey),
];

// For each type of ledger entry: its record on the phone, its route, and its values in the response.
const ENTRY_TYPES = {
    checkIn: {
        recordType: "attendance",
        path: "/attendance",
        readValues: readCaptureKeys("checkIn"),
    },
    checkOut: {
        recordType: "attendance",
        path: "/attendance",
        readValues: readCaptureKeys("checkOut"),
    },
    audit: { recordType: "audit", path: "/audits", readValues: audit => [audit.comment] },
    missedVisit: {
        recordType: "missedVisit",
        path: "/missed-visits",
        readValues: visit => [visit.photoKey],
    },
    followUp: {
        recordType: "followUp",
        path: "/audits",
        readValues: audit => [audit.followUp.done],
    },
};

const findUpload = ({ phone }, type, id) =>
    phone.listUploads().find(item => item.type === type && item.id === id);

const assertPhotoFilesKept = ({ phone, lostPhotoKeys }, photoKeys) => {
    for (const key of photoKeys.filter(photoKey => !lostPhotoKeys.has(photoKey))) {
        assert.ok(
            phone.hardware.files.has(getPhotoFileName(key)),
            "lost: an unsent photo file was deleted",
        );
    }
};

const assertPhotoDelivered = async (environment, upload, key) => {
    const response = await environment.supervisor.get(`/media/${key}`);
    if (response.status === 200) {
        assert.deepEqual(
            response.body,
            environment.photoBytes.get(key),
            "changed: the server has other photo bytes",
        );
        return;
    }
    const photo = upload?.photos.find(candidate => candidate.key === key);
    if (upload?.state === "failed" && photo?.state === "queued") {
        assertPhotoFilesKept(environment, [key]);
        return;
    }
    assert.ok(
        photo?.error?.message,
        "lost: a photo is neither on the server nor failed with a reason",
    );
    assert.ok(
        environment.lostPhotoKeys.has(key) || photo.error.code === "simulated",
        `lost: a photo failed without cause (${photo.error.code})`,
    );
};

const assertFailureJustified = (environment, entry, upload) => {
    assert.ok(upload, `lost: a ${entry.type} is neither on the server nor among the uploads`);
    const version = entry.possible.find(({ value }) => Object.values(upload.body).includes(value));
    assert.ok(version, `lost: the phone holds an outdated ${entry.type}`);
    const uploadedKeys = upload.photos
        .filter(photo => photo.state === "uploaded")
        .map(photo => photo.key);
    assertPhotoFilesKept(
        environment,
        version.photoKeys.filter(key => !uploadedKeys.includes(key)),
    );
    if (upload.state === "failed") {
        const uploadId = upload.type === "followUp" ? upload.key : upload.id;
        assert.ok(upload.error.message, "stuck: a failed record has no reason");
        assert.ok(
            environment.network.rejectedIds.has(uploadId) &&
                ["simulated", "conflict"].includes(upload.error.code),
            `stuck: a valid ${entry.type} failed (${upload.error.message})`,
        );
    }
};

const assertCaptureDelivered = async (environment, entry) => {
    const { recordType, path, readValues } = ENTRY_TYPES[entry.type];
    const upload = findUpload(environment, recordType, entry.id);
    const { status, body } = await environment.supervisor.get(`${path}/${entry.id}`);
    const serverValues = status === 200 ? readValues(body) : [];
    const version = entry.possible.find(({ value }) => serverValues.includes(value));
    if (!version) {
        environment.countEvent("capturesFailed");
        assertFailureJustified(environment, entry, upload);
        return;
    }
    environment.countEvent("capturesDelivered");
    assert.equal(
        body.userId,
        entry.userId,
        "leaked: the server stored a record under another user",
    );
    assert.equal(new Set(serverValues).size, serverValues.length, `doubled: a ${entry.type}`);
    for (const key of version.photoKeys) {
        environment.countEvent("photosChecked");
        await assertPhotoDelivered(environment, upload, key);
    }
};

const assertDraftKept = async (environment, entry) => {
    const { phone, supervisor } = environment;
    const record = [...phone.getDrafts(), ...phone.getRecords()].find(
        ({ id, draft }) => id === entry.id && draft,
    );
    const value = record
        ? record.draft.form.value
        : (await supervisor.get(`/audits/${entry.id}`)).body.comment;
    const version = entry.possible.find(candidate => candidate.value === value);
    assert.ok(version, "lost: a saved draft is neither on the phone nor submitted");
    if (record) {
        assertPhotoFilesKept(environment, version.photoKeys);
    }
};

const assertNoExtraVisits = async ({ supervisor, ledger }, userId) => {
    for (const path of ["/audits", "/missed-visits"]) {
        for (const { id } of (await supervisor.get(`${path}?userId=${userId}`)).body.items) {
            assert.equal(
                ledger.getOwnerId(id),
                userId,
                "doubled: the server has a visit that this user did not capture",
            );
        }
    }
};

/** Holds after every step: the signed-in user sees only their own records. */
export const assertUsersIsolated = ({ phone, ledger }) => {
    const { status, user } = phone.getSession();
    const visibleRecords =
        status === "signedIn" ? [...phone.getDrafts(), ...phone.getRecords()] : [];
    for (const { id } of visibleRecords) {
        assert.equal(
            ledger.getOwnerId(id),
            user.id,
            "leaked: the phone shows another user's record",
        );
    }
};

export const assertQueueDrained = ({ phone }) => {
    const uploads = phone.getSession().status === "signedIn" ? phone.listUploads() : [];
    const stuckUploads = uploads.filter(
        item => item.uploadState === "queued" && !item.blockingType,
    );
    assert.equal(
        stuckUploads.length,
        0,
        "stuck: a record is still queued although nothing blocks it",
    );
};

/** Holds once the signed-in user's queue has run to its end over a healthy network. */
export const assertCapturesAccountedFor = async environment => {
    const { phone, ledger } = environment;
    const userId = phone.getSession().user.id;
    assert.deepEqual(ledger.unexpectedErrors, []);
    assertQueueDrained(environment);
    for (const entry of ledger.listConfirmedEntries(userId)) {
        await (entry.type === "draft"
            ? assertDraftKept(environment, entry)
            : assertCaptureDelivered(environment, entry));
    }
    await assertNoExtraVisits(environment, userId);
};
