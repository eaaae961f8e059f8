import { useMemo } from "react";
import { AlertTriangle, Check, Edit3, Slash } from "react-native-feather";
import { MISSED_VISIT_REASON_LABELS } from "../../../rules/missedVisit.js";
import { useDrafts } from "../../stores/audits.js";
import { useTodayVisits } from "../../stores/today.js";

const DRAFT_STATE = { label: "Draft", tone: "warning", icon: Edit3 };
const AUDITED_STATE = { label: "Visited", tone: "success", icon: Check };
const FAILED_STATE = { label: "Upload failed", tone: "error", icon: AlertTriangle };

const getVisitState = ({ type, reason, uploadState }) => {
    if (uploadState === "failed") {
        return FAILED_STATE;
    }
    return type === "audit"
        ? AUDITED_STATE
        : { label: MISSED_VISIT_REASON_LABELS[reason], tone: "neutral", icon: Slash };
};

/** Returns a Map from outlet id to the Pill props of its latest visit today, or else its draft. */
export const useVisitStates = () => {
    const visits = useTodayVisits();
    const drafts = useDrafts();
    return useMemo(
        () =>
            new Map([
                ...drafts.map(draft => [draft.outletId, DRAFT_STATE]),
                ...visits.map(visit => [visit.outletId, getVisitState(visit)]),
            ]),
        [drafts, visits],
    );
};
