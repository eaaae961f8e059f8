import { useNavigation } from "@react-navigation/native";
import { Image } from "react-native-feather";
import { isSupervisor } from "../../../rules/accounts.js";
import { AUDIT_STATUS_LABELS } from "../../../rules/audit.js";
import { describeTimestamp, getCaptureDate, getCaptureTime } from "../../../rules/dates.js";
import { describeCoordinates, describeDistance, hasPosition } from "../../../rules/geo.js";
import { describeCount } from "../../../rules/numbers.js";
import {
    AppText,
    Card,
    Column,
    Divider,
    FlagNotices,
    Notice,
    Pill,
    Row,
    ValueRow,
} from "../../Components/index.js";
import VisitMap from "../../Components/map/VisitMap.jsx";
import { useUser } from "../../stores/session.js";
import SetOutletPositionButton from "./SetOutletPositionButton.jsx";
import { AUDIT_STATUS_TONES } from "./auditStatus.js";
import { listLabelledPhotos } from "./sections/sectionItems.js";

const describeFinishTime = ({ startedAt, submittedAt }) =>
    getCaptureDate(startedAt) === getCaptureDate(submittedAt)
        ? getCaptureTime(submittedAt)
        : describeTimestamp(submittedAt);

const PositionCard = ({ audit }) => {
    const user = useUser();
    // offSite is null when the outlet had no position.
    const showsMap = audit.status === "submitted" && audit.offSite !== false;
    return (
        <Card>
            <ValueRow label="Position" value={describeCoordinates(audit)} />
            {typeof audit.distanceM === "number" && (
                <ValueRow label="From the outlet" value={describeDistance(audit.distanceM)} />
            )}
            {showsMap && <VisitMap visit={audit} />}
            {isSupervisor(user) && <SetOutletPositionButton audit={audit} />}
        </Card>
    );
};

const RejectionNotice = ({ error }) => {
    const navigation = useNavigation();
    return (
        <Notice
            tone="error"
            title="Not accepted"
            message={error?.message}
            action={{ label: "Open Uploads", onPress: () => navigation.navigate("Uploads") }}
        />
    );
};

const MissingPhotoNotice = ({ audit }) => {
    const labels = listLabelledPhotos(audit)
        .filter(photo => !photo.uploaded)
        .map(photo => photo.label);
    if (labels.length === 0) {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon={Image}
            title={`${describeCount(labels.length, "photo has", "photos have")} not reached the server`}
        >
            {labels.map((label, index) => (
                <AppText key={index}>{label}</AppText>
            ))}
        </Notice>
    );
};

const AuditSummary = ({ audit }) => (
    <>
        <Card>
            <Column gap="xs">
                <AppText heading variant="title">
                    {audit.outletName}
                </AppText>
                <Row wrap justify="space-between">
                    <AppText color="textSecondary">{describeTimestamp(audit.startedAt)}</AppText>
                    <Pill
                        label={AUDIT_STATUS_LABELS[audit.status]}
                        tone={AUDIT_STATUS_TONES[audit.status]}
                    />
                </Row>
            </Column>
            <Divider />
            <ValueRow label="Audited by" value={audit.userName} />
            {audit.distributorName ? (
                <ValueRow label="Distributor" value={audit.distributorName} />
            ) : null}
            <ValueRow label="Finished" value={describeFinishTime(audit)} />
        </Card>
        {audit.status === "queued" && (
            <Notice
                title="Saved on this phone"
                message="It is sent by itself when the server can be reached."
            />
        )}
        {audit.status === "failed" && <RejectionNotice error={audit.error} />}
        {/* MissingPhotoNotice replaces the photosPending flag, and names the photos. */}
        <FlagNotices flags={audit.flags.filter(flag => flag !== "photosPending")} />
        <MissingPhotoNotice audit={audit} />
        {hasPosition(audit) && <PositionCard audit={audit} />}
    </>
);

export default AuditSummary;
