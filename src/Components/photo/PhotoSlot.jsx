import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Camera, RotateCcw, Trash2 } from "react-native-feather";
import { colors, radii, sizes, spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import Icon from "../content/Icon.jsx";
import Button from "../controls/Button.jsx";
import IconButton from "../controls/IconButton.jsx";
import Touchable from "../controls/Touchable.jsx";
import FieldError from "../forms/FieldError.jsx";
import Column from "../layout/Column.jsx";
import Row from "../layout/Row.jsx";
import CameraModal from "./CameraModal.jsx";
import PhotoThumbnail from "./PhotoThumbnail.jsx";

const SLOT_HEIGHT = 160;
const PHOTO_HEIGHT = 260;
const COMPACT_SLOT_HEIGHT = 64;

const EmptySlot = ({ label, error, disabled, disabledReason, compact, onPress }) => (
    <>
        <Touchable
            disabled={disabled}
            onPress={onPress}
            style={[styles.slot, compact && styles.compactSlot, error && styles.invalidSlot]}
        >
            <Icon icon={Camera} size={compact ? "icon" : "iconHero"} color={colors.brandText} />
            <AppText variant="label" color="brandText" align="center" style={styles.slotLabel}>
                {`Add ${label.toLowerCase()}`}
            </AppText>
        </Touchable>
        {disabled && disabledReason ? (
            <AppText variant="caption" color="textSecondary">
                {disabledReason}
            </AppText>
        ) : null}
    </>
);

const FilledSlot = ({ label, photoKey, compact, onRetake, onRemove }) => (
    <View style={compact ? styles.compactPhotoRow : styles.largePhotoFrame}>
        <PhotoThumbnail
            photoKey={photoKey}
            label={label}
            size={compact ? COMPACT_SLOT_HEIGHT : PHOTO_HEIGHT}
            style={!compact && styles.largePhoto}
        />
        <Row style={!compact && styles.overlaidActions}>
            <Button
                compact
                variant="secondary"
                icon={RotateCcw}
                label="Retake"
                accessibilityLabel={`Retake ${label.toLowerCase()}`}
                onPress={onRetake}
            />
            {onRemove && (
                <IconButton
                    icon={Trash2}
                    tone="error"
                    label={`Remove ${label.toLowerCase()}`}
                    onPress={onRemove}
                />
            )}
        </Row>
    </View>
);

/** One photo of a record. A replaced or removed file is deleted by the cleanup at launch. */
const PhotoSlot = ({ facing, type, recordId, onChange, ...slotProps }) => {
    const [isCameraOpen, setIsCameraOpen] = useState(false);
    const openCamera = () => setIsCameraOpen(true);

    return (
        <Column gap="xs">
            {slotProps.photoKey ? (
                <FilledSlot {...slotProps} onRetake={openCamera} />
            ) : (
                <EmptySlot {...slotProps} onPress={openCamera} />
            )}
            <FieldError message={slotProps.error} />
            {isCameraOpen && (
                <CameraModal
                    title={slotProps.label}
                    facing={facing}
                    type={type}
                    recordId={recordId}
                    onAccept={onChange}
                    onClose={() => setIsCameraOpen(false)}
                />
            )}
        </Column>
    );
};

export default PhotoSlot;

const styles = StyleSheet.create({
    slot: {
        minHeight: SLOT_HEIGHT,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
        padding: spacing.sm,
        borderRadius: radii.panel,
        borderWidth: 1.5,
        borderStyle: "dashed",
        borderColor: colors.brand,
        backgroundColor: colors.brandTint,
    },
    compactSlot: { flexDirection: "row", minHeight: COMPACT_SLOT_HEIGHT, borderRadius: radii.card },
    invalidSlot: { borderColor: colors.error },
    slotLabel: { flexShrink: 1 },
    compactPhotoRow: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        gap: spacing.sm,
    },
    largePhotoFrame: { width: "100%", maxWidth: sizes.dialogMaxWidth, alignSelf: "center" },
    largePhoto: { width: "100%", borderRadius: radii.panel },
    overlaidActions: { position: "absolute", right: spacing.sm, bottom: spacing.sm },
});
