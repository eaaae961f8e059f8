import { describeInteger } from "../../../rules/numbers.js";
import { AppText, Column, ProgressBar, Row } from "../../Components/index.js";

const PlanProgress = ({ plan: { stops, visitedCount }, caption }) => (
    <Column>
        <Row wrap gap="xs" justify="space-between">
            <AppText variant="label">
                {`${describeInteger(visitedCount)} of ${describeInteger(stops.length)} visited`}
            </AppText>
            <AppText variant="caption" color="textSecondary">
                {caption}
            </AppText>
        </Row>
        <ProgressBar tone="success" label="Stops visited" value={visitedCount / stops.length} />
    </Column>
);

export default PlanProgress;
