import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { ChevronRight } from "react-native-feather";
import { AppText, Column, Icon, Pill, Section, Touchable } from "../../Components/index.js";
import { colors, sizes, spacing } from "../../Config/theme.js";
import { createListLink } from "./reportLinks.js";
import { REPORT_LISTS } from "./reportLists.js";

const ReportRow = ({ title, subtitle, value, tone, onPress }) => (
    <Touchable onPress={onPress} style={styles.row}>
        <Column flex gap="none">
            <AppText variant="label" numberOfLines={2}>
                {title}
            </AppText>
            <AppText variant="caption" color="textSecondary">
                {subtitle}
            </AppText>
        </Column>
        <Pill label={value} tone={tone} style={styles.value} />
        <Icon icon={ChevronRight} size="iconSmall" />
    </Touchable>
);

/** A card with the first `items` of one of REPORT_LISTS. */
const ReportSection = ({ title, icon, listName, items, filters, children }) => {
    const navigation = useNavigation();
    const list = REPORT_LISTS[listName];
    const seeAllAction = {
        label: "See all",
        accessibilityLabel: `See all: ${title}`,
        onPress: () => navigation.push(...createListLink(title, filters, listName)),
    };

    return (
        <Section
            card
            title={title}
            icon={icon}
            action={items.length > 0 && seeAllAction}
            style={styles.card}
        >
            <AppText variant="caption" color="textSecondary">
                {list.explanation}
            </AppText>
            {children}
            {items.length === 0 && <AppText>{list.emptyTitle}</AppText>}
            <View>
                {items.map((item, index) => (
                    <ReportRow
                        key={index}
                        {...list.describeItem(item)}
                        tone={list.tone}
                        onPress={() => navigation.push(...list.getLink(item, filters))}
                    />
                ))}
            </View>
        </Section>
    );
};

export default ReportSection;

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: spacing.sm, paddingBottom: spacing.sm },
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: sizes.touchTarget,
        paddingVertical: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.divider,
    },
    value: { alignSelf: "center", maxWidth: "45%" },
});
