import { StyleSheet } from "react-native";
import { describeTimestamp } from "../../../rules/dates.js";
import { describeCoordinates, describeDistance, hasPosition } from "../../../rules/geo.js";
import { MISSED_VISIT_REASON_LABELS } from "../../../rules/missedVisit.js";
import { getMissedVisit } from "../../Api/missedVisits.js";
import {
    AppText,
    Card,
    Divider,
    FlagNotices,
    Pill,
    QueryState,
    Row,
    Screen,
    Section,
    ValueRow,
} from "../../Components/index.js";
import VisitMap from "../../Components/map/VisitMap.jsx";
import PhotoThumbnail from "../../Components/photo/PhotoThumbnail.jsx";
import { useApi, useUser } from "../../stores/session.js";
import { useStoredQuery } from "../../stores/storedQuery.js";
import { useRecords } from "../../stores/syncContext.js";
import { countPhotos, findRecord } from "../../Sync/queue/record.js";
import UnsentPill from "./UnsentPill.jsx";

const PHOTO_HEIGHT = 240;

const useMissedVisit = visitId => {
    const api = useApi();
    const user = useUser();
    const record = findRecord(useRecords(), "missedVisit", visitId);
    const query = useStoredQuery({
        queryKey: ["missedVisit", visitId],
        queryFn: ({ signal }) => getMissedVisit(api, visitId, { signal }),
        enabled: !record || record.state === "submitted",
    });
    if (query.data || !record) {
        return query;
    }
    const localVisit = {
        flags: [],
        userName: user.name,
        outletName: record.outletName,
        ...record.body,
        ...record.serverRow,
        photoUploaded: countPhotos(record, "uploaded") > 0,
        uploadState: record.state,
    };
    return { ...query, data: localVisit };
};

const VisitDetails = ({ visit }) => (
    <>
        <Card>
            <AppText heading variant="heading">
                {visit.outletName}
            </AppText>
            <Row wrap>
                <Pill label={MISSED_VISIT_REASON_LABELS[visit.reason]} tone="warning" />
                <UnsentPill uploadState={visit.uploadState} />
            </Row>
            {visit.note ? <AppText selectable>{visit.note}</AppText> : null}
            <Divider />
            <ValueRow label="Visited by" value={visit.userName} />
            <ValueRow label="When" value={describeTimestamp(visit.visitedAt)} />
            <ValueRow
                label="Where"
                value={hasPosition(visit) ? describeCoordinates(visit) : null}
            />
            <ValueRow label="From the outlet" value={describeDistance(visit.distanceM ?? null)} />
        </Card>
        <FlagNotices flags={visit.flags} />
        <Section title="Photo">
            <PhotoThumbnail
                photoKey={visit.photoKey}
                label="Outlet photo"
                uploaded={visit.photoUploaded}
                size={PHOTO_HEIGHT}
                style={styles.photo}
            />
        </Section>
        {hasPosition(visit) && (
            <Section title="Location">
                <VisitMap visit={visit} />
            </Section>
        )}
    </>
);

const MissedVisitDetail = ({ route }) => {
    const query = useMissedVisit(route.params.visitId);
    return (
        <Screen title="Missed Visit" onRefresh={query.refetch}>
            <QueryState query={query}>{visit => <VisitDetails visit={visit} />}</QueryState>
        </Screen>
    );
};

export default MissedVisitDetail;

const styles = StyleSheet.create({
    photo: { width: "100%" },
});
