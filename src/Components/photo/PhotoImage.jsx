import { useState } from "react";
import { Image, StyleSheet, View } from "react-native";
import { Clock, CloudOff, Image as ImageIcon } from "react-native-feather";
import { colors, spacing } from "../../Config/theme.js";
import AppText from "../content/AppText.jsx";
import Icon from "../content/Icon.jsx";
import { usePhotoSource } from "./usePhotoSource.js";

const MIN_CAPTIONED_WIDTH = 88;
const PLACEHOLDERS = {
    loading: { icon: ImageIcon, caption: "Loading photo" },
    pending: { icon: Clock, caption: "Photo to come" },
    failed: { icon: CloudOff, caption: "Photo unavailable" },
};

const PhotoPlaceholder = ({ status, label, style }) => {
    const [hasCaption, setHasCaption] = useState(false);
    const { icon, caption } = PLACEHOLDERS[status];
    return (
        <View
            accessible
            role="img"
            aria-label={`${label}: ${caption}`}
            onLayout={event => setHasCaption(event.nativeEvent.layout.width >= MIN_CAPTIONED_WIDTH)}
            style={[styles.placeholder, style]}
        >
            <Icon icon={icon} />
            {hasCaption && status !== "loading" && (
                <AppText aria-hidden variant="caption" color="textSecondary" align="center">
                    {caption}
                </AppText>
            )}
        </View>
    );
};

const PhotoContent = ({ photoKey, label, uploaded = true, thumbnail, style, ...imageProps }) => {
    const { status, source, handleLoadError } = usePhotoSource({ photoKey, uploaded, thumbnail });
    if (status !== "ready") {
        return <PhotoPlaceholder status={status} label={label} style={style} />;
    }
    return (
        <Image
            accessible
            accessibilityLabel={label}
            source={source}
            onError={handleLoadError}
            style={style}
            {...imageProps}
        />
    );
};

// The key resets the loaded source when a recycled list row receives another photo.
const PhotoImage = props => <PhotoContent key={props.photoKey} {...props} />;

export default PhotoImage;

const styles = StyleSheet.create({
    placeholder: {
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.xs,
        overflow: "hidden",
        backgroundColor: colors.divider,
    },
});
