import { StyleSheet } from "react-native";
import { ChevronRight } from "react-native-feather";
import { AppText, Column, Icon, Notice, Pill, Touchable } from "../../Components/index.js";
import { colors, radii, spacing } from "../../Config/theme.js";
import { useDrafts } from "../../stores/audits.js";
import StopNumber from "./StopNumber.jsx";

/** A null `stop` means that the plan is finished. */
const NextStop = ({ stop, onPress }) => {
    const drafts = useDrafts();
    if (!stop) {
        return <Notice tone="success" message="You have visited every stop on today's plan." />;
    }
    const { id, name, address } = stop.outlet;
    return (
        <Touchable onPress={onPress} style={styles.panel}>
            <StopNumber number={stop.number} />
            <Column gap="none" flex>
                <AppText variant="captionStrong" color="brandText">
                    Next stop
                </AppText>
                <AppText variant="heading" numberOfLines={2}>
                    {name}
                </AppText>
                {address ? (
                    <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                        {address}
                    </AppText>
                ) : null}
                {drafts.some(draft => draft.outletId === id) && (
                    <Pill tone="warning" label="Draft to finish" />
                )}
            </Column>
            <Icon icon={ChevronRight} color={colors.brandText} />
        </Touchable>
    );
};

export default NextStop;

const styles = StyleSheet.create({
    panel: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.ms,
        padding: spacing.ms,
        borderRadius: radii.card,
        backgroundColor: colors.brandTint,
    },
});
