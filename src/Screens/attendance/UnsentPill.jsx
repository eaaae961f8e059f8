import { AlertCircle, UploadCloud } from "react-native-feather";
import { Pill } from "../../Components/index.js";

const PILLS = {
    queued: { label: "Queued", tone: "warning", icon: UploadCloud },
    failed: { label: "Failed", tone: "error", icon: AlertCircle },
};

/** Marks a record that has not reached the server, and renders nothing for one that has. */
const UnsentPill = ({ uploadState }) =>
    PILLS[uploadState] ? <Pill {...PILLS[uploadState]} /> : null;

export default UnsentPill;
