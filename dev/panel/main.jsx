import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { createRoot } from "react-dom/client";
import { deleteStaleRuns } from "../device/databases.js";
import { getSettings, settingsStore } from "../device/settings.js";
import { AIRPLANE_MODE_COOKIE } from "../servers/paths.js";
import SimulatorPage from "./SimulatorPage.jsx";

// The dev server drops API requests that carry this cookie.
const writeAirplaneModeCookie = ({ isAirplaneMode }) => {
    document.cookie = `${AIRPLANE_MODE_COOKIE}=${isAirplaneMode}; path=/`;
};

writeAirplaneModeCookie(getSettings());
settingsStore.subscribe(writeAirplaneModeCookie);
await deleteStaleRuns();

createRoot(document.getElementById("root")).render(
    <QueryClientProvider client={new QueryClient()}>
        <SimulatorPage />
    </QueryClientProvider>,
);
