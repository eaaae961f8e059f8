import { usePreventRemove } from "@react-navigation/native";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { Columns, FileText, Search } from "react-native-feather";
import { isSupervisor } from "../../../rules/accounts.js";
import ExportButton from "../../Components/ExportButton.jsx";
import {
    Button,
    DateRangeButton,
    EmptyState,
    getRecentRange,
    Notice,
    PagedList,
    Screen,
} from "../../Components/index.js";
import { useUser } from "../../stores/session.js";
import { useToday } from "../../stores/today.js";
import AuditCard from "./AuditCard.jsx";
import AuditSearchBox from "./AuditSearchBox.jsx";
import { useAuditRows } from "./useAuditRows.js";
import { useScopeName } from "./useScopeName.js";

const EXPORT_KINDS = ["audits", "stock", "missed-visits"];
const DEFAULT_DAY_COUNT = 30;
const OUTLET_DAY_COUNT = 365;

const getEmptyState = searchText =>
    searchText
        ? {
              icon: Search,
              title: "No matches",
              message: "Check the spelling, or choose other dates.",
          }
        : {
              icon: FileText,
              title: "No audits for these dates",
              message: "Choose other dates to see earlier visits.",
          };

const ComparePrompt = ({ firstAudit, hasCandidates }) => {
    if (!firstAudit) {
        return (
            <Notice
                icon={Columns}
                title="Pick the first audit"
                message="Then pick another of the same outlet."
            />
        );
    }
    return hasCandidates ? (
        <Notice
            icon={Columns}
            title="Pick the second audit"
            message={`These are the audits of ${firstAudit.outletName}.`}
        />
    ) : (
        <Notice
            tone="warning"
            title="No other audit of this outlet"
            message="Untick it to pick another outlet."
        />
    );
};

const AuditHistory = ({ navigation, route }) => {
    const { userId, outletId, distributorId, from, to } = route.params ?? {};
    const user = useUser();
    const today = useToday();
    const scopeName = useScopeName({ userId, outletId, distributorId });
    const [range, setRange] = useState(() =>
        from && to
            ? { from, to }
            : getRecentRange(today, outletId ? OUTLET_DAY_COUNT : DEFAULT_DAY_COUNT),
    );
    const [searchText, setSearchText] = useState("");
    // Null while browsing; `{firstAudit}` while picking two audits to compare.
    const [selection, setSelection] = useState(null);
    const firstAudit = selection?.firstAudit;

    const baseFilters = useMemo(
        () => ({ ...range, userId, outletId, distributorId }),
        [range, userId, outletId, distributorId],
    );
    const narrowedFilters = useMemo(() => {
        if (firstAudit) {
            return { outletId: firstAudit.outletId };
        }
        return searchText ? { ...baseFilters, q: searchText } : null;
    }, [baseFilters, searchText, firstAudit]);
    const { query, rows } = useAuditRows(baseFilters, narrowedFilters);
    const comparableRows = useMemo(() => rows.filter(row => row.status !== "draft"), [rows]);

    const listRef = useRef(null);
    useEffect(() => {
        listRef.current?.scrollToOffset({ offset: 0, animated: false });
    }, [baseFilters, narrowedFilters]);

    usePreventRemove(selection !== null, ({ data: { action } }) => {
        if (action.type === "GO_BACK") {
            setSelection(null);
        } else {
            navigation.dispatch(action);
        }
    });

    const handleAuditPress = useCallback(
        audit => {
            if (selection === null) {
                navigation.navigate(audit.status === "draft" ? "AuditWizard" : "AuditDetail", {
                    auditId: audit.id,
                });
            } else if (selection.firstAudit === null) {
                setSelection({ firstAudit: audit });
            } else if (selection.firstAudit.id === audit.id) {
                setSelection({ firstAudit: null });
            } else {
                setSelection(null);
                navigation.navigate("Compare", { auditIds: [selection.firstAudit.id, audit.id] });
            }
        },
        [navigation, selection],
    );

    return (
        <Screen
            scroll={false}
            title="Audit History"
            subtitle={scopeName}
            actions={
                !selection && (
                    <ExportButton kinds={EXPORT_KINDS} filters={narrowedFilters ?? baseFilters} />
                )
            }
            toolbar={
                selection ? (
                    <ComparePrompt
                        firstAudit={firstAudit}
                        hasCandidates={query.isLoading || comparableRows.length > 1}
                    />
                ) : (
                    <>
                        <AuditSearchBox initialText={searchText} onSearch={setSearchText} />
                        <DateRangeButton range={range} onChange={setRange} />
                    </>
                )
            }
            footer={
                selection ? (
                    <Button variant="secondary" label="Cancel" onPress={() => setSelection(null)} />
                ) : (
                    <Button
                        variant="secondary"
                        icon={Columns}
                        label="Compare"
                        disabled={comparableRows.length === 0}
                        onPress={() => setSelection({ firstAudit: null })}
                    />
                )
            }
        >
            <PagedList
                ref={listRef}
                query={query}
                items={selection ? comparableRows : rows}
                renderItem={({ item }) => (
                    <AuditCard
                        audit={item}
                        showsUserName={isSupervisor(user) && !userId}
                        selected={selection ? item.id === firstAudit?.id : undefined}
                        onPress={handleAuditPress}
                    />
                )}
                empty={<EmptyState {...getEmptyState(searchText)} />}
            />
        </Screen>
    );
};

export default AuditHistory;
