import { VisionCamera } from "react-native-vision-camera";
import { enqueuePermissionRequest } from "./permissionQueue.js";
import Viewfinder from "./Viewfinder.jsx";

const requestPermission = async () =>
    VisionCamera.cameraPermissionStatus === "authorized" ||
    enqueuePermissionRequest(() => VisionCamera.requestCameraPermission());

export const camera = { requestPermission, Viewfinder };
