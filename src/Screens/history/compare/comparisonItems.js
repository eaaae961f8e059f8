import { describeInteger } from "../../../../rules/numbers.js";

const NOT_CHECKED_TEXT = "not checked";

const describeAnswer = isYes => (isYes ? "Yes" : "No");

/** Returns "same", "changed", or "checkedOnce" when only one audit has the value. */
const getChangeType = ({ older, newer, changed }) => {
    if (!changed) {
        return "same";
    }
    return older === null || newer === null ? "checkedOnce" : "changed";
};

const buildMeasure = (
    label,
    comparison,
    { describeValue = describeInteger, differenceUnit = "", blankText = NOT_CHECKED_TEXT } = {},
) => {
    const { older, newer, difference } = comparison;
    const toCell = value => ({
        isBlank: value === null,
        text: value === null ? blankText : describeValue(value),
    });
    return {
        label,
        older: toCell(older),
        newer: toCell(newer),
        changeType: getChangeType(comparison),
        differenceText: difference
            ? `${difference > 0 ? "+" : "−"}${describeInteger(Math.abs(difference))}${differenceUnit}`
            : null,
    };
};

const buildRow = ({ id, name }, measures) => {
    const changeType =
        ["changed", "checkedOnce"].find(type =>
            measures.some(measure => measure.changeType === type),
        ) ?? "same";
    return { type: "row", id, name, measures, changeType };
};

const buildSections = comparison => {
    const buildTotalRow = (id, label, format) =>
        buildRow({ id }, [buildMeasure(label, comparison[id], format)]);
    return [
        {
            title: "Summary",
            rows: [
                buildTotalRow("shelfShare", "Shelf share", {
                    describeValue: share => `${share}%`,
                    differenceUnit: " pts",
                }),
                buildTotalRow("rating", "Rating", {
                    describeValue: rating => `${rating} of 5`,
                    blankText: "not rated",
                }),
                buildTotalRow("damagedTotal", "Damaged units"),
                buildTotalRow("expiredTotal", "Expired units"),
            ],
        },
        {
            title: "Promotions",
            rows: comparison.promos.map(promo =>
                buildRow(promo, [
                    buildMeasure("Visible", promo.visible, { describeValue: describeAnswer }),
                    buildMeasure("POSM", promo.posm, { describeValue: describeAnswer }),
                ]),
            ),
        },
        {
            title: "Stock",
            rows: comparison.stock.map(line =>
                buildRow(line, [
                    buildMeasure("Shelf", line.shelfQty),
                    buildMeasure("Back store", line.storeQty),
                ]),
            ),
        },
    ];
};

/** Flattens the result of `compareAudits` into list items of the types "heading" and "row". */
export const buildComparisonItems = (comparison, { changesOnly }) =>
    buildSections(comparison).flatMap(({ title, rows }) => {
        const shownRows = changesOnly ? rows.filter(row => row.changeType !== "same") : rows;
        if (shownRows.length === 0) {
            return [];
        }
        const changedCount = rows.filter(row => row.changeType === "changed").length;
        return [
            { type: "heading", id: title, title, changedCount, rowCount: rows.length },
            ...shownRows.map((row, index) => ({ ...row, isLast: index === shownRows.length - 1 })),
        ];
    });
