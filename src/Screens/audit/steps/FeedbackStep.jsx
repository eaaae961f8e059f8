import { MAX_TEXT_LENGTH } from "../../../../rules/limits.js";
import { Card, TextField } from "../../../Components/index.js";
import RatingField from "../fields/RatingField.jsx";
import { useFormSection } from "../wizardContext.js";
import StepScrollView from "./StepScrollView.jsx";

const FeedbackStep = () => {
    const { bindField } = useFormSection("feedback");
    return (
        <StepScrollView>
            <Card>
                <RatingField label="How happy is the shopkeeper?" {...bindField("rating")} />
            </Card>
            <Card>
                <TextField
                    multiline
                    label="Comment"
                    placeholder="What did the shopkeeper say?"
                    maxLength={MAX_TEXT_LENGTH}
                    {...bindField("comment")}
                />
            </Card>
        </StepScrollView>
    );
};

export default FeedbackStep;
