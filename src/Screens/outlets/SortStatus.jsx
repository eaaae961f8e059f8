import { StyleSheet } from "react-native";
import { AlertTriangle, Crosshair } from "react-native-feather";
import { Button, IconText, Row } from "../../Components/index.js";
import { FIX_FAILURES } from "../../Components/location/fixFailures.js";
import { useOpenSettings } from "../../Components/permissions/useOpenSettings.js";
import { colors, sizes, spacing } from "../../Config/theme.js";

const describeSortState = ({ locationFix, origin, isOutdated, applyFix }, openSettings) => {
    const { failure, retry } = locationFix;
    if (isOutdated) {
        return {
            text: origin ? "You have moved" : "Location found",
            action: { label: "Sort by distance", onPress: applyFix },
        };
    }
    if (failure) {
        return {
            text: FIX_FAILURES[failure].title,
            action:
                failure === "denied"
                    ? { label: "Settings", onPress: openSettings }
                    : { label: "Try again", onPress: retry },
        };
    }
    return { text: origin ? "Nearest first" : "Finding your location…" };
};

/** Says how the list is sorted. It sits below the list, so a change of its height moves no row. */
const SortStatus = ({ sortOrigin }) => {
    const { failure, retry } = sortOrigin.locationFix;
    const { text, action } = describeSortState(sortOrigin, useOpenSettings(retry));

    return (
        <Row justify="space-between" style={styles.bar}>
            <IconText
                icon={failure ? AlertTriangle : Crosshair}
                color={failure ? "warning" : "textSecondary"}
            >
                {text}
            </IconText>
            {action && <Button compact variant="text" {...action} />}
        </Row>
    );
};

export default SortStatus;

const styles = StyleSheet.create({
    bar: {
        minHeight: sizes.field,
        paddingLeft: spacing.md,
        paddingRight: spacing.xs,
        borderTopWidth: 1,
        borderTopColor: colors.border,
    },
});
