import { StyleSheet } from "react-native";
import { describeDate, getMonthRange } from "../../../rules/dates.js";
import { PickerField, Row } from "../../Components/index.js";

const PAST_YEAR_COUNT = 6;

const MONTH_OPTIONS = Array.from({ length: 12 }, (_, index) => ({
    value: index + 1,
    label: describeDate(getMonthRange(2000, index + 1).from, "MMMM"),
}));

/** In December, a rep further east may already be in next year. */
const listYearOptions = currentMonth => {
    const latestYear = currentMonth.year + (currentMonth.month === 12 ? 1 : 0);
    return Array.from({ length: PAST_YEAR_COUNT + 1 }, (_, index) => ({
        value: latestYear - index,
        label: String(latestYear - index),
    }));
};

/** `value` and `currentMonth` are `{year, month}`, with months from 1 to 12. */
const MonthPicker = ({ value, currentMonth, onChange }) => (
    <Row>
        <PickerField
            compact
            hideLabel
            label="Month"
            options={MONTH_OPTIONS}
            value={value.month}
            onChange={month => onChange({ ...value, month })}
            style={styles.month}
        />
        <PickerField
            compact
            hideLabel
            label="Year"
            options={listYearOptions(currentMonth)}
            value={value.year}
            onChange={year => onChange({ ...value, year })}
            style={styles.year}
        />
    </Row>
);

export default MonthPicker;

const styles = StyleSheet.create({
    month: { flex: 4 },
    year: { flex: 3 },
});
