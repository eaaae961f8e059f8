import { WIZARD_STEPS } from "../../audit/form/wizardSteps.js";
import { SECTION_CONTENT } from "./sectionContent.js";

const COLLAPSED_LINE_COUNT = 8;

/** Returns `audit.photos`, each with a `label` and, when a line cites it, `isLinePhoto`. */
export const listLabelledPhotos = audit => {
    const lineLabels = new Map([
        ...audit.damages.map(line => [line.photoKey, `Damage photo: ${line.productName}`]),
        ...audit.promos.map(line => [line.photoKey, `Promotion photo: ${line.campaignName}`]),
    ]);
    return audit.photos.map(photo => {
        const photoNumber =
            audit.photos.filter(({ step }) => step === photo.step).indexOf(photo) + 1;
        return {
            ...photo,
            isLinePhoto: lineLabels.has(photo.key),
            label:
                lineLabels.get(photo.key) ??
                `${WIZARD_STEPS[photo.step - 1].title} photo ${photoNumber}`,
        };
    });
};

const buildStepItems = (stepIndex, { audit, photos, isExpanded }) => {
    const maxLineCount = isExpanded ? Infinity : COLLAPSED_LINE_COUNT;
    const { name, title, isList } = WIZARD_STEPS[stepIndex];
    const { listLines, describeLine, emptyText, tableHeader } = SECTION_CONTENT[name];
    const lines = listLines(audit);
    const stepPhotos = photos.filter(photo => photo.step === stepIndex + 1 && !photo.isLinePhoto);

    const items = [{ type: "heading", title, stepIndex, lineCount: isList ? lines.length : 0 }];
    if (lines.length === 0) {
        items.push({ type: "note", text: emptyText });
    } else if (tableHeader) {
        items.push(tableHeader);
    }
    for (const line of lines.slice(0, maxLineCount)) {
        items.push({
            type: "line",
            photo: photos.find(({ key }) => key === line.photoKey),
            ...describeLine(line),
        });
    }
    if (lines.length > maxLineCount) {
        items.push({ type: "expander", stepIndex, lineCount: lines.length });
    }
    if (stepPhotos.length > 0) {
        items.push({ type: "photos", photos: stepPhotos });
    }
    return items.map((item, index) => ({
        ...item,
        id: `${name}.${index}`,
        isLast: index === items.length - 1,
    }));
};

/** Flattens the eight steps of `audit` into list items. A long step is cut short unless expanded. */
export const buildSectionItems = (audit, expandedStepIndexes) => {
    const photos = listLabelledPhotos(audit);
    return WIZARD_STEPS.flatMap((_step, stepIndex) =>
        buildStepItems(stepIndex, {
            audit,
            photos,
            isExpanded: expandedStepIndexes.includes(stepIndex),
        }),
    );
};
