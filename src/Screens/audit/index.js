import AuditWizard from "./AuditWizard.jsx";

export default [{ name: "AuditWizard", component: AuditWizard }];
