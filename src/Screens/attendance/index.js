import AttendanceCorrection from "./AttendanceCorrection.jsx";
import AttendanceDay from "./AttendanceDay.jsx";
import AttendanceHistory from "./AttendanceHistory.jsx";
import MissedVisitDetail from "./MissedVisitDetail.jsx";

export default [
    { name: "AttendanceHistory", component: AttendanceHistory },
    { name: "AttendanceDay", component: AttendanceDay },
    { name: "MissedVisitDetail", component: MissedVisitDetail },
    { name: "AttendanceCorrection", component: AttendanceCorrection, supervisorOnly: true },
];
