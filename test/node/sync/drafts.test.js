import assert from "node:assert/strict";
import { test } from "node:test";
import {
    capturePhoto,
    createDraft,
    getAuditActions,
    submitDraft,
} from "../../support/headlessCaptures.js";
import { startSignedInPhone, startWorkingPhone } from "../../support/headlessFixture.js";

const startWithDraft = async t => {
    const fixture = await startWorkingPhone(t);
    const { phone, outlet } = fixture;
    const draft = createDraft(phone, outlet);
    return {
        ...fixture,
        draft,
        saveComment: (comment, photoKeys = []) =>
            getAuditActions(phone).saveDraft(draft, { form: { comment }, photoKeys }),
        readComment: () =>
            getAuditActions(phone).findEditableAudit({ outletId: outlet.id })?.form.comment,
    };
};

test("a draft needs an open day", async t => {
    const { phone, outlet } = await startSignedInPhone(t);

    assert.throws(() => createDraft(phone, outlet), { message: "Start your day first" });
});

test("a burst of changes is stored by one write, with the last change", async t => {
    const { phone, saveComment, readComment } = await startWithDraft(t);
    const writeValue = t.mock.method(phone.hardware.values, "set");

    await Promise.all(["n", "no", "not", "note"].map(comment => saveComment(comment)));

    assert.equal(writeValue.mock.callCount(), 1);
    await phone.relaunch();
    assert.equal(readComment(), "note");
});

test("a failed save is reported until a later one succeeds", async t => {
    const { phone, draft, saveComment } = await startWithDraft(t);
    const getSaveError = () => phone.getWorkspace().audits.saveErrors.getState()[draft.id];

    phone.hardware.isStorageFull = true;
    assert.equal(await saveComment("note"), false);
    assert.equal(getSaveError().code, "storage");

    phone.hardware.isStorageFull = false;
    assert.equal(await saveComment("note"), true);
    assert.equal(getSaveError(), null);
});

test("a draft too large for Android to read back is refused, and the last one is kept", async t => {
    const { saveComment, readComment } = await startWithDraft(t);
    await saveComment("note");

    assert.equal(await saveComment("ক".repeat(700_000)), false);

    assert.equal(readComment(), "note");
});

test("a sign-out stores the change that was still being saved", async t => {
    const { phone, rep, saveComment, readComment } = await startWithDraft(t);

    saveComment("last keystroke");
    await phone.signOut();
    await phone.signIn(rep);

    assert.equal(readComment(), "last keystroke");
});

test("an invalid audit is refused at Submit and stays a draft", async t => {
    const { phone, draft, saveComment, readComment } = await startWithDraft(t);
    await saveComment("note");

    await assert.rejects(submitDraft(phone, draft, { shelfOurFacings: 12 }), {
        fields: { shelfOurFacings: "Our facings cannot be more than the total." },
    });

    assert.equal(readComment(), "note");
});

test("a save after Submit does not recreate the draft", async t => {
    const { phone, draft, saveComment } = await startWithDraft(t);
    await phone.setOnline(false);

    await submitDraft(phone, draft);
    await saveComment("late");

    assert.deepEqual(phone.getCounts(), { pendingCount: 1, failedCount: 0, draftCount: 0 });
});

test("deleting a draft deletes its photos, and a late save does not recreate it", async t => {
    const { phone, draft, saveComment } = await startWithDraft(t);
    saveComment("note", [capturePhoto(phone, "audit", draft.id)]);

    await getAuditActions(phone).deleteDraft(draft.id);
    await saveComment("late");

    assert.deepEqual(phone.getDrafts(), []);
    assert.equal(phone.hardware.files.size, 0);
});
