import { useNavigation } from "@react-navigation/native";
import { useAuditActions } from "../../stores/audits.js";
import { buildAuditBody } from "./form/auditBody.js";
import { useWizardStore } from "./wizardContext.js";

const SUBMIT_FIX_TIMEOUT_MS = 3000;

const isSearchingForFix = ({ form, locationFix }) =>
    form.fix === null && locationFix?.status === "searching";

/** Resolves when the search for a fix ends, or after SUBMIT_FIX_TIMEOUT_MS. */
const waitForFix = store =>
    new Promise(resolve => {
        const stopWaiting = () => {
            clearTimeout(timer);
            unsubscribe();
            resolve();
        };
        const timer = setTimeout(stopWaiting, SUBMIT_FIX_TIMEOUT_MS);
        const unsubscribe = store.subscribe(state => {
            if (!isSearchingForFix(state)) {
                stopWaiting();
            }
        });
    });

/** Returns `submitForm()`, which rejects and keeps the wizard open if the audit cannot be stored. */
export const useAuditSubmission = () => {
    const navigation = useNavigation();
    const store = useWizardStore();
    const { submitAudit } = useAuditActions();

    return async () => {
        if (store.getState().phase !== "editing" || !store.getState().validateForm()) {
            return;
        }
        store.setState({ phase: "busy" });
        if (isSearchingForFix(store.getState())) {
            await waitForFix(store);
        }
        const { draft, form } = store.getState();
        try {
            await submitAudit(draft, { form, audit: buildAuditBody(form) });
        } catch (error) {
            store.setState({ phase: "editing" });
            throw error;
        }
        store.setState({ phase: "finished" });
        navigation.replace("VisitDone", { outletId: draft.outletId });
    };
};
