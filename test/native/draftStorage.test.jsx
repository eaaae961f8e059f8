import { act } from "react";
import { phoneDevice } from "../../src/Device/index.js";
import { createEmptyForm } from "../../src/Screens/audit/form/auditForm.js";
import { createWizardStore } from "../../src/Screens/audit/form/wizardStore.js";
import { useDraftStorage } from "../../src/Screens/audit/useDraftStorage.js";
import { WizardContext } from "../../src/Screens/audit/wizardContext.js";
import { isRecordKey } from "../../src/Sync/storage/storageKeys.js";
import { changeAppState } from "./fakes/hardware.js";
import { RNAsyncStorage } from "./fakes/storageModules.js";
import { unmountRenderer } from "./render.jsx";
import { renderSignedIn } from "./renderSignedIn.jsx";

const DRAFT = {
    id: "5d1c7a52-8f0e-4c1b-9a37-6e2f4b8d0c11",
    outletName: "Corner Store",
    startedAt: "2027-04-14T10:00:00.000+06:00",
    form: createEmptyForm(),
};

let renderer;
let wizardStore;

const DraftWriter = () => {
    useDraftStorage();
    return null;
};

const readStoredForms = async () => {
    const { storage } = phoneDevice;
    const textsByKey = await storage.getMany((await storage.getAllKeys()).filter(isRecordKey));
    return Object.values(textsByKey).map(text => JSON.parse(text).draft.form);
};

beforeEach(async () => {
    // Frames and timers never run, as on Android in the background.
    jest.useFakeTimers({ doNotFake: ["queueMicrotask"] });
    await RNAsyncStorage.clearStorage();
    wizardStore = createWizardStore({ draft: DRAFT, isNew: true, today: "2027-04-14" });
    renderer = await renderSignedIn(
        <WizardContext.Provider value={wizardStore}>
            <DraftWriter />
        </WizardContext.Provider>,
    );
});

afterEach(() => unmountRenderer(renderer));

test("the last change is saved when the app enters the background", async () => {
    wizardStore.getState().updateSection("shelf", { shelfOurFacings: "4" });

    await act(async () => changeAppState("background"));

    expect(await readStoredForms()).toMatchObject([{ shelf: { shelfOurFacings: "4" } }]);
});

test("a pristine audit is not saved when the app enters the background", async () => {
    await act(async () => changeAppState("background"));

    expect(await readStoredForms()).toEqual([]);
});
