import { StyleSheet, Text, View } from "react-native";
import { mapColors, mapSizes, mapTypography } from "../../Config/mapTheme.js";
import { colors, radii, shadows, sizes, spacing } from "../../Config/theme.js";
import { useDevice } from "../../Device/DeviceContext.js";
import AppText from "../content/AppText.jsx";
import Touchable from "../controls/Touchable.jsx";
import { useAsyncAction } from "../controls/useAsyncAction.js";
import { getScaleBar } from "./layout/camera.js";

const MAX_FONT_SCALE = 1.3;

const Attribution = ({ attributions }) => {
    const { links } = useDevice();
    const url = attributions.find(attribution => attribution.url)?.url;
    const [openLicence] = useAsyncAction(() => links.openUrl(url));
    const credit = (
        <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={[styles.text, styles.credit]}>
            {attributions.map(attribution => attribution.text).join(" · ")}
        </Text>
    );
    return url ? (
        <Touchable role="link" onPress={openLicence} style={[styles.attribution, styles.link]}>
            {credit}
        </Touchable>
    ) : (
        <View style={styles.attribution}>{credit}</View>
    );
};

/** The caption, the scale bar and the data credits, laid over the map. */
const MapLegend = ({ camera, caption, attributions, controlColumnCount }) => {
    const scaleBar = getScaleBar(camera);
    return (
        <>
            <View
                aria-live="polite"
                style={[styles.captionArea, { right: controlColumnCount * sizes.touchTarget }]}
            >
                {caption ? (
                    <AppText
                        variant="caption"
                        maxFontSizeMultiplier={MAX_FONT_SCALE}
                        numberOfLines={3}
                        style={styles.caption}
                    >
                        {caption}
                    </AppText>
                ) : null}
            </View>
            <View
                accessible
                role="img"
                aria-label={`Map scale: ${scaleBar.text}`}
                style={styles.scale}
            >
                <Text allowFontScaling={false} style={styles.text}>
                    {scaleBar.text}
                </Text>
                <View style={[styles.scaleBar, { width: scaleBar.width }]} />
            </View>
            {attributions.length > 0 && <Attribution attributions={attributions} />}
        </>
    );
};

export default MapLegend;

const styles = StyleSheet.create({
    text: { ...mapTypography.legend, color: colors.text },
    captionArea: {
        position: "absolute",
        top: spacing.sm,
        left: spacing.sm,
        marginRight: spacing.xs,
        alignItems: "flex-start",
        pointerEvents: "none",
    },
    caption: {
        ...shadows.card,
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xs,
        borderRadius: radii.field,
        backgroundColor: colors.surface,
    },
    scale: { position: "absolute", left: spacing.sm, bottom: spacing.sm, pointerEvents: "none" },
    scaleBar: {
        height: spacing.xs + 1,
        marginTop: -spacing.xxs,
        borderWidth: mapSizes.scaleBarLine,
        borderTopWidth: 0,
        borderColor: colors.textSecondary,
    },
    attribution: { position: "absolute", right: 0, bottom: 0, maxWidth: "64%" },
    link: { minHeight: sizes.touchTarget, justifyContent: "flex-end" },
    credit: {
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.xxs,
        borderTopLeftRadius: radii.field,
        backgroundColor: mapColors.legend,
    },
});
