import Team from "./Team.jsx";

export default [{ name: "Team", component: Team, supervisorOnly: true }];
