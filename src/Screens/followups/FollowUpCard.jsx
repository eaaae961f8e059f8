import { useNavigation } from "@react-navigation/native";
import { Check, Clock } from "react-native-feather";
import { countDaysBetween, describeDate } from "../../../rules/dates.js";
import { describeCount } from "../../../rules/numbers.js";
import { joinDetails } from "../../../rules/text.js";
import { useAsyncAction } from "../../Components/controls/useAsyncAction.js";
import { Button, Checkbox, ListCard, Pill, Row } from "../../Components/index.js";
import { useUser } from "../../stores/session.js";
import { useToday } from "../../stores/today.js";
import UploadStatePill from "../capture/UploadStatePill.jsx";

const getDueState = ({ done, dueDate }, today) => {
    const overdueDayCount = countDaysBetween(dueDate, today);
    if (done) {
        return { label: "Done", tone: "success", icon: Check };
    }
    if (overdueDayCount > 0) {
        const label = `${describeCount(overdueDayCount, "day")} overdue`;
        return { label, tone: "error", icon: Clock };
    }
    return overdueDayCount === 0
        ? { label: "Due today", tone: "warning", icon: Clock }
        : { label: `Due ${describeDate(dueDate)}`, tone: "brand" };
};

/** A completed follow-up keeps its position in the list for the day, so it can be undone. */
const FollowUpCard = ({ followUp, onSetDone, showOutlet = true }) => {
    const navigation = useNavigation();
    const user = useUser();
    const { outletId, outletName, userId, userName, task, done, uploadState } = followUp;
    const dueState = getDueState(followUp, useToday());
    const [toggleDone] = useAsyncAction(() => onSetDone(followUp, !done));
    const openOutlet = () => navigation.navigate("OutletDetail", { outletId });

    return (
        <ListCard
            title={task}
            titleLineCount={showOutlet ? 2 : 0}
            subtitle={joinDetails(showOutlet && outletName, userId !== user.id && userName)}
            tone={dueState.tone}
            leading={<Checkbox hideLabel label={task} value={done} onChange={toggleDone} />}
            actions={
                done && (
                    <Button
                        compact
                        variant="text"
                        label="Undo"
                        accessibilityLabel={`Undo ${task}`}
                        onPress={toggleDone}
                    />
                )
            }
            onPress={showOutlet ? openOutlet : undefined}
        >
            <Row wrap gap="xs">
                <Pill {...dueState} />
                {uploadState !== "submitted" && <UploadStatePill uploadState={uploadState} />}
            </Row>
        </ListCard>
    );
};

export default FollowUpCard;
