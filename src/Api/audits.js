/** `query` holds the filters of GET /audits, with optional `limit` and `cursor`. */
export const getAuditPage = (api, query, options) => api.get("/audits", query, options);

export const getAuditDetail = (api, auditId, options) =>
    api.get(`/audits/${encodeURIComponent(auditId)}`, undefined, options);
