import { StyleSheet } from "react-native";
import { ChevronRight } from "react-native-feather";
import { describeInteger } from "../../../../rules/numbers.js";
import { AppText, Column, Icon, IconBadge, Touchable } from "../../../Components/index.js";
import { colors, spacing } from "../../../Config/theme.js";
import { useList } from "../../../stores/lists.js";

const SetupLink = ({ definition: { resource, title, purpose, icon, tone }, onPress }) => {
    const { items, isLoading } = useList(resource);
    const countText = isLoading ? "…" : describeInteger(items.length);
    return (
        <Touchable onPress={onPress} style={styles.link}>
            <IconBadge icon={icon} tone={tone} />
            <Column flex gap="none">
                <AppText variant="bodyStrong">{title}</AppText>
                <AppText variant="caption" color="textSecondary">
                    {purpose}
                </AppText>
            </Column>
            <AppText variant="heading">{countText}</AppText>
            <Icon icon={ChevronRight} style={styles.chevron} />
        </Touchable>
    );
};

export default SetupLink;

const styles = StyleSheet.create({
    link: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.ms,
        padding: spacing.ms,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
    },
    chevron: { marginLeft: -spacing.sm },
});
