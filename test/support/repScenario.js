import { EARTH_RADIUS_METERS, toRadians } from "../../rules/geo.js";
import { openPhone, startScreenServer, TEST_DATE, TEST_POSITION } from "./browser.js";
import { getSuccessBody } from "./httpClient.js";
import { buildAttendanceDay, buildAudit } from "./records.js";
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
    const server = await startScreenServer(t);
    const supervisor = await server.createOrganisation();
    const rep = await server.createMember(supervisor);
    const outlets = await Promise.all(
        outletOverrides.map(overrides =>
            createItem(supervisor, "outlets", { assignedUserId: rep.user.id, ...overrides }),
        ),
    );

    const storeDay = async date =>
        getSuccessBody(await rep.post("/attendance", buildAttendanceDay(rep.user, { date })));
    const day = hasOpenDay ? await storeDay(TEST_DATE) : null;

    const storeAudit = async (outlet, overrides, auditDay = day) =>
        getSuccessBody(await rep.post("/audits", buildAudit(auditDay, outlet, overrides)));

    const listItems = async path => getSuccessBody(await supervisor.get(path)).items;

    return {
        server,
        supervisor,
        rep,
        outlets,
        storeAudit,
        storeFollowUp: async (outlet, followUp) =>
            storeAudit(outlet, { followUp }, await storeDay(EARLIER_DATE)),
        listItems,
        waitForItem: (path, predicate = Boolean) =>
            waitUntil(async () => (await listItems(path)).find(predicate)),
        openRepPhone: options => openPhone(t, { server, account: rep, ...options }),
    };
};
