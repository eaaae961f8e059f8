import { useRef } from "react";
import { StyleSheet } from "react-native";
import { getShelfShare } from "../../../../rules/audit.js";
import { MAX_AUDIT_PHOTO_COUNT } from "../../../../rules/limits.js";
import { AppText, Card, FieldError, ProgressBar, Row, YesNo } from "../../../Components/index.js";
import PhotoThumbnail from "../../../Components/photo/PhotoThumbnail.jsx";
import AuditPhotoSlot from "../fields/AuditPhotoSlot.jsx";
import NumberField from "../fields/NumberField.jsx";
import { ROW_PARSERS } from "../form/auditBody.js";
import { listFormPhotos } from "../form/auditForm.js";
import { useFormSection, useWizard } from "../wizardContext.js";
import StepScrollView from "./StepScrollView.jsx";

const THUMBNAIL_SIZE = 96;

const ShelfShare = ({ values }) => {
    const { shelfOurFacings, shelfTotalFacings } = ROW_PARSERS.shelf(values);
    if (shelfOurFacings === null || shelfTotalFacings === null) {
        return (
            <AppText variant="caption" color="textSecondary">
                A facing is one pack seen from the front.
            </AppText>
        );
    }
    const share = getShelfShare(shelfOurFacings, shelfTotalFacings);
    return (
        <Row gap="ms">
            <AppText variant="caption" color="textSecondary">
                Shelf share
            </AppText>
            <ProgressBar value={share / 100} label="Shelf share" style={styles.fill} />
            <AppText variant="captionStrong" color="brandText">{`${share}%`}</AppText>
        </Row>
    );
};

const ShelfPhotos = ({ value: photoKeys, onChange }) => {
    const photoCount = useWizard(state => listFormPhotos(state.form).length);
    return (
        <Card>
            <Row wrap justify="space-between">
                <AppText variant="label">Photos (optional)</AppText>
                <AppText variant="caption" color="textSecondary">
                    {`${photoCount} of ${MAX_AUDIT_PHOTO_COUNT} used`}
                </AppText>
            </Row>
            {photoKeys.length > 0 && (
                <Row wrap>
                    {photoKeys.map((photoKey, index) => (
                        <PhotoThumbnail
                            key={photoKey}
                            photoKey={photoKey}
                            label={`Shelf photo ${index + 1}`}
                            size={THUMBNAIL_SIZE}
                            onRemove={() => onChange(photoKeys.filter(key => key !== photoKey))}
                        />
                    ))}
                </Row>
            )}
            <AuditPhotoSlot
                label="Shelf photo"
                value={null}
                onChange={photoKey => onChange([...photoKeys, photoKey])}
            />
        </Card>
    );
};

const ShelfStep = () => {
    const { values, errors, bindField } = useFormSection("shelf");
    const totalInputRef = useRef(null);
    const facingsError = errors.shelfTotalFacings ?? errors.shelfOurFacings;
    // The two fields are narrow, so they share one full-width message.
    const bindFacings = field => ({
        ...bindField(field),
        error: undefined,
        invalid: field in errors,
        style: styles.fill,
    });

    return (
        <StepScrollView>
            <Card>
                <Row gap="ms" align="flex-end">
                    <NumberField
                        label="Our facings"
                        onNext={() => totalInputRef.current.focus()}
                        {...bindFacings("shelfOurFacings")}
                    />
                    <NumberField
                        ref={totalInputRef}
                        label="Total facings"
                        {...bindFacings("shelfTotalFacings")}
                    />
                </Row>
                {facingsError ? (
                    <FieldError message={facingsError} />
                ) : (
                    <ShelfShare values={values} />
                )}
            </Card>
            <Card>
                <YesNo inline label="Shelf compliant" {...bindField("shelfCompliant")} />
            </Card>
            <ShelfPhotos {...bindField("photoKeys")} />
        </StepScrollView>
    );
};

export default ShelfStep;

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
