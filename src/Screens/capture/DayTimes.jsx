import { StyleSheet } from "react-native";
import { applyCorrections, getMinutesWorked } from "../../../rules/attendance.js";
import { describeDuration, getCaptureTime, toCaptureTimestamp } from "../../../rules/dates.js";
import { AppText, Column, Row } from "../../Components/index.js";
import { colors, radii, spacing } from "../../Config/theme.js";
import { useNow } from "../../stores/today.js";
import CorrectedPill from "../attendance/CorrectedPill.jsx";

const TimeValue = ({ label, value }) => (
    <Column gap="none">
        <AppText variant="caption" color="textSecondary">
            {label}
        </AppText>
        <AppText variant="heading">{value}</AppText>
    </Column>
);

const DayTimes = ({ day }) => {
    const { checkInAt, checkOutAt } = applyCorrections(day, day.corrections);
    const now = toCaptureTimestamp(useNow());
    const minuteCount = getMinutesWorked({ checkInAt, checkOutAt: checkOutAt ?? now });

    return (
        <Column gap="xs" style={styles.strip}>
            <Row wrap justify="space-between">
                <TimeValue label="Check-in" value={getCaptureTime(checkInAt)} />
                <TimeValue
                    label="Check-out"
                    value={checkOutAt ? getCaptureTime(checkOutAt) : "—"}
                />
                <TimeValue
                    label="Worked"
                    value={minuteCount === null ? "—" : describeDuration(minuteCount)}
                />
            </Row>
            {day.corrections.length > 0 && (
                <Row>
                    <CorrectedPill />
                </Row>
            )}
        </Column>
    );
};

export default DayTimes;

const styles = StyleSheet.create({
    strip: {
        paddingHorizontal: spacing.ms,
        paddingVertical: spacing.sm,
        borderRadius: radii.field,
        backgroundColor: colors.background,
    },
});
