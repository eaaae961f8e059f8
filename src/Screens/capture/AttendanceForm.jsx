import { useIsFocused } from "@react-navigation/native";
import { useState } from "react";
import { Clock } from "react-native-feather";
import { describeDate, getCaptureTime, toCaptureTimestamp } from "../../../rules/dates.js";
import {
    AppText,
    Button,
    Card,
    Column,
    IconBadge,
    Row,
    Screen,
    useUnsavedChangesGuard,
} from "../../Components/index.js";
import LocationFixCard from "../../Components/location/LocationFixCard.jsx";
import { useLocationFix } from "../../Components/location/useLocationFix.js";
import CameraPermissionNotice from "../../Components/permissions/CameraPermissionNotice.jsx";
import { useCameraPermission } from "../../Components/permissions/useCameraPermission.js";
import PhotoSlot from "../../Components/photo/PhotoSlot.jsx";
import { useNow, useTodayAttendance } from "../../stores/today.js";
import ClockNotice from "./ClockNotice.jsx";

const CurrentTimeCard = ({ date }) => {
    const now = toCaptureTimestamp(useNow());
    return (
        <Card>
            <Row gap="ms">
                <IconBadge icon={Clock} tone="brand" />
                <Column gap="xxs" flex>
                    <AppText variant="bodyStrong">{getCaptureTime(now)}</AppText>
                    <AppText color="textSecondary">
                        {describeDate(date, "EEEE, d MMMM yyyy")}
                    </AppText>
                </Column>
            </Row>
        </Card>
    );
};

/**
 * Collects a photo and a fix for `onSubmit({fix, photoKey})`, then calls `onSubmitted`.
 * `captureName` is "Check-in" or "Check-out".
 */
const AttendanceForm = ({ title, captureName, submitVariant, onSubmit, onSubmitted, children }) => {
    const { date, dayId } = useTodayAttendance();
    const [photoKey, setPhotoKey] = useState(null);
    const cameraPermission = useCameraPermission();
    const locationFix = useLocationFix({ enabled: useIsFocused() });
    const { fix } = locationFix;
    const missingInputs = [!photoKey && "your photo", !fix && "your location"].filter(Boolean);
    const allowLeave = useUnsavedChangesGuard(photoKey !== null, {
        title: `Discard this ${captureName.toLowerCase()}?`,
        message: "It has not been submitted yet.",
    });

    const submitCapture = async () => {
        await onSubmit({ fix, photoKey });
        allowLeave();
        onSubmitted?.();
    };

    return (
        <Screen
            title={title}
            footer={
                <>
                    {missingInputs.length > 0 && (
                        <AppText variant="caption" color="textSecondary" align="center">
                            {`Still needed: ${missingInputs.join(" and ")}`}
                        </AppText>
                    )}
                    <Button
                        variant={submitVariant}
                        label={`Submit ${captureName.toLowerCase()}`}
                        disabled={missingInputs.length > 0}
                        onPress={submitCapture}
                    />
                </>
            }
        >
            <ClockNotice />
            {children}
            {cameraPermission.status === "denied" ? (
                <CameraPermissionNotice onOpenSettings={cameraPermission.openSettings} />
            ) : (
                <PhotoSlot
                    label={`${captureName} photo`}
                    facing="front"
                    type="attendance"
                    recordId={dayId}
                    photoKey={photoKey}
                    onChange={setPhotoKey}
                />
            )}
            <LocationFixCard locationFix={locationFix} />
            <CurrentTimeCard date={date} />
        </Screen>
    );
};

export default AttendanceForm;
