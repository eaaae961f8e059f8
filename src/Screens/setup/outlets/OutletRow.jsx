import { memo } from "react";
import { Calendar, User } from "react-native-feather";
import { hasPosition } from "../../../../rules/geo.js";
import { describeWeekdays } from "../../../../rules/territory.js";
import { joinDetails } from "../../../../rules/text.js";
import { ListCard, Pill, Row } from "../../../Components/index.js";
import { UNASSIGNED_LABEL } from "./useAssigneeOptions.js";

const getAssigneePill = assignee => {
    if (!assignee) {
        return { label: UNASSIGNED_LABEL, tone: "warning" };
    }
    return assignee.active
        ? { label: assignee.name, tone: "brand" }
        : { label: `${assignee.name} (disabled)`, tone: "warning" };
};

const OutletRow = ({ outlet, assignee, selected, onPress }) => {
    const assigneePill = getAssigneePill(assignee);
    return (
        <ListCard
            title={outlet.name}
            subtitle={joinDetails(outlet.code, outlet.address)}
            tone={assigneePill.tone}
            selected={selected}
            onPress={() => onPress(outlet.id)}
        >
            <Row wrap gap="xs">
                <Pill icon={User} {...assigneePill} />
                {outlet.visitWeekdays.length > 0 && (
                    <Pill icon={Calendar} label={describeWeekdays(outlet.visitWeekdays)} />
                )}
                {!hasPosition(outlet) && <Pill label="No pin" />}
            </Row>
        </ListCard>
    );
};

export default memo(OutletRow);
