import { ScrollView, StyleSheet } from "react-native";
import { spacing } from "../../Config/theme.js";
import FieldFrame from "../forms/FieldFrame.jsx";
import Row from "../layout/Row.jsx";
import Chip from "./Chip.jsx";

const toggleItem = (items, item) =>
    items.includes(item) ? items.filter(other => other !== item) : [...items, item];

/** With `multiple`, `value` is an array of option values. */
const ChipGroup = ({
    label,
    options,
    value,
    onChange,
    multiple,
    scroll,
    hideLabel,
    error,
    hint,
    style,
}) => {
    const chips = (
        <Row wrap={!scroll} role={multiple ? "group" : "radiogroup"} aria-label={label}>
            {options.map(option => (
                <Chip
                    key={String(option.value)}
                    label={option.label}
                    accessibilityLabel={option.accessibilityLabel}
                    icon={option.icon}
                    selectionRole={multiple ? "checkbox" : "radio"}
                    selected={multiple ? value.includes(option.value) : value === option.value}
                    onPress={() =>
                        onChange(multiple ? toggleItem(value, option.value) : option.value)
                    }
                />
            ))}
        </Row>
    );

    return (
        <FieldFrame label={label} hideLabel={hideLabel} error={error} hint={hint} style={style}>
            {scroll ? (
                <ScrollView
                    horizontal
                    keyboardShouldPersistTaps="handled"
                    showsHorizontalScrollIndicator={false}
                    style={styles.scroller}
                    contentContainerStyle={styles.scrollContent}
                >
                    {chips}
                </ScrollView>
            ) : (
                chips
            )}
        </FieldFrame>
    );
};

export default ChipGroup;

const styles = StyleSheet.create({
    // Extends over the parent's padding, so chips scroll to the edge of the screen.
    scroller: { flexGrow: 0, marginHorizontal: -spacing.md },
    scrollContent: { paddingHorizontal: spacing.md },
});
