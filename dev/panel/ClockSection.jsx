import { millisecondsInDay, millisecondsInHour } from "date-fns/constants";
import { format } from "date-fns/format";
import { useState } from "react";
import { changeSettings } from "../device/settings.js";
import { CLOCK_PATH } from "../servers/paths.js";
import { PanelSection, SwitchRow } from "./controls.jsx";
import { usePhoneTime, useSettings } from "./hooks.js";

const setServerClockOffset = offsetMs =>
    fetch(CLOCK_PATH, {
        method: "PUT",
        headers: { "Content-Type": "application/json" },
        body: JSON.stringify({ offsetMs }),
    });

const ClockSection = () => {
    const { clockOffsetMs } = useSettings();
    const phoneTime = usePhoneTime();
    const [isServerLinked, setIsServerLinked] = useState(true);

    const setClockOffset = async offsetMs => {
        await setServerClockOffset(isServerLinked ? offsetMs : 0);
        changeSettings({ clockOffsetMs: offsetMs });
    };

    return (
        <PanelSection title="Clock">
            <p className="row">{format(phoneTime, "EEEE d MMMM yyyy, HH:mm")}</p>
            <div className="buttons">
                <button onClick={() => setClockOffset(clockOffsetMs + millisecondsInHour)}>
                    +1 hour
                </button>
                <button onClick={() => setClockOffset(clockOffsetMs + millisecondsInDay)}>
                    +1 day
                </button>
                <button disabled={clockOffsetMs === 0} onClick={() => setClockOffset(0)}>
                    Reset
                </button>
            </div>
            <SwitchRow
                label="Move the server's clock too"
                isChecked={isServerLinked}
                onChange={setIsServerLinked}
            />
        </PanelSection>
    );
};

export default ClockSection;
