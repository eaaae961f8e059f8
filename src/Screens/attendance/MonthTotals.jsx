import { AlertTriangle, Clock } from "react-native-feather";
import { summarizeDays } from "../../../rules/attendanceTotals.js";
import { describeDuration } from "../../../rules/dates.js";
import { describeCount } from "../../../rules/numbers.js";
import { joinDetails } from "../../../rules/text.js";
import {
    AppText,
    Card,
    Column,
    Divider,
    IconBadge,
    IconText,
    Row,
} from "../../Components/index.js";
import { sizes } from "../../Config/theme.js";

const MonthTotals = ({ days }) => {
    const totals = summarizeDays(days);
    const details = [
        describeCount(totals.closedDayCount, "day counted", "days counted"),
        totals.openDayCount > 0 && `${totals.openDayCount} open`,
        describeCount(totals.visitCount, "visit"),
    ];

    return (
        <Card>
            <Row gap="ms">
                <IconBadge filled icon={Clock} tone="brand" size={sizes.field} />
                <Column flex gap="none">
                    <AppText variant="title">{describeDuration(totals.minutesWorked)}</AppText>
                    <AppText variant="caption" color="textSecondary">
                        {joinDetails(...details)}
                    </AppText>
                </Column>
            </Row>
            {totals.autoClosedDayCount > 0 && (
                <>
                    <Divider />
                    <IconText icon={AlertTriangle} color="warning">
                        {`${describeCount(totals.autoClosedDayCount, "auto-closed day")} not counted`}
                    </IconText>
                </>
            )}
        </Card>
    );
};

export default MonthTotals;
