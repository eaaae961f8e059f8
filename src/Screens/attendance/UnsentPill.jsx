import UploadStatePill from "../capture/UploadStatePill.jsx";

/** Marks a record that has not reached the server, and renders nothing for one that has. */
const UnsentPill = ({ uploadState }) =>
    uploadState && uploadState !== "submitted" ? (
        <UploadStatePill uploadState={uploadState} />
    ) : null;

export default UnsentPill;
