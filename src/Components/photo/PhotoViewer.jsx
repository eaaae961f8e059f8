import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import DarkModal from "./DarkModal.jsx";
import PhotoImage from "./PhotoImage.jsx";
import ZoomView from "./ZoomView.jsx";

const PhotoViewer = ({ photoKey, label, uploaded, onClose }) => {
    const [viewportSize, setViewportSize] = useState();
    const [imageSize, setImageSize] = useState();

    const handleLayout = ({ nativeEvent: { layout } }) =>
        setViewportSize({ width: layout.width, height: layout.height });

    return (
        <DarkModal title={label} onClose={onClose}>
            {/* On Android a modal is a separate window, outside the app's gesture root. */}
            <GestureHandlerRootView style={styles.fill}>
                <View onLayout={handleLayout} style={styles.fill}>
                    {viewportSize && (
                        <ZoomView viewportSize={viewportSize} imageSize={imageSize}>
                            <PhotoImage
                                photoKey={photoKey}
                                label={label}
                                uploaded={uploaded}
                                resizeMode="contain"
                                // By default Android decodes a local file at the view's unzoomed size.
                                resizeMethod="scale"
                                onLoad={event => setImageSize(event.nativeEvent.source)}
                                style={styles.fill}
                            />
                        </ZoomView>
                    )}
                </View>
            </GestureHandlerRootView>
        </DarkModal>
    );
};

export default PhotoViewer;

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
