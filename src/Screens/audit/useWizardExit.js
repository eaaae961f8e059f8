import { StackActions, useNavigation, usePreventRemove } from "@react-navigation/native";
import { confirmAction, showToast } from "../../Components/index.js";
import { useAuditActions } from "../../stores/audits.js";
import { useWizard, useWizardStore } from "./wizardContext.js";

/** Handles going back, and returns the other ways of leaving the wizard without submitting. */
export const useWizardExit = saveForm => {
    const navigation = useNavigation();
    const store = useWizardStore();
    const { deleteDraft } = useAuditActions();
    const isPristine = useWizard(state => state.isPristine);

    const saveBeforeExit = async () => {
        if (await saveForm()) {
            showToast("Draft saved");
            return true;
        }
        return confirmAction({
            title: "Leave without saving?",
            message:
                "This phone could not store your latest changes. Free some space, then save again.",
            confirmLabel: "Leave",
            cancelLabel: "Stay",
            destructive: true,
        });
    };

    const saveAndDispatch = async action => {
        store.setState({ phase: "busy" });
        const canExit = await saveBeforeExit();
        store.setState({ phase: canExit ? "finished" : "editing" });
        if (canExit) {
            navigation.dispatch(action);
        }
    };

    // GO_BACK comes from the Back button and Android's back button. Close and the iOS swipe send POP.
    usePreventRemove(!isPristine, async ({ data: { action } }) => {
        const { phase, form, openPreviousStep } = store.getState();
        if (phase === "busy") {
            return;
        }
        if (phase === "finished") {
            navigation.dispatch(action);
        } else if (action.type === "GO_BACK" && form.stepIndex > 0) {
            openPreviousStep();
        } else {
            await saveAndDispatch(action);
        }
    });

    const deleteAndExit = async () => {
        const { draft } = store.getState();
        const isConfirmed = await confirmAction({
            title: "Delete this draft?",
            message: `Everything entered for ${draft.outletName} will be lost, photos too.`,
            confirmLabel: "Delete",
            destructive: true,
        });
        if (isConfirmed) {
            await deleteDraft(draft.id);
            store.setState({ phase: "finished" });
            navigation.pop();
        }
    };

    return {
        closeWizard: () => navigation.pop(),
        saveAndExit: () => saveAndDispatch(StackActions.pop()),
        deleteAndExit,
    };
};
