import { StyleSheet, View } from "react-native";
import { Crosshair, Maximize2, Minus, Plus, X } from "react-native-feather";
import { mapSizes } from "../../Config/mapTheme.js";
import { colors, radii, shadows, sizes, spacing } from "../../Config/theme.js";
import Icon from "../content/Icon.jsx";
import Touchable from "../controls/Touchable.jsx";
import { MAX_ZOOM, MIN_ZOOM } from "./layout/camera.js";

const MapButton = ({ icon, label, disabled, onPress }) => (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.target}>
        <View style={styles.button}>
            <Icon icon={icon} size="iconSmall" color={colors.text} />
        </View>
    </Touchable>
);

const MapControls = ({ zoom, isFullScreen, onZoom, onReset, onToggleFullScreen }) => (
    <View style={styles.controls}>
        {onReset && <MapButton icon={Crosshair} label="Re-centre map" onPress={onReset} />}
        <View>
            <MapButton
                icon={isFullScreen ? X : Maximize2}
                label={isFullScreen ? "Close map" : "Open full-screen map"}
                onPress={onToggleFullScreen}
            />
            <MapButton
                icon={Plus}
                label="Zoom in"
                disabled={zoom >= MAX_ZOOM}
                onPress={() => onZoom(1)}
            />
            <MapButton
                icon={Minus}
                label="Zoom out"
                disabled={zoom <= MIN_ZOOM}
                onPress={() => onZoom(-1)}
            />
        </View>
    </View>
);

export default MapControls;

const styles = StyleSheet.create({
    controls: {
        position: "absolute",
        top: spacing.xxs,
        right: spacing.xxs,
        flexDirection: "row",
        alignItems: "flex-start",
        pointerEvents: "box-none",
    },
    target: {
        width: sizes.touchTarget,
        height: sizes.touchTarget,
        alignItems: "center",
        justifyContent: "center",
    },
    button: {
        ...shadows.card,
        width: mapSizes.control,
        height: mapSizes.control,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radii.field,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
});
