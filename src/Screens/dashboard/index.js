import Dashboard from "./Dashboard.jsx";

export default [{ name: "Dashboard", component: Dashboard }];
