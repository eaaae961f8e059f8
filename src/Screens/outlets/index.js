import Outlets from "./Outlets.jsx";
import OutletDetail from "./OutletDetail.jsx";

export default [
    { name: "Outlets", component: Outlets },
    { name: "OutletDetail", component: OutletDetail },
];
