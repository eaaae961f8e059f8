import { useMemo, useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import { Plus, Trash } from "react-native-feather";
import { DAMAGE_REASON_LABELS } from "../../../../rules/auditLines.js";
import {
    Button,
    DateField,
    EmptyState,
    PickerSheet,
    Row,
    Segmented,
} from "../../../Components/index.js";
import { useToday } from "../../../stores/today.js";
import AuditPhotoSlot from "../fields/AuditPhotoSlot.jsx";
import NumberField from "../fields/NumberField.jsx";
import RemovableCard from "../fields/RemovableCard.jsx";
import { listAuditProducts } from "../form/checklistItems.js";
import { useFormRow, useRowIds, useWizard } from "../wizardContext.js";
import RowCardList from "./RowCardList.jsx";

const REASON_OPTIONS = Object.entries(DAMAGE_REASON_LABELS).map(([value, label]) => ({
    value,
    label,
}));

const DamageCard = ({ rowId }) => {
    const { values, updateValues, bindField } = useFormRow("damages", { id: rowId });
    const today = useToday();
    // The date field is hidden for damaged stock, so its value must not be submitted.
    const changeReason = reason =>
        updateValues({ reason, expiryDate: reason === "expired" ? values.expiryDate : null });

    return (
        <RemovableCard sectionName="damages" rowId={rowId} title={values.name}>
            <Row wrap gap="ms" align="flex-start">
                <NumberField label="Quantity" style={styles.quantity} {...bindField("qty")} />
                <Segmented
                    label="Reason"
                    options={REASON_OPTIONS}
                    style={styles.reason}
                    {...bindField("reason")}
                    onChange={changeReason}
                />
            </Row>
            {values.reason === "expired" && (
                <DateField
                    label="Expiry date"
                    hint={
                        values.expiryDate > today
                            ? "This date has not passed yet. Check the pack."
                            : undefined
                    }
                    {...bindField("expiryDate")}
                />
            )}
            <AuditPhotoSlot label="Damage photo" {...bindField("photoKey")} />
        </RemovableCard>
    );
};

const ProductPicker = ({ products, lastVisit, onSelect, onClose }) => {
    const options = useMemo(
        () =>
            listAuditProducts({ products: products.items, lastVisit, rows: [] }).map(
                ({ id, name, sku }) => ({ value: id, label: name, description: sku }),
            ),
        [products.items, lastVisit],
    );
    return (
        <PickerSheet
            title="Which product?"
            options={options}
            emptyMessage="A supervisor adds products in Setup."
            onSelect={productId => onSelect(products.byId.get(productId))}
            onClose={onClose}
        />
    );
};

const DamageStep = ({ products, lastVisit }) => {
    const rowIds = useRowIds("damages");
    const addRow = useWizard(state => state.addRow);
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    const openPicker = () => {
        Keyboard.dismiss();
        setIsPickerOpen(true);
    };

    return (
        <>
            <RowCardList
                rowIds={rowIds}
                renderRow={rowId => <DamageCard rowId={rowId} />}
                header={
                    rowIds.length === 0 && (
                        <EmptyState
                            icon={Trash}
                            title="Nothing damaged or expired"
                            message="Add any stock that cannot be sold, or go on to the next step."
                        />
                    )
                }
                footer={
                    <Button
                        variant="secondary"
                        icon={Plus}
                        label="Add product"
                        onPress={openPicker}
                    />
                }
            />
            {isPickerOpen && (
                <ProductPicker
                    products={products}
                    lastVisit={lastVisit}
                    onSelect={({ id, name }) => addRow("damages", { productId: id, name })}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </>
    );
};

export default DamageStep;

const styles = StyleSheet.create({
    quantity: { flexGrow: 1, width: "25%" },
    reason: { flexGrow: 2 },
});
