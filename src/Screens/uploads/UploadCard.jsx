import { AlertCircle, CameraOff, CheckCircle, Clock, Edit3 } from "react-native-feather";
import { IconText, ListCard, Pill } from "../../Components/index.js";
import FailureActions from "./FailureActions.jsx";
import {
    describeQueuedPhotos,
    describeWait,
    getPhotoLabel,
    getUploadSubtitle,
    getUploadTitle,
} from "./uploadText.js";

const getStatePill = ({ uploadState, state, isSending }) => {
    if (uploadState === "failed") {
        return { label: state === "failed" ? "Failed" : "Photo missing", tone: "error" };
    }
    return isSending ? { label: "Sending", tone: "brand" } : { label: "Queued", tone: "warning" };
};

const UploadCard = ({ upload }) => {
    const { uploadState, state, error, photos, isEdited } = upload;
    const pill = getStatePill(upload);
    const isQueued = uploadState === "queued";

    return (
        <ListCard
            title={getUploadTitle(upload)}
            subtitle={getUploadSubtitle(upload)}
            tone={pill.tone}
            trailing={<Pill {...pill} />}
            footer={isQueued ? null : <FailureActions upload={upload} />}
        >
            {error && (
                <IconText icon={AlertCircle} color="error">
                    {error.message}
                </IconText>
            )}
            {isEdited && (
                <IconText icon={Edit3}>
                    You have changed it since. Tap Edit and submit it again.
                </IconText>
            )}
            {state === "submitted" && (
                <IconText icon={CheckCircle}>
                    {isQueued ? describeQueuedPhotos(upload) : "The record is on the server."}
                </IconText>
            )}
            {photos
                .filter(photo => photo.state === "failed")
                .map(photo => (
                    <IconText key={photo.key} icon={CameraOff} color="error">
                        {`${getPhotoLabel(upload, photo.key)}: ${photo.error.message}`}
                    </IconText>
                ))}
            {isQueued && <IconText icon={Clock}>{describeWait(upload)}</IconText>}
        </ListCard>
    );
};

export default UploadCard;
