import { EARTH_RADIUS_METERS, toRadians } from "../../rules/geo.js";
import { openPhone, TEST_DATE, TEST_POSITION } from "./browser.js";
import { startEstablishedTeam } from "./establishedTeam.js";
import { getJson, postAudit, postDay } from "./recordFixture.js";
import { createItem } from "./territory.js";
import { waitUntil } from "./waitUntil.js";

const EARLIER_DATE = "2027-04-07";

/** Returns the position `meters` north of TEST_POSITION. */
export const getPositionAt = meters => ({
    lat: TEST_POSITION.lat + meters / (EARTH_RADIUS_METERS * toRadians(1)),
    lng: TEST_POSITION.lng,
});

/**
 * Starts a server with one rep. `outlets` holds overrides for each of the rep's outlets, and
 * `hasOpenDay` stores a check-in at 09:00 on TEST_DATE.
 */
export const createRepScenario = async (
    t,
    { outlets: outletOverrides = [{}], hasOpenDay } = {},
) => {
    const { server, supervisor, rep } = await startEstablishedTeam(t);
    const outlets = await Promise.all(
        outletOverrides.map(overrides =>
            createItem(supervisor, "outlets", { assignedUserId: rep.user.id, ...overrides }),
        ),
    );

    const day = hasOpenDay ? await postDay(rep, { date: TEST_DATE }) : null;

    const listItems = async path => (await getJson(supervisor, path)).items;

    return {
        server,
        supervisor,
        rep,
        outlets,
        storeAudit: (outlet, overrides) => postAudit(rep, day, outlet, overrides),
        storeFollowUp: async (outlet, followUp) =>
            postAudit(rep, await postDay(rep, { date: EARLIER_DATE }), outlet, { followUp }),
        listItems,
        waitForItem: (path, predicate = Boolean) =>
            waitUntil(async () => (await listItems(path)).find(predicate)),
        openRepPhone: options => openPhone(t, { server, account: rep, ...options }),
    };
};
