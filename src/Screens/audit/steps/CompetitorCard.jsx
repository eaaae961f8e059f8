import { useRef, useState } from "react";
import { StyleSheet } from "react-native";
import { MAX_NAME_LENGTH, MAX_TEXT_LENGTH } from "../../../../rules/limits.js";
import { foldText } from "../../../../rules/text.js";
import { Button, Chip, ChipGroup, Row, TextField } from "../../../Components/index.js";
import { spacing } from "../../../Config/theme.js";
import { describePrice } from "../../history/sections/describePrice.js";
import NumberField from "../fields/NumberField.jsx";
import RemovableCard from "../fields/RemovableCard.jsx";
import { useFormRow } from "../wizardContext.js";

const MAX_SUGGESTION_COUNT = 12;

const listBrandSuggestions = (competitors, brand) => {
    if (competitors.some(competitor => competitor.name === brand)) {
        return [];
    }
    const query = foldText(brand);
    const names = competitors
        .filter(({ sortKey }) => sortKey.includes(query))
        .map(({ name }) => name);
    return [...new Set(names)]
        .slice(0, MAX_SUGGESTION_COUNT)
        .map(name => ({ value: name, label: name }));
};

const CompetitorCard = ({ rowId, title, competitors }) => {
    const { values, updateValues, bindField } = useFormRow("competitors", { id: rowId });
    const [isEditingNote, setIsEditingNote] = useState(false);
    const productInputRef = useRef(null);
    const priceInputRef = useRef(null);
    const suggestions = listBrandSuggestions(competitors, values.brand);
    const showsNote = isEditingNote || values.note !== "";
    const hasLastPrice = typeof values.lastPrice === "number";

    const selectBrand = brand => {
        updateValues({ brand });
        productInputRef.current.focus();
    };
    const getNameFieldProps = nextInputRef => ({
        maxLength: MAX_NAME_LENGTH,
        autoCapitalize: "words",
        autoCorrect: false,
        enterKeyHint: "next",
        submitBehavior: "submit",
        onSubmitEditing: () => nextInputRef.current.focus(),
    });

    return (
        <RemovableCard sectionName="competitors" rowId={rowId} title={title}>
            <TextField
                label="Brand"
                {...getNameFieldProps(productInputRef)}
                {...bindField("brand")}
            />
            {suggestions.length > 0 && (
                <ChipGroup
                    scroll
                    hideLabel
                    label="Known brands"
                    options={suggestions}
                    value={values.brand}
                    onChange={selectBrand}
                />
            )}
            <Row align="flex-start">
                <TextField
                    ref={productInputRef}
                    label="Product"
                    style={styles.product}
                    {...getNameFieldProps(priceInputRef)}
                    {...bindField("product")}
                />
                <NumberField
                    ref={priceInputRef}
                    decimal
                    label="Price"
                    style={styles.price}
                    {...bindField("price")}
                />
            </Row>
            {(hasLastPrice || !showsNote) && (
                <Row wrap justify="flex-end">
                    {!showsNote && (
                        <Button
                            compact
                            variant="text"
                            label="Add note"
                            onPress={() => setIsEditingNote(true)}
                            style={styles.noteButton}
                        />
                    )}
                    {hasLastPrice && (
                        <Chip
                            label={`Use last: ${describePrice(values.lastPrice)}`}
                            onPress={() => updateValues({ price: describePrice(values.lastPrice) })}
                        />
                    )}
                </Row>
            )}
            {showsNote && (
                <TextField
                    multiline
                    label="Activity notes"
                    placeholder="Offers, displays, new packs"
                    maxLength={MAX_TEXT_LENGTH}
                    autoFocus={isEditingNote}
                    onFocus={() => setIsEditingNote(true)}
                    {...bindField("note")}
                />
            )}
        </RemovableCard>
    );
};

export default CompetitorCard;

const styles = StyleSheet.create({
    product: { flex: 3 },
    price: { flex: 2 },
    noteButton: { marginLeft: -spacing.ms, marginRight: "auto" },
});
