import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { X } from "react-native-feather";
import { colors, radii, sizes, spacing } from "../../Config/theme.js";
import Icon from "../content/Icon.jsx";
import Touchable from "../controls/Touchable.jsx";
import PhotoImage from "./PhotoImage.jsx";
import PhotoViewer from "./PhotoViewer.jsx";

const MAX_THUMBNAIL_SIZE = 120;

const PhotoThumbnail = ({ photoKey, label, uploaded, size = 56, style, onRemove }) => {
    const [isViewerOpen, setIsViewerOpen] = useState(false);
    const photo = { photoKey, label, uploaded };

    return (
        <View style={[styles.frame, { width: size, height: size }, style]}>
            <Touchable
                aria-label={`View ${label.toLowerCase()}`}
                onPress={() => setIsViewerOpen(true)}
                style={styles.fill}
            >
                <PhotoImage {...photo} thumbnail={size <= MAX_THUMBNAIL_SIZE} style={styles.fill} />
            </Touchable>
            {onRemove && (
                <Touchable
                    aria-label={`Remove ${label.toLowerCase()}`}
                    onPress={onRemove}
                    style={styles.removeButton}
                >
                    <View style={styles.removeIcon}>
                        <Icon icon={X} size="iconSmall" color={colors.onBrand} />
                    </View>
                </Touchable>
            )}
            {isViewerOpen && <PhotoViewer {...photo} onClose={() => setIsViewerOpen(false)} />}
        </View>
    );
};

export default PhotoThumbnail;

const styles = StyleSheet.create({
    frame: { borderRadius: radii.field, overflow: "hidden", backgroundColor: colors.divider },
    fill: { flex: 1 },
    removeButton: {
        position: "absolute",
        top: 0,
        right: 0,
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "flex-end",
        padding: spacing.xs,
    },
    removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.text },
});
