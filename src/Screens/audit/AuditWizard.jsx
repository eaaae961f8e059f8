import { useEffect, useState } from "react";
import { Clock, FileText, MapPin } from "react-native-feather";
import { OPEN_DAY_REQUIRED_MESSAGE } from "../../../rules/attendance.js";
import { EmptyState, LoadingState, Screen } from "../../Components/index.js";
import { useAuditActions } from "../../stores/audits.js";
import { useList } from "../../stores/lists.js";
import { useToday, useTodayAttendance } from "../../stores/today.js";
import { createEmptyForm } from "./form/auditForm.js";
import { createWizardStore } from "./form/wizardStore.js";
import { WizardContext } from "./wizardContext.js";
import WizardLayout from "./WizardLayout.jsx";

const UNAVAILABLE_STATES = {
    audit: {
        icon: FileText,
        title: "This audit can no longer be edited",
        message: "It has been submitted or deleted. Submitted audits are in Audit History.",
    },
    outlet: {
        icon: MapPin,
        title: "Outlet not found",
        message: "It may have been deleted or assigned to someone else.",
    },
    day: {
        icon: Clock,
        title: OPEN_DAY_REQUIRED_MESSAGE,
        message: "An audit can only begin while your day is open.",
    },
};

const DraftProvider = ({ draft, isNew, children }) => {
    const today = useToday();
    const [store] = useState(() => createWizardStore({ draft, isNew, today }));
    useEffect(() => store.setState({ today }), [store, today]);
    return <WizardContext.Provider value={store}>{children}</WizardContext.Provider>;
};

const DraftLoader = ({ auditId, outletId, outletsById }) => {
    const { findEditableAudit, createDraft } = useAuditActions();
    const attendance = useTodayAttendance();

    const openDraft = () => {
        const storedDraft = findEditableAudit(auditId ? { auditId } : { outletId });
        if (storedDraft) {
            return { draft: storedDraft, isNew: false };
        }
        if (auditId) {
            return { unavailableState: UNAVAILABLE_STATES.audit };
        }
        if (!outletsById.has(outletId)) {
            return { unavailableState: UNAVAILABLE_STATES.outlet };
        }
        if (!attendance.isOpen) {
            return { unavailableState: UNAVAILABLE_STATES.day };
        }
        return {
            draft: createDraft({ outlet: outletsById.get(outletId), form: createEmptyForm() }),
            isNew: true,
        };
    };
    // Decided once: an audit that has begun can be finished after its day closes.
    const [{ draft, isNew, unavailableState }] = useState(openDraft);

    if (!draft) {
        return (
            <Screen title="Audit">
                <EmptyState {...unavailableState} />
            </Screen>
        );
    }
    return (
        <DraftProvider draft={draft} isNew={isNew}>
            <WizardLayout outlet={outletsById.get(draft.outletId)} />
        </DraftProvider>
    );
};

const AuditWizard = ({ route }) => {
    const { auditId, outletId } = route.params;
    const outlets = useList("outlets");
    if (outlets.isLoading) {
        return (
            <Screen title="Audit">
                <LoadingState />
            </Screen>
        );
    }
    return (
        <DraftLoader
            key={auditId ?? outletId}
            auditId={auditId}
            outletId={outletId}
            outletsById={outlets.byId}
        />
    );
};

export default AuditWizard;
