import { DAY_STATUS_LABELS } from "../../../rules/attendance.js";
import { Pill } from "../../Components/index.js";
import CorrectedPill from "./CorrectedPill.jsx";
import { DAY_STATUS_TONES } from "./dayText.js";
import UnsentPill from "./UnsentPill.jsx";

/** An ordinary closed day has no pill, so that the others stand out. */
const DayStatusPills = ({ day }) => (
    <>
        {day.status !== "closed" && (
            <Pill dot label={DAY_STATUS_LABELS[day.status]} tone={DAY_STATUS_TONES[day.status]} />
        )}
        {day.corrections.length > 0 && <CorrectedPill />}
        <UnsentPill uploadState={day.uploadState} />
    </>
);

export default DayStatusPills;
