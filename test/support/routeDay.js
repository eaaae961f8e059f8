import { listStreetAddresses } from "../../dev/maps/streetAddresses.js";
import { orderStops } from "../../rules/routeOrder.js";
import { postJson } from "./recordFixture.js";
import {
    buildAttendanceDay,
    buildAudit,
    buildDayTimestamp,
    buildMissedVisit,
    buildPhotoForm,
    createJpeg,
} from "./records.js";
import { createItem } from "./territory.js";

export const MISSED_STOP_NUMBER = 4;
export const OFF_SITE_STOP_NUMBER = 9;

/** Stores a day with its photos. `fields` are those of `buildAttendanceDay`. */
export const uploadDay = async (account, fields) => {
    const day = buildAttendanceDay(account.user, fields);
    await postJson(account, "/attendance", day);
    for (const key of [day.checkInPhotoKey, day.checkOutPhotoKey].filter(Boolean)) {
        await postJson(account, "/media", buildPhotoForm(key, await createJpeg()));
    }
    return day;
};

/** Returns 14 addresses of the demo town in travel order: a start, twelve stops and an end. */
export const listRouteAddresses = () =>
    orderStops(
        listStreetAddresses()
            .filter((_, index) => index % 6 === 0)
            .slice(0, 14),
        null,
    );

const uploadVisit = async ({ supervisor, rep, day }, { lat, lng }, stopNumber) => {
    const outlet = await createItem(supervisor, "outlets", {
        name: `Shop ${stopNumber}`,
        lat: stopNumber === OFF_SITE_STOP_NUMBER ? lat + 0.005 : lat,
        lng,
        assignedUserId: rep.user.id,
    });
    const timestamp = buildDayTimestamp(
        day,
        `${10 + Math.floor(stopNumber / 2)}:${stopNumber % 2 ? 40 : 10}`,
    );
    if (stopNumber === MISSED_STOP_NUMBER) {
        const fields = { visitedAt: timestamp, note: "Shutters down" };
        const visit = buildMissedVisit(rep.user, day, outlet, fields);
        await postJson(rep, "/missed-visits", visit);
        await postJson(rep, "/media", buildPhotoForm(visit.photoKey, await createJpeg()));
    } else {
        await postJson(rep, "/audits", buildAudit(day, outlet, { startedAt: timestamp, lat, lng }));
    }
};

/** Stores a day on 13 April 2027 that passes through `positions`, with an outlet at each stop. */
export const uploadRouteDay = async ({ supervisor, rep }, positions = listRouteAddresses()) => {
    const day = await uploadDay(rep, {
        checkInAt: "2027-04-13T08:05:00.000+03:00",
        checkInLat: positions[0].lat,
        checkInLng: positions[0].lng,
        checkOutAt: "2027-04-13T17:20:00.000+03:00",
        checkOutLat: positions.at(-1).lat,
        checkOutLng: positions.at(-1).lng,
    });
    await Promise.all(
        positions
            .slice(1, -1)
            .map((position, index) => uploadVisit({ supervisor, rep, day }, position, index + 1)),
    );
    return day;
};
