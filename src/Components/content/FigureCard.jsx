import { StyleSheet, View } from "react-native";
import { ChevronRight } from "react-native-feather";
import { spacing } from "../../Config/theme.js";
import Card from "../layout/Card.jsx";
import Row from "../layout/Row.jsx";
import AppText from "./AppText.jsx";
import Icon from "./Icon.jsx";
import IconBadge from "./IconBadge.jsx";

const BADGE_SIZE = 36;

const FigureCard = ({ icon, value, label, caption, tone = "brand", onPress, style }) => (
    <Card onPress={onPress} style={[styles.card, style]}>
        <Row wrap>
            <IconBadge filled icon={icon} tone={tone} size={BADGE_SIZE} />
            <AppText variant="title">{value}</AppText>
        </Row>
        <Row gap="xxs" align="flex-start">
            <View style={styles.labels}>
                <AppText variant="label">{label}</AppText>
                {caption ? (
                    <AppText variant="caption" color="textSecondary">
                        {caption}
                    </AppText>
                ) : null}
            </View>
            {onPress ? <Icon icon={ChevronRight} size="iconSmall" style={styles.chevron} /> : null}
        </Row>
    </Card>
);

export default FigureCard;

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: spacing.sm, padding: spacing.ms },
    labels: { flex: 1 },
    chevron: { paddingTop: spacing.xxs },
});
