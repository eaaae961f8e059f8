import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { ChevronRight } from "react-native-feather";
import { MISSED_VISIT_REASON_LABELS } from "../../../rules/missedVisit.js";
import { AppText, Column, FlagPills, Icon, Touchable } from "../../Components/index.js";
import MarkerSymbol from "../../Components/map/MarkerSymbol.jsx";
import { colors, sizes, spacing } from "../../Config/theme.js";
import { getVisitMarkerKind } from "./dayRoute.js";
import { describeTime } from "./dayText.js";
import UnsentPill from "./UnsentPill.jsx";

const VisitRow = ({ visit, stopNumber }) => {
    const navigation = useNavigation();
    const isAudit = visit.type === "audit";
    const outcome = isAudit ? "Audit" : MISSED_VISIT_REASON_LABELS[visit.reason];
    const openVisit = () =>
        isAudit
            ? navigation.push("AuditDetail", { auditId: visit.id })
            : navigation.push("MissedVisitDetail", { visitId: visit.id });

    return (
        <Touchable onPress={openVisit} style={[styles.row, stopNumber > 1 && styles.separated]}>
            <MarkerSymbol kind={getVisitMarkerKind(visit)} text={String(stopNumber)} />
            <Column flex gap="xxs">
                <AppText variant="label" numberOfLines={2}>
                    {visit.outletName}
                </AppText>
                <AppText variant="caption" color="textSecondary">
                    {`${describeTime(visit.at)} · ${outcome}`}
                </AppText>
                <FlagPills flags={visit.flags ?? []} />
            </Column>
            <UnsentPill uploadState={visit.uploadState} />
            <Icon icon={ChevronRight} />
        </Touchable>
    );
};

export default VisitRow;

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.ms,
        minHeight: sizes.header,
        paddingHorizontal: spacing.ms,
        paddingVertical: spacing.sm,
    },
    separated: { borderTopWidth: 1, borderTopColor: colors.divider },
});
