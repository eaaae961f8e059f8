import Import from "./Import.jsx";

export default [{ name: "Import", component: Import, supervisorOnly: true }];
