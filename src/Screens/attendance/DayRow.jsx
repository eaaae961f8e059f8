import { memo } from "react";
import { StyleSheet } from "react-native";
import { describeDate, describeDuration } from "../../../rules/dates.js";
import { describeCount } from "../../../rules/numbers.js";
import { joinDetails } from "../../../rules/text.js";
import { AppText, Column, FlagPills, ListCard, Row } from "../../Components/index.js";
import PhotoImage from "../../Components/photo/PhotoImage.jsx";
import { radii, sizes } from "../../Config/theme.js";
import DayStatusPills from "./DayStatusPills.jsx";
import { CAPTURE_LABELS, DAY_STATUS_TONES, describeTime, listCaptures } from "./dayText.js";

const describeTimes = ({ status, effectiveCheckInAt, effectiveCheckOutAt }) => {
    const start = describeTime(effectiveCheckInAt);
    if (status === "closed") {
        return `${start} – ${describeTime(effectiveCheckOutAt)}`;
    }
    return status === "open" ? `Since ${start}` : `${start} – no end`;
};

const describeWork = ({ minutesWorked, visitCount }) =>
    joinDetails(
        minutesWorked !== null && describeDuration(minutesWorked),
        describeCount(visitCount, "visit"),
    );

const DayRow = ({ day, showName, onPress }) => {
    const dateText = describeDate(day.date, "EEE d MMM");
    const lastCorrection = day.corrections[day.corrections.length - 1];

    return (
        <ListCard
            title={dateText}
            tone={DAY_STATUS_TONES[day.status]}
            trailing={<DayStatusPills day={day} />}
            onPress={() => onPress(day)}
        >
            <Row>
                <Column flex gap="none">
                    {showName && (
                        <AppText variant="label" color="brandText" numberOfLines={2}>
                            {day.userName}
                        </AppText>
                    )}
                    <AppText variant="bodyLarge">{describeTimes(day)}</AppText>
                    <AppText variant="caption" color="textSecondary">
                        {describeWork(day)}
                    </AppText>
                </Column>
                <Row gap="xs">
                    {listCaptures(day).map(({ type, photoKey, photoUploaded }) => (
                        <PhotoImage
                            key={type}
                            thumbnail
                            photoKey={photoKey}
                            label={`${CAPTURE_LABELS[type]} photo`}
                            uploaded={photoUploaded}
                            style={styles.thumbnail}
                        />
                    ))}
                </Row>
            </Row>
            <FlagPills flags={day.flags} />
            {lastCorrection && (
                <AppText variant="caption" color="textSecondary" numberOfLines={2}>
                    {`Corrected by ${lastCorrection.correctedByName}: ${lastCorrection.reason}`}
                </AppText>
            )}
        </ListCard>
    );
};

export default memo(DayRow);

const styles = StyleSheet.create({
    thumbnail: { width: sizes.badge, height: sizes.badge, borderRadius: radii.field },
});
