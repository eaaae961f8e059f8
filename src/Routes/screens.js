import dashboardScreens from "../Screens/dashboard/index.js";
import captureScreens from "../Screens/capture/index.js";
import outletsScreens from "../Screens/outlets/index.js";
import planScreens from "../Screens/plan/index.js";
import followupsScreens from "../Screens/followups/index.js";
import distributorsScreens from "../Screens/distributors/index.js";
import auditScreens from "../Screens/audit/index.js";
import historyScreens from "../Screens/history/index.js";
import attendanceScreens from "../Screens/attendance/index.js";
import uploadsScreens from "../Screens/uploads/index.js";
import teamScreens from "../Screens/team/index.js";
import overviewScreens from "../Screens/overview/index.js";
import setupScreens from "../Screens/setup/index.js";
import spreadsheetsScreens from "../Screens/spreadsheets/index.js";

export const signedInScreens = [
    ...dashboardScreens,
    ...captureScreens,
    ...outletsScreens,
    ...planScreens,
    ...followupsScreens,
    ...distributorsScreens,
    ...auditScreens,
    ...historyScreens,
    ...attendanceScreens,
    ...uploadsScreens,
    ...teamScreens,
    ...overviewScreens,
    ...setupScreens,
    ...spreadsheetsScreens,
];
