export const getMissedVisit = (api, visitId, options) =>
    api.get(`/missed-visits/${visitId}`, undefined, options);
