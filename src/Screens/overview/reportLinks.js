// A link is the [routeName, params] of the screen behind a figure.

/** Each of `tabs` is `{label?, listName, filters?}`; its filters are added to `filters`. */
const createReportLink = (title, filters, tabs) => ["ReportDetail", { title, filters, tabs }];

const createFindingTab = (finding, label) => ({ label, listName: "audits", filters: { finding } });

export const createListLink = (title, filters, listName) =>
    createReportLink(title, filters, [{ listName }]);

export const createFindingLink = (title, filters, finding) =>
    createReportLink(title, filters, [createFindingTab(finding)]);

export const createCoverageLink = filters =>
    createReportLink("Coverage", filters, [
        { label: "Not visited", listName: "outlets", filters: { visited: false } },
        { label: "Visited", listName: "outlets", filters: { visited: true } },
    ]);

export const createStockOutLink = (filters, { productId, productName }) =>
    createReportLink(productName, { ...filters, productId }, [
        { label: "Shops out now", listName: "stockOuts" },
        createFindingTab("outOfStock", "Audits that found it out"),
    ]);

export const createDamageLink = (filters, { productId, productName }) =>
    createReportLink(productName, { ...filters, productId }, [
        createFindingTab("damaged", "Damaged"),
        createFindingTab("expired", "Expired"),
    ]);
