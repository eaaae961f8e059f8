import { getSuccessBody } from "./httpClient.js";
import { buildAttendanceDay, buildAudit, buildPhotoForm, createJpeg } from "./records.js";
import { createTerritory } from "./territory.js";
import { startTeamServer } from "./testServer.js";

export const SIGN_UP_TIME = "2027-01-01T09:00:00.000+06:00";
export const FIXTURE_NOW = "2027-03-31T20:00:00.000+06:00";

export const getJson = async (account, path) => getSuccessBody(await account.get(path));

export const postJson = async (account, path, body) =>
    getSuccessBody(await account.post(path, body));

export const listIds = async (account, path) =>
    (await getJson(account, path)).items.map(item => item.id);

/** Follows `next` to the end of the list. `path` must have a query string. */
export const listAllPages = async (account, path) => {
    const items = [];
    let cursor = "";
    while (cursor !== null) {
        const page = await getJson(account, `${path}&cursor=${cursor}`);
        items.push(...page.items);
        cursor = page.next;
    }
    return items;
};

export const postDay = (account, overrides) =>
    postJson(account, "/attendance", buildAttendanceDay(account.user, overrides));

export const postAudit = (account, day, outlet, overrides) =>
    postJson(account, "/audits", buildAudit(day, outlet, overrides));

export const postPhoto = async (account, key, bytes) =>
    account.post("/media", buildPhotoForm(key, bytes ?? (await createJpeg())));

export const assignOutlet = (supervisor, outlet, account) =>
    postJson(supervisor, "/outlets/assign", { outletIds: [outlet.id], userId: account.user.id });

/** Starts a server whose team and territory date from 1 January, with its clock at FIXTURE_NOW. */
export const startTerritoryFixture = async (testContext, options) => {
    const team = await startTeamServer(testContext, { now: SIGN_UP_TIME, ...options });
    const territory = await createTerritory(team.supervisor, team.rep);
    team.server.clock.setNow(FIXTURE_NOW);
    return { ...team, ...territory };
};

/** As `startTerritoryFixture`, and the rep has started `day`, 31 March. */
export const startWorkingDayFixture = async (testContext, options) => {
    const fixture = await startTerritoryFixture(testContext, options);
    return { ...fixture, day: await postDay(fixture.rep) };
};
