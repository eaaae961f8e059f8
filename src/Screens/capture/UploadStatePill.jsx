import { AlertTriangle, Check, UploadCloud } from "react-native-feather";
import { AUDIT_STATUS_LABELS } from "../../../rules/audit.js";
import { Pill } from "../../Components/index.js";
import { AUDIT_STATUS_TONES } from "../history/auditStatus.js";

const ICONS = { queued: UploadCloud, submitted: Check, failed: AlertTriangle };

const UploadStatePill = ({ uploadState }) => (
    <Pill
        icon={ICONS[uploadState]}
        label={AUDIT_STATUS_LABELS[uploadState]}
        tone={AUDIT_STATUS_TONES[uploadState]}
    />
);

export default UploadStatePill;
