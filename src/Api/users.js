export const inviteUser = (api, { email, name, role }) =>
    api.post("/users/invite", { email, name, role });

export const updateUser = (api, id, changes) => api.patch(`/users/${id}`, changes);
