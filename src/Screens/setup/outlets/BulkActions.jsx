import { useState } from "react";
import { Calendar, UserPlus } from "react-native-feather";
import { describeCount } from "../../../../rules/numbers.js";
import { assignOutlets, scheduleOutlets } from "../../../Api/territory.js";
import {
    Button,
    ButtonRow,
    PickerSheet,
    showToast,
    useAsyncAction,
} from "../../../Components/index.js";
import { useSetupWrite } from "../useSetupWrite.js";
import { UNASSIGNED_LABEL, useAssigneeOptions } from "./useAssigneeOptions.js";
import WeekdaySheet from "./WeekdaySheet.jsx";

const BulkActions = ({ outletIds, onDone }) => {
    const [openSheet, setOpenSheet] = useState(null);
    const assigneeOptions = useAssigneeOptions();
    const sendWrite = useSetupWrite();
    const countText = describeCount(outletIds.length, "outlet");
    const closeSheet = () => setOpenSheet(null);

    const [assignToUser, isAssigning] = useAsyncAction(async userId => {
        await sendWrite(assignOutlets, outletIds, userId);
        const assignee = assigneeOptions.find(option => option.value === userId);
        showToast(
            assignee ? `Assigned ${countText} to ${assignee.label}` : `Unassigned ${countText}`,
        );
        onDone();
    });

    const saveWeekdays = async ({ visitWeekdays }) => {
        await sendWrite(scheduleOutlets, outletIds, visitWeekdays);
        showToast(`Saved visit days for ${countText}`);
        onDone();
    };

    return (
        <>
            <ButtonRow>
                <Button
                    variant="secondary"
                    icon={Calendar}
                    label="Visit days"
                    disabled={outletIds.length === 0}
                    onPress={() => setOpenSheet("weekdays")}
                />
                <Button
                    icon={UserPlus}
                    label="Assign"
                    busy={isAssigning}
                    disabled={outletIds.length === 0}
                    onPress={() => setOpenSheet("assignee")}
                />
            </ButtonRow>
            {openSheet === "assignee" && (
                <PickerSheet
                    title={`Assign ${countText} to`}
                    options={assigneeOptions}
                    clearLabel={UNASSIGNED_LABEL}
                    onSelect={assignToUser}
                    onClose={closeSheet}
                />
            )}
            {openSheet === "weekdays" && (
                <WeekdaySheet
                    title={`Visit days for ${countText}`}
                    onSave={saveWeekdays}
                    onClose={closeSheet}
                />
            )}
        </>
    );
};

export default BulkActions;
