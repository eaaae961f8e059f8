import { useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { mapColors, mapSizes } from "../../Config/mapTheme.js";
import { colors, radii } from "../../Config/theme.js";
import MapCanvas from "./MapCanvas.jsx";

const MeasuredMap = ({ style, ...canvasProps }) => {
    const [size, setSize] = useState(null);
    const updateSize = ({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        // A screen that is covered by another may report no size; its map keeps the last one.
        if (width > 0 && height > 0 && (width !== size?.width || height !== size?.height)) {
            setSize({ width, height });
        }
    };
    return (
        <View onLayout={updateSize} style={[styles.map, style]}>
            {size && <MapCanvas size={size} {...canvasProps} />}
        </View>
    );
};

const FullScreenMap = ({ content, onClose }) => {
    const { top, bottom, left, right } = useSafeAreaInsets();
    const margins = { marginBottom: bottom, marginLeft: left, marginRight: right };
    // A marker's action opens a screen or a sheet, which this modal would cover.
    const closeBeforeAction = marker => ({
        ...marker,
        onPress: () => {
            onClose();
            marker.onPress();
        },
    });
    const markers = content.markers.map(marker =>
        marker.onPress ? closeBeforeAction(marker) : marker,
    );
    return (
        <Modal
            statusBarTranslucent
            navigationBarTranslucent
            aria-label="Map"
            onRequestClose={onClose}
        >
            {/* On Android a modal is a separate window, outside the app's gesture root. */}
            <GestureHandlerRootView style={styles.fullScreen}>
                <View style={[styles.statusBar, { height: top }]} />
                <MeasuredMap
                    isFullScreen
                    content={{ ...content, markers }}
                    onToggleFullScreen={onClose}
                    style={margins}
                />
            </GestureHandlerRootView>
        </Modal>
    );
};

const SvgMapView = ({ height = mapSizes.defaultHeight, style, ...content }) => {
    const [isFullScreen, setIsFullScreen] = useState(false);
    return (
        <View style={[styles.frame, { height }, style]}>
            <MeasuredMap content={content} onToggleFullScreen={() => setIsFullScreen(true)} />
            {isFullScreen && (
                <FullScreenMap content={content} onClose={() => setIsFullScreen(false)} />
            )}
        </View>
    );
};

export default SvgMapView;

const styles = StyleSheet.create({
    frame: {
        overflow: "hidden",
        borderRadius: radii.card,
        borderWidth: 1,
        borderColor: colors.border,
    },
    map: { flex: 1, overflow: "hidden", backgroundColor: mapColors.land },
    fullScreen: { flex: 1, backgroundColor: mapColors.land },
    statusBar: { backgroundColor: colors.brand },
});
