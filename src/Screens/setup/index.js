import Setup from "./home/Setup.jsx";
import SetupOutlets from "./outlets/SetupOutlets.jsx";
import Invite from "./people/Invite.jsx";
import People from "./people/People.jsx";
import Person from "./people/Person.jsx";
import RecordForm from "./records/RecordForm.jsx";
import RecordList from "./records/RecordList.jsx";

export default [
    { name: "Setup", component: Setup, supervisorOnly: true },
    { name: "SetupList", component: RecordList, supervisorOnly: true },
    { name: "SetupOutlets", component: SetupOutlets, supervisorOnly: true },
    { name: "RecordForm", component: RecordForm, supervisorOnly: true },
    { name: "OutletForm", component: RecordForm, supervisorOnly: true },
    { name: "People", component: People, supervisorOnly: true },
    { name: "Person", component: Person, supervisorOnly: true },
    { name: "Invite", component: Invite, supervisorOnly: true },
];
