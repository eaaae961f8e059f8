import { format } from "date-fns/format";
import { useEffect, useRef } from "react";
import { usePhoneTime, useSettings } from "./hooks.js";

export const SCREEN_SIZES = {
    smallPhone: { label: "Small phone", width: 320, height: 600 },
    phone: { label: "Phone", width: 390, height: 844 },
    tablet: { label: "Tablet", width: 820, height: 1180 },
};

const PhoneFrame = ({ screenSize, launchCount, onLaunch }) => {
    const frameRef = useRef(null);
    const { isAirplaneMode } = useSettings();
    const phoneTime = usePhoneTime();

    useEffect(() => {
        const handleLaunch = () => onLaunch(frameRef.current.contentWindow.simulator);
        window.addEventListener("applaunch", handleLaunch);
        return () => window.removeEventListener("applaunch", handleLaunch);
    }, [onLaunch]);

    return (
        <div className="phone" style={{ width: screenSize.width, height: screenSize.height }}>
            <div className="status-bar">
                <span>{format(phoneTime, "HH:mm")}</span>
                <span>{isAirplaneMode ? "Airplane mode" : "4G"}</span>
            </div>
            <iframe key={launchCount} ref={frameRef} title="Shelftrail app" src="/app/" />
            <div className="home-bar" />
        </div>
    );
};

export default PhoneFrame;
