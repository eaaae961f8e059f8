export const listAttendanceDays = (api, query, options) => api.get("/attendance", query, options);

export const getAttendanceDay = (api, dayId, options) =>
    api.get(`/attendance/${dayId}`, undefined, options);

export const saveAttendanceCorrection = (api, correction) =>
    api.post("/attendance/corrections", correction);
