import { Copy, Plus, Tag } from "react-native-feather";
import { useShallow } from "zustand/react/shallow";
import { describeDate } from "../../../../rules/dates.js";
import { describeCount } from "../../../../rules/numbers.js";
import { Button, EmptyState } from "../../../Components/index.js";
import { useRowIds, useWizard } from "../wizardContext.js";
import CompetitorCard from "./CompetitorCard.jsx";
import CopiedCompetitorCard from "./CopiedCompetitorCard.jsx";
import RowCardList from "./RowCardList.jsx";

const selectCopiedRowIds = state =>
    Object.values(state.form.competitors)
        .filter(row => "lastPrice" in row)
        .map(row => row.id);

const CompetitorStep = ({ competitors, lastVisit }) => {
    const rowIds = useRowIds("competitors");
    const addRow = useWizard(state => state.addRow);
    const copyCompetitorLines = useWizard(state => state.copyCompetitorLines);
    const copiedRowIds = useWizard(useShallow(selectCopiedRowIds));
    const lastLines = lastVisit?.competitors ?? [];

    return (
        <RowCardList
            rowIds={rowIds}
            renderRow={(rowId, index) =>
                copiedRowIds.includes(rowId) ? (
                    <CopiedCompetitorCard rowId={rowId} />
                ) : (
                    <CompetitorCard
                        rowId={rowId}
                        title={`Competitor ${index + 1}`}
                        competitors={competitors.items}
                    />
                )
            }
            header={
                rowIds.length === 0 && (
                    <EmptyState
                        icon={Tag}
                        title="No competitors noted"
                        message="Add the rival products you see here, or go on to the next step."
                    />
                )
            }
            footer={
                <>
                    {lastLines.length > 0 && copiedRowIds.length === 0 && (
                        <Button
                            variant="secondary"
                            icon={Copy}
                            label={`Copy ${describeCount(lastLines.length, "row")} from ${describeDate(lastVisit.date, "d MMM")}`}
                            onPress={() => copyCompetitorLines(lastLines)}
                        />
                    )}
                    <Button
                        variant="secondary"
                        icon={Plus}
                        label="Add competitor"
                        onPress={() => addRow("competitors")}
                    />
                </>
            }
        />
    );
};

export default CompetitorStep;
