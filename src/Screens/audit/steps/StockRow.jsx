import { memo, useLayoutEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { isOutOfStock } from "../../../../rules/auditLines.js";
import { describeInteger } from "../../../../rules/numbers.js";
import CheckMark from "../../../Components/controls/CheckMark.jsx";
import { AppText, FieldError, Touchable } from "../../../Components/index.js";
import { fonts, sizes, spacing } from "../../../Config/theme.js";
import NumberField from "../fields/NumberField.jsx";
import { ROW_PARSERS } from "../form/auditBody.js";
import { BLANK_ROWS, isBlankRow } from "../form/auditForm.js";
import { useFormRow } from "../wizardContext.js";
import ProductCard from "./ProductCard.jsx";

const OUT_OF_STOCK_VALUES = { shelfQty: "0", storeQty: "0" };
const MIN_INPUT_WIDTH = 58;
const MAX_INPUT_WIDTH = 84;

const QuantityField = ({ label, productName, lastQuantity, error, style, ...fieldProps }) => {
    const hint =
        typeof lastQuantity === "number" ? `Last: ${describeInteger(lastQuantity)}` : undefined;
    return (
        <View style={[styles.quantity, style]}>
            <View style={styles.labels}>
                <AppText variant="captionStrong">{label}</AppText>
                {hint && (
                    <AppText variant="caption" color="textSecondary">
                        {hint}
                    </AppText>
                )}
            </View>
            <NumberField
                accessibilityLabel={`${label}: ${productName}`}
                accessibilityHint={hint}
                invalid={Boolean(error)}
                style={styles.field}
                inputStyle={styles.input}
                {...fieldProps}
            />
        </View>
    );
};

/** Registers its shelf input in the Map `shelfInputs`, and calls `onComplete(productId)` to move on. */
const StockRow = ({ product, lastLine, shelfInputs, onComplete }) => {
    const { id, name } = product;
    const { values, errors, updateValues, bindField } = useFormRow("stock", { id, name });
    const shelfInputRef = useRef(null);
    const storeInputRef = useRef(null);
    const isMarkedOut = isOutOfStock(ROW_PARSERS.stock(values));
    const error = [...new Set([errors.shelfQty, errors.storeQty])].filter(Boolean).join(" ");

    useLayoutEffect(() => {
        const inputs = [shelfInputRef.current, storeInputRef.current];
        shelfInputs.set(id, shelfInputRef.current);
        return () => {
            shelfInputs.delete(id);
            // A recycled row that kept the focus would write the next digit to another product.
            inputs.find(input => input.isFocused())?.blur();
        };
    }, [id, shelfInputs]);

    const toggleOutOfStock = () => {
        updateValues(isMarkedOut ? BLANK_ROWS.stock : OUT_OF_STOCK_VALUES);
        const hasFocus = shelfInputRef.current.isFocused() || storeInputRef.current.isFocused();
        if (hasFocus && !isMarkedOut) {
            onComplete(id);
        }
    };

    return (
        <ProductCard
            product={product}
            isChecked={!isBlankRow("stock", values)}
            isInvalid={Boolean(error)}
            action={
                <Touchable
                    role="checkbox"
                    aria-label={`Out of stock: ${name}`}
                    aria-checked={isMarkedOut}
                    onPress={toggleOutOfStock}
                    style={styles.outOfStock}
                >
                    <AppText
                        variant={isMarkedOut ? "captionStrong" : "caption"}
                        color={isMarkedOut ? "error" : "textSecondary"}
                    >
                        Out of stock
                    </AppText>
                    <CheckMark checked={isMarkedOut} />
                </Touchable>
            }
        >
            <View style={styles.quantities}>
                <QuantityField
                    ref={shelfInputRef}
                    label="Shelf"
                    productName={name}
                    lastQuantity={lastLine?.shelfQty}
                    onNext={() => storeInputRef.current.focus()}
                    {...bindField("shelfQty")}
                />
                <QuantityField
                    ref={storeInputRef}
                    label="Back store"
                    productName={name}
                    lastQuantity={lastLine?.storeQty}
                    onNext={() => onComplete(id)}
                    style={styles.trailing}
                    {...bindField("storeQty")}
                />
            </View>
            <FieldError message={error} />
        </ProductCard>
    );
};

export default memo(StockRow);

const styles = StyleSheet.create({
    outOfStock: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        minHeight: sizes.touchTarget,
    },
    quantities: {
        flexDirection: "row",
        flexWrap: "wrap",
        columnGap: spacing.ms,
        rowGap: spacing.sm,
    },
    quantity: { flexDirection: "row", flexGrow: 1, alignItems: "center", gap: spacing.sm },
    field: { flexGrow: 1, width: MIN_INPUT_WIDTH, maxWidth: MAX_INPUT_WIDTH },
    trailing: { justifyContent: "flex-end" },
    input: { paddingHorizontal: spacing.xxs, textAlign: "center", fontFamily: fonts.semiBold },
    labels: { minWidth: sizes.field },
});
