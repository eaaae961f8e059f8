import { StyleSheet, View } from "react-native";
import { AppText, Row } from "../../../Components/index.js";
import { colors, radii, spacing, tones } from "../../../Config/theme.js";
import CardSlice from "../CardSlice.jsx";

export const VALUE_COLUMN_WIDTH = "33%";

const CHANGE_LABELS = { changed: "Changed", checkedOnce: "Checked once", same: "No change" };

const describeRow = ({ name, measures, changeType }) =>
    [
        name,
        CHANGE_LABELS[changeType],
        ...measures.map(({ label, older, newer, differenceText }) =>
            [`${label}: ${older.text} then ${newer.text}`, differenceText]
                .filter(Boolean)
                .join(", "),
        ),
    ]
        .filter(Boolean)
        .join(". ");

const ValueCell = ({ cell, isEmphasised, children }) => (
    <View style={styles.valueCell}>
        {cell.isBlank ? (
            <AppText variant="caption" color="textSecondary">
                {cell.text}
            </AppText>
        ) : (
            <AppText variant={isEmphasised ? "bodyStrong" : "body"}>{cell.text}</AppText>
        )}
        {children}
    </View>
);

const Measure = ({ measure: { label, older, newer, changeType, differenceText }, isTitle }) => (
    <Row gap="none">
        <AppText
            flex
            variant={isTitle ? "label" : "caption"}
            color={isTitle ? "text" : "textSecondary"}
        >
            {label}
        </AppText>
        <ValueCell cell={older} />
        <ValueCell cell={newer} isEmphasised={changeType === "changed"}>
            {differenceText && (
                <AppText variant="captionStrong" color="onBrand" style={styles.difference}>
                    {differenceText}
                </AppText>
            )}
        </ValueCell>
    </Row>
);

const ComparisonRow = ({ row }) => {
    const isChanged = row.changeType === "changed";
    return (
        <CardSlice
            accessible
            role="group"
            aria-label={describeRow(row)}
            isLast={row.isLast}
            style={[styles.row, isChanged && styles.changed]}
        >
            {row.name ? (
                <Row>
                    <AppText flex variant="label">
                        {row.name}
                    </AppText>
                    {row.changeType !== "same" && (
                        <AppText
                            variant="captionStrong"
                            color={isChanged ? "warning" : "textSecondary"}
                        >
                            {CHANGE_LABELS[row.changeType]}
                        </AppText>
                    )}
                </Row>
            ) : null}
            {row.measures.map((measure, index) => (
                <Measure key={index} measure={measure} isTitle={!row.name} />
            ))}
        </CardSlice>
    );
};

export default ComparisonRow;

const styles = StyleSheet.create({
    row: { gap: spacing.xs, paddingVertical: spacing.ms },
    changed: { backgroundColor: colors.warningTint, borderTopColor: tones.warning.border },
    difference: {
        paddingHorizontal: spacing.xs,
        borderRadius: radii.sm,
        overflow: "hidden",
        backgroundColor: colors.warning,
    },
    valueCell: {
        width: VALUE_COLUMN_WIDTH,
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        columnGap: spacing.sm,
        paddingLeft: spacing.sm,
    },
});
