import { Edit2 } from "react-native-feather";
import { describeDate, toLocalDate } from "../../../rules/dates.js";
import { AppText, Notice } from "../../Components/index.js";
import { describeTime } from "./dayText.js";

const TIME_LABELS = { checkInAt: "Start", checkOutAt: "End" };

const describeChange = (field, correction, day) => {
    const captured = day[field] ? `phone: ${describeTime(day[field])}` : "none from the phone";
    return `${TIME_LABELS[field]} set to ${describeTime(correction[field])} (${captured})`;
};

const CorrectionNotice = ({ correction, day }) => (
    <Notice
        tone="violet"
        icon={Edit2}
        title={`Corrected by ${correction.correctedByName}`}
        message={correction.reason}
    >
        {Object.keys(TIME_LABELS)
            .filter(field => correction[field])
            .map(field => (
                <AppText key={field} variant="captionStrong">
                    {describeChange(field, correction, day)}
                </AppText>
            ))}
        <AppText variant="caption" color="textSecondary">
            {describeDate(toLocalDate(new Date(correction.correctedAt)))}
        </AppText>
    </Notice>
);

export default CorrectionNotice;
