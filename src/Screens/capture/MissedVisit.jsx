import { useState } from "react";
import { v4 as createUuid } from "uuid";
import { z } from "zod";
import { MISSED_VISIT_REASON_LABELS, missedVisitSchema } from "../../../rules/missedVisit.js";
import {
    BoundField,
    Button,
    createSubmitHandler,
    FormError,
    Screen,
    Segmented,
    useSchemaForm,
    useUnsavedChangesGuard,
} from "../../Components/index.js";
import LocationFixCard from "../../Components/location/LocationFixCard.jsx";
import { useLocationFix } from "../../Components/location/useLocationFix.js";
import PhotoSlot from "../../Components/photo/PhotoSlot.jsx";
import { useList } from "../../stores/lists.js";
import { useSubmitMissedVisit, useTodayAttendance } from "../../stores/today.js";
import OpenDayNotice from "./OpenDayNotice.jsx";

const { reason, note, photoKey } = missedVisitSchema.shape;
const formSchema = z.object({ reason, note, photoKey });
const DEFAULT_VALUES = { reason: null, note: "", photoKey: null };
const REASON_OPTIONS = Object.entries(MISSED_VISIT_REASON_LABELS).map(([value, label]) => ({
    value,
    label,
}));

const PhotoField = ({ label, value, error, recordId, onChange }) => (
    <PhotoSlot
        type="visit"
        photoKey={value}
        label={label}
        error={error}
        recordId={recordId}
        onChange={onChange}
    />
);

const MissedVisit = ({ navigation, route }) => {
    const { outletId } = route.params;
    const outletsById = useList("outlets").byId;
    // Kept in state, so the visit can still be submitted if the outlet is reassigned meanwhile.
    const [outlet] = useState(outletsById.get(outletId));
    const [visitId] = useState(() => createUuid());
    const { isOpen } = useTodayAttendance();
    const submitMissedVisit = useSubmitMissedVisit();
    const locationFix = useLocationFix();
    const form = useSchemaForm(formSchema, DEFAULT_VALUES);
    const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

    const submitVisit = createSubmitHandler(form, async values => {
        await submitMissedVisit({ ...values, id: visitId, outlet, fix: locationFix.fix });
        allowLeave();
        navigation.replace("VisitDone", { outletId });
    });

    return (
        <Screen
            title="Closed or refused"
            subtitle={outlet.name}
            footer={
                <>
                    <FormError form={form} />
                    {!isOpen && <OpenDayNotice />}
                    <Button
                        label={locationFix.fix ? "Submit visit" : "Submit without location"}
                        variant={locationFix.fix ? "primary" : "secondary"}
                        disabled={!isOpen}
                        onPress={submitVisit}
                    />
                </>
            }
        >
            <BoundField
                form={form}
                name="reason"
                component={Segmented}
                label="Why was there no audit?"
                options={REASON_OPTIONS}
            />
            <BoundField
                form={form}
                name="photoKey"
                component={PhotoField}
                label="Shop front photo"
                recordId={visitId}
            />
            <LocationFixCard optional locationFix={locationFix} outlet={outlet} />
            <BoundField form={form} name="note" label="Note (optional)" multiline />
        </Screen>
    );
};

export default MissedVisit;
