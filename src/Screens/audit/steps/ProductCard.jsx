import { StyleSheet, View } from "react-native";
import { AppText, Card } from "../../../Components/index.js";
import { sizes, spacing, tones } from "../../../Config/theme.js";

const STRIPE_WIDTH = 5;

/** The stripe is grey until `isChecked`; `action` is a control beside the product's name. */
const ProductCard = ({ product, isChecked, isInvalid, action, children }) => (
    <Card label={product.name} padded={false} style={styles.card}>
        <View style={[styles.stripe, isChecked && styles.checked, isInvalid && styles.invalid]} />
        <View style={styles.titleRow}>
            <View style={styles.titles}>
                <AppText variant="bodyStrong">{product.name}</AppText>
                <AppText variant="caption" color="textSecondary" numberOfLines={1}>
                    {product.sku ?? "No longer in the product list"}
                </AppText>
            </View>
            {action}
        </View>
        {children}
    </Card>
);

export default ProductCard;

const styles = StyleSheet.create({
    card: { gap: spacing.sm, padding: spacing.ms, paddingTop: spacing.sm, paddingLeft: spacing.md },
    stripe: {
        position: "absolute",
        top: 0,
        bottom: 0,
        left: 0,
        width: STRIPE_WIDTH,
        backgroundColor: tones.neutral.border,
    },
    checked: { backgroundColor: tones.success.color },
    invalid: { backgroundColor: tones.error.color },
    titleRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: sizes.touchTarget,
    },
    titles: { flex: 1, minWidth: "45%" },
});
