import { useState } from "react";
import { IMPORT_KINDS } from "../../../rules/imports.js";
import { describeCount } from "../../../rules/numbers.js";
import { isRejection } from "../../Api/ApiError.js";
import { Button, describeError, Notice, Screen } from "../../Components/index.js";
import ColumnMapping from "./ColumnMapping.jsx";
import ImportFileCard from "./ImportFileCard.jsx";
import ImportRows from "./ImportRows.jsx";
import ImportSummary from "./ImportSummary.jsx";

/** The outcome of a dry run: why the file was refused, or what importing it will do. */
const ImportPreview = ({ title, kind, preview, commit, updatePreview, chooseFile }) => {
    const { data: summary, error } = preview;
    const [isEditingColumns, setIsEditingColumns] = useState(Boolean(error?.details));

    const fileCard = (
        <ImportFileCard
            preview={preview}
            onChooseFile={chooseFile}
            onEncodingChange={encoding => updatePreview({ encoding })}
        />
    );
    const columnMapping = (
        <ColumnMapping
            kind={kind}
            layout={summary ?? error.details}
            isEditing={isEditingColumns}
            onEdit={() => setIsEditingColumns(true)}
            onApply={columns =>
                updatePreview({ columns: { ...preview.variables.columns, ...columns } })
            }
        />
    );

    if (error || isEditingColumns) {
        const retryAction = { label: "Try again", onPress: () => updatePreview({}) };
        return (
            <Screen title={title}>
                {error && (
                    <Notice
                        tone="error"
                        message={describeError(error)}
                        action={isRejection(error) ? undefined : retryAction}
                    />
                )}
                {fileCard}
                {isEditingColumns && columnMapping}
            </Screen>
        );
    }

    const changeCount = summary.created + summary.updated;
    const footer = (
        <>
            {commit.error && <Notice tone="error" message={describeError(commit.error)} />}
            <Button
                label={
                    changeCount > 0
                        ? `Import ${describeCount(changeCount, IMPORT_KINDS[kind].noun)}`
                        : "Nothing to import"
                }
                disabled={changeCount === 0}
                busy={commit.isPending}
                onPress={commit.mutate}
            />
        </>
    );
    return (
        <Screen title={title} scroll={false} footer={footer}>
            <ImportRows
                kind={kind}
                summary={summary}
                header={
                    <>
                        {fileCard}
                        <ImportSummary summary={summary} />
                        {columnMapping}
                    </>
                }
            />
        </Screen>
    );
};

export default ImportPreview;
