import { useMemo } from "react";
import { Grid, PickerField, StoredListPicker } from "../../../Components/index.js";
import { UNASSIGNED_LABEL, useAssigneeOptions } from "./useAssigneeOptions.js";

const UNASSIGNED = "unassigned";

export const NO_FILTERS = { assignee: null, distributorId: null };

export const filterOutlets = (outlets, { assignee, distributorId }) =>
    outlets.filter(
        outlet =>
            (assignee === null || assignee === (outlet.assignedUserId ?? UNASSIGNED)) &&
            (distributorId === null || distributorId === outlet.distributorId),
    );

const OutletFilters = ({ filters, onChange }) => {
    const userOptions = useAssigneeOptions();
    const assigneeOptions = useMemo(
        () => [{ value: UNASSIGNED, label: UNASSIGNED_LABEL }, ...userOptions],
        [userOptions],
    );

    return (
        <Grid minItemWidth={130} maxColumnCount={2}>
            <PickerField
                compact
                hideLabel
                label="Rep"
                clearLabel="All reps"
                options={assigneeOptions}
                value={filters.assignee}
                onChange={assignee => onChange({ ...filters, assignee })}
            />
            <StoredListPicker
                listName="distributors"
                compact
                hideLabel
                label="Distributor"
                clearLabel="All distributors"
                value={filters.distributorId}
                onChange={distributorId => onChange({ ...filters, distributorId })}
            />
        </Grid>
    );
};

export default OutletFilters;
