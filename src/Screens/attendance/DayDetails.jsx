import { describeDistance } from "../../../rules/geo.js";
import { describeCount } from "../../../rules/numbers.js";
import { getRouteLengthMeters } from "../../../rules/routeOrder.js";
import {
    AppText,
    Card,
    Column,
    FlagNotices,
    Notice,
    Row,
    Section,
} from "../../Components/index.js";
import MapView from "../../Components/map/MapView.jsx";
import CaptureCard from "./CaptureCard.jsx";
import CorrectionNotice from "./CorrectionNotice.jsx";
import { listRouteMarkers } from "./dayRoute.js";
import DayStatusPills from "./DayStatusPills.jsx";
import { describeHours, describeTime, listCaptures } from "./dayText.js";
import VisitRow from "./VisitRow.jsx";

const MAP_HEIGHT = 340;

const DaySummary = ({ day }) => {
    const figures = {
        Start: describeTime(day.effectiveCheckInAt),
        End: describeTime(day.status === "closed" ? day.effectiveCheckOutAt : null),
        Hours: describeHours(day.minutesWorked),
    };
    return (
        <Card>
            <Row wrap>
                <AppText variant="bodyStrong">{day.userName}</AppText>
                <DayStatusPills day={day} />
            </Row>
            <Row wrap justify="space-between">
                {Object.entries(figures).map(([label, value]) => (
                    <Column key={label} gap="none">
                        <AppText variant="caption" color="textSecondary">
                            {label}
                        </AppText>
                        <AppText variant="title">{value}</AppText>
                    </Column>
                ))}
            </Row>
        </Card>
    );
};

const DayRouteSection = ({ day }) => {
    const markers = listRouteMarkers(day);
    const distanceText = describeDistance(getRouteLengthMeters(markers));
    const summary = `${describeCount(day.visits.length, "stop")}, ${distanceText} in straight lines`;
    return markers.length === 0 ? null : (
        <Section title="Route">
            <MapView
                accessibilityLabel={`Map of the day's route: ${summary}`}
                markers={markers}
                route={markers}
                height={MAP_HEIGHT}
            />
            {markers.length > 1 && (
                <AppText variant="caption" color="textSecondary">
                    {summary}
                </AppText>
            )}
        </Section>
    );
};

/** `onCorrect` is set for supervisors only. */
const DayDetails = ({ day, onCorrect }) => (
    <>
        <DaySummary day={day} />
        {day.status === "autoClosed" && (
            <Notice
                tone="warning"
                title="No hours are counted"
                message={`This day was not ended by 23:59.${onCorrect ? "" : " Ask your supervisor to add the end time."}`}
                action={onCorrect && { label: "Add the end time", onPress: onCorrect }}
            />
        )}
        {day.corrections.map(correction => (
            <CorrectionNotice key={correction.id} correction={correction} day={day} />
        ))}
        <FlagNotices flags={day.flags} />
        <DayRouteSection day={day} />
        <Section title="Recorded by the phone">
            {listCaptures(day).map(capture => (
                <CaptureCard key={capture.type} capture={capture} />
            ))}
            {day.conflicts.map((capture, index) => (
                <CaptureCard key={index} isConflict capture={capture} />
            ))}
            {!day.checkInAt && (
                <AppText color="textSecondary">No check-in has arrived for this day.</AppText>
            )}
        </Section>
        <Section title="Visits">
            {day.visits.length === 0 ? (
                <AppText color="textSecondary">No visits on this day.</AppText>
            ) : (
                <Card padded={false}>
                    <Column gap="none">
                        {day.visits.map((visit, index) => (
                            <VisitRow key={visit.id} visit={visit} stopNumber={index + 1} />
                        ))}
                    </Column>
                </Card>
            )}
        </Section>
    </>
);

export default DayDetails;
