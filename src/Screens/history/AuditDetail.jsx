import { useMemo } from "react";
import { Columns, Edit2 } from "react-native-feather";
import { Button, QueryState, Screen } from "../../Components/index.js";
import { useAuditActions } from "../../stores/audits.js";
import { isStartedBefore } from "./auditRows.js";
import AuditSummary from "./AuditSummary.jsx";
import AuditSectionList from "./sections/AuditSectionList.jsx";
import { useAuditDetail } from "./useAuditDetail.js";
import { useAuditRows } from "./useAuditRows.js";

const usePreviousAudit = audit => {
    const { outletId, date } = audit ?? {};
    const filters = useMemo(() => (outletId ? { outletId, to: date } : null), [outletId, date]);
    return useAuditRows(filters).rows.find(
        row => row.status !== "draft" && isStartedBefore(row, audit),
    );
};

const AuditDetail = ({ navigation, route }) => {
    const { auditId } = route.params;
    const { findEditableAudit } = useAuditActions();
    const query = useAuditDetail(auditId);
    const previousAudit = usePreviousAudit(query.data);

    const renderAction = () => {
        if (findEditableAudit({ auditId })) {
            return (
                <Button
                    icon={Edit2}
                    label="Edit and resubmit"
                    onPress={() => navigation.replace("AuditWizard", { auditId })}
                />
            );
        }
        return (
            previousAudit && (
                <Button
                    variant="secondary"
                    icon={Columns}
                    label="Compare with previous"
                    onPress={() =>
                        navigation.navigate("Compare", { auditIds: [previousAudit.id, auditId] })
                    }
                />
            )
        );
    };

    return (
        <Screen scroll={false} title="Audit" footer={renderAction()}>
            <QueryState query={query}>
                {audit => (
                    <AuditSectionList
                        audit={audit}
                        header={<AuditSummary audit={audit} />}
                        onRefresh={audit.status === "submitted" ? query.refetch : undefined}
                    />
                )}
            </QueryState>
        </Screen>
    );
};

export default AuditDetail;
