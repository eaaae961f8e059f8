import { getTeam } from "../Api/reports.js";
import { useToday } from "./clock.js";
import { useApi } from "./session.js";
import { useStoredQuery } from "./storedQuery.js";

const QUERY_NAME = "team";

export const useTeam = () => {
    const api = useApi();
    const today = useToday();
    return useStoredQuery({
        queryKey: [QUERY_NAME, today],
        queryFn: ({ signal }) => getTeam(api, today, { signal }),
    });
};

export const invalidateTeam = queryClient =>
    queryClient.invalidateQueries({ queryKey: [QUERY_NAME] });
