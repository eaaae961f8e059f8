import { useRefreshLists } from "../../stores/lists.js";
import { useApi } from "../../stores/session.js";

/** Returns a function that awaits `sendRequest(api, ...parameters)` and then refreshes the lists. */
export const useSetupWrite = () => {
    const api = useApi();
    const refreshLists = useRefreshLists();
    return async (sendRequest, ...parameters) => {
        const response = await sendRequest(api, ...parameters);
        await refreshLists();
        return response;
    };
};
