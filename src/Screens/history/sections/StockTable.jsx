import { StyleSheet } from "react-native";
import { isOutOfStock } from "../../../../rules/auditLines.js";
import { describeInteger } from "../../../../rules/numbers.js";
import { AppText, Column, Row } from "../../../Components/index.js";

const describeQuantity = (quantity, blankText) =>
    quantity === null ? blankText : describeInteger(quantity);

export const StockTableHeader = () => (
    <Row aria-hidden gap="xs">
        <AppText flex variant="caption" color="textSecondary">
            Product
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.shelfColumn}>
            Shelf
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.storeColumn}>
            Back store
        </AppText>
    </Row>
);

export const StockTableRow = ({ item: { line } }) => (
    <Row
        accessible
        role="group"
        aria-label={`${line.productName}: shelf ${describeQuantity(line.shelfQty, "not checked")}, back store ${describeQuantity(line.storeQty, "not checked")}`}
        gap="xs"
    >
        <Column flex gap="none">
            <AppText variant="label">{line.productName}</AppText>
            {isOutOfStock(line) && (
                <AppText variant="captionStrong" color="error">
                    Out of stock
                </AppText>
            )}
        </Column>
        <AppText variant="bodyStrong" style={styles.shelfColumn}>
            {describeQuantity(line.shelfQty, "—")}
        </AppText>
        <AppText variant="bodyStrong" style={styles.storeColumn}>
            {describeQuantity(line.storeQty, "—")}
        </AppText>
    </Row>
);

const styles = StyleSheet.create({
    shelfColumn: { minWidth: "18%", textAlign: "right" },
    storeColumn: { width: "27%", textAlign: "right" },
});
