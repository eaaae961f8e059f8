import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { settingsStore } from "../device/settings.js";

const TICK_INTERVAL_MS = 1000;

export const useSettings = () => useStore(settingsStore);

export const usePhoneTime = () => {
    const { clockOffsetMs } = useSettings();
    const [systemTime, setSystemTime] = useState(Date.now);

    useEffect(() => {
        const timer = setInterval(() => setSystemTime(Date.now()), TICK_INTERVAL_MS);
        return () => clearInterval(timer);
    }, []);

    return new Date(systemTime + clockOffsetMs);
};
