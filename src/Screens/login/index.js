import CreateOrganisation from "./CreateOrganisation.jsx";
import ForgotPassword from "./ForgotPassword.jsx";
import Join from "./Join.jsx";
import SignIn from "./SignIn.jsx";

export default [
    { name: "SignIn", component: SignIn },
    { name: "CreateOrganisation", component: CreateOrganisation },
    { name: "Join", component: Join },
    { name: "ForgotPassword", component: ForgotPassword },
];
