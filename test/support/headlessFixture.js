import { captureCheckIn } from "./headlessCaptures.js";
import { createHeadlessPhone } from "./headlessPhone.js";
import { getJson } from "./recordFixture.js";
import { createItem } from "./territory.js";
import { startTeamServer } from "./testServer.js";

// Local time, so that the phone's date is the same in every time zone.
export const START_TIME = new Date(2027, 3, 14, 9);
export const START_DATE = "2027-04-14";

export const launchHeadlessPhone = async (server, account, now = server.clock.getNow()) => {
    const phone = createHeadlessPhone({ serverUrl: server.url, now });
    await phone.relaunch();
    await phone.signIn(account);
    return phone;
};

/** Starts a server and the phone of a signed-in rep who has one outlet. */
export const startSignedInPhone = async (t, { now = START_TIME } = {}) => {
    const { server, supervisor, rep } = await startTeamServer(t, { now });
    const outlet = await createItem(supervisor, "outlets", { assignedUserId: rep.user.id });
    const phone = await launchHeadlessPhone(server, rep);
    return {
        server,
        supervisor,
        rep,
        outlet,
        phone,
        readServer: path => getJson(supervisor, path),
        setClocks: instant => {
            server.clock.setNow(instant);
            phone.hardware.nowMs = instant.getTime();
        },
    };
};

/** Like `startSignedInPhone`, with the check-in and its photo already on the server. */
export const startWorkingPhone = async (t, options) => {
    const fixture = await startSignedInPhone(t, options);
    await captureCheckIn(fixture.phone);
    await fixture.phone.waitUntilIdle();
    return fixture;
};

/** Holds the next request to `path`. `arrival` resolves when it is held, and `release` lets it run. */
export const holdRequest = (server, path) => {
    const gate = {};
    const until = new Promise(resolve => {
        gate.release = resolve;
    });
    gate.arrival = new Promise(resolve => {
        const matches = () => {
            resolve();
            return true;
        };
        server.addFault({ type: "slow", path, until, matches, count: 1 });
    });
    return gate;
};
