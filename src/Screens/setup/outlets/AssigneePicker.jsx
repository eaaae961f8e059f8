import { PickerField } from "../../../Components/index.js";
import { UNASSIGNED_LABEL, useAssigneeOptions } from "./useAssigneeOptions.js";

const AssigneePicker = props => (
    <PickerField options={useAssigneeOptions()} clearLabel={UNASSIGNED_LABEL} {...props} />
);

export default AssigneePicker;
