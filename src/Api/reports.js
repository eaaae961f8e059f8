export const getTeam = (api, date, options) => api.get("/team", { date }, options);

export const getOverview = (api, filters, options) =>
    api.get("/reports/overview", filters, options);

/** `path` is any list route behind an overview figure. */
export const getReportPage = (api, path, query, options) => api.get(path, query, options);
