import { StyleSheet } from "react-native";
import { joinDetails } from "../../../../rules/text.js";
import { Chip, Row } from "../../../Components/index.js";
import { describePrice } from "../../history/sections/describePrice.js";
import NumberField from "../fields/NumberField.jsx";
import RemovableCard from "../fields/RemovableCard.jsx";
import { useFormRow } from "../wizardContext.js";
import CompetitorNote from "./CompetitorNote.jsx";

/** A row from the last visit. Its brand and product are fixed, since `lastPrice` belongs to them. */
const CopiedCompetitorCard = ({ rowId }) => {
    const { values, updateValues, bindField } = useFormRow("competitors", { id: rowId });
    const lastPriceText = typeof values.lastPrice === "number" && describePrice(values.lastPrice);

    return (
        <RemovableCard
            sectionName="competitors"
            rowId={rowId}
            title={joinDetails(values.brand, values.product)}
        >
            <Row wrap>
                <NumberField decimal label="Price" style={styles.price} {...bindField("price")} />
                {lastPriceText && (
                    <Chip
                        label={`Use last: ${lastPriceText}`}
                        onPress={() => updateValues({ price: lastPriceText })}
                        style={styles.lastPrice}
                    />
                )}
            </Row>
            <CompetitorNote {...bindField("note")} />
        </RemovableCard>
    );
};

export default CopiedCompetitorCard;

const styles = StyleSheet.create({
    price: { flex: 1, minWidth: "35%" },
    lastPrice: { alignSelf: "flex-end" },
});
