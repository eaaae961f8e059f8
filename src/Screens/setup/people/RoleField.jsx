import { ROLE_LABELS } from "../../../../rules/accounts.js";
import { Segmented } from "../../../Components/index.js";

const OPTIONS = Object.entries(ROLE_LABELS).map(([value, label]) => ({ value, label }));

const ROLE_HINTS = {
    rep: "Sees only their own outlets and records.",
    supervisor: "Sees everyone's records and can change Setup.",
};

const RoleField = props => (
    <Segmented options={OPTIONS} hint={ROLE_HINTS[props.value]} {...props} />
);

export default RoleField;
