import { openPhone, startScreenServer } from "./browser.js";
import { openMenuItem } from "./navigation.js";
import { getJson } from "./recordFixture.js";

/** Starts a server with one organisation. `openSetup(title)` opens that Setup list on a new phone. */
export const startSetupTest = async (t, serverOptions) => {
    const server = await startScreenServer(t, serverOptions);
    const supervisor = await server.createOrganisation();

    const openSetup = async listTitle => {
        const phone = await openPhone(t, { server, account: supervisor });
        await openMenuItem(phone, "Setup");
        if (listTitle) {
            await phone.tap(new RegExp(`^${listTitle} .* \\d+$`));
        }
        return phone;
    };
    const listStoredItems = async resource => (await getJson(supervisor, `/${resource}`)).items;

    return { server, supervisor, openSetup, listStoredItems };
};
