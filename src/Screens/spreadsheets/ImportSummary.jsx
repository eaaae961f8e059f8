import { describeCount, describeInteger } from "../../../rules/numbers.js";
import { Notice } from "../../Components/index.js";

const MAX_NAMED_DISTRIBUTOR_COUNT = 10;

export const describeImportCounts = ({ created, updated, unchanged, problems }) =>
    [
        `${describeInteger(created)} new`,
        `${describeInteger(updated)} updated`,
        `${describeInteger(unchanged)} unchanged`,
        `${describeInteger(problems.length)} skipped`,
    ].join(", ");

/** What a dry run found, with the side effects that the user may not expect. */
const ImportSummary = ({ summary }) => {
    const { cleared, createdDistributors, ignoredSheetNames } = summary;
    return (
        <>
            <Notice title="Nothing is saved yet" message={describeImportCounts(summary)} />
            {ignoredSheetNames.length > 0 && (
                <Notice
                    tone="warning"
                    title={`Only the sheet ${summary.sheetName} is read`}
                    message={`To import ${ignoredSheetNames.join(", ")}, save each as a file of its own.`}
                />
            )}
            {cleared > 0 && (
                <Notice
                    tone="warning"
                    title={`Empty cells will clear saved values in ${describeCount(cleared, "row")}`}
                    message="To keep them, set that column to Not imported."
                />
            )}
            {createdDistributors.length > 0 && (
                <Notice
                    tone="warning"
                    title={`${describeCount(createdDistributors.length, "new distributor")} will be added`}
                    message={createdDistributors.slice(0, MAX_NAMED_DISTRIBUTOR_COUNT).join(", ")}
                />
            )}
        </>
    );
};

export default ImportSummary;
