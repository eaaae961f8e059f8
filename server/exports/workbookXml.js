// The parts of a minimal SpreadsheetML package (ECMA-376).
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = "http://schemas.openxmlformats.org";
const MAIN_NAMESPACE = `${SCHEMAS}/spreadsheetml/2006/main`;
const RELATIONSHIP_NAMESPACE = `${SCHEMAS}/officeDocument/2006/relationships`;
const CONTENT_TYPE_PREFIX = "application/vnd.openxmlformats-officedocument.spreadsheetml";

// Indexes into <cellXfs> below. Number format 49 is "Text", so a cell stays text when edited.
const TEXT_STYLE = 1;
const HEADER_STYLE = 2;
const STYLES_XML = `<styleSheet xmlns="${MAIN_NAMESPACE}">
<fonts count="2"><font><sz val="11"/><name val="Calibri"/></font><font><b/><sz val="11"/><name val="Calibri"/></font></fonts>
<fills count="2"><fill><patternFill patternType="none"/></fill><fill><patternFill patternType="gray125"/></fill></fills>
<borders count="1"><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs count="1"><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs count="3">
<xf numFmtId="0" fontId="0" fillId="0" borderId="0" xfId="0"/>
<xf numFmtId="49" fontId="0" fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>
<xf numFmtId="49" fontId="1" fillId="0" borderId="0" xfId="0" applyNumberFormat="1" applyFont="1"/>
</cellXfs>
</styleSheet>`;

const XML_ENTITIES = { "&": "&amp;", "<": "&lt;", ">": "&gt;" };

// Control characters are written as _xHHHH_, so a literal "_x0041_" needs its underscore escaped.
const escapeText = text =>
    text.replace(
        /[&<>\ufffe\uffff]|(?![\n\t])\p{Cc}|_(?=x[\da-fA-F]{4}_)/gu,
        character =>
            XML_ENTITIES[character] ??
            `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, "0")}_`,
    );

// Excel refuses a workbook with a longer cell.
const MAX_CELL_LENGTH = 32_767;

const truncateCellText = text =>
    text.length > MAX_CELL_LENGTH ? `${text.slice(0, MAX_CELL_LENGTH - 1)}…` : text;

const getColumnName = index =>
    (index >= 26 ? getColumnName(Math.floor(index / 26) - 1) : "") +
    String.fromCharCode(65 + (index % 26));

/** Text is written as an inline string, which a spreadsheet never evaluates. */
const formatCell = (value, reference, style) => {
    if (typeof value === "number") {
        return `<c r="${reference}"><v>${value}</v></c>`;
    }
    return value
        ? `<c r="${reference}" s="${style}" t="inlineStr"><is><t xml:space="preserve">${escapeText(truncateCellText(value))}</t></is></c>`
        : "";
};

export const formatSheetRow = (values, rowNumber, style = TEXT_STYLE) => {
    const cells = values.map((value, index) =>
        formatCell(value, getColumnName(index) + rowNumber, style),
    );
    return `<row r="${rowNumber}">${cells.join("")}</row>`;
};

export const formatSheetStart = columns => {
    const widths = columns.map(
        ({ header, width = 12 }, index) =>
            `<col min="${index + 1}" max="${index + 1}" width="${Math.max(width, header.length + 3)}" style="${TEXT_STYLE}" customWidth="1"/>`,
    );
    const headerRow = formatSheetRow(
        columns.map(column => column.header),
        1,
        HEADER_STYLE,
    );
    return `${DECLARATION}<worksheet xmlns="${MAIN_NAMESPACE}">
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${widths.join("")}</cols><sheetData>${headerRow}`;
};

export const SHEET_END = "</sheetData></worksheet>";

export const getSheetPath = sheetNumber => `xl/worksheets/sheet${sheetNumber}.xml`;

const formatRelationships = parts => {
    const relationships = parts.map(
        ({ type, target }, index) =>
            `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
    );
    return `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${relationships.join("")}</Relationships>`;
};

/** Returns `[path, xml]` for every part of the package but the sheets. */
export const listPackageParts = sheetNames => {
    const parts = [
        ...sheetNames.map((_name, index) => ({ type: "worksheet", path: getSheetPath(index + 1) })),
        { type: "styles", path: "xl/styles.xml" },
    ];
    const contentTypes = [...parts, { type: "sheet.main", path: "xl/workbook.xml" }].map(
        ({ type, path }) =>
            `<Override PartName="/${path}" ContentType="${CONTENT_TYPE_PREFIX}.${type}+xml"/>`,
    );
    const sheets = sheetNames.map(
        (name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
    );
    return Object.entries({
        "[Content_Types].xml": `<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>${contentTypes.join("")}</Types>`,
        "_rels/.rels": formatRelationships([{ type: "officeDocument", target: "xl/workbook.xml" }]),
        "xl/_rels/workbook.xml.rels": formatRelationships(
            parts.map(({ type, path }) => ({ type, target: path.replace("xl/", "") })),
        ),
        "xl/workbook.xml": `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><bookViews><workbookView/></bookViews><sheets>${sheets.join("")}</sheets></workbook>`,
        "xl/styles.xml": STYLES_XML,
    }).map(([path, xml]) => [path, DECLARATION + xml]);
};
