import FollowUps from "./FollowUps.jsx";

export default [{ name: "FollowUps", component: FollowUps }];
