import Distributors from "./Distributors.jsx";
import DistributorDetail from "./DistributorDetail.jsx";

export default [
    { name: "Distributors", component: Distributors },
    { name: "DistributorDetail", component: DistributorDetail },
];
