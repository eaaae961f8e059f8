import { joinDetails } from "../../../rules/text.js";
import { useList } from "../../stores/lists.js";

const useItemName = (listName, itemId) =>
    useList(listName, { enabled: Boolean(itemId) }).byId.get(itemId)?.name;

/** Returns the names of the rep, outlet and distributor that a history is limited to. */
export const useScopeName = ({ userId, outletId, distributorId }) =>
    joinDetails(
        useItemName("users", userId),
        useItemName("outlets", outletId),
        useItemName("distributors", distributorId),
    );
