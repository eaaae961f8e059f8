export const createTerritoryItem = (api, resource, values) => api.post(`/${resource}`, values);

export const updateTerritoryItem = (api, resource, id, changes) =>
    api.patch(`/${resource}/${id}`, changes);

export const deleteTerritoryItem = (api, resource, id) => api.delete(`/${resource}/${id}`);

export const assignOutlets = (api, outletIds, userId) =>
    api.post("/outlets/assign", { outletIds, userId });

export const scheduleOutlets = (api, outletIds, visitWeekdays) =>
    api.post("/outlets/schedule", { outletIds, visitWeekdays });
