import { useCallback, useEffect, useRef } from "react";
import { useAppStateChange } from "../../Device/useAppStateChange.js";
import { useAuditActions } from "../../stores/audits.js";
import { listFormPhotos } from "./form/auditForm.js";
import { useWizardStore } from "./wizardContext.js";

/** Saves the draft on every change. Returns `saveForm()`, which resolves to false on failure. */
export const useDraftStorage = () => {
    const store = useWizardStore();
    const { saveDraft } = useAuditActions();
    const isSaveScheduledRef = useRef(false);

    const saveForm = useCallback(() => {
        isSaveScheduledRef.current = false;
        const { draft, form } = store.getState();
        return saveDraft(draft, { form, photoKeys: listFormPhotos(form).map(photo => photo.key) });
    }, [store, saveDraft]);

    useEffect(
        () =>
            store.subscribe((state, previousState) => {
                if (state.form !== previousState.form && !state.isPristine) {
                    isSaveScheduledRef.current = true;
                    // Serialising a long draft is slow, so the write follows the frame that shows the change.
                    requestAnimationFrame(() => setTimeout(saveForm, 0));
                }
            }),
        [store, saveForm],
    );

    // Android runs no frames or timers in the background, and may kill the process there.
    useAppStateChange(appState => {
        if (appState !== "active" && isSaveScheduledRef.current) {
            saveForm();
        }
    });

    return saveForm;
};
