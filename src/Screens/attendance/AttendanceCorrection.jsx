import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useState } from "react";
import { v4 as createUuid } from "uuid";
import { describeDate } from "../../../rules/dates.js";
import { joinDetails } from "../../../rules/text.js";
import { listAttendanceDays, saveAttendanceCorrection } from "../../Api/attendance.js";
import {
    Button,
    Card,
    createSubmitHandler,
    DateField,
    FormError,
    QueryState,
    Screen,
    showToast,
    StoredListPicker,
    useSchemaForm,
    useUnsavedChangesGuard,
} from "../../Components/index.js";
import { useList } from "../../stores/lists.js";
import { useApi } from "../../stores/session.js";
import { invalidateStoredQueries } from "../../stores/storedQuery.js";
import { useToday } from "../../stores/today.js";
import CorrectionFields from "./CorrectionFields.jsx";
import { createCorrectionFormSchema, createCorrectionTarget } from "./correctionForm.js";

const EMPTY_VALUES = { checkInAt: "", checkOutAt: "", reason: "" };

const useCorrectionTarget = ({ userId, date }) => {
    const api = useApi();
    return useQuery({
        queryKey: ["attendance", "correctionTarget", userId, date],
        queryFn: async ({ signal }) => {
            const page = await listAttendanceDays(api, { userId, to: date, limit: 1 }, { signal });
            return createCorrectionTarget({ userId, date, latestDay: page.items[0] });
        },
        enabled: Boolean(userId && date),
        gcTime: 0,
    });
};

/** With a `date` parameter it corrects that day; without one it asks for the person and the date. */
const AttendanceCorrection = ({ navigation, route: { params } }) => {
    const api = useApi();
    const queryClient = useQueryClient();
    const today = useToday();
    const [formId] = useState(() => createUuid());
    const [userId, setUserId] = useState(params?.userId ?? null);
    const [date, setDate] = useState(params?.date ?? null);
    const isDayFixed = Boolean(params?.date);
    const personName = useList("users").byId.get(userId)?.name;

    const targetQuery = useCorrectionTarget({ userId, date });
    const target = targetQuery.data;
    const form = useSchemaForm(createCorrectionFormSchema(target, formId), EMPTY_VALUES);
    const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

    const saveCorrection = createSubmitHandler(form, async correction => {
        await saveAttendanceCorrection(api, correction);
        // Every stored screen may show these hours: both histories, the day and the team.
        invalidateStoredQueries(queryClient);
        showToast(target.day ? "Correction saved" : "Day added");
        allowLeave();
        navigation.goBack();
    });

    return (
        <Screen
            title={isDayFixed ? "Correct Day" : "Add Missing Day"}
            subtitle={isDayFixed && joinDetails(describeDate(date, "EEE d MMM"), personName)}
            footer={
                <>
                    <FormError form={form} />
                    <Button label="Save" disabled={!target} onPress={saveCorrection} />
                </>
            }
        >
            {!isDayFixed && (
                <Card>
                    <StoredListPicker
                        listName="users"
                        label="Person"
                        value={userId}
                        onChange={setUserId}
                    />
                    <DateField label="Date" value={date} maximumDate={today} onChange={setDate} />
                </Card>
            )}
            {Boolean(userId && date) && (
                <QueryState query={targetQuery}>
                    {() => <CorrectionFields form={form} target={target} />}
                </QueryState>
            )}
        </Screen>
    );
};

export default AttendanceCorrection;
