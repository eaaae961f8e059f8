import { useCallback, useEffect } from "react";
import { useAuditActions } from "../../stores/audits.js";
import { listFormPhotos } from "./form/auditForm.js";
import { useWizardStore } from "./wizardContext.js";

/** Saves the draft on every change. Returns `saveForm()`, which resolves to false on failure. */
export const useDraftStorage = () => {
    const store = useWizardStore();
    const { saveDraft } = useAuditActions();

    const saveForm = useCallback(() => {
        const { draft, form } = store.getState();
        return saveDraft(draft, { form, photoKeys: listFormPhotos(form).map(photo => photo.key) });
    }, [store, saveDraft]);

    useEffect(
        () =>
            store.subscribe((state, previousState) => {
                if (state.form !== previousState.form && !state.isPristine) {
                    // Serialising a long draft is slow, so the write follows the frame that shows the change.
                    requestAnimationFrame(() => setTimeout(saveForm, 0));
                }
            }),
        [store, saveForm],
    );

    return saveForm;
};
