import { useNavigation } from "@react-navigation/native";
import { useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { CheckCircle } from "react-native-feather";
import { compareAudits } from "../../../../rules/compare.js";
import { describeDate, getCaptureTime } from "../../../../rules/dates.js";
import { describeInteger } from "../../../../rules/numbers.js";
import {
    AppText,
    EmptyState,
    List,
    QueryState,
    Row,
    Screen,
    Segmented,
    Touchable,
} from "../../../Components/index.js";
import { useProgressiveItems } from "../../../Components/lists/useProgressiveItems.js";
import { colors, spacing } from "../../../Config/theme.js";
import CardSlice from "../CardSlice.jsx";
import { useAuditDetail } from "../useAuditDetail.js";
import { buildComparisonItems } from "./comparisonItems.js";
import ComparisonRow, { VALUE_COLUMN_WIDTH } from "./ComparisonRow.jsx";

const INITIAL_ITEM_COUNT = 5;
// The column headings do not scroll, so large text there would leave no room for the rows.
const HEADING_TEXT_PROPS = {
    variant: "caption",
    color: "textSecondary",
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.1,
};

const FILTER_OPTIONS = [
    { value: false, label: "All rows" },
    { value: true, label: "Changes only" },
];

const ColumnHeading = ({ label, audit }) => {
    const navigation = useNavigation();
    return (
        <Touchable
            accessibilityHint="Opens this audit"
            onPress={() => navigation.push("AuditDetail", { auditId: audit.id })}
            style={styles.columnHeading}
        >
            <AppText {...HEADING_TEXT_PROPS}>{label}</AppText>
            <AppText
                {...HEADING_TEXT_PROPS}
                variant="captionStrong"
                color="brandText"
                numberOfLines={2}
            >
                {describeDate(audit.date)}
            </AppText>
            <AppText
                {...HEADING_TEXT_PROPS}
                numberOfLines={2}
            >{`${getCaptureTime(audit.startedAt)} · ${audit.userName}`}</AppText>
        </Touchable>
    );
};

const SectionHeading = ({ section: { title, changedCount, rowCount } }) => (
    <CardSlice isFirst>
        <Row wrap justify="space-between" style={styles.sectionHeading}>
            <AppText heading variant="heading">
                {title}
            </AppText>
            <AppText
                variant="caption"
                color="textSecondary"
            >{`${describeInteger(changedCount)} of ${describeInteger(rowCount)} changed`}</AppText>
        </Row>
    </CardSlice>
);

const getItemType = item => item.type;
const renderItem = ({ item }) =>
    item.type === "heading" ? <SectionHeading section={item} /> : <ComparisonRow row={item} />;

const ComparisonTable = ({ firstAudit, secondAudit, changesOnly }) => {
    const comparison = useMemo(
        () => compareAudits(firstAudit, secondAudit),
        [firstAudit, secondAudit],
    );
    const items = useMemo(
        () => buildComparisonItems(comparison, { changesOnly }),
        [comparison, changesOnly],
    );
    const visibleItems = useProgressiveItems(items, INITIAL_ITEM_COUNT);
    return (
        <>
            <View style={styles.columnHeadings}>
                <ColumnHeading label="Older" audit={comparison.older} />
                <ColumnHeading label="Newer" audit={comparison.newer} />
            </View>
            <List
                data={visibleItems}
                renderItem={renderItem}
                getItemType={getItemType}
                ItemSeparatorComponent={null}
                empty={
                    <EmptyState
                        icon={CheckCircle}
                        title="Nothing changed"
                        message="Both visits found the same."
                    />
                }
            />
        </>
    );
};

const Compare = ({ route }) => {
    const firstQuery = useAuditDetail(route.params.auditIds[0]);
    const secondQuery = useAuditDetail(route.params.auditIds[1]);
    const [changesOnly, setChangesOnly] = useState(false);
    const query = {
        data: firstQuery.data &&
            secondQuery.data && { firstAudit: firstQuery.data, secondAudit: secondQuery.data },
        error: firstQuery.error ?? secondQuery.error,
        refetch: () => Promise.all([firstQuery.refetch(), secondQuery.refetch()]),
    };

    return (
        <Screen
            scroll={false}
            title="Compare"
            subtitle={firstQuery.data?.outletName}
            footer={
                query.data && (
                    <Segmented
                        hideLabel
                        label="Show"
                        options={FILTER_OPTIONS}
                        value={changesOnly}
                        onChange={setChangesOnly}
                    />
                )
            }
        >
            <QueryState query={query}>
                {audits => <ComparisonTable {...audits} changesOnly={changesOnly} />}
            </QueryState>
        </Screen>
    );
};

export default Compare;

const styles = StyleSheet.create({
    // The padding equals that of the list plus that of a card, so the headings align with the values.
    columnHeadings: {
        flexDirection: "row",
        justifyContent: "flex-end",
        paddingHorizontal: 2 * spacing.md,
        backgroundColor: colors.surface,
        borderBottomWidth: 1,
        borderBottomColor: colors.border,
    },
    columnHeading: {
        width: VALUE_COLUMN_WIDTH,
        paddingLeft: spacing.sm,
        paddingVertical: spacing.sm,
    },
    sectionHeading: { paddingVertical: spacing.ms },
});
