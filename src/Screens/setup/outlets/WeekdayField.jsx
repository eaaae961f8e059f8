import { describeWeekdays, WEEKDAY_NAMES } from "../../../../rules/territory.js";
import { ChipGroup } from "../../../Components/index.js";

const OPTIONS = WEEKDAY_NAMES.map((name, index) => ({
    value: index + 1,
    label: describeWeekdays([index + 1]),
    accessibilityLabel: name,
}));

const WeekdayField = props => <ChipGroup multiple options={OPTIONS} {...props} />;

export default WeekdayField;
