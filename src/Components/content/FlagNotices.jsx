import { describeFlags } from "./describeFlags.js";
import Notice from "./Notice.jsx";

const FlagNotices = ({ flags }) =>
    describeFlags(flags).map(({ code, label, explanation, tone, icon }) => (
        <Notice key={code} title={label} message={explanation} tone={tone} icon={icon} />
    ));

export default FlagNotices;
