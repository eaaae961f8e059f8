import { useRecyclingState } from "@shopify/flash-list";
import { memo } from "react";
import { StyleSheet } from "react-native";
import { MAX_TEXT_LENGTH } from "../../../../rules/limits.js";
import { Button, FieldError, Row, TextField, YesNo } from "../../../Components/index.js";
import { spacing } from "../../../Config/theme.js";
import { useFormRow } from "../wizardContext.js";
import ProductCard from "./ProductCard.jsx";
import ProductList from "./ProductList.jsx";
import { useProductSearch } from "./useProductSearch.js";

const PlacementRow = memo(({ product }) => {
    const { id, name } = product;
    const { values, errors, bindField } = useFormRow("placements", { id, name });
    const [isEditingNote, setIsEditingNote] = useRecyclingState(false, [id]);
    const showsNote = isEditingNote || values.note !== "";
    const isIncomplete = "eyeLevel" in errors || "planogramOk" in errors;
    // The two questions are narrow, so they share one full-width message.
    const bindAnswer = field => ({ ...bindField(field), error: undefined });

    return (
        <ProductCard
            product={product}
            isChecked={values.eyeLevel !== null && values.planogramOk !== null}
            isInvalid={isIncomplete}
            action={
                !showsNote && (
                    <Button
                        compact
                        variant="text"
                        label="Add note"
                        accessibilityLabel={`Add note: ${name}`}
                        onPress={() => setIsEditingNote(true)}
                        style={styles.noteButton}
                    />
                )
            }
        >
            <Row wrap align="flex-start">
                <YesNo
                    clearable
                    label="Eye level"
                    accessibilityLabel={`Eye level: ${name}`}
                    style={styles.answer}
                    {...bindAnswer("eyeLevel")}
                />
                <YesNo
                    clearable
                    label="Planogram met"
                    accessibilityLabel={`Planogram met: ${name}`}
                    style={styles.answer}
                    {...bindAnswer("planogramOk")}
                />
            </Row>
            {isIncomplete && (
                <FieldError message="Answer both, or tap your answer again to clear it." />
            )}
            {showsNote && (
                <TextField
                    // A recycled row must not keep the focus of another product's note.
                    key={id}
                    multiline
                    label="Note"
                    accessibilityLabel={`Note: ${name}`}
                    maxLength={MAX_TEXT_LENGTH}
                    autoFocus={isEditingNote}
                    onFocus={() => setIsEditingNote(true)}
                    {...bindField("note")}
                />
            )}
        </ProductCard>
    );
});

const renderPlacementRow = ({ item }) => <PlacementRow product={item} />;

const PlacementStep = ({ products, lastVisit }) => {
    const search = useProductSearch("placements", { products, lastVisit });
    return (
        <ProductList
            sectionName="placements"
            products={products}
            lastVisit={lastVisit}
            search={search}
            renderItem={renderPlacementRow}
        />
    );
};

export default PlacementStep;

const styles = StyleSheet.create({
    answer: { flexGrow: 1, minWidth: "45%" },
    noteButton: { marginRight: -spacing.sm },
});
