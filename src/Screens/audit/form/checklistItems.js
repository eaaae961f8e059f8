import { isCampaignActive } from "../../../../rules/territory.js";

/** Returns `{id, name}` for each of `rows` whose product or campaign is no longer in `items`. */
const listRemovedItems = (items, rows) => {
    const itemIds = new Set(items.map(item => item.id));
    return rows.filter(row => !itemIds.has(row.id)).map(({ id, name }) => ({ id, name }));
};

/**
 * Returns the products of a step: those counted on `lastVisit`, then the rest, then deleted products
 * that the draft's `rows` still refer to.
 */
export const listAuditProducts = ({ products, lastVisit, rows }) => {
    const countedIds = new Set(lastVisit?.stock.map(line => line.productId));
    return [
        ...products.filter(product => countedIds.has(product.id)),
        ...products.filter(product => !countedIds.has(product.id)),
        ...listRemovedItems(products, rows),
    ];
};

/** Returns the campaigns active on `visitDate`, then any others that the draft's `rows` refer to. */
export const listAuditCampaigns = ({ campaigns, visitDate, rows }) => {
    const activeCampaigns = campaigns.filter(campaign => isCampaignActive(campaign, visitDate));
    return [...activeCampaigns, ...listRemovedItems(activeCampaigns, rows)];
};
