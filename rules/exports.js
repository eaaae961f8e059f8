export const EXPORT_MIME_TYPES = {
    xlsx: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    csv: "text/csv",
};

/** `filters.from` and `filters.to` are validated dates, so the name holds no user text. */
export const getExportFileName = (kind, format, filters) =>
    `${[kind, filters.from, filters.to].filter(Boolean).join("_")}.${format}`;
