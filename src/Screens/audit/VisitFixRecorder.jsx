import { useEffect } from "react";
import { useLocationFix } from "../../Components/location/useLocationFix.js";
import { useDevice } from "../../Device/DeviceContext.js";
import { useNow } from "../../stores/today.js";
import { isFixNeeded, shouldStoreFix, VISIT_FIX_WINDOW_MS } from "./form/visitFix.js";
import { useWizard, useWizardStore } from "./wizardContext.js";

/** Stores the visit's fix in the form. It is a component so that positions re-render only it. */
const VisitFixRecorder = ({ outlet }) => {
    const store = useWizardStore();
    const { clock } = useDevice();
    const startedAt = useWizard(state => state.draft.startedAt);
    const storedFix = useWizard(state => state.form.fix);
    const now = useNow();
    const { status, fix, bestAccuracy, failure, retry } = useLocationFix({
        enabled: isFixNeeded({ storedFix, outlet, startedAt, now }),
        timeoutMs: VISIT_FIX_WINDOW_MS,
    });

    useEffect(() => {
        if (fix && shouldStoreFix(fix, { storedFix, outlet, startedAt, now: clock.getNow() })) {
            store.getState().setFix(fix);
        }
    }, [store, clock, fix, storedFix, outlet, startedAt]);

    useEffect(() => {
        store.setState({ locationFix: { status, fix: null, bestAccuracy, failure, retry } });
    }, [store, status, bestAccuracy, failure, retry]);

    return null;
};

export default VisitFixRecorder;
