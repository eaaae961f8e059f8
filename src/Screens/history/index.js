import AuditDetail from "./AuditDetail.jsx";
import AuditHistory from "./AuditHistory.jsx";
import Compare from "./compare/Compare.jsx";

export default [
    { name: "AuditHistory", component: AuditHistory },
    { name: "AuditDetail", component: AuditDetail },
    { name: "Compare", component: Compare },
];
