import { mapCases, recordCases, reportCases, spreadsheetCases } from "./recordCases.js";
import { accountCases, territoryCases } from "./setupCases.js";

/** At least one case for every route of the server. defineCases.js describes a case. */
export const routeCases = [
    ...accountCases,
    ...territoryCases,
    ...recordCases,
    ...reportCases,
    ...spreadsheetCases,
    ...mapCases,
];

export const isSupervisorCase = ({ statuses }) => statuses?.colleague === 403;

/** Sends a case's request through `client`, an account or (for no account) the test server. */
export const sendCaseRequest = (client, route, { params, query, body, headers }) => {
    const [method, pattern] = route.split(" ");
    const path = pattern.replace(/[:*](\w+)/g, (_match, name) => params[name]);
    return client.request(method, `${path}?${new URLSearchParams(query)}`, { body, headers });
};
