import { useNextFrameValue } from "../../Components/lists/useNextFrameValue.js";

/** Mounts `children` one frame late, so that the content above them paints sooner at launch. */
const AfterFirstFrame = ({ children }) => (useNextFrameValue(true, false) ? children : null);

export default AfterFirstFrame;
