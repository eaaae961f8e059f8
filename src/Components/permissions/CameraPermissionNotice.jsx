import { CameraOff } from "react-native-feather";
import Notice from "../content/Notice.jsx";

const CameraPermissionNotice = ({ onOpenSettings }) => (
    <Notice
        tone="error"
        icon={CameraOff}
        title="Camera access is off"
        message="A photo taken on the spot is the proof of your attendance and your visits. Allow the camera in Settings, then come back."
        action={{ label: "Open Settings", onPress: onOpenSettings }}
    />
);

export default CameraPermissionNotice;
