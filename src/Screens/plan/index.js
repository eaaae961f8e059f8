import Plan from "./Plan.jsx";
import VisitDone from "./VisitDone.jsx";

export default [
    { name: "Plan", component: Plan },
    { name: "VisitDone", component: VisitDone },
];
