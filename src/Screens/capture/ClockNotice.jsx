import { Clock } from "react-native-feather";
import { describeTimestamp, toCaptureTimestamp } from "../../../rules/dates.js";
import { Notice } from "../../Components/index.js";
import { useIsClockWrong } from "../../stores/session.js";
import { useNow } from "../../stores/today.js";

const ClockNotice = () => {
    const isClockWrong = useIsClockWrong();
    const phoneTime = describeTimestamp(toCaptureTimestamp(useNow()));
    if (!isClockWrong) {
        return null;
    }
    return (
        <Notice
            tone="warning"
            icon={Clock}
            title="This phone's clock is wrong"
            message={`It says ${phoneTime}. Set the date and time to automatic in the phone's settings. Until then your records are kept, but flagged.`}
        />
    );
};

export default ClockNotice;
