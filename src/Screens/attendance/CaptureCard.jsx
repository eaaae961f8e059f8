import { AppText, Card, Column, Row } from "../../Components/index.js";
import MarkerSymbol from "../../Components/map/MarkerSymbol.jsx";
import PhotoThumbnail from "../../Components/photo/PhotoThumbnail.jsx";
import { CAPTURE_MARKER_KINDS } from "./dayRoute.js";
import { CAPTURE_LABELS, describeLocation, describeTime } from "./dayText.js";

const PHOTO_SIZE = 96;

/** One check-in or check-out as the phone captured it. `isConflict` marks one that does not count. */
const CaptureCard = ({ capture, isConflict }) => {
    const typeLabel = CAPTURE_LABELS[capture.type];
    const label = isConflict ? `Extra ${typeLabel.toLowerCase()}` : typeLabel;
    return (
        <Card>
            <Row gap="ms" align="flex-start">
                <Column flex gap="xs">
                    <Row>
                        {!isConflict && <MarkerSymbol kind={CAPTURE_MARKER_KINDS[capture.type]} />}
                        <AppText
                            flex
                            variant="bodyStrong"
                        >{`${label} ${describeTime(capture.at)}`}</AppText>
                    </Row>
                    <AppText selectable>{describeLocation(capture)}</AppText>
                    {Number.isFinite(capture.accuracy) && (
                        <AppText variant="caption" color="textSecondary">
                            {`Accurate to ${Math.round(capture.accuracy)} m`}
                        </AppText>
                    )}
                </Column>
                <PhotoThumbnail
                    photoKey={capture.photoKey}
                    label={`${label} photo`}
                    uploaded={capture.photoUploaded}
                    size={PHOTO_SIZE}
                />
            </Row>
        </Card>
    );
};

export default CaptureCard;
