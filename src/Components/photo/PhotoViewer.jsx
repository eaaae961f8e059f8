import { StyleSheet } from "react-native";
import DarkModal from "./DarkModal.jsx";
import PhotoImage from "./PhotoImage.jsx";

const PhotoViewer = ({ photoKey, label, uploaded, onClose }) => (
    <DarkModal title={label} onClose={onClose}>
        <PhotoImage
            photoKey={photoKey}
            label={label}
            uploaded={uploaded}
            resizeMode="contain"
            style={styles.photo}
        />
    </DarkModal>
);

export default PhotoViewer;

const styles = StyleSheet.create({
    photo: { flex: 1 },
});
