import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Check, RotateCcw } from "react-native-feather";
import { colors, spacing } from "../../Config/theme.js";
import { useDevice } from "../../Device/DeviceContext.js";
import Notice from "../content/Notice.jsx";
import CameraPermissionNotice from "../permissions/CameraPermissionNotice.jsx";
import { useCameraPermission } from "../permissions/useCameraPermission.js";
import { ReviewButton, ShutterButton } from "./CameraButtons.jsx";
import DarkModal from "./DarkModal.jsx";
import PhotoImage from "./PhotoImage.jsx";
import { usePhotoCapture } from "./usePhotoCapture.js";

/** Calls `onAccept` with the key of a stored photo, then `onClose`. */
const CameraModal = ({ title = "Camera", facing = "back", type, recordId, onAccept, onClose }) => {
    const { Viewfinder } = useDevice().camera;
    const permission = useCameraPermission();
    const [cameraStatus, setCameraStatus] = useState("starting");
    const { viewfinderRef, photoKey, errorMessage, capturePhoto, discardPhoto } = usePhotoCapture({
        type,
        recordId,
    });

    const handleAccept = () => {
        onAccept(photoKey);
        onClose();
    };

    const handleClose = () => {
        discardPhoto();
        onClose();
    };

    return (
        <DarkModal title={title} onClose={handleClose}>
            <View style={styles.preview}>
                {/* It stays mounted under the photo, so a retake does not restart the camera. */}
                {permission.status === "granted" && cameraStatus !== "failed" && (
                    <Viewfinder
                        ref={viewfinderRef}
                        facing={facing}
                        onReady={() => setCameraStatus("ready")}
                        onError={() => setCameraStatus("failed")}
                        style={StyleSheet.absoluteFill}
                    />
                )}
                {photoKey && (
                    <PhotoImage
                        photoKey={photoKey}
                        label="The photo just taken"
                        resizeMode="contain"
                        style={[StyleSheet.absoluteFill, styles.photo]}
                    />
                )}
                <View style={styles.notices}>
                    {permission.status === "denied" && (
                        <CameraPermissionNotice onOpenSettings={permission.openSettings} />
                    )}
                    {cameraStatus === "failed" && !photoKey && (
                        <Notice
                            tone="error"
                            title="The camera did not start"
                            message="Close any other app that is using the camera."
                            action={{
                                label: "Try again",
                                onPress: () => setCameraStatus("starting"),
                            }}
                        />
                    )}
                    {errorMessage && <Notice tone="error" message={errorMessage} />}
                </View>
            </View>
            <View style={styles.controls}>
                {photoKey ? (
                    <>
                        <ReviewButton
                            icon={RotateCcw}
                            label="Retake"
                            backgroundColor={colors.textSecondary}
                            onPress={discardPhoto}
                        />
                        <ReviewButton
                            icon={Check}
                            label="Use photo"
                            backgroundColor={colors.success}
                            onPress={handleAccept}
                        />
                    </>
                ) : (
                    <ShutterButton disabled={cameraStatus !== "ready"} onPress={capturePhoto} />
                )}
            </View>
        </DarkModal>
    );
};

export default CameraModal;

const CONTROLS_HEIGHT = 136;
// Wider than the shutter, so that a second tap on it hits neither review button.
const REVIEW_BUTTON_GAP = 88;

const styles = StyleSheet.create({
    preview: { flex: 1 },
    photo: { backgroundColor: colors.black },
    notices: { gap: spacing.sm, padding: spacing.md },
    controls: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        gap: REVIEW_BUTTON_GAP,
        minHeight: CONTROLS_HEIGHT,
    },
});
