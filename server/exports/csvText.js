// CSV has no cell types, so a spreadsheet evaluates "=1+1" and converts "007" or "+254 700" to a
// number. A leading apostrophe disables a formula but is visible; a leading tab keeps digits as
// text and is not. Only number-like text gets the tab, since some programs strip it.
const NUMBER_LIKE_PATTERN = /^\+?[\d ().,/:-]+$|^\d+E\d+$/i;
const FORMULA_PATTERN = /^'*\s*[=+\-@]/;

export const guardCsvText = text => {
    if (NUMBER_LIKE_PATTERN.test(text)) {
        return `\t${text}`;
    }
    return FORMULA_PATTERN.test(text) ? `'${text}` : text;
};

/** Reverses the apostrophe of guardCsvText, so that an exported list imports unchanged. */
export const removeFormulaGuard = text =>
    text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
