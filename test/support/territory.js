import { getSuccessBody } from "./httpClient.js";

const DEFAULT_BUILDERS = {
    distributors: number => ({
        code: `D-${number}`,
        name: "North Traders",
        contactName: "Nadia Karim",
        phone: "+8801700000001",
        address: "12 Depot Road",
    }),
    srs: () => ({ name: "Samir Hossain", phone: "+8801700000002" }),
    outlets: () => ({
        name: "Corner Store",
        ownerName: "Omar Faruk",
        ownerPhone: "+8801700000003",
        address: "5 Market Street",
        lat: 23.78,
        lng: 90.41,
    }),
    products: number => ({ sku: `P-${number}`, name: "Mango Juice 1 L", ours: true }),
    campaigns: () => ({ name: "Summer Display", startDate: "2000-01-01", endDate: "2099-12-31" }),
    competitors: () => ({ name: "Rival Foods" }),
};

let itemCount = 0;

/** Returns a request body for `resource`. An SR also needs a `distributorId` in `overrides`. */
export const buildItem = (resource, overrides) => {
    itemCount += 1;
    return { ...DEFAULT_BUILDERS[resource](itemCount), ...overrides };
};

export const createItem = async (supervisor, resource, overrides) => {
    const body = buildItem(resource, overrides);
    if (resource === "srs") {
        body.distributorId ??= (await createItem(supervisor, "distributors")).id;
    }
    return getSuccessBody(await supervisor.post(`/${resource}`, body));
};

export const createTerritory = async (supervisor, rep) => {
    const distributor = await createItem(supervisor, "distributors");
    return {
        distributor,
        sr: await createItem(supervisor, "srs", { distributorId: distributor.id }),
        outlet: await createItem(supervisor, "outlets", {
            distributorId: distributor.id,
            assignedUserId: rep?.user.id,
        }),
        products: [
            await createItem(supervisor, "products"),
            await createItem(supervisor, "products", { name: "Tea Biscuits 200 g" }),
        ],
        campaign: await createItem(supervisor, "campaigns"),
        competitor: await createItem(supervisor, "competitors"),
    };
};
