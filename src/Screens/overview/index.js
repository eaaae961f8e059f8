import Overview from "./Overview.jsx";
import ReportDetail from "./ReportDetail.jsx";

export default [
    { name: "Overview", component: Overview, supervisorOnly: true },
    { name: "ReportDetail", component: ReportDetail, supervisorOnly: true },
];
