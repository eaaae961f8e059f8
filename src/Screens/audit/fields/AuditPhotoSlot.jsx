import { MAX_AUDIT_PHOTO_COUNT } from "../../../../rules/limits.js";
import PhotoSlot from "../../../Components/photo/PhotoSlot.jsx";
import { isPhotoLimitReached } from "../form/auditForm.js";
import { useWizard } from "../wizardContext.js";

const AuditPhotoSlot = ({ value, onChange, ...slotProps }) => {
    const auditId = useWizard(state => state.draft.id);
    const isLimitReached = useWizard(state => isPhotoLimitReached(state.form));
    return (
        <PhotoSlot
            compact
            type="audit"
            recordId={auditId}
            photoKey={value}
            onChange={onChange}
            onRemove={() => onChange(null)}
            disabled={isLimitReached}
            disabledReason={`This audit already holds its ${MAX_AUDIT_PHOTO_COUNT} photos.`}
            {...slotProps}
        />
    );
};

export default AuditPhotoSlot;
