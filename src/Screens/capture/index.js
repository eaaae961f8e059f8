import AttendanceCapture from "./AttendanceCapture.jsx";
import MissedVisit from "./MissedVisit.jsx";

export default [
    { name: "AttendanceCapture", component: AttendanceCapture },
    { name: "MissedVisit", component: MissedVisit },
];
