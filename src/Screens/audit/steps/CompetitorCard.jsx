import { useRef } from "react";
import { StyleSheet } from "react-native";
import { MAX_NAME_LENGTH } from "../../../../rules/limits.js";
import { foldText } from "../../../../rules/text.js";
import { ChipGroup, Row, TextField } from "../../../Components/index.js";
import NumberField from "../fields/NumberField.jsx";
import RemovableCard from "../fields/RemovableCard.jsx";
import { useFormRow } from "../wizardContext.js";
import CompetitorNote from "./CompetitorNote.jsx";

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
    const productInputRef = useRef(null);
    const priceInputRef = useRef(null);
    const suggestions = listBrandSuggestions(competitors, values.brand);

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
            <CompetitorNote {...bindField("note")} />
        </RemovableCard>
    );
};

export default CompetitorCard;

const styles = StyleSheet.create({
    product: { flex: 3 },
    price: { flex: 2 },
});
