import Row from "../layout/Row.jsx";
import { describeFlags } from "./describeFlags.js";
import Pill from "./Pill.jsx";

const FlagPills = ({ flags, style }) => {
    const descriptions = describeFlags(flags);
    if (descriptions.length === 0) {
        return null;
    }
    return (
        <Row wrap gap="xs" style={style}>
            {descriptions.map(({ code, label, tone, icon }) => (
                <Pill key={code} label={label} tone={tone} icon={icon} />
            ))}
        </Row>
    );
};

export default FlagPills;
